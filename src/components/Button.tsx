import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { getRaisedStyle, RAISED_VARIANTS, type RaisedVariant } from './raisedStyle';

type Props = Readonly<{
  label: string;
  onPress(): void;
  variant?: RaisedVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows an activity indicator before the label. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const contentColor = RAISED_VARIANTS[variant].content;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        isDisabled && !isBusy && styles.disabled,
        getRaisedStyle(colors, variant, pressed || isBusy),
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[contentColor]} />}
      {icon !== undefined && <Icon name={icon} color={contentColor} />}
      <AppText
        variant={isCompact ? 'smallLabel' : 'label'}
        color={contentColor}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1, textAlign: 'center' },
});
