import type { TypingDriver } from '../support/typingDriver';
import {
  getPanel,
  openKeyboard,
  readLearnedTexts,
  readWordsUsed,
  type KeyboardOptions,
} from '../support/typingFixture';

function openEditor(keys: string, options?: KeyboardOptions) {
  const keyboard = openKeyboard(options);
  keyboard.typeText(keys);
  keyboard.performAction({ kind: 'openSegmentEditor', index: 0 });
  return keyboard;
}

function chooseOption(keyboard: TypingDriver, segmentIndex: number, thai: string) {
  keyboard.performAction({ kind: 'selectSegment', index: segmentIndex });
  const index = getPanel(keyboard, 'segmentEditor').options.findIndex(({ text }) => text === thai);
  keyboard.performAction({ kind: 'selectSegmentOption', index });
}

test('shows the word-by-word split', () => {
  expect(getPanel(openEditor('kinkhao'), 'segmentEditor')).toMatchObject({
    segments: [
      { roman: 'kin', thai: 'กิน' },
      { roman: 'khao', thai: 'ข้าว' },
    ],
    selectedSegmentIndex: 0,
    resultText: 'กินข้าว',
  });
});

test("marks the segment's own word among its options", () => {
  const keyboard = openEditor('kinkhao');
  keyboard.performAction({ kind: 'selectSegment', index: 1 });
  const { options } = getPanel(keyboard, 'segmentEditor');

  expect(options.filter(({ isSelected }) => isSelected)).toMatchObject([
    { text: 'ข้าว', gloss: 'rice' },
  ]);
});

test('commits a changed segment', () => {
  const keyboard = openEditor('kinkhaokrap');
  chooseOption(keyboard, 1, 'ข่าว');
  keyboard.performAction({ kind: 'confirmSegmentEditor' });

  expect(keyboard.field.getText()).toBe('กินข่าวครับ');
});

test('decodes the rest again after a boundary moves', () => {
  const keyboard = openEditor('taklom');
  expect(getPanel(keyboard, 'segmentEditor').resultText).toBe('ตากลม');

  chooseOption(keyboard, 0, 'ตาก');
  expect(getPanel(keyboard, 'segmentEditor').segments).toEqual([
    { roman: 'tak', thai: 'ตาก' },
    { roman: 'lom', thai: 'ลม' },
  ]);
});

test('keeps a later choice when an earlier segment changes', () => {
  const keyboard = openEditor('khaopaikhao');
  chooseOption(keyboard, 2, 'ข่าว');
  chooseOption(keyboard, 0, 'ขาว');

  expect(getPanel(keyboard, 'segmentEditor').resultText).toBe('ขาวไปข่าว');
});

test('adjacent choices that are common words stay separate words', () => {
  const keyboard = openEditor('khaokhao', { settings: { autoSpace: true } });
  chooseOption(keyboard, 0, 'ข้าว');
  chooseOption(keyboard, 1, 'ขาว');

  expect(getPanel(keyboard, 'segmentEditor').resultText).toBe('ข้าว ขาว');
});

test('changes a word that Space has already committed', () => {
  const keyboard = openEditor('kin pai kin khao krap');
  chooseOption(keyboard, 2, 'ข่าว');
  keyboard.performAction({ kind: 'confirmSegmentEditor' });

  expect(keyboard.field.getText()).toBe('กินไปกินข่าวครับ');
});

test('Cancel discards the changes and keeps the buffer', () => {
  const keyboard = openEditor('kinkhao');
  chooseOption(keyboard, 1, 'ข่าว');
  keyboard.performAction({ kind: 'cancelSegmentEditor' });
  keyboard.typeText(' ');

  expect(keyboard.field.getText()).toBe('กินข้าว');
});

describe.each(['jerthipakrap', 'jer thi pa krap'])(
  'a name assembled from syllables in %p',
  (keys) => {
    function assembleName(options?: KeyboardOptions) {
      const keyboard = openEditor(keys, options);
      chooseOption(keyboard, 1, 'ทิ');
      chooseOption(keyboard, 2, 'ภา');
      keyboard.performAction({ kind: 'confirmSegmentEditor' });
      return keyboard;
    }

    test('is learned whole', () => {
      expect(readLearnedTexts(assembleName())).toContain('ทิภา');
    });

    test('is not learned syllable by syllable', () => {
      expect(readLearnedTexts(assembleName())).not.toContain('ภา');
    });

    test('is not divided by autoSpace', () => {
      const keyboard = assembleName({ settings: { autoSpace: true } });

      expect(keyboard.field.getText()).toBe('เจอ ทิภา ครับ');
    });

    test('counts as one word', () => {
      expect(readWordsUsed(assembleName({ plan: { kind: 'free', wordsUsed: 0 } }))).toBe(3);
    });

    test('is candidate 1 the next time', () => {
      const keyboard = assembleName();
      keyboard.typeText('\nthipa');

      expect(keyboard.getSnapshot().candidates[0]).toBe('ทิภา');
    });
  },
);
