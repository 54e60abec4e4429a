import { type ReactElement, type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, type TextInput, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { COLUMN_STYLE } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { usePlan } from '../../hooks/useStores';
import { useStrings } from '../../hooks/useStrings';
import { formatLastUsed } from '../../i18n/appDates';
import { searchLearnedWords } from '../../learning/appLearning';
import type { LearnedWord } from '../../learning/learnedWords';
import { SPACING } from '../../theme/metrics';
import { LearnedWordRow } from './LearnedWordRow';
import { SearchField } from './SearchField';

/** In screen heights. Each mounted row has two gesture handlers, so the default 21 is too many. */
const RENDER_WINDOW_SIZE = 7;

/** Returns the handler that closes the previously swiped row when another one opens. */
function useSingleOpenRow(): (row: SwipeableMethods | null) => void {
  const openRowRef = useRef<SwipeableMethods | null>(null);
  return useCallback((row) => {
    if (openRowRef.current !== row) {
      openRowRef.current?.close();
    }
    openRowRef.current = row;
  }, []);
}

function ListCaption({ wordCount }: Readonly<{ wordCount: number }>): ReactElement {
  const strings = useStrings().learnedWords;
  return (
    <View style={styles.caption}>
      <SectionLabel>{strings.wordCount(wordCount)}</SectionLabel>
      {wordCount > 0 && (
        <AppText variant="caption" color="textTertiary" aria-hidden>
          {strings.swipeHint}
        </AppText>
      )}
    </View>
  );
}

function NoMatchState({ onShowAll }: Readonly<{ onShowAll(): void }>): ReactElement {
  const strings = useStrings().learnedWords;
  return (
    <EmptyState
      illustration={
        <IconTile size={56}>
          <Icon name="search" size={26} />
        </IconTile>
      }
      title={strings.noMatchTitle}
      message={strings.noMatchMessage}
      actionLabel={strings.showAll}
      onAction={onShowAll}
    />
  );
}

type Props = Readonly<{
  /** Scrolls with the list, above the search field. */
  header: ReactNode;
  words: readonly LearnedWord[];
  onDelete(word: LearnedWord): void;
}>;

export function LearnedWordList({ header, words, onDelete }: Props): ReactElement {
  const strings = useStrings();
  const { nowMs } = usePlan();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchLearnedWords(words, query), [words, query]);
  const inputRef = useRef<TextInput>(null);
  const handleSwipeStart = useSingleOpenRow();

  function clearQuery(): void {
    inputRef.current?.clear();
    setQuery('');
  }

  return (
    <FlatList
      data={matches}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={COLUMN_STYLE}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SearchField
            inputRef={inputRef}
            hasText={query !== ''}
            onChangeText={setQuery}
            onClear={clearQuery}
          />
          <ListCaption wordCount={matches.length} />
        </View>
      }
      ListEmptyComponent={<NoMatchState onShowAll={clearQuery} />}
      renderItem={({ item, index }) => (
        <LearnedWordRow
          word={item}
          lastUsedText={formatLastUsed(item.lastUsedAt, nowMs, strings)}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
          onDelete={onDelete}
          onSwipeStart={handleSwipeStart}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingBottom: SPACING.sm },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
