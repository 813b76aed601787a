import { getWellCoordinates, listPositions } from '../../domain/plates/positions';
import type { Cells, Sheet } from '../containers/workbook';
import { getCell } from '../tables/cellValues';
import { findGrids, type Grid } from './findGrids';
import { parseLayoutName, type LayoutFile } from './layoutFile';

const MAX_SEARCHED_ROW_COUNT = 200;
const GENE_TITLE_PATTERN = /^(gene|target|primer|probe|assay)s?( names?)?:?$/i;

/** Looks at the two rows above the grid, from its row labels to its first column. */
function hasGeneTitle(rows: Cells[], { rowIndex, columnIndex }: Grid): boolean {
  return rows
    .slice(Math.max(0, rowIndex - 2), rowIndex)
    .flatMap((cells) => cells.slice(Math.max(0, columnIndex - 1), columnIndex + 1))
    .some((cell) => GENE_TITLE_PATTERN.test(cell));
}

function getWellName(rows: Cells[], grid: Grid | undefined, position: string): string | null {
  if (!grid) return null;
  const { rowIndex, columnIndex } = getWellCoordinates(position);
  return parseLayoutName(getCell(rows[grid.rowIndex + rowIndex], grid.columnIndex + columnIndex));
}

/** The first grid holds samples and the second genes, unless their titles say the opposite. */
export function parseLayoutGrids(sheet: Sheet): LayoutFile | null {
  const [firstGrid, ...otherGrids] = findGrids(sheet.rows.slice(0, MAX_SEARCHED_ROW_COUNT));
  if (!firstGrid) return null;
  const secondGrid = otherGrids.find(({ format }) => format === firstGrid.format);
  const [sampleGrid, geneGrid] =
    secondGrid && hasGeneTitle(sheet.rows, firstGrid)
      ? [secondGrid, firstGrid]
      : [firstGrid, secondGrid];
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
