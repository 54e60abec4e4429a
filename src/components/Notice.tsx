import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { BORDER_WIDTH, RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

type Props = Readonly<{
  message: string;
  icon: IconName;
  tone: Tone;
  /** Has VoiceOver read the message when it appears. Set it for the result of an action. */
  isAnnounced?: boolean;
  /** A button below the message. */
  children?: ReactNode;
}>;

export function Notice({
  message,
  icon,
  tone,
  isAnnounced = false,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const colorStyle = {
    backgroundColor: colors[background],
    borderColor: tone === 'neutral' ? colors.border : colors[background],
  };

  useEffect(() => {
    if (isAnnounced) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isAnnounced, message]);

  return (
    <View style={[styles.notice, colorStyle]}>
      <View style={styles.row}>
        <Icon name={icon} size={20} color={foreground} />
        <AppText variant="notice" color={foreground} style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.panel,
    paddingVertical: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.panel,
    borderCurve: 'continuous',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  message: { flex: 1 },
});
