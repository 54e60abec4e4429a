import { getNextMidnightMs } from '../../src/plan/localDate';
import { openKeyboard, readWordsUsed } from '../support/typingFixture';

function openFreeKeyboard(wordsUsed: number) {
  return openKeyboard({ plan: { kind: 'free', wordsUsed } });
}

test.each([
  ['each Thai word counts once', 'paikinkhao ', 3],
  ['English and raw text count zero', 'hello zzxq ', 0],
  ['an address that was first converted counts zero', 'kin.khao.com ', 0],
])('%s', (_title, keys, expectedCount) => {
  const keyboard = openFreeKeyboard(0);
  keyboard.typeText(keys);

  expect(readWordsUsed(keyboard)).toBe(expectedCount);
});

test('a tapped suggestion counts as a word', () => {
  const keyboard = openFreeKeyboard(0);
  keyboard.typeText('kin ');
  keyboard.performAction({ kind: 'selectSuggestion', index: 0 });

  expect(readWordsUsed(keyboard)).toBe(2);
});

test.each([{ kind: 'trial', elapsedDays: 6 }, { kind: 'unlocked' }] as const)(
  'the plan %j has no limit',
  (plan) => {
    const keyboard = openKeyboard({ plan });
    keyboard.typeText('paikinkhao '.repeat(10));

    expect(keyboard.field.getText()).toBe('ไปกินข้าว'.repeat(10));
  },
);

describe('with one free word left', () => {
  test('the rest of a sentence is committed as Latin text', () => {
    const keyboard = openFreeKeyboard(19);
    keyboard.typeText('paikinkhao ');

    expect(keyboard.field.getText()).toBe('ไป kinkhao ');
  });

  test('committing it shows the banner', () => {
    const keyboard = openFreeKeyboard(19);
    keyboard.typeText('kin ');

    expect(keyboard.getSnapshot().banner).toBe('limitReached');
  });

  test('a tapped sentence is limited in the same way', () => {
    const keyboard = openFreeKeyboard(19);
    keyboard.typeText('paikinkhao');
    keyboard.tapCandidate('ไปกินข้าว');

    expect(keyboard.field.getText()).toBe('ไป kinkhao');
  });

  test('a word typed in syllables is completed, since that adds no word', () => {
    const keyboard = openFreeKeyboard(19);
    keyboard.typeText('sa wat dee krap ');

    expect(keyboard.field.getText()).toBe('สวัสดี krap ');
  });

  test('undoing the last word removes the banner', () => {
    const keyboard = openFreeKeyboard(19);
    keyboard.typeText('kin ⌫');

    expect(keyboard.getSnapshot().banner).toBeNull();
  });
});

describe('at the daily limit', () => {
  test('Thai candidates are hidden', () => {
    const keyboard = openFreeKeyboard(20);
    keyboard.typeText('kinkhao');

    expect(keyboard.getSnapshot()).toMatchObject({
      rawText: 'kinkhao',
      candidates: [],
      spaceCommitsFirstCandidate: false,
      banner: 'limitReached',
    });
  });

  test('suggestions are hidden', () => {
    const keyboard = openFreeKeyboard(20);
    keyboard.field.setText('กิน');

    expect(keyboard.getSnapshot().suggestions).toEqual([]);
  });

  test('the English guess stays', () => {
    const keyboard = openFreeKeyboard(20);
    keyboard.typeText('recieve');

    expect(keyboard.getSnapshot().candidates).toEqual(['receive']);
  });

  test('the English guess stays after words that could be read as Thai', () => {
    const keyboard = openFreeKeyboard(20);
    keyboard.typeText('kin khao recieve');
    keyboard.tapCandidate('receive');

    expect(keyboard.field.getText()).toBe('kin khao receive');
  });

  test.each(['kin khao recieve ', `${'paikin'.repeat(30)} `])(
    'Space commits the typed text: %p',
    (keys) => {
      const keyboard = openFreeKeyboard(20);
      keyboard.typeText(keys);

      expect(keyboard.field.getText()).toBe(keys);
    },
  );

  test("the banner opens the app's Unlock screen", () => {
    const keyboard = openFreeKeyboard(20);
    keyboard.performAction({ kind: 'pressLimitBanner' });

    expect(keyboard.openedUrls).toEqual(['pimdai://unlock']);
  });

  test('conversion returns at local midnight, while the keyboard is open', () => {
    const keyboard = openFreeKeyboard(20);
    const { clock } = keyboard.device;
    clock.setTimeMs(getNextMidnightMs(clock.getTimeMs()));
    keyboard.typeText('kin ');

    expect(keyboard.field.getText()).toBe('กิน');
  });
});

describe('without full access', () => {
  test('a running trial counts as the free plan', () => {
    const keyboard = openKeyboard({
      plan: { kind: 'trial', elapsedDays: 1 },
      hasFullAccess: false,
    });
    keyboard.typeText('kinkhao '.repeat(11));

    expect(keyboard.field.getText()).toBe(`${'กินข้าว'.repeat(10)} kinkhao `);
  });

  test.each([
    [{ kind: 'new' }, 'fullAccess'],
    [{ kind: 'trial', elapsedDays: 1 }, 'fullAccess'],
    [{ kind: 'free', wordsUsed: 0 }, null],
    [{ kind: 'unlocked' }, null],
  ] as const)('the plan %j shows the notice %p', (plan, expectedNotice) => {
    expect(openKeyboard({ plan, hasFullAccess: false }).getSnapshot().notice).toBe(expectedNotice);
  });
});
