import type { Segment } from '../../engine/types';
import { groupChosenSegments } from './segmentEditor';
import { isThaiWord } from './thaiWords';

type PickedText = Readonly<{ roman: string; thai: string }>;

/**
 * What to learn from committing `segments`: each Thai word, each group of adjacent chosen segments,
 * and the whole phrase when the user corrected it. Latin text is never learned.
 */
export function listPicks(
  segments: readonly Segment[],
  chosenSegments: readonly Segment[],
  isCorrected: boolean,
): PickedText[] {
  const groups = [
    ...segments.map((segment) => [segment]),
    ...groupChosenSegments(segments, chosenSegments),
    isCorrected ? segments : [],
  ];
  const picksByText = new Map<string, PickedText>();
  for (const group of groups) {
    if (group.length > 0 && isThaiWord(group[0]) && group.every(({ kind }) => kind === 'thai')) {
      const roman = group.map((segment) => segment.roman.toLowerCase()).join('');
      const thai = group.map((segment) => segment.thai).join('');
      picksByText.set(thai, { roman, thai });
    }
  }
  return [...picksByText.values()];
}
