import { getPositionAtIndex, parsePosition } from '../../domain/plates/positions';
import type { Cells } from '../containers/workbook';
import { FileReadException } from '../fileError';
import { getCell, parseNumber } from '../tables/cellValues';
import { COLUMN_ALIASES } from '../tables/columnAliases';
import { findColumn, getHeaderKey } from '../tables/findColumns';
import { isRepeatedHeader, type Table, type TableRow } from '../tables/readTable';
import type { ResultField, ResultFile } from './resultFile';
import { parseWellNumber, selectNumericPositionFormat } from './wellNumbers';

/** `headerRowNumber` identifies the block, where the header repeats for each detector or channel. */
type BlockRow = TableRow & { headerRowNumber: number };
export type WellRow = BlockRow & { position: string };
type WellRows = Pick<ResultFile, 'rejectedRows' | 'numericPositionFormat'> & {
  wellRows: WellRow[];
};

function hasCq(table: Table<ResultField>, cells: Cells): boolean {
  return parseNumber(getCell(cells, table.columns.cq)) !== null;
}

/** Leaves out other tables in the same sheet. The table resumes where its own header repeats. */
function listBlockRows(table: Table<ResultField>, hasWellLabels: boolean): BlockRow[] {
  const rows: BlockRow[] = [];
  let headerRowNumber: number | null = table.sheet.firstRowNumber + table.headerRowIndex;
  for (const { cells, rowNumber } of table.rows) {
    const positionText = getCell(cells, table.columns.position);
    const well = hasWellLabels ? parsePosition(positionText) : parseWellNumber(positionText);
    if (well !== null || hasCq(table, cells)) {
      if (headerRowNumber !== null) rows.push({ cells, rowNumber, headerRowNumber });
    } else if (isRepeatedHeader(cells, table.headerCells)) {
      headerRowNumber = rowNumber;
    } else {
      const isOtherHeader =
        findColumn(cells.map(getHeaderKey), COLUMN_ALIASES.position) !== undefined;
      // The numbers below any other heading could be cycles as well as wells.
      if (isOtherHeader || (!hasWellLabels && positionText !== '')) headerRowNumber = null;
    }
  }
  return rows;
}

/** A text file that ends within a row would give a wrong value: `2` for `24.81`. */
function checkLastRow({ sheet }: Table<ResultField>, wellRows: WellRow[]): void {
  const lastRow = wellRows.at(-1);
  if (!sheet.isLastRowUnterminated || !lastRow || lastRow.cells !== sheet.rows.at(-1)) return;
  const otherRows = wellRows.slice(0, -1);
  const isShortest = otherRows.every(({ cells }) =>
    cells.slice(lastRow.cells.length).some(Boolean),
  );
  if (otherRows.length > 0 && isShortest) throw new FileReadException({ code: 'corruptFile' });
}

/** Returns the rows of `table` that describe a well, with their positions. */
export function listWellRows(table: Table<ResultField>): WellRows {
  const getPositionText = ({ cells }: TableRow) => getCell(cells, table.columns.position);
  const firstWellText = table.rows
    .map(getPositionText)
    .find((text) => (parsePosition(text) ?? parseWellNumber(text)) !== null);
  const hasWellLabels = parsePosition(firstWellText ?? '') !== null;
  const blockRows = listBlockRows(table, hasWellLabels);
  const numericPositionFormat = hasWellLabels
    ? null
    : selectNumericPositionFormat(blockRows.map(getPositionText));

  function getPosition(text: string): string | null {
    if (numericPositionFormat === null) return parsePosition(text);
    const wellNumber = parseWellNumber(text);
    return wellNumber === null ? null : getPositionAtIndex(wellNumber - 1, numericPositionFormat);
  }

  const result: WellRows = { wellRows: [], rejectedRows: [], numericPositionFormat };
  for (const row of blockRows) {
    const positionText = getPositionText(row);
    const position = getPosition(positionText);
    if (position === null) result.rejectedRows.push({ rowNumber: row.rowNumber, positionText });
    else result.wellRows.push({ ...row, position });
  }
  checkLastRow(table, result.wellRows);
  return result;
}
