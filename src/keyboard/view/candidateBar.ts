import type { KeyboardText } from '../../i18n/keyboardText';
import type { InputSnapshot } from '../input/types';
import type { KeyboardMetrics } from '../layout/metrics';
import { insetFrame, splitFrame, type Regions } from '../layout/regions';
import { createRowTiles } from './candidateTiles';
import type { CandidateBar, Frame, FramedTile, Tile } from './viewModel';

const MIN_TOUCH_TARGET = 44;
const LONG_PRESS_DURATION_MS = 400;
const CANDIDATE_SPACING = 4;
const FADE_WIDTH = 16;
const BAR_TILE_HEIGHT = 40;
/** The banner leaves this width for the raw text and the English guess where it can. */
const ROW_WIDTH_BESIDE_BANNER = 170;
/** Its text takes two lines at the minimum width and one at the maximum. */
const MIN_BANNER_WIDTH = 196;
const MAX_BANNER_WIDTH = 410;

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

function createGridToggleTile(isGridOpen: boolean, { accessibility }: KeyboardText): Tile {
  return {
    styleName: 'gridToggle',
    icon: isGridOpen ? 'chevron.up' : 'chevron.down',
    accessibilityLabel: isGridOpen ? accessibility.hideGrid : accessibility.showGrid,
    action: { kind: 'toggleGrid' },
  };
}

/** The tile at the bar's trailing edge and the width that it takes, if there is one. */
function selectTrailingTile(
  { panel, banner, candidates }: InputSnapshot,
  barWidth: number,
  text: KeyboardText,
): Readonly<{ tile: Tile; width: number }> | null {
  if (panel?.kind === 'segmentEditor') {
    return null;
  }
  if (banner !== null && panel === null) {
    const freeWidth = barWidth - ROW_WIDTH_BESIDE_BANNER;
    const width = Math.min(Math.max(freeWidth, MIN_BANNER_WIDTH), MAX_BANNER_WIDTH);
    return { tile: createBannerTile(banner, text), width };
  }
  if (candidates.length === 0 && panel === null) {
    return null;
  }
  return { tile: createGridToggleTile(panel !== null, text), width: MIN_TOUCH_TARGET };
}

/** A notice that arises while typing has no strip, since the height is fixed; it uses an empty bar. */
function selectNoticeFrame(regions: Regions, isBarEmpty: boolean): Frame | null {
  if (regions.notice.height > 0) {
    return regions.notice;
  }
  return isBarEmpty ? regions.bar : null;
}

export function createCandidateBar(
  snapshot: InputSnapshot,
  metrics: KeyboardMetrics,
  regions: Regions,
  text: KeyboardText,
): CandidateBar {
  const showsSegments = snapshot.panel?.kind === 'segmentEditor';
  const region = showsSegments ? regions.segments : regions.bar;
  const insetY = (region.height - (showsSegments ? metrics.wordTileHeight : BAR_TILE_HEIGHT)) / 2;
  const tiles = createRowTiles(snapshot, metrics, text);
  const trailing = selectTrailingTile(snapshot, region.width, text);
  const [rowFrame, trailingFrame] = splitFrame(
    insetFrame(region, metrics.columnGap / 2, 0),
    trailing?.width ?? 0,
  );

  const accessories: FramedTile[] = [];
  if (trailing !== null) {
    const isBanner = trailing.tile.styleName === 'banner';
    const frame = isBanner ? insetFrame(trailingFrame, 0, insetY) : trailingFrame;
    accessories.push({ frame, tile: trailing.tile });
  }
  const noticeFrame = selectNoticeFrame(regions, tiles.length === 0 && trailing === null);
  if (snapshot.notice !== null && noticeFrame !== null) {
    accessories.push({ frame: noticeFrame, tile: createNoticeTile(text.notices[snapshot.notice]) });
  }

  return {
    row: {
      frame: rowFrame,
      insetY,
      spacing: showsSegments ? metrics.columnGap : CANDIDATE_SPACING,
      minTileWidth: MIN_TOUCH_TARGET,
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
