import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TextFieldComponent } from '../../components/textField';
import { useStrings } from '../../hooks/useStrings';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../theme/metrics';
import { getFontStyle } from '../../theme/typography';

type Props = Readonly<{
  TextField: TextFieldComponent;
  isCompact: boolean;
  onChangeText(text: string): void;
}>;

/** Uncontrolled and memoized: rendering a `TextInput` during input can discard its marked text. */
export const PracticeField = memo(function PracticeField({
  TextField,
  isCompact,
  onChangeText,
}: Props): ReactElement {
  const { colors, colorScheme } = useTheme();
  const strings = useStrings().tryIt;
  const colorStyle = {
    color: colors.textPrimary,
    backgroundColor: colors.surface,
    borderColor: colors.primary,
  };
  return (
    <TextField
      accessibilityLabel={strings.fieldLabel}
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus
      keyboardAppearance={colorScheme}
      multiline
      onChangeText={onChangeText}
      placeholder={strings.placeholder}
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.accent}
      style={[styles.field, isCompact && styles.compact, colorStyle]}
    />
  );
});

const styles = StyleSheet.create({
  field: {
    ...getFontStyle('field', 'thai'),
    minHeight: 104,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.panel,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
  },
  compact: { minHeight: 0, paddingVertical: SPACING.sm, borderRadius: RADIUS.panel },
});
