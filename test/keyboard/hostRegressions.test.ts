import { openKeyboard, readWordsUsed, typeKeys } from '../support/typingFixture';

// Each title ends with the public bug report, against another keyboard or a host, that it guards.

test('Send with an unchanged context ends the composition uncounted (azooKey#709)', () => {
  const keyboard = openKeyboard({
    plan: { kind: 'free', wordsUsed: 3 },
    fieldBehaviour: { contextIncludesMarkedText: false, reportsOwnEdits: true },
  });
  keyboard.typeText('kinkhao');
  keyboard.field.setText('');

  expect(keyboard.getSnapshot()).toMatchObject({ rawText: '', candidates: [] });
  expect(readWordsUsed(keyboard)).toBe(3);
});

test('sent text does not return with the next key (azooKey#540)', () => {
  const keyboard = openKeyboard();
  keyboard.typeText('kinkhao');
  keyboard.field.setText('');
  keyboard.typeText('k');

  expect(keyboard.field.getText()).toBe('k');
});

test('a caret move clears the candidates and inserts nothing (Cantoboard#33)', () => {
  const keyboard = openKeyboard();
  keyboard.typeText('pai kin');
  keyboard.field.setSelection(1);

  expect(keyboard.getSnapshot().candidates).toEqual([]);
  expect(keyboard.field.getText()).toBe('ไปkin');
});

test('a caret move without a callback is noticed at the next key (Cantoboard#33)', () => {
  const keyboard = openKeyboard();
  keyboard.typeText('pai kin');
  keyboard.field.store.setState({ textBefore: '', markedText: '', textAfter: 'ไปkin' });
  keyboard.typeText('khao ');

  expect(keyboard.field.getText()).toBe('เขาไปkin');
});

test('typing replaces the whole selection (azooKey#582)', () => {
  const keyboard = openKeyboard();
  keyboard.typeText('sawatdee ');
  keyboard.field.setSelection(0, 'สวัสดี'.length);
  keyboard.typeText('krap ');

  expect(keyboard.field.getText()).toBe('ครับ');
});

test('the caret follows committed text by UTF-16 offset (azooKey#32)', () => {
  const keyboard = openKeyboard();
  keyboard.typeText('sawatdeekrap ');

  expect(keyboard.field.store.getState().textBefore).toHaveLength(10);
});

test('words stay in order where an empty mark resets the caret (flutter#58963)', () => {
  const fieldBehaviour = { defect: 'emptyMarkResetsCaret' } as const;

  expect(typeKeys('pai khao pad ⌫ krap ', { fieldBehaviour })).toBe('ไปข้าวผัดครับ');
});

test('a held Backspace crosses lines although the context is empty (keyman#10204)', () => {
  const keyboard = openKeyboard({ fieldBehaviour: { contextExtent: 'word' } });
  const text = 'กิน ข้าว\nsecond line\nไป';
  keyboard.field.setText(text);
  for (let pressCount = 0; pressCount < text.length; pressCount++) {
    keyboard.performAction({ kind: 'pressBackspace', isRepeat: pressCount > 0 });
  }

  expect(keyboard.field.getText()).toBe('');
});

describe('without full access (tasty-imitation-keyboard#116)', () => {
  test('conversion and counting continue in the next process', () => {
    const first = openKeyboard({ hasFullAccess: false });
    first.typeText('kinkhao '.repeat(9));
    first.session.handleDisappearance();

    expect(typeKeys('paikinkhao ', { device: first.device })).toBe('ไปกิน khao ');
  });

  test('picks apply in the next process', () => {
    const first = openKeyboard({ hasFullAccess: false });
    for (let pickCount = 0; pickCount < 3; pickCount++) {
      first.typeText('khao');
      first.tapCandidate('ข้าว');
    }
    first.session.handleDisappearance();

    expect(typeKeys('khao ', { device: first.device })).toBe('ข้าว');
  });

  test('a paid unlock applies', () => {
    const options = { plan: { kind: 'unlocked' }, hasFullAccess: false } as const;

    expect(typeKeys('kinkhao '.repeat(11), options)).toBe('กินข้าว'.repeat(11));
  });
});

test('a banner that cannot open the app says so, and typing continues (KeyboardKit#968)', () => {
  const keyboard = openKeyboard({ plan: { kind: 'free', wordsUsed: 20 }, hasFullAccess: false });
  keyboard.typeText('hel');
  keyboard.performAction({ kind: 'pressLimitBanner' });
  keyboard.typeText('lo ');

  expect(keyboard.getSnapshot().banner).toBe('openAppManually');
  expect(keyboard.field.getText()).toBe('hello ');
});
