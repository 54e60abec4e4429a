import type { ViewStyle } from 'react-native';

import type { ColorName, Colors } from '../theme/colors';
import { BORDER_WIDTH, EDGE_HEIGHT, PRESS_DEPTH } from '../theme/metrics';

type RaisedColors = Readonly<Record<'face' | 'border' | 'edge' | 'content', ColorName>>;

export const RAISED_VARIANTS = {
  primary: { face: 'primary', border: 'primary', edge: 'primaryShadow', content: 'onPrimary' },
  secondary: { face: 'surface', border: 'border', edge: 'buttonShadow', content: 'textPrimary' },
  tonal: { face: 'surfaceVariant', border: 'border', edge: 'buttonShadow', content: 'textPrimary' },
  caution: { face: 'surface', border: 'border', edge: 'buttonShadow', content: 'error' },
  destructive: {
    face: 'destructive',
    border: 'destructive',
    edge: 'destructiveShadow',
    content: 'onDestructive',
  },
} as const satisfies Record<string, RaisedColors>;

export type RaisedVariant = keyof typeof RAISED_VARIANTS;

/** A keycap's lower edge, which the face moves down to cover when pressed. */
export function getEdgeStyle(edgeColor: string, isPressed: boolean): ViewStyle {
  const depth = isPressed ? PRESS_DEPTH : 0;
  return {
    boxShadow: `0 ${EDGE_HEIGHT - depth}px 0 ${edgeColor}`,
    transform: [{ translateY: depth }],
  };
}

export function getRaisedStyle(
  colors: Colors,
  variant: RaisedVariant,
  isPressed = false,
): ViewStyle {
  const { face, border, edge } = RAISED_VARIANTS[variant];
  return {
    backgroundColor: colors[face],
    borderColor: colors[border],
    borderWidth: BORDER_WIDTH,
    ...getEdgeStyle(colors[edge], isPressed),
  };
}
