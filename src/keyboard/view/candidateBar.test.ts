import { STANDARD_PHONE_ENVIRONMENT } from '../events';
import type { InputSnapshot } from '../input/types';
import { createCandidateBar } from './candidateBar';
import { createDisplayContext } from './displayContext';
import { SAMPLE_SNAPSHOT } from './previewViewModel';

const IDLE = { rawText: '', candidates: [], candidateWords: [] };
const AT_LIMIT = {
  rawText: 'recieve',
  candidates: ['receive'],
  candidateWords: [['receive']],
  spaceCommitsFirstCandidate: false,
  banner: 'limitReached',
} as const;

function createBar(overrides: Partial<InputSnapshot>, { hasComposed = true } = {}) {
  const display = createDisplayContext(
    STANDARD_PHONE_ENVIRONMENT,
    overrides.notice === 'fullAccess',
  );
  return createCandidateBar({ ...SAMPLE_SNAPSHOT, ...overrides }, display, hasComposed);
}

test('an empty bar shows a hint before the first word', () => {
  const [{ tile }] = createBar(IDLE, { hasComposed: false }).accessories;

  expect(tile.label).toBe('Type Thai the way it sounds');
});

test('the hint does not return between words', () => {
  expect(createBar(IDLE).accessories).toEqual([]);
});

test('a field without conversion has no hint', () => {
  expect(createBar({ ...IDLE, mode: 'plainLatin' }, { hasComposed: false }).accessories).toEqual(
    [],
  );
});

test('the raw text precedes the candidates, of which the first is highlighted', () => {
  expect(createBar({}).row.tiles.map(({ label, styleName }) => [label, styleName])).toEqual([
    ['sabai', 'rawText'],
    ['สบาย', 'highlightedCandidate'],
    ['สไบ', 'candidate'],
    ['สบายดี', 'candidate'],
  ]);
});

test('long raw text shows its end', () => {
  expect(createBar({ rawText: 'sawatdeekrap' }).row.tiles[0].label).toBe('…deekrap');
});

test('VoiceOver reads the whole of a shortened candidate', () => {
  const words = ['พรุ่งนี้', 'ไป', 'เที่ยว', 'เชียงใหม่', 'กัน', 'ไหม'];

  const [, tile] = createBar({ candidates: [words.join('')], candidateWords: [words] }).row.tiles;

  expect(tile).toMatchObject({ label: '…เชียงใหม่กันไหม', accessibilityLabel: words.join('') });
});

test('an idle bar has next-word suggestions and no grid toggle', () => {
  const { row, accessories } = createBar({ ...IDLE, suggestions: ['ครับ'] });

  expect(row.tiles).toMatchObject([
    { label: 'ครับ', action: { kind: 'selectSuggestion', index: 0 } },
  ]);
  expect(accessories).toEqual([]);
});

test('the limit banner opens the app', () => {
  expect(createBar(AT_LIMIT).accessories[0].tile).toMatchObject({
    label: "Today's 20 free Thai words are used. Unlock in the app.",
    action: { kind: 'pressLimitBanner' },
  });
});

test('the raw text and English guess stay beside the banner', () => {
  const { row, accessories } = createBar(AT_LIMIT);

  expect(row.tiles.map((tile) => tile.label)).toEqual(['recieve', 'receive']);
  expect(row.frame.x + row.frame.width).toBeLessThanOrEqual(accessories[0].frame.x);
});

test('a candidate that Space would not commit is not highlighted', () => {
  expect(createBar(AT_LIMIT).row.tiles[1].styleName).toBe('candidate');
});

test('the full-access notice is above the candidates', () => {
  const { row, accessories } = createBar({ notice: 'fullAccess' });
  const { tile, frame } = accessories.at(-1)!;

  expect(tile.label).toBe('Turn on full access to use your free week.');
  expect(frame.y + frame.height).toBe(row.frame.y);
});

test('the dictionary notice fills the empty bar', () => {
  expect(createBar({ ...IDLE, notice: 'dictionaryUnavailable' }).accessories).toMatchObject([
    {
      tile: { label: 'Thai dictionary unavailable – reopen the app' },
      frame: { y: 0, height: 54 },
    },
  ]);
});
