import { fireEventAsync, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { expectText, getButton, launchApp } from '../../../test/app/appDriver';
import type { TextFieldProps } from '../../components/textField';

function enterText(text: string) {
  return fireEventAsync.changeText(screen.getByLabelText('Practice text'), text);
}

test('the hint explains the globe key', async () => {
  await launchApp({ onboardingStep: 'tryIt' });

  expectText('Switch to the Thai-by-sound keyboard with the globe key');
});

test('Open Settings is offered when the keyboard is not added', async () => {
  await launchApp({
    onboardingStep: 'tryIt',
    prepareDevice: ({ system }) => system.setState({ isKeyboardAdded: false }),
  });

  expect(getButton('Open Settings')).toBeOnTheScreen();
});

test.each(['กินข้าว', 'ไป กิน ข้าว กัน'])('typing %s completes the phrase kinkhao', async (text) => {
  await launchApp({ onboardingStep: 'tryIt' });

  await enterText(text);

  expect(screen.getByLabelText('kinkhao, done')).toBeOnTheScreen();
});

test('unconverted Latin text completes no phrase', async () => {
  await launchApp({ onboardingStep: 'tryIt' });

  await enterText('kinkhao');

  expectText('0/4');
});

test('a phrase stays completed after its text is deleted', async () => {
  await launchApp({ onboardingStep: 'tryIt' });
  await enterText('กินข้าว');

  await enterText('');

  expectText('1/4');
});

test('the field is not rendered again during input', async () => {
  const TextField = jest.fn((props: TextFieldProps) => <TextInput {...props} />);
  await launchApp({ onboardingStep: 'tryIt', TextField });
  TextField.mockClear();

  await enterText('กินข้าว');

  expect(TextField).not.toHaveBeenCalled();
});
