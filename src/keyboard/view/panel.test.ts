import { STANDARD_PHONE_ENVIRONMENT } from '../events';
import type { InputPanel } from '../input/types';
import { createDisplayContext } from './displayContext';
import { createPanel } from './panel';

const SEGMENT_EDITOR: InputPanel = {
  kind: 'segmentEditor',
  segments: [
    { roman: 'kin', thai: 'กิน' },
    { roman: 'khao', thai: 'ข้าว' },
  ],
  selectedSegmentIndex: 1,
  options: [
    { text: 'ข้าว', gloss: 'rice', roman: 'khao', isSelected: true },
    { text: 'ขา', gloss: 'leg', roman: 'kha', isSelected: false },
    { text: 'khao', gloss: null, roman: 'khao', isSelected: false },
  ],
  resultText: 'กินข้าว',
};

function layOutPanel(panel: InputPanel) {
  return createPanel(panel, createDisplayContext(STANDARD_PHONE_ENVIRONMENT, false));
}

function getGridFrames(texts: string[]) {
  const candidates = texts.map((text) => ({ text, words: [text], gloss: null }));
  return layOutPanel({ kind: 'grid', candidates }).cells.map(({ frame }) => frame);
}

test('short words fill four columns on a phone', () => {
  const frames = getGridFrames(['ข้าว', 'เขา', 'เข้า', 'ข่าว', 'ขาว']);

  expect(frames.map(({ x }) => x)).toEqual([3, 100.5, 198, 295.5, 3]);
});

test('a long word spans columns', () => {
  const [shortFrame, longFrame] = getGridFrames(['ข้าว', 'มหาวิทยาลัย']);

  expect(longFrame.width).toBeGreaterThan(2 * shortFrame.width);
});

test('an option shows its meaning, and its letters when they differ', () => {
  const captions = layOutPanel(SEGMENT_EDITOR).cells.map(({ tile }) => tile.caption);

  expect(captions).toEqual(['rice', 'kha · leg', undefined]);
});

test('VoiceOver reads an option with its meaning', () => {
  expect(layOutPanel(SEGMENT_EDITOR).cells[0].tile.accessibilityLabel).toBe('ข้าว, rice');
});

test("the segment editor's buttons cancel, and commit the text that they show", () => {
  expect(layOutPanel(SEGMENT_EDITOR).buttons.map(({ tile }) => tile)).toMatchObject([
    { label: 'Cancel', action: { kind: 'cancelSegmentEditor' } },
    { label: 'กินข้าว', action: { kind: 'confirmSegmentEditor' } },
  ]);
});
