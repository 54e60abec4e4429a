import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { readLexiconFile } from '../../scripts/lexicon/lexiconFile';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createFakeKeyboardHost } from '../fakes/fakeKeyboardHost';
import { createFakeTextField } from '../fakes/fakeTextField';
import { createFakeTimers } from '../fakes/fakeTimers';
import { createSimulatedKeyboard } from './simulatedKeyboard';
import { SimulatedKeyboardDock } from './SimulatedKeyboardDock';
import { SimulatedTextField } from './SimulatedTextField';

const Stack = createNativeStackNavigator();

async function renderField({ isKeyboardAdded = true, onChangeText = jest.fn() }) {
  const device = createFakeDevice();
  const { startTimer } = createFakeTimers(device.clock);
  const field = createFakeTextField(startTimer);
  const host = createFakeKeyboardHost({ device, field, lexicon: readLexiconFile(), startTimer });
  await renderAsync(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <SimulatedKeyboardDock
        keyboard={createSimulatedKeyboard(host, field)}
        isKeyboardAdded={isKeyboardAdded}
        isFloating={false}
      >
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Field">
              {() => <SimulatedTextField autoFocus onChangeText={onChangeText} />}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </SimulatedKeyboardDock>
    </SafeAreaInsetsContext>,
  );
  await fireEventAsync(screen.getByTestId('keyboard-dock'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
}

test('a focused field shows the keyboard and reports what is typed on it', async () => {
  const onChangeText = jest.fn();
  await renderField({ onChangeText });

  await fireEventAsync(screen.getByRole('keyboardkey', { name: 'k' }), 'accessibilityTap');

  expect(onChangeText).toHaveBeenLastCalledWith('k');
});

test('a keyboard that has not been added stays hidden', async () => {
  await renderField({ isKeyboardAdded: false });

  expect(screen.queryByTestId('keyboard')).toBeNull();
});
