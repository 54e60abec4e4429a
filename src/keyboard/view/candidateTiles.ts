import type { InputSnapshot } from '../input/types';
import type { KeyboardMetrics } from '../layout/metrics';
import { abbreviateToDifference, abbreviateToEnding } from './candidateLabels';
import type { DisplayContext } from './displayContext';
import { truncateStart } from './textWidth';
import { RAW_TEXT_FONT_SIZE } from './theme';
import type { Tile } from './viewModel';

/** Shares of the keyboard's width. They leave the start of candidate 2 visible on a phone. */
const RAW_TEXT_WIDTH_RATIO = 0.17;
const FIRST_CANDIDATE_WIDTH_RATIO = 0.42;
const ALTERNATIVE_WIDTH_RATIO = 0.32;

function createRawTextTile(rawText: string, { metrics, text }: DisplayContext): Tile {
  return {
    styleName: 'rawText',
    label: truncateStart(rawText, (metrics.width * RAW_TEXT_WIDTH_RATIO) / RAW_TEXT_FONT_SIZE),
    accessibilityLabel: text.accessibility.describeRawText(rawText),
    action: { kind: 'selectRawText' },
  };
}

function createCandidateTiles(snapshot: InputSnapshot, metrics: KeyboardMetrics): Tile[] {
  const widthInEms = metrics.width / metrics.candidateFontSize;
  const phrases = snapshot.candidates.map((text, index) => ({
    text,
    words: snapshot.candidateWords[index],
  }));
  return phrases.map((phrase, index) => ({
    styleName:
      index === 0 && snapshot.spaceCommitsFirstCandidate ? 'highlightedCandidate' : 'candidate',
    label:
      index === 0
        ? abbreviateToEnding(phrase, widthInEms * FIRST_CANDIDATE_WIDTH_RATIO)
        : abbreviateToDifference(phrase, phrases[0], widthInEms * ALTERNATIVE_WIDTH_RATIO),
    accessibilityLabel: phrase.text,
    action: { kind: 'selectCandidate', index },
    longPressAction: { kind: 'openSegmentEditor', index },
  }));
}

function createSuggestionTile(suggestion: string, index: number): Tile {
  return {
    styleName: 'candidate',
    label: suggestion,
    accessibilityLabel: suggestion,
    action: { kind: 'selectSuggestion', index },
  };
}

/** The contents of the candidate bar's row. */
export function createRowTiles(snapshot: InputSnapshot, display: DisplayContext): Tile[] {
  const { panel, rawText } = snapshot;
  if (panel?.kind === 'segmentEditor') {
    return panel.segments.map(({ roman, thai }, index) => ({
      styleName: index === panel.selectedSegmentIndex ? 'selectedSegment' : 'segment',
      label: thai,
      caption: roman,
      accessibilityLabel: `${thai}, ${roman}`,
      isSelected: index === panel.selectedSegmentIndex,
      action: { kind: 'selectSegment', index },
    }));
  }
  if (rawText === '') {
    return snapshot.suggestions.map(createSuggestionTile);
  }
  return [createRawTextTile(rawText, display), ...createCandidateTiles(snapshot, display.metrics)];
}
