import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { type Tone, TONES } from './tones';

export type BadgeProps = Readonly<{ label: string; tone: Tone }>;

export function Badge({ label, tone }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {tone === 'success' && <Icon name="checkmark-circle" size={14} color={foreground} />}
      <AppText variant="badge" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
});
