import type { KeyboardText } from '../../i18n/keyboardText';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import type { InputSnapshot } from '../input/types';
import type { KeyboardMetrics } from '../layout/metrics';
import { insetFrame, splitFrame } from '../layout/regions';
import { createRowTiles } from './candidateTiles';
import type { DisplayContext } from './displayContext';
import { estimateTextWidth } from './textWidth';
import type { CandidateBar, FramedTile, Tile } from './viewModel';

const LONG_PRESS_DURATION_MS = 400;
const CANDIDATE_SPACING = 4;
const FADE_WIDTH = 16;
/** The banner leaves this width for the raw text and the English guess where it can. */
const ROW_WIDTH_BESIDE_BANNER = 170;
/** Its text takes three lines at this width. */
const MIN_BANNER_WIDTH = 160;
/** Its padding, border and chevron. */
const BANNER_DECORATION_WIDTH = 40;

export function createNoticeTile(label: string): Tile {
  return { styleName: 'notice', label, icon: 'info.circle', accessibilityLabel: label };
}

function createBannerTile(banner: NonNullable<InputSnapshot['banner']>, text: KeyboardText): Tile {
  const label = text.banners[banner];
  const tile: Tile = { styleName: 'banner', label, accessibilityLabel: label };
  return banner === 'limitReached'
    ? { ...tile, icon: 'chevron.right', action: { kind: 'pressLimitBanner' } }
    : tile;
}

function getBannerWidth(label: string, metrics: KeyboardMetrics): number {
  const textWidth = Math.max(...label.split('\n').map(estimateTextWidth)) * metrics.messageFontSize;
  const maxWidth = Math.max(metrics.width - ROW_WIDTH_BESIDE_BANNER, MIN_BANNER_WIDTH);
  return Math.min(Math.ceil(textWidth) + BANNER_DECORATION_WIDTH, maxWidth);
}

function createGridToggleTile(isGridOpen: boolean, { accessibility }: KeyboardText): Tile {
  return {
    styleName: 'gridToggle',
    icon: isGridOpen ? 'chevron.up' : 'chevron.down',
    accessibilityLabel: isGridOpen ? accessibility.hideGrid : accessibility.showGrid,
    action: { kind: 'toggleGrid' },
  };
}

/** The tile at the bar's trailing edge and its size, if there is one. */
function selectTrailingTile(
  { panel, banner, candidates }: InputSnapshot,
  { metrics, text }: DisplayContext,
): Readonly<{ tile: Tile; width: number; height: number }> | null {
  if (panel?.kind === 'segmentEditor') {
    return null;
  }
  if (banner !== null && panel === null) {
    const width = getBannerWidth(text.banners[banner], metrics);
    return { tile: createBannerTile(banner, text), width, height: metrics.bannerHeight };
  }
  if (candidates.length === 0 && panel === null) {
    return null;
  }
  return {
    tile: createGridToggleTile(panel !== null, text),
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  };
}

/** A notice without a strip of its own waits for an empty bar, because the height is fixed. */
function createMessages(
  { notice, mode }: InputSnapshot,
  { regions, text }: DisplayContext,
  { isBarEmpty, hasComposed }: Readonly<{ isBarEmpty: boolean; hasComposed: boolean }>,
): FramedTile[] {
  if (notice !== null) {
    const tile = createNoticeTile(text.notices[notice]);
    if (regions.notice.height > 0) {
      return [{ frame: regions.notice, tile }];
    }
    return isBarEmpty ? [{ frame: regions.bar, tile }] : [];
  }
  const tile: Tile = { styleName: 'notice', label: text.hint, accessibilityLabel: text.hint };
  return isBarEmpty && mode === 'thai' && !hasComposed ? [{ frame: regions.bar, tile }] : [];
}

/** An empty bar shows a hint until `hasComposed`; later it would flicker between words. */
export function createCandidateBar(
  snapshot: InputSnapshot,
  display: DisplayContext,
  hasComposed: boolean,
): CandidateBar {
  const { metrics, regions, text } = display;
  const showsSegments = snapshot.panel?.kind === 'segmentEditor';
  const region = showsSegments ? regions.segments : regions.bar;
  const tileHeight = showsSegments ? metrics.wordTileHeight : metrics.candidateHeight;
  const tiles = createRowTiles(snapshot, display);
  const trailing = selectTrailingTile(snapshot, display);
  const [rowFrame, trailingFrame] = splitFrame(
    insetFrame(region, metrics.columnGap / 2, 0),
    trailing?.width ?? 0,
  );

  const isBarEmpty = tiles.length === 0 && trailing === null;
  const accessories = createMessages(snapshot, display, { isBarEmpty, hasComposed });
  if (trailing !== null) {
    const frame = insetFrame(trailingFrame, 0, (region.height - trailing.height) / 2);
    accessories.unshift({ frame, tile: trailing.tile });
  }

  return {
    row: {
      frame: rowFrame,
      insetY: (region.height - tileHeight) / 2,
      spacing: showsSegments ? metrics.columnGap : CANDIDATE_SPACING,
      minTileWidth: Math.max(tileHeight, MIN_TOUCH_SIZE),
      fadeWidth: FADE_WIDTH,
      tiles,
      focusedIndex: Math.max(
        tiles.findIndex((tile) => tile.isSelected),
        0,
      ),
      longPressLabel: text.accessibility.editSegments,
      longPressDurationMs: LONG_PRESS_DURATION_MS,
    },
    accessories,
  };
}
