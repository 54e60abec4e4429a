import { createFallbackLayout } from './fallbackLayout';

const { notice, pages } = createFallbackLayout().languages.en;

/** Interprets the layout as the extension does, and returns the inserted text. */
function pressKeys(...accessibilityLabels: string[]) {
  let pageIndex = 0;
  let insertedText = '';
  for (const label of accessibilityLabels) {
    const key = pages[pageIndex].rows.flat().find(({ tile }) => tile.accessibilityLabel === label)!;
    pageIndex = key.behavior === 'showPage' ? key.pageIndex : pageIndex;
    insertedText += key.behavior === 'insertText' ? key.text : '';
  }
  return insertedText;
}

test('Shift switches between capitals and lowercase letters', () => {
  expect(pressKeys('Shift', 'H', 'Shift', 'i', 'Space', 'return')).toBe('Hi \n');
});

test('the page keys reach digits and symbols, and return', () => {
  expect(pressKeys('Numbers', '5', 'Symbols', '%', 'Letters', 'a')).toBe('5%a');
});

test('every page has the globe key and Backspace', () => {
  for (const { rows } of pages) {
    expect(rows.flat().map((key) => key.behavior)).toEqual(
      expect.arrayContaining(['switchKeyboard', 'deleteBackward']),
    );
  }
});

test('the notice says that the dictionary is unavailable', () => {
  expect(notice.label).toBe('Thai dictionary unavailable – reopen the app');
});
