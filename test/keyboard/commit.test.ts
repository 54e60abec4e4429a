import { openKeyboard, typeKeys } from '../support/typingFixture';

test('letters are shown as marked text', () => {
  const keyboard = openKeyboard();
  keyboard.typeText('kinkhao');

  expect(keyboard.field.store.getState()).toMatchObject({ textBefore: '', markedText: 'kinkhao' });
});

test.each([
  ['Space commits Thai without a space', 'kinkhao ', 'กินข้าว'],
  ['Space commits Latin text with a space', 'hello ', 'hello '],
  ['Space with an empty buffer inserts a space', 'kin  pai ', 'กิน ไป'],
  ['punctuation commits and is inserted', 'kinkhao?', 'กินข้าว?'],
  ['Return commits and inserts a newline', 'kin\npai\n\n', 'กิน\nไป\n\n'],
  ['Backspace edits the buffer', 'kim⌫n ', 'กิน'],
  ['Backspace with an empty buffer deletes one character', 'kin!?⌫', 'กิน!'],
  ['capital letters give the same Thai', 'KinKhao ', 'กินข้าว'],
  ['capital letters stay in Latin text', 'Hello ', 'Hello '],
  ['a Latin word inside Thai gets a space on each side', 'paiapprovekrap ', 'ไป approve ครับ'],
  [
    'a Latin word typed between Spaces gets one on each side',
    'pai approve krap ',
    'ไป approve ครับ',
  ],
  ['a number typed without Spaces gets none', 'jerkan5mong ', 'เจอกัน5โมง'],
  ['a number typed between Spaces keeps both', 'jerkan 5 mong ', 'เจอกัน 5 โมง'],
  ['Thai digits are spaced like other digits', 'jerkan ๑๐ mong ', 'เจอกัน ๑๐ โมง'],
  ['punctuation after Space stays beside the Thai word', 'kin ?', 'กิน?'],
  ['a full stop between Thai words leaves them Thai', 'kin.pai ', 'กิน.ไป'],
  ['quoted words are converted', "'kin khao'", "'กินข้าว'"],
  ['a Space before an opening single quote is kept', "pai 'kin' krap ", "ไป 'กิน' ครับ"],
  ['a Space before an opening double quote is kept', 'pai "kin" krap ', 'ไป "กิน" ครับ'],
  ['a closing quote after Space stays beside the Thai word', '"kin "', '"กิน"'],
  ['an operator typed between Spaces keeps both', 'kin & pai ', 'กิน & ไป'],
  ['a Space before an emoticon is kept', 'kin :)', 'กิน :)'],
  ['a contraction after a closed quotation stays Latin', "'kin?' ta's ", "'กิน?' ta's "],
])('%s', (_title, keys, expectedText) => {
  expect(typeKeys(keys)).toBe(expectedText);
});

test.each([
  "don't ",
  'don’t ',
  '@somchai ',
  '@kin.khao ',
  'google.com ',
  'google.com\n',
  'google.com, ',
  'kin.khao.co.th ',
  'kin.khao5@google.com ',
  'www.kinkhao.example ',
  'https://kin.example/khao?pai=1 ',
  'kin_khao ',
])('%p stays Latin', (keys) => {
  expect(typeKeys(keys)).toBe(keys);
});

test.each(['google.com', '@kin', "don't"])(
  '%s between Thai words gets a space on each side',
  (word) => {
    expect(typeKeys(`pai ${word} krap `)).toBe(`ไป ${word} ครับ`);
  },
);

test.each(['selectRawText', 'toggleEnglishMode', 'endComposition'] as const)(
  '%s restores the typed text of a complete address',
  (kind) => {
    const keyboard = openKeyboard();
    keyboard.typeText('google.com');
    keyboard.performAction({ kind });

    expect(keyboard.field.getText()).toBe('google.com');
  },
);

test('keys pressed during a delayed commit are applied after it, in order', () => {
  const keyboard = openKeyboard();
  keyboard.typeText('kin\nkhao pad,pai', 0);
  keyboard.timers.advanceTime(100);

  expect(keyboard.field.getText()).toBe('กิน\nข้าวผัด,pai');
});

test('Return inserts its newline on the next run-loop iteration', () => {
  const keyboard = openKeyboard();
  keyboard.typeText('pai kin');
  keyboard.typeText('\n', 0);
  expect(keyboard.field.getText()).toBe('ไปกิน');

  keyboard.timers.advanceTime(0);
  expect(keyboard.field.getText()).toBe('ไปกิน\n');
});

test('dismissal finishes a delayed commit and the keys that wait for it', () => {
  const keyboard = openKeyboard();
  keyboard.typeText('kin pai', 0);
  keyboard.session.handleDisappearance();

  expect(keyboard.field.store.getState()).toMatchObject({ textBefore: 'กินpai', markedText: '' });
});

test('the globe key leaves the Latin text in the field once', () => {
  const keyboard = openKeyboard();
  keyboard.typeText('sawat');
  keyboard.performAction({ kind: 'endComposition' });
  keyboard.session.handleDisappearance();

  expect(keyboard.field.store.getState()).toMatchObject({ textBefore: 'sawat', markedText: '' });
});

describe('the buffer limit', () => {
  const sixtyFourLetters = `${'paikin'.repeat(10)}krap`;

  test('64 letters stay in the buffer', () => {
    expect(typeKeys(sixtyFourLetters)).toBe(sixtyFourLetters);
  });

  test('a 65th letter commits the buffer and starts the next', () => {
    expect(typeKeys(`${sixtyFourLetters}p`)).toBe(`${'ไปกิน'.repeat(10)}ครับp`);
  });

  test('a word that the limit divided is reconverted', () => {
    expect(typeKeys(`${'paikin'.repeat(10)}sawatdee `)).toBe(`${'ไปกิน'.repeat(10)}สวัสดี`);
  });
});

describe('with autoSpace', () => {
  const options = { settings: { autoSpace: true } };

  test.each([
    ['kinkhao ', 'กิน ข้าว '],
    ['sa wat dee krap ', 'สวัสดี ครับ '],
    ['kinkhao?', 'กิน ข้าว?'],
  ])('%p gives %p', (keys, expectedText) => {
    expect(typeKeys(keys, options)).toBe(expectedText);
  });

  test('a word after a tapped candidate is separated from it', () => {
    const keyboard = openKeyboard(options);
    keyboard.typeText('kin');
    keyboard.tapCandidate('กิน');
    keyboard.typeText('khao ');

    expect(keyboard.field.getText()).toBe('กิน ข้าว ');
  });
});

test.each(['insertKeepsMarkedText', 'unmarkRestoresClearedText', 'unmarkDiscardsNewText'] as const)(
  'text is committed once in a field with the defect %s',
  (defect) => {
    expect(typeKeys('pai khao pad hello krap,', { fieldBehaviour: { defect } })).toBe(
      'ไปข้าวผัด hello ครับ,',
    );
  },
);
