import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { BORDER_WIDTH, RADIUS, SPACING } from '../theme/metrics';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: `0 6px 14px ${colors.cardShadow}`,
  };
  return <View style={[styles.card, colorStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.panel,
    padding: SPACING.card,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
  },
});
