import type { ReactElement } from 'react';

import { Button } from '../../src/components/Button';
import type { FakeBilling } from '../fakes/fakeBilling';
import { Sheet } from './Sheet';

/** Stands in for the App Store's offer code sheet. */
export function RedeemSheet({ billing }: Readonly<{ billing: FakeBilling }>): ReactElement {
  function closeSheet(): void {
    billing.store.setState({ isRedeemSheetOpen: false });
  }

  function redeemCode(): void {
    closeSheet();
    billing.deliverTransaction({ isFromOfferCode: true });
  }

  return (
    <Sheet overline="Simulated App Store" title="Redeem code" onClose={closeSheet}>
      <Button label="Redeem a valid code" icon="gift-outline" onPress={redeemCode} />
    </Sheet>
  );
}
