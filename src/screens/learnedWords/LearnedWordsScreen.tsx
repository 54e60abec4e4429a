import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Screen, ScreenFrame } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { WordTiles } from '../../components/WordTiles';
import { useLearnedWords, usePlan } from '../../hooks/useStores';
import { useStrings } from '../../hooks/useStrings';
import type { TabScreenProps } from '../../navigation/routes';
import { LearnedWordList } from './LearnedWordList';

const EXAMPLE_WORDS = ['ข้าว', 'เขา', 'ข่าว'].map((thai) => ({ thai, roman: 'khao' }));

function Header({ onClearAll }: Readonly<{ onClearAll(): void }>): ReactElement {
  const strings = useStrings().learnedWords;
  const { setup } = usePlan();
  const { words } = useLearnedWords();
  const isEmpty = words?.length === 0;
  return (
    <>
      <ScreenHeader
        title={strings.title}
        trailing={
          !isEmpty && (
            <Button label={strings.clearAll} variant="caution" isCompact onPress={onClearAll} />
          )
        }
      />
      {setup.hasFullAccess === false && (
        <Notice tone="warning" icon="time-outline" message={strings.outOfDate} />
      )}
    </>
  );
}

function NoWordsState({ onTryIt }: Readonly<{ onTryIt(): void }>): ReactElement {
  const strings = useStrings();
  return (
    <EmptyState
      illustration={<WordTiles words={EXAMPLE_WORDS} />}
      title={strings.learnedWords.emptyTitle}
      message={strings.learnedWords.emptyMessage}
      actionLabel={strings.tryIt.title}
      onAction={onTryIt}
    />
  );
}

function ReadFailureState({ onRetry }: Readonly<{ onRetry(): void }>): ReactElement {
  const strings = useStrings();
  return (
    <EmptyState
      illustration={
        <IconTile size={56}>
          <Icon name="alert-circle-outline" size={28} color="error" />
        </IconTile>
      }
      title={strings.learnedWords.readFailedTitle}
      message={strings.learnedWords.readFailedMessage}
      actionLabel={strings.common.retry}
      onAction={onRetry}
    />
  );
}

export function LearnedWordsScreen({ navigation }: TabScreenProps<'LearnedWords'>): ReactElement {
  const strings = useStrings().learnedWords;
  const { words, hasDeletionFailed, refreshWords, deleteWord, clearWords } = useLearnedWords();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    clearWords();
  }

  const header = <Header onClearAll={() => setIsConfirming(true)} />;
  const footer = hasDeletionFailed ? (
    <Notice tone="error" icon="alert-circle-outline" message={strings.deletionFailed} isAnnounced />
  ) : undefined;
  return (
    <>
      {words !== null && words.length > 0 ? (
        <ScreenFrame footer={footer}>
          <LearnedWordList header={header} words={words} onDelete={deleteWord} />
        </ScreenFrame>
      ) : (
        <Screen footer={footer}>
          {header}
          <View style={styles.centered}>
            {words === null ? (
              <ReadFailureState onRetry={refreshWords} />
            ) : (
              <NoWordsState onTryIt={() => navigation.navigate('TryIt')} />
            )}
          </View>
        </Screen>
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title={strings.clearAllTitle}
        message={strings.clearAllMessage}
        confirmLabel={strings.clearAllConfirm}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', paddingBottom: 48 },
});
