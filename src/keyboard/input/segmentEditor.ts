import { isSameSegment } from '../../engine/segments';
import type { Engine, Segment } from '../../engine/types';
import { decodeWithSegments } from './composition';
import { countUnchangedSegments, createRequest } from './run';
import type { CompositionInput, SegmentEditor } from './state';
import { isThaiWord } from './thaiWords';

const OPTION_COUNT = 48;

/** `selectedIndex` is an index into `editor.segments`. The segment itself is always an option. */
export function selectSegment(
  engine: Engine,
  { run, buffer }: CompositionInput,
  editor: Pick<SegmentEditor, 'segments' | 'chosenSegments'>,
  selectedIndex: number,
): SegmentEditor {
  const segment = editor.segments[selectedIndex];
  const ranked = engine.getSegmentOptions(createRequest(run, buffer), segment, OPTION_COUNT);
  const isListed = ranked.some((option) => isSameSegment(option, segment));
  return { ...editor, selectedIndex, options: isListed ? ranked : [segment, ...ranked] };
}

export function createSegmentEditor(
  engine: Engine,
  composition: CompositionInput,
  segments: readonly Segment[],
): SegmentEditor {
  const firstChangedIndex = countUnchangedSegments(composition.run, segments);
  return selectSegment(engine, composition, { segments, chosenSegments: [] }, firstChangedIndex);
}

/** Replaces the selected segment and decodes the rest again, keeping the user's later choices. */
export function chooseOption(
  engine: Engine,
  composition: CompositionInput,
  editor: SegmentEditor,
  option: Segment,
): SegmentEditor {
  const earlierSegments = editor.segments.slice(composition.run.fixedCount, editor.selectedIndex);
  const earlierChoices = editor.chosenSegments.filter(({ end }) => end <= option.start);
  const laterChoices = editor.chosenSegments.filter(({ start }) => start >= option.end);
  return {
    ...editor,
    segments: decodeWithSegments(engine, composition, [
      ...earlierSegments,
      option,
      ...laterChoices,
    ]),
    chosenSegments: [...earlierChoices, option, ...laterChoices],
  };
}

/** Partitions `segments`: adjacent chosen Thai words share a group, and every other is alone. */
export function groupChosenSegments(
  segments: readonly Segment[],
  chosenSegments: readonly Segment[],
): Segment[][] {
  const groups: Segment[][] = [];
  let isPreviousChosen = false;
  for (const segment of segments) {
    const isChosen =
      isThaiWord(segment) && chosenSegments.some((chosen) => isSameSegment(chosen, segment));
    if (isChosen && isPreviousChosen) {
      groups[groups.length - 1].push(segment);
    } else {
      groups.push([segment]);
    }
    isPreviousChosen = isChosen;
  }
  return groups;
}

function concatenateSegments(first: Segment, second: Segment): Segment {
  const roman = first.roman + second.roman;
  return { ...first, end: second.end, roman, thai: first.thai + second.thai };
}

/**
 * The reading to commit. Adjacent chosen segments are the syllables of a name, and become one word,
 * unless each of them is a common word, which is one that has a gloss.
 */
export function getResultSegments(engine: Engine, editor: SegmentEditor): Segment[] {
  return groupChosenSegments(editor.segments, editor.chosenSegments).flatMap((group) => {
    const isName = group.length > 1 && group.some(({ thai }) => engine.getGloss(thai) === null);
    return isName ? group.reduce(concatenateSegments) : group;
  });
}
