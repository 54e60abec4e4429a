import type { Segment } from './types';

/** Latin words get a space on each side; Thai words are separated only with `autoSpace`. */
export function getSeparator(previous: Segment | null, next: Segment, autoSpace: boolean): string {
  if (previous === null) {
    return '';
  }
  return autoSpace || previous.kind !== 'thai' || next.kind !== 'thai' ? ' ' : '';
}

export function joinSegments(segments: readonly Segment[], autoSpace: boolean): string {
  let text = '';
  let previous: Segment | null = null;
  for (const segment of segments) {
    text += getSeparator(previous, segment, autoSpace) + segment.thai;
    previous = segment;
  }
  return text;
}

export function isSameSegment(first: Segment | null, second: Segment | null | undefined): boolean {
  if (!first || !second) {
    return !first && !second;
  }
  return first.start === second.start && first.end === second.end && first.thai === second.thai;
}
