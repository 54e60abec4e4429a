import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { createPreviewViewModel } from '../../keyboard/view/previewViewModel';
import { getKeyboardPalette } from '../../theme/keyboardPalettes';
import { KeyboardPreview } from './KeyboardPreview';
import { KeyboardView } from './KeyboardView';

async function renderKeyboard() {
  const onEvent = jest.fn();
  const viewModel = createPreviewViewModel('grey', 'light', 'en');
  await renderAsync(<KeyboardView viewModel={viewModel} onEvent={onEvent} />);
  return onEvent;
}

test.each([
  ['press', 'selectCandidate'],
  ['longPress', 'openSegmentEditor'],
  ['accessibilityAction', 'openSegmentEditor'],
])('%s on a candidate sends %s', async (eventName, kind) => {
  const onEvent = await renderKeyboard();

  fireEvent(screen.getByRole('button', { name: 'สไบ' }), eventName);

  expect(onEvent).toHaveBeenCalledWith({ kind: 'performAction', action: { kind, index: 1 } });
});

test('VoiceOver activates a key by its index', async () => {
  const onEvent = await renderKeyboard();

  fireEvent(screen.getByRole('keyboardkey', { name: 'w' }), 'accessibilityTap');

  expect(onEvent).toHaveBeenCalledWith({ kind: 'activateKey', keyIndex: 1 });
});

test('Space shows the separate space label', async () => {
  await renderKeyboard();

  expect(screen.getByLabelText('Space')).toHaveTextContent('select');
});

test('the preview has the chosen colour and scheme', async () => {
  await renderAsync(<KeyboardPreview colorScheme="dark" keyColour="pink" language="en" />);

  expect(screen.getByLabelText('Keyboard preview')).toHaveStyle({
    backgroundColor: getKeyboardPalette('pink', 'dark').background,
  });
});
