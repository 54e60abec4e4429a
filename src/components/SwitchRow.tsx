import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../hooks/useTheme';
import { RADIUS } from '../theme/metrics';
import { ListRow, type ListRowContent } from './ListRow';

const THUMB_SIZE = 27;
const THUMB_INSET = 2;
const THUMB_TRAVEL = 20;
const TOGGLE_DURATION_MS = 160;

type Props = ListRowContent & Readonly<{ isOn: boolean; onChange(isOn: boolean): void }>;

/** The whole row is one switch, for touch and for VoiceOver. */
export function SwitchRow({ isOn, onChange, ...content }: Props): ReactElement {
  const { colors } = useTheme();
  // withTiming skips the animation when Reduce Motion is on.
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));
  const track = (
    <View style={[styles.track, { backgroundColor: isOn ? colors.switchTrack : colors.track }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbPosition]}
      />
    </View>
  );
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      aria-label={content.title}
      accessibilityHint={content.detail}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => pressed && { backgroundColor: colors.surfaceVariant }}
    >
      <ListRow {...content} accessory={track} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: RADIUS.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});
