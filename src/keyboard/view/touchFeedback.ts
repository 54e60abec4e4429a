import type { KeyLayout, PositionedKey } from '../layout/keyLayout';
import type { KeyboardMetrics } from '../layout/metrics';
import type { TouchState } from '../touch/touchTracker';
import type { Frame, Tile, TouchFeedback } from './viewModel';

/** In points: how far the preview extends beyond each side of its key, and above its height. */
const PREVIEW_OVERHANG = 10;
const PREVIEW_MARGIN = 2;
const CARET_DRAG_OPACITY = 0.15;

/** Above the key and inside the keyboard, because an extension cannot draw beyond its view. */
function getPreviewFrame({ frame }: PositionedKey, keyboardWidth: number): Frame {
  const width = frame.width + 2 * PREVIEW_OVERHANG;
  const maxX = keyboardWidth - width - PREVIEW_MARGIN;
  const bottom = frame.y - PREVIEW_MARGIN;
  const y = Math.max(bottom - frame.height - PREVIEW_OVERHANG, PREVIEW_MARGIN);
  return {
    x: Math.min(Math.max(frame.x - PREVIEW_OVERHANG, PREVIEW_MARGIN), maxX),
    y,
    width,
    height: bottom - y,
  };
}

export function createTouchFeedback(
  { pressedKey, heldShiftKey, isMovingCaret }: TouchState,
  layout: KeyLayout,
  keyTiles: readonly Tile[],
  metrics: KeyboardMetrics,
): TouchFeedback {
  // A key of a page that has since been replaced has no index.
  const [pressedIndex, shiftIndex] = [pressedKey, heldShiftKey].map((key) =>
    key === null ? -1 : layout.keys.indexOf(key),
  );
  const feedback = {
    pressedKeyIndexes: [pressedIndex, shiftIndex].filter((index) => index >= 0),
    keyContentOpacity: isMovingCaret ? CARET_DRAG_OPACITY : 1,
  };
  // As on the system keyboard, tablet keys are large enough to be seen under a finger.
  if (pressedKey?.key.kind !== 'character' || pressedIndex < 0 || metrics.rowStyle === 'tablet') {
    return feedback;
  }
  const tile: Tile = { ...keyTiles[pressedIndex], styleName: 'keyPreview' };
  return { ...feedback, preview: { frame: getPreviewFrame(pressedKey, metrics.width), tile } };
}
