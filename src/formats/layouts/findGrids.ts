import { getRowLabel, PLATE_DIMENSIONS, type PlateFormat } from '../../domain/plates/positions';
import type { Cells } from '../containers/workbook';
import { getCell } from '../tables/cellValues';

const FORMATS_LARGEST_FIRST = [384, 96] as const;
/** A title row has at most one cell per grid. */
const MAX_TITLE_CELL_COUNT = 2;
const MAX_GRID_GAP = 3;

/** `rowIndex` and `columnIndex` are the sheet coordinates of well A01. */
export type Grid = { rowIndex: number; columnIndex: number; format: PlateFormat };

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

function containsCell(grid: Grid, rowIndex: number, columnIndex: number): boolean {
  const { rowCount, columnCount } = PLATE_DIMENSIONS[grid.format];
  const rowOffset = rowIndex - grid.rowIndex;
  const columnOffset = columnIndex - grid.columnIndex;
  return rowOffset >= 0 && rowOffset < rowCount && columnOffset >= 0 && columnOffset < columnCount;
}

/** One kind of label suffices if the whole grid is there: samples can be named A–H or 1–12. */
function isLabelledGrid(rows: Cells[], { rowIndex, columnIndex, format }: Grid): boolean {
  const { rowCount, columnCount } = PLATE_DIMENSIONS[format];
  const hasRowLabel = (offset: number) =>
    getCell(rows[rowIndex + offset], columnIndex - 1).toUpperCase() === getRowLabel(offset);
  const hasColumnLabel = (offset: number) =>
    Number(getCell(rows[rowIndex - 1], columnIndex + offset)) === offset + 1;
  if (hasColumnLabel(0) && listIndexes(columnCount).every(hasColumnLabel)) {
    return hasRowLabel(0) || (rows[rowIndex + rowCount - 1]?.length ?? 0) > MAX_TITLE_CELL_COUNT;
  }
  if (!hasRowLabel(0) || !listIndexes(rowCount).every(hasRowLabel)) return false;
  const gridRows = rows.slice(rowIndex, rowIndex + rowCount);
  return hasColumnLabel(0) || gridRows.some((cells) => cells.length >= columnIndex + columnCount);
}

function findLabelledGrids(rows: Cells[]): Grid[] {
  const grids: Grid[] = [];
  rows.forEach((cells, rowIndex) => {
    for (const columnIndex of listIndexes(cells.length + 1)) {
      if (grids.some((grid) => containsCell(grid, rowIndex, columnIndex))) continue;
      // The last row of a grid is not the label row of another one.
      const isBelowGrid = grids.some((grid) => containsCell(grid, rowIndex - 1, columnIndex));
      if (isBelowGrid && cells[columnIndex - 1] !== 'A') continue;
      const candidates = FORMATS_LARGEST_FIRST.map((format) => ({ rowIndex, columnIndex, format }));
      const grid = candidates.find((candidate) => isLabelledGrid(rows, candidate));
      if (grid) grids.push(grid);
    }
  });
  return grids;
}

/** Returns the offsets of the one or two grids of `gridLength` that exactly span `length`. */
function listGridOffsets(length: number, gridLength: number): number[] {
  if (length === gridLength) return [0];
  const gap = length - 2 * gridLength;
  return gap >= 0 && gap <= MAX_GRID_GAP ? [0, gridLength + gap] : [];
}

/** Fits grids to the bounding box of the cells for which `isGridCell` is true, without titles. */
function fitUnlabelledGrids(rows: Cells[], isGridCell: (cell: string) => boolean): Grid[] {
  const cellFlags = rows.map((cells) => cells.map(isGridCell));
  const rowFlags = cellFlags.map((flags) => flags.filter(Boolean).length > MAX_TITLE_CELL_COUNT);
  const gridCellFlags = cellFlags.filter((_, rowIndex) => rowFlags[rowIndex]);
  const top = rowFlags.indexOf(true);
  const height = rowFlags.lastIndexOf(true) + 1 - top;
  const left = Math.min(...gridCellFlags.map((flags) => flags.indexOf(true)));
  const width = Math.max(...gridCellFlags.map((flags) => flags.lastIndexOf(true))) + 1 - left;
  const gridsByFormat = FORMATS_LARGEST_FIRST.map((format) =>
    listGridOffsets(height, PLATE_DIMENSIONS[format].rowCount).flatMap((rowOffset) =>
      listGridOffsets(width, PLATE_DIMENSIONS[format].columnCount).map((columnOffset) => ({
        rowIndex: top + rowOffset,
        columnIndex: left + columnOffset,
        format,
      })),
    ),
  );
  return gridsByFormat.find((grids) => grids.length === 1 || grids.length === 2) ?? [];
}

/** Returns a sheet's 8 × 12 and 16 × 24 grids in reading order. */
export function findGrids(rows: Cells[]): Grid[] {
  const labelledGrids = findLabelledGrids(rows);
  if (labelledGrids.length > 0) return labelledGrids;
  const filledGrids = fitUnlabelledGrids(rows, (cell) => cell !== '');
  // In text, the delimiters show the extent of a grid whose outer wells are empty.
  return filledGrids.length > 0 ? filledGrids : fitUnlabelledGrids(rows, () => true);
}
