import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = Readonly<{ name: IconName; size?: number; color?: ColorName }>;

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ name, size = 18, color = 'textPrimary' }: Props): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
