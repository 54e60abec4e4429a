import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemeSetting } from '../settings/settings';
import { COLORS, type Colors, type ColorScheme } from '../theme/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useResolvedColorScheme(theme: ThemeSetting): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? systemScheme : theme;
}

export function useTheme(): Readonly<{ colorScheme: ColorScheme; colors: Colors }> {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: COLORS[colorScheme] };
}
