import type { Segment } from './types';

/** Latin words get a space on each side; Thai words are separated only with `autoSpace`. */
export function joinSegments(segments: readonly Segment[], autoSpace: boolean): string {
  let text = '';
  let previous: Segment | null = null;
  for (const segment of segments) {
    const needsSpace =
      previous !== null && (autoSpace || previous.kind !== 'thai' || segment.kind !== 'thai');
    text += needsSpace ? ` ${segment.thai}` : segment.thai;
    previous = segment;
  }
  return text;
}
