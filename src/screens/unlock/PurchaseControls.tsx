import { type ReactElement, useLayoutEffect } from 'react';

import type { PurchaseOutcome } from '../../billing/purchaseFlow';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { usePurchase } from '../../hooks/useStores';
import { useStrings } from '../../hooks/useStrings';
import { PricePanel } from './PricePanel';

const OUTCOME_STYLES = {
  failed: { tone: 'error', icon: 'alert-circle-outline' },
  notSaved: { tone: 'error', icon: 'alert-circle-outline' },
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
  pending: { tone: 'warning', icon: 'hourglass-outline' },
  nothingToRestore: { tone: 'warning', icon: 'receipt-outline' },
} as const;

function OutcomeNotice({
  outcome,
}: Readonly<{ outcome: PurchaseOutcome | null }>): ReactElement | null {
  const messages = useStrings().unlock.outcomes;
  if (outcome === null || outcome === 'success' || outcome === 'cancelled') {
    return null;
  }
  return <Notice {...OUTCOME_STYLES[outcome]} message={messages[outcome]} isAnnounced />;
}

export function PurchaseControls(): ReactElement {
  const strings = useStrings().unlock;
  const { price, activeOperation, outcome, loadPrice, runOperation } = usePurchase();
  const isDisabled = price.kind === 'loading' || activeOperation !== null;

  // A layout effect, so that the previous visit's price and message are never painted.
  useLayoutEffect(() => {
    void loadPrice();
  }, [loadPrice]);

  return (
    <>
      <Card>
        <PricePanel />
        <OutcomeNotice outcome={outcome} />
        <Button
          label={activeOperation === 'buy' ? strings.purchasing : strings.buy}
          isBusy={activeOperation === 'buy'}
          isDisabled={isDisabled}
          onPress={() => void runOperation('buy')}
        />
      </Card>
      <ButtonRow>
        {(['restore', 'redeem'] as const).map((operation) => (
          <Button
            key={operation}
            label={strings[operation]}
            variant="secondary"
            isCompact
            isBusy={activeOperation === operation}
            isDisabled={isDisabled}
            onPress={() => void runOperation(operation)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
