import type { ReactElement } from 'react';

import { useOpenSettings } from '../hooks/useOpenSettings';
import { useStrings } from '../hooks/useStrings';
import { Button } from './Button';
import { Notice } from './Notice';

export function KeyboardMissingNotice(): ReactElement {
  const strings = useStrings();
  const openSettings = useOpenSettings();
  return (
    <Notice tone="warning" icon="keypad-outline" message={strings.setup.keyboardMissing}>
      <Button
        label={strings.common.openSettings}
        variant="secondary"
        isCompact
        onPress={openSettings}
      />
    </Notice>
  );
}
