import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeTextField } from '../../../dev/fakes/fakeTextField';
import { createFakeTimers } from '../../../dev/fakes/fakeTimers';
import type { FieldBehaviour } from '../../../dev/fakes/fieldBehaviour';
import { deleteVerifiedText } from './verifiedDeletion';

function createField(text: string, behaviour: Partial<FieldBehaviour> = {}) {
  const field = createFakeTextField(createFakeTimers(createFakeClock()).startTimer, behaviour);
  field.setText(text);
  return field;
}

test.each(['codePoint', 'grapheme'] as const)('deletes exactly the text by %s', (deletionUnit) => {
  const field = createField('กินน้ำที่นี่', { deletionUnit });

  expect(deleteVerifiedText(field.proxy, 'น้ำที่นี่')).toBe(true);
  expect(field.getText()).toBe('กิน');
});

test('follows a truncated context that grows at its start', () => {
  const longText = 'ข้อความยาว '.repeat(50);
  const field = createField(`${longText}เขา`);

  expect(deleteVerifiedText(field.proxy, 'เขา')).toBe(true);
  expect(field.getText()).toBe(longText);
});

test('deletes nothing when the context ends with other text', () => {
  const field = createField('กินข่าว');

  expect(deleteVerifiedText(field.proxy, 'ข้าว')).toBe(false);
  expect(field.getText()).toBe('กินข่าว');
});

test('reinserts everything when one call deletes beyond the text', () => {
  const field = createField('น้ำตา', { deletionUnit: 'grapheme' });

  expect(deleteVerifiedText(field.proxy, 'ำตา')).toBe(false);
  expect(field.getText()).toBe('น้ำตา');
});

test('reinserts the deleted part when the host stops deleting', () => {
  const field = createField('กินเขา');
  const proxy = {
    ...field.proxy,
    deleteBackward: () => field.getText() !== 'กินเ' && field.proxy.deleteBackward(),
  };

  expect(deleteVerifiedText(proxy, 'เขา')).toBe(false);
  expect(field.getText()).toBe('กินเขา');
});
