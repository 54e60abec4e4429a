import { useLocales } from 'expo-localization';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DockedKeyboard, FLOATING_KEYBOARD_WIDTH, FloatingKeyboard } from './KeyboardContainers';
import type { SimulatedKeyboard } from './simulatedKeyboard';
import { SimulatedKeyboardContext } from './simulatedKeyboardContext';

/** The shorter side of any tablet is longer than this, in points. */
const MIN_TABLET_SIDE = 600;

type SimulatedKeyboardDockProps = Readonly<{
  keyboard: SimulatedKeyboard;
  isKeyboardAdded: boolean;
  /** Has an effect only at tablet sizes. */
  isFloating: boolean;
  children: ReactNode;
}>;

/** Shows `keyboard` below `children` while a `SimulatedTextField` among them has the focus. */
export function SimulatedKeyboardDock(props: SimulatedKeyboardDockProps): ReactElement {
  const { keyboard, isKeyboardAdded, children } = props;
  const viewModel = useStore(keyboard.store, (state) => state.viewModel);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const [{ languageTag }] = useLocales();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const idiom = Math.min(size.width, size.height) >= MIN_TABLET_SIDE ? 'tablet' : 'phone';
  const orientation = size.width > size.height ? 'landscape' : 'portrait';
  const isFloating = props.isFloating && idiom === 'tablet';
  const width = isFloating ? FLOATING_KEYBOARD_WIDTH : size.width - insets.left - insets.right;
  const hasSystemGlobe = idiom === 'phone' && orientation === 'portrait' && insets.bottom > 0;

  useEffect(() => {
    const needsGlobeKey = !hasSystemGlobe;
    keyboard.setEnvironment(
      isKeyboardAdded && width > 0
        ? { width, idiom, orientation, colorScheme, languageTag, needsGlobeKey, fontScale }
        : null,
    );
  }, [
    keyboard,
    isKeyboardAdded,
    width,
    idiom,
    orientation,
    colorScheme,
    languageTag,
    hasSystemGlobe,
    fontScale,
  ]);

  return (
    <SimulatedKeyboardContext value={keyboard}>
      <View
        onLayout={(event) => setSize(event.nativeEvent.layout)}
        style={styles.fill}
        testID="keyboard-dock"
      >
        <View style={styles.fill}>{children}</View>
        {viewModel !== null &&
          (isFloating ? (
            <FloatingKeyboard viewModel={viewModel} />
          ) : (
            <DockedKeyboard viewModel={viewModel} hasSystemGlobe={hasSystemGlobe} />
          ))}
      </View>
    </SimulatedKeyboardContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
