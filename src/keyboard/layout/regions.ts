import type { Frame } from '../view/viewModel';
import type { KeyboardMetrics } from './metrics';

/** Full-width strips of the keyboard. Nothing that happens while typing changes them. */
export type Regions = Readonly<{
  height: number;
  /** Above everything else; its height is 0 unless a notice was showing on appearance. */
  notice: Frame;
  bar: Frame;
  keys: Frame;
  /** The segment editor's three strips, which replace `bar` and `keys`. */
  segments: Frame;
  segmentOptions: Frame;
  segmentButtons: Frame;
}>;

const KEY_ROW_COUNT = 4;
const NOTICE_HEIGHT = 22;
const NOTICE_TOP_PADDING = 4;
/** Space for the lower edge of the last row. */
const BOTTOM_PADDING = 2;

export function createRegions(metrics: KeyboardMetrics, hasNoticeStrip: boolean): Regions {
  const rowPitch = metrics.keyHeight + metrics.rowGap;
  const noticeTop = hasNoticeStrip ? NOTICE_TOP_PADDING : 0;
  const barTop = hasNoticeStrip ? noticeTop + NOTICE_HEIGHT : 0;
  const keysTop = barTop + metrics.barHeight;
  const optionsTop = barTop + metrics.wordTileHeight + metrics.rowGap;
  const lastRowTop = keysTop + (KEY_ROW_COUNT - 1) * rowPitch;
  const height = lastRowTop + rowPitch + BOTTOM_PADDING;

  function createStrip(top: number, bottom: number): Frame {
    return { x: 0, y: top, width: metrics.width, height: bottom - top };
  }

  return {
    height,
    notice: createStrip(noticeTop, barTop),
    bar: createStrip(barTop, keysTop),
    keys: createStrip(keysTop, height),
    segments: createStrip(barTop, optionsTop),
    segmentOptions: createStrip(optionsTop, lastRowTop),
    segmentButtons: createStrip(lastRowTop, lastRowTop + rowPitch),
  };
}

/** `insetX` and `insetY` apply to both sides. */
export function insetFrame(frame: Frame, insetX: number, insetY: number): Frame {
  return {
    x: roundToHalfPoint(frame.x + insetX),
    y: frame.y + insetY,
    width: roundToHalfPoint(frame.width - 2 * insetX),
    height: frame.height - 2 * insetY,
  };
}

/** The leading and trailing parts of `frame`. */
export function splitFrame(frame: Frame, trailingWidth: number): [Frame, Frame] {
  const leadingWidth = frame.width - trailingWidth;
  return [
    { ...frame, width: leadingWidth },
    { ...frame, x: frame.x + leadingWidth, width: trailingWidth },
  ];
}

function roundToHalfPoint(length: number): number {
  return Math.round(length * 2) / 2;
}
