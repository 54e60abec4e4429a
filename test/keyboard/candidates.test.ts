import { getPanel, openKeyboard } from '../support/typingFixture';

describe('the candidate bar', () => {
  test('holds at most five candidates', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('khao');

    expect(keyboard.getSnapshot().candidates).toHaveLength(5);
  });

  test("uses the field's own text as context", () => {
    const keyboard = openKeyboard();
    keyboard.field.setText('กิน');
    keyboard.typeText('khao');

    expect(keyboard.getSnapshot().candidates[0]).toBe('ข้าว');
  });

  test('commits the raw text unchanged', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('KinKhao');
    keyboard.performAction({ kind: 'selectRawText' });

    expect(keyboard.field.store.getState()).toMatchObject({
      textBefore: 'KinKhao',
      markedText: '',
    });
  });

  test('leaves the remaining letters in the buffer after a first word', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('paikinkhao');
    keyboard.tapCandidate('ไป');

    expect(keyboard.field.store.getState()).toMatchObject({
      textBefore: 'ไป',
      markedText: 'kinkhao',
    });
  });

  test('restores the whole buffer when a first word is undone', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('paikinkhao');
    keyboard.tapCandidate('ไป');
    keyboard.typeText('⌫');

    expect(keyboard.field.getText()).toBe('paikinkhao');
  });

  test.each([true, false])('follows the englishGuess setting %p', (englishGuess) => {
    const keyboard = openKeyboard({ settings: { englishGuess } });
    keyboard.typeText('recieve');

    expect(keyboard.getSnapshot().candidates.includes('receive')).toBe(englishGuess);
  });

  test('separates the next word from a tapped English guess', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('recieve');
    keyboard.tapCandidate('receive');
    keyboard.typeText('it ');

    expect(keyboard.field.getText()).toBe('receive it ');
  });

  test('separates the next word from tapped raw text', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('kin');
    keyboard.performAction({ kind: 'selectRawText' });
    keyboard.typeText('hello ');

    expect(keyboard.field.getText()).toBe('kin hello ');
  });

  test('ignores an index that it does not have', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('kin');
    const { candidates } = keyboard.getSnapshot();
    keyboard.performAction({ kind: 'selectCandidate', index: 9 });

    expect(keyboard.getSnapshot().candidates).toBe(candidates);
  });
});

describe('the grid', () => {
  function openGrid() {
    const keyboard = openKeyboard();
    keyboard.typeText('khao');
    keyboard.performAction({ kind: 'toggleGrid' });
    return keyboard;
  }

  test('shows the meaning of a word', () => {
    expect(getPanel(openGrid(), 'grid').candidates).toContainEqual({
      text: 'ข้าว',
      words: ['ข้าว'],
      gloss: 'rice',
    });
  });

  test('commits a candidate beyond the bar', () => {
    const keyboard = openGrid();
    const { text } = getPanel(keyboard, 'grid').candidates[5];
    keyboard.performAction({ kind: 'selectGridCandidate', index: 5 });

    expect(keyboard.field.getText()).toBe(text);
  });

  test('closes without changing the buffer', () => {
    const keyboard = openGrid();
    keyboard.performAction({ kind: 'toggleGrid' });

    expect(keyboard.getSnapshot()).toMatchObject({ rawText: 'khao', panel: null });
  });
});

describe('next-word suggestions', () => {
  test.each([
    [false, 'กินข้าว'],
    [true, 'กิน ข้าว'],
  ])('a tap inserts one, with autoSpace %p', (autoSpace, expectedText) => {
    const keyboard = openKeyboard({ settings: { autoSpace } });
    keyboard.typeText('kin ');
    keyboard.performAction({ kind: 'selectSuggestion', index: 0 });

    expect(keyboard.field.getText()).toBe(expectedText);
  });

  test('Space never accepts one', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('kin ');
    expect(keyboard.getSnapshot().suggestions).toContain('ข้าว');

    keyboard.typeText(' ');
    expect(keyboard.field.getText()).toBe('กิน ');
  });

  test('Backspace removes a tapped one whole', () => {
    const keyboard = openKeyboard();
    keyboard.typeText('kin ');
    keyboard.performAction({ kind: 'selectSuggestion', index: 0 });
    keyboard.typeText('⌫');

    expect(keyboard.field.getText()).toBe('กิน');
  });
});
