import { type ReactElement, useCallback, useState } from 'react';

import { Button } from '../../components/Button';
import { KeyboardMissingNotice } from '../../components/KeyboardMissingNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { TextFieldComponent } from '../../components/textField';
import { useSizeClass } from '../../hooks/useSizeClass';
import { usePlan } from '../../hooks/useStores';
import { useStrings } from '../../hooks/useStrings';
import { returnToTabs, type StackScreenProps } from '../../navigation/routes';
import { PhraseChecklist } from './PhraseChecklist';
import { PracticeField } from './PracticeField';
import { addTypedPhrases, PRACTICE_PHRASES, type PracticePhrase } from './practicePhrases';

function Hint({ isPracticeComplete }: Readonly<{ isPracticeComplete: boolean }>): ReactElement {
  const strings = useStrings().tryIt;
  const { setup } = usePlan();
  if (isPracticeComplete) {
    return <Notice tone="success" icon="sparkles" message={strings.allTyped} isAnnounced />;
  }
  if (setup.isKeyboardAdded === false) {
    return <KeyboardMissingNotice />;
  }
  return <Notice tone="neutral" icon="globe-outline" message={strings.hint} />;
}

type Props = StackScreenProps<'TryIt'> & Readonly<{ TextField: TextFieldComponent }>;

export function TryItScreen({ navigation, TextField }: Props): ReactElement {
  const strings = useStrings();
  const [typedPhrases, setTypedPhrases] = useState<readonly PracticePhrase[]>([]);
  const handleTextChange = useCallback(
    (text: string) => setTypedPhrases((phrases) => addTypedPhrases(phrases, text)),
    [],
  );
  const { isShort } = useSizeClass();
  const hint = <Hint isPracticeComplete={typedPhrases.length === PRACTICE_PHRASES.length} />;
  return (
    <Screen>
      <ScreenHeader
        title={strings.tryIt.title}
        trailing={
          <Button label={strings.common.done} isCompact onPress={() => returnToTabs(navigation)} />
        }
      />
      {!isShort && hint}
      <PracticeField TextField={TextField} isCompact={isShort} onChangeText={handleTextChange} />
      {isShort && hint}
      <PhraseChecklist typedPhrases={typedPhrases} />
    </Screen>
  );
}
