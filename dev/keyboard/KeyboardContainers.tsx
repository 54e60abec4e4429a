/** What iOS draws around a keyboard extension's view. */
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardIcon } from '../../src/components/keyboard/KeyboardIcon';
import { KEYBOARD_TEXT } from '../../src/i18n/keyboardText';
import type { KeyboardViewModel } from '../../src/keyboard/view/viewModel';
import { InteractiveKeyboard } from './InteractiveKeyboard';
import { useSimulatedKeyboard } from './simulatedKeyboardContext';

export const FLOATING_KEYBOARD_WIDTH = 320;

type ContainerProps = Readonly<{ viewModel: KeyboardViewModel }>;

/** `hasSystemGlobe` adds the strip with the globe that phones with Face ID have. */
export function DockedKeyboard({
  viewModel,
  hasSystemGlobe,
}: ContainerProps & Readonly<{ hasSystemGlobe: boolean }>): ReactElement {
  const keyboard = useSimulatedKeyboard();
  const insets = useSafeAreaInsets();
  const { backgroundColor, tileStyles } = viewModel.theme;
  return (
    <View style={[styles.docked, { backgroundColor }]}>
      <InteractiveKeyboard viewModel={viewModel} />
      {hasSystemGlobe ? (
        <Pressable
          aria-label={KEYBOARD_TEXT.en.accessibility.globe}
          // There is no other keyboard to switch to, so this one leaves and returns.
          onPress={() => keyboard.restartKeyboard()}
          role="button"
          style={({ pressed }) => [styles.systemGlobe, pressed && styles.pressed]}
        >
          <KeyboardIcon name="globe" pointSize={23} color={tileStyles.notice.textColor} />
        </Pressable>
      ) : (
        <View style={{ height: insets.bottom }} />
      )}
    </View>
  );
}

export function FloatingKeyboard({ viewModel }: ContainerProps): ReactElement {
  const { backgroundColor, tileStyles } = viewModel.theme;
  return (
    <View style={[styles.floating, { backgroundColor }]}>
      <InteractiveKeyboard viewModel={viewModel} />
      <View style={[styles.grabber, { backgroundColor: tileStyles.notice.textColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  docked: { alignItems: 'center' },
  systemGlobe: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    width: 80,
    height: 64,
    paddingTop: 12,
  },
  pressed: { opacity: 0.5 },
  floating: {
    position: 'absolute',
    right: 48,
    bottom: 64,
    borderRadius: 18,
    overflow: 'hidden',
    boxShadow: '0 0 0 1px #8FA3B840, 0 8px 32px #00000047',
  },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 6,
    marginBottom: 10,
    borderRadius: 3,
    opacity: 0.5,
  },
});
