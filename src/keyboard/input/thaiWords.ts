import type { Segment } from '../../engine/types';

const REPETITION_MARK = 'ๆ';

/** ๆ only repeats the word before it, so it is neither counted nor learned as a word. */
export function isThaiWord({ kind, thai }: Pick<Segment, 'kind' | 'thai'>): boolean {
  return kind === 'thai' && !thai.startsWith(REPETITION_MARK);
}
