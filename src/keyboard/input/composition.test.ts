import type { Candidate, Segment } from '../../engine/types';
import { removeDuplicateLabels } from './composition';
import { createRun, extendRun } from './run';

const INPUT = 'qkinsa';

function createSegment(start: number, end: number, thai: string): Segment {
  return { start, end, roman: INPUT.slice(start, end), thai, kind: 'thai' };
}

function createCandidate(...segments: Segment[]): Candidate {
  return { text: segments.map(({ thai }) => thai).join(''), segments, score: 0, kind: 'thai' };
}

test('of two candidates with the same label, only the better one is kept', () => {
  const firstWord = createSegment(0, 1, 'คิว');
  const options = { autoSpace: false, isSpaceKey: true };
  const run = extendRun(createRun(''), [firstWord, createSegment(1, 4, 'กิน')], options);
  const replacingBothWords = createCandidate(createSegment(0, 6, 'กินซ่า'));
  const replacingLastWord = createCandidate(firstWord, createSegment(1, 6, 'กินซ่า'));

  expect(removeDuplicateLabels(run, [replacingBothWords, replacingLastWord], false)).toEqual([
    replacingBothWords,
  ]);
});
