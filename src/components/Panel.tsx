import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { BORDER_WIDTH, RADIUS, SPACING } from '../theme/metrics';

/** A tinted, bordered row, used inside cards and for fields. */
export function Panel({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surfaceVariant, borderColor: colors.border };
  return <View style={[styles.panel, colorStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.panel,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.panel,
    borderCurve: 'continuous',
  },
});
