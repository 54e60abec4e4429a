import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { getRaisedStyle } from './raisedStyle';

type Props = Readonly<{ size?: number; children: ReactNode }>;

/** The small keycap that holds an icon or a step number. */
export function IconTile({ size = 36, children }: Props): ReactElement {
  const { colors } = useTheme();
  const sizeStyle = { minWidth: size, minHeight: size, borderRadius: size / 3 };
  return <View style={[styles.tile, sizeStyle, getRaisedStyle(colors, 'tonal')]}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
