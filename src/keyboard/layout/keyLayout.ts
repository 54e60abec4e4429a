import type { Frame } from '../view/viewModel';
import { sumUnits, type Key, type KeyRow, type RowOptions } from './keys';
import type { KeyboardMetrics } from './metrics';
import { createPhoneRows } from './phoneRows';
import { insetFrame } from './regions';
import { createTabletRows } from './tabletRows';

/** `cell` is the key's `frame` plus half of the gap on each side. */
export type PositionedKey = Readonly<{ key: Key; frame: Frame; cell: Frame }>;

export type KeyLayout = Readonly<{
  /** In reading order. */
  keys: readonly PositionedKey[];
  rows: readonly (readonly PositionedKey[])[];
}>;

function positionRow(row: KeyRow, y: number, metrics: KeyboardMetrics): PositionedKey[] {
  const { keyHeight, rowGap, columnGap } = metrics;
  const unitWidth = metrics.width / sumUnits(row);
  const positionedKeys: PositionedKey[] = [];
  let x = 0;
  for (const { key, units } of row) {
    const width = units * unitWidth;
    if (key !== null) {
      const cell = { x, y, width, height: keyHeight + rowGap };
      positionedKeys.push({ key, cell, frame: insetFrame(cell, columnGap / 2, rowGap / 2) });
    }
    x += width;
  }
  return positionedKeys;
}

export function createKeyLayout(
  metrics: KeyboardMetrics,
  top: number,
  options: RowOptions,
): KeyLayout {
  const createRows = metrics.rowStyle === 'tablet' ? createTabletRows : createPhoneRows;
  const rowPitch = metrics.keyHeight + metrics.rowGap;
  const rows = createRows(options).map((row, rowIndex) =>
    positionRow(row, top + rowIndex * rowPitch, metrics),
  );
  return { keys: rows.flat(), rows };
}

/** Every point resolves to a key, so gaps and edges are never dead. */
export function findNearestKey({ rows }: KeyLayout, x: number, y: number): PositionedKey {
  const row = rows.find(([{ cell }]) => y < cell.y + cell.height) ?? rows[rows.length - 1];
  for (let index = 0; index < row.length - 1; index++) {
    const { cell } = row[index];
    const gapCenterX = (cell.x + cell.width + row[index + 1].cell.x) / 2;
    if (x < gapCenterX) {
      return row[index];
    }
  }
  return row[row.length - 1];
}
