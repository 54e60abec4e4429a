import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { getRaisedStyle } from './raisedStyle';

type Props = Readonly<{ icon: IconName; label: string; onPress(): void }>;

export function IconButton({ icon, label, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, getRaisedStyle(colors, 'tonal', pressed)]}
    >
      <Icon name={icon} size={22} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
});
