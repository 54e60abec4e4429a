import type { ReactElement, Ref } from 'react';
import { Pressable, StyleSheet, TextInput } from 'react-native';

import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { useStrings } from '../../hooks/useStrings';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { getFontStyle, TYPE_STYLES } from '../../theme/typography';

type Props = Readonly<{
  inputRef: Ref<TextInput>;
  hasText: boolean;
  onChangeText(text: string): void;
  onClear(): void;
}>;

/** Uncontrolled, so that the Pimdai keyboard's marked text survives while the list is filtered. */
export function SearchField({ inputRef, hasText, onChangeText, onClear }: Props): ReactElement {
  const { colors, colorScheme } = useTheme();
  const strings = useStrings().learnedWords;
  return (
    <Panel style={styles.field}>
      <Icon name="search" color="textTertiary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={strings.search}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={TYPE_STYLES.input.maxScale}
        onChangeText={onChangeText}
        placeholder={strings.search}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.accent}
        style={[styles.input, { color: colors.textPrimary }]}
      />
      {hasText && (
        <Pressable
          role="button"
          aria-label={strings.clearSearch}
          onPress={onClear}
          style={styles.clearButton}
        >
          {({ pressed }) => (
            <Icon name="close-circle" size={20} color={pressed ? 'textPrimary' : 'textTertiary'} />
          )}
        </Pressable>
      )}
    </Panel>
  );
}

// A line height would push the text of a single-line field off centre on iOS.
const { fontFamily, fontSize } = getFontStyle('input', 'thai');

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, paddingVertical: 0, paddingRight: 0, borderRadius: RADIUS.button },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily,
    fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
