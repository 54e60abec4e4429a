import { memo, type ReactElement, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useStrings } from '../../hooks/useStrings';
import { useTheme } from '../../hooks/useTheme';
import type { LearnedWord } from '../../learning/learnedWords';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/metrics';

type DeleteActionProps = Readonly<{
  /** The row's horizontal offset, which Swipeable passes only to its actions. */
  translation: SharedValue<number>;
  /** Receives the width that the swipe has uncovered. */
  revealedWidth: SharedValue<number>;
  onPress(): void;
}>;

function DeleteAction({ translation, revealedWidth, onPress }: DeleteActionProps): ReactElement {
  const { colors } = useTheme();
  const strings = useStrings().learnedWords;
  useAnimatedReaction(
    () => translation.get(),
    (offset) => revealedWidth.set(Math.max(0, -offset)),
  );
  // VoiceOver uses the row's own Delete action instead of this button behind the row.
  return (
    <Pressable
      aria-hidden
      onPress={onPress}
      style={({ pressed }) => [
        styles.deleteAction,
        { backgroundColor: pressed ? colors.destructiveShadow : colors.destructive },
      ]}
    >
      <Icon name="trash-outline" size={20} color="onDestructive" />
      <AppText variant="badge" color="onDestructive">
        {strings.delete}
      </AppText>
    </Pressable>
  );
}

type ContentProps = Readonly<{
  word: LearnedWord;
  lastUsedText: string;
  onDelete(word: LearnedWord): void;
}>;

function RowContent({
  word,
  lastUsedText,
  revealedWidth,
  onDelete,
}: ContentProps & Pick<DeleteActionProps, 'revealedWidth'>): ReactElement {
  const { colors } = useTheme();
  const strings = useStrings().learnedWords;
  const picksText = strings.pickCount(word.picks);
  // The word stays in place while the row slides, so that the user sees what will be deleted.
  const swipeInset = useAnimatedStyle(() => ({ paddingLeft: revealedWidth.get() }));
  return (
    <View
      accessible
      aria-label={`${word.thai}, ${word.roman}, ${picksText}, ${lastUsedText}`}
      accessibilityActions={[{ name: 'delete', label: strings.delete }]}
      onAccessibilityAction={() => onDelete(word)}
      style={[styles.content, { backgroundColor: colors.surface }]}
    >
      <Animated.View style={[styles.spelling, swipeInset]}>
        <AppText variant="word">{word.thai}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {word.roman}
        </AppText>
      </Animated.View>
      <View style={styles.usage}>
        <AppText variant="smallLabel">{picksText}</AppText>
        <AppText variant="caption" color="textSecondary">
          {lastUsedText}
        </AppText>
      </View>
    </View>
  );
}

type Props = ContentProps &
  Readonly<{
    isFirst: boolean;
    isLast: boolean;
    /** Reports the row that is being swiped open, so that the list can close the previous one. */
    onSwipeStart(row: SwipeableMethods | null): void;
  }>;

/** Together the rows draw one card: the first and last carry its rounded corners. */
export const LearnedWordRow = memo(function LearnedWordRow({
  isFirst,
  isLast,
  onSwipeStart,
  ...content
}: Props): ReactElement {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const revealedWidth = useSharedValue(0);

  function handleDeletePress(): void {
    swipeableRef.current?.close();
    content.onDelete(content.word);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipeStart(swipeableRef.current)}
      renderRightActions={(_progress, translation) => (
        <DeleteAction
          translation={translation}
          revealedWidth={revealedWidth}
          onPress={handleDeletePress}
        />
      )}
      containerStyle={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        { borderColor: colors.border },
      ]}
    >
      <RowContent {...content} revealedWidth={revealedWidth} />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: { borderWidth: BORDER_WIDTH, borderTopWidth: 0 },
  firstRow: {
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  content: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SPACING.card,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  spelling: { flex: 1 },
  usage: { alignItems: 'flex-end', gap: SPACING.xs },
  deleteAction: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.md,
  },
});
