import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../src/components/AppText';
import { Icon } from '../../src/components/Icon';
import { useTheme } from '../../src/hooks/useTheme';
import type { FakeClock } from '../fakes/fakeClock';

const CLOCK_INTERVAL_MS = 1000;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The status bar, which shows the simulated time, and the home indicator. */
export function SystemBars({ clock }: Readonly<{ clock: FakeClock }>): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const timeText = useSyncExternalStore(subscribeToTicks, () =>
    new Date(clock.getTimeMs()).toLocaleTimeString('en-GB', { hour: 'numeric', minute: '2-digit' }),
  );
  return (
    <View aria-hidden style={styles.overlay}>
      {top > 0 && (
        <View style={[styles.statusBar, { height: top }]}>
          <AppText variant="smallLabel" style={styles.time}>
            {timeText}
          </AppText>
          <Icon name="cellular" size={15} />
          <Icon name="battery-full" size={22} />
        </View>
      )}
      {bottom > 0 && (
        <View style={[styles.homeIndicator, { backgroundColor: colors.textPrimary }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  statusBar: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 32 },
  time: { flex: 1 },
  homeIndicator: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: 3,
  },
});
