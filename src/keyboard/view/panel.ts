import type { InputPanel } from '../input/types';
import type { KeyboardMetrics } from '../layout/metrics';
import { insetFrame, splitFrame } from '../layout/regions';
import { abbreviateToDifference, abbreviateToEnding } from './candidateLabels';
import type { DisplayContext } from './displayContext';
import { layOutGrid } from './tileGrid';
import type { FramedTile, Panel, Tile, TileAction } from './viewModel';

type Grid = Extract<InputPanel, { kind: 'grid' }>;
type SegmentEditor = Extract<InputPanel, { kind: 'segmentEditor' }>;

const HIDDEN_PANEL: Panel = {
  isVisible: false,
  scrollFrame: { x: 0, y: 0, width: 0, height: 0 },
  contentHeight: 0,
  contentId: '',
  cells: [],
  buttons: [],
};

/** Shares of the keyboard's width. */
const GRID_LABEL_WIDTH_RATIO = 0.44;
const CONFIRM_BUTTON_WIDTH_RATIO = 0.75;
const CONFIRM_LABEL_WIDTH_RATIO = 0.6;

function createOptionTile(
  text: string,
  caption: string,
  isSelected: boolean,
  action: TileAction,
): Tile {
  const tile: Tile = {
    styleName: isSelected ? 'selectedOption' : 'option',
    label: text,
    accessibilityLabel: text,
    isSelected,
    action,
  };
  return caption === '' ? tile : { ...tile, caption, accessibilityLabel: `${text}, ${caption}` };
}

function createGridTiles({ candidates }: Grid, metrics: KeyboardMetrics): Tile[] {
  const maxWidth = (metrics.width * GRID_LABEL_WIDTH_RATIO) / metrics.candidateFontSize;
  return candidates.map((candidate, index) => ({
    ...createOptionTile(candidate.text, candidate.gloss ?? '', index === 0, {
      kind: 'selectGridCandidate',
      index,
    }),
    label:
      index === 0
        ? abbreviateToEnding(candidate, maxWidth)
        : abbreviateToDifference(candidate, candidates[0], maxWidth),
  }));
}

/** An option that moves the segment's boundary also shows the letters that it takes. */
function createSegmentOptionTiles(editor: SegmentEditor): Tile[] {
  const selectedRoman = editor.segments[editor.selectedSegmentIndex].roman;
  return editor.options.map(({ text, gloss, roman, isSelected }, index) => {
    const captionParts = [roman === selectedRoman ? null : roman, gloss];
    const caption = captionParts.filter((part) => part !== null).join(' · ');
    return createOptionTile(text, caption, isSelected, { kind: 'selectSegmentOption', index });
  });
}

function createEditorButtons(
  { resultText, segments }: SegmentEditor,
  { metrics, regions, text }: DisplayContext,
): FramedTile[] {
  const [cancelFrame, confirmFrame] = splitFrame(
    regions.segmentButtons,
    metrics.width * CONFIRM_BUTTON_WIDTH_RATIO,
  ).map((cell) => insetFrame(cell, metrics.columnGap / 2, metrics.rowGap / 2));
  const cancelTile: Tile = {
    styleName: 'modifierKey',
    label: text.cancelLabel,
    accessibilityLabel: text.cancelLabel,
    action: { kind: 'cancelSegmentEditor' },
  };
  const confirmTile: Tile = {
    styleName: 'confirmButton',
    label: abbreviateToEnding(
      { text: resultText, words: segments.map(({ thai }) => thai) },
      (metrics.width * CONFIRM_LABEL_WIDTH_RATIO) / metrics.candidateFontSize,
    ),
    icon: 'checkmark',
    accessibilityLabel: text.accessibility.describeConfirmation(resultText),
    action: { kind: 'confirmSegmentEditor' },
  };
  return [
    { frame: cancelFrame, tile: cancelTile },
    { frame: confirmFrame, tile: confirmTile },
  ];
}

export function createPanel(panel: InputPanel | null, display: DisplayContext): Panel {
  const { metrics, regions } = display;
  if (panel === null) {
    return HIDDEN_PANEL;
  }
  if (panel.kind === 'grid') {
    return {
      ...layOutGrid(createGridTiles(panel, metrics), metrics),
      isVisible: true,
      scrollFrame: regions.keys,
      contentId: 'grid',
      buttons: [],
    };
  }
  return {
    ...layOutGrid(createSegmentOptionTiles(panel), metrics),
    isVisible: true,
    scrollFrame: regions.segmentOptions,
    contentId: `segment-${panel.selectedSegmentIndex}`,
    buttons: createEditorButtons(panel, display),
  };
}
