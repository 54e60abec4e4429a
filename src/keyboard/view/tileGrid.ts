import type { KeyboardMetrics } from '../layout/metrics';
import { insetFrame } from '../layout/regions';
import { estimateTextWidth, truncateStart } from './textWidth';
import type { FramedTile, Panel, Tile } from './viewModel';

/** Four columns on a phone; wider ones on a tablet, whose gaps are wider too. */
const MIN_COLUMN_WIDTHS = { phone: 90, tablet: 130 };
/** Both sides of a label, in points. */
const LABEL_PADDING = 8;

type SpanningTile = Readonly<{ tile: Tile; columnSpan: number }>;

function estimateCellWidth({ label = '', caption = '' }: Tile, metrics: KeyboardMetrics): number {
  const labelWidth = estimateTextWidth(label) * metrics.candidateFontSize;
  const captionWidth = estimateTextWidth(caption) * metrics.captionFontSize;
  return Math.max(labelWidth + LABEL_PADDING, captionWidth) + metrics.columnGap;
}

function wrapIntoRows(tiles: readonly SpanningTile[], columnCount: number): SpanningTile[][] {
  const rows: SpanningTile[][] = [];
  let freeColumnCount = 0;
  for (const tile of tiles) {
    if (tile.columnSpan > freeColumnCount) {
      rows.push([]);
      freeColumnCount = columnCount;
    }
    rows[rows.length - 1].push(tile);
    freeColumnCount -= tile.columnSpan;
  }
  return rows;
}

/** Places `tiles` in order. A wide one spans columns, and every row but the last is filled. */
export function layOutGrid(
  tiles: readonly Tile[],
  metrics: KeyboardMetrics,
): Pick<Panel, 'cells' | 'contentHeight'> {
  const { width, columnGap } = metrics;
  const columnCount = Math.floor(width / MIN_COLUMN_WIDTHS[metrics.rowStyle]);
  const columnWidth = width / columnCount;
  // One more point than between columns, which the lower edge takes.
  const rowGap = columnGap + 1;
  const rowPitch = metrics.wordTileHeight + rowGap;
  const maxLabelWidth = (width - columnGap - LABEL_PADDING) / metrics.candidateFontSize;

  const spanningTiles = tiles.map((tile) => ({
    tile: { ...tile, label: truncateStart(tile.label ?? '', maxLabelWidth) },
    columnSpan: Math.min(Math.ceil(estimateCellWidth(tile, metrics) / columnWidth), columnCount),
  }));
  const rows = wrapIntoRows(spanningTiles, columnCount);

  const cells: FramedTile[] = [];
  rows.forEach((row, rowIndex) => {
    let x = 0;
    row.forEach(({ tile, columnSpan }, index) => {
      const fillsRow = index === row.length - 1 && rowIndex < rows.length - 1;
      const cellWidth = fillsRow ? width - x : columnSpan * columnWidth;
      const cell = { x, y: rowIndex * rowPitch, width: cellWidth, height: rowPitch };
      cells.push({ frame: insetFrame(cell, columnGap / 2, rowGap / 2), tile });
      x += cellWidth;
    });
  });
  return { cells, contentHeight: rows.length * rowPitch };
}
