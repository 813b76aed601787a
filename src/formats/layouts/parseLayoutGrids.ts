import { getWellCoordinates, listPositions } from '../../domain/plates/positions';
import type { Cells, Sheet } from '../containers/workbook';
import { getCell } from '../tables/cellValues';
import { findGrids, type Grid } from './findGrids';
import { parseLayoutName, type LayoutFile } from './layoutFile';

const MAX_SEARCHED_ROW_COUNT = 200;
const SAMPLE_TITLE_PATTERN = /^samples?([ _]?(names?|ids?))?:?$/i;
const GENE_TITLE_PATTERN = /^(gene|target|primer|probe|assay)s?( names?)?:?$/i;

/** Searches the two rows above the grid, from its row labels to its first column. */
function hasTitle(rows: Cells[], { rowIndex, columnIndex }: Grid, pattern: RegExp): boolean {
  return rows
    .slice(Math.max(0, rowIndex - 2), rowIndex)
    .flatMap((cells) => cells.slice(Math.max(0, columnIndex - 1), columnIndex + 1))
    .some((cell) => pattern.test(cell));
}

function getWellName(rows: Cells[], grid: Grid | undefined, position: string): string | null {
  if (!grid) return null;
  const { rowIndex, columnIndex } = getWellCoordinates(position);
  return parseLayoutName(getCell(rows[grid.rowIndex + rowIndex], grid.columnIndex + columnIndex));
}

/** The first grid holds samples and the second genes, unless their titles identify them. */
export function parseLayoutGrids(sheet: Sheet): LayoutFile | null {
  const grids = findGrids(sheet.rows.slice(0, MAX_SEARCHED_ROW_COUNT));
  const hasGeneTitle = (grid: Grid) => hasTitle(sheet.rows, grid, GENE_TITLE_PATTERN);
  const sampleGrid =
    grids.find((grid) => hasTitle(sheet.rows, grid, SAMPLE_TITLE_PATTERN)) ??
    grids.find((grid) => !hasGeneTitle(grid)) ??
    grids[0];
  if (!sampleGrid) return null;
  const otherGrids = grids.filter(
    (grid) => grid !== sampleGrid && grid.format === sampleGrid.format,
  );
  const geneGrid = otherGrids.find(hasGeneTitle) ?? otherGrids[0];
  const rows = listPositions(sampleGrid.format)
    .map((position) => ({
      rowNumber: sheet.firstRowNumber + sampleGrid.rowIndex + getWellCoordinates(position).rowIndex,
      position,
      sampleName: getWellName(sheet.rows, sampleGrid, position),
      geneName: getWellName(sheet.rows, geneGrid, position),
      role: null,
      biologicalReplicate: null,
      technicalReplicate: null,
      quantity: null,
      skipNote: null,
    }))
    .filter(({ sampleName, geneName }) => sampleName !== null || geneName !== null);
  return rows.length > 0 ? { rows, rejectedRows: [] } : null;
}
