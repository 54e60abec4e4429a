import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { useStrings } from '../../hooks/useStrings';

type Props = Readonly<{ isComplete: boolean; nextLabel: string; onNext(): void }>;

/** The next step is never disabled, because iOS can report the setup status late or not at all. */
export function SetupActions({ isComplete, nextLabel, onNext }: Props): ReactElement {
  const strings = useStrings();
  const openSettings = useOpenSettings();
  return (
    <ButtonRow>
      <Button
        label={strings.common.openSettings}
        variant={isComplete ? 'secondary' : 'primary'}
        onPress={openSettings}
      />
      <Button label={nextLabel} variant={isComplete ? 'primary' : 'secondary'} onPress={onNext} />
    </ButtonRow>
  );
}
