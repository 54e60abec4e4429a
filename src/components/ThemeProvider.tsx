import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../hooks/useStores';
import { ColorSchemeContext, useResolvedColorScheme } from '../hooks/useTheme';
import { COLORS } from '../theme/colors';

/** Applies the theme setting to its children, the status bar and the native root view. */
export function ThemeProvider({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const colorScheme = useResolvedColorScheme(useSettings().settings.theme);
  const backgroundColor = COLORS[colorScheme].background;

  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View style={[styles.root, { backgroundColor }]}>{children}</View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
