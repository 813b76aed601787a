import type { Result } from '../../domain/result';
import { openWorkbook } from '../containers/openContainer';
import type { Cells, Workbook } from '../containers/workbook';
import type { FileError } from '../fileError';
import { runReader, type FileContent, type ReadOptions } from '../runReader';
import { findColumns } from '../tables/findColumns';
import { isHeaderRow, rankSheets, type TableLocation } from '../tables/readTable';
import { RESULT_TABLE_SCHEMA, type ResultField } from './resultFile';

const PREVIEW_ROW_COUNT = 100;

export type SheetPreview = {
  sheetNames: Workbook['sheetNames'];
  sheetIndex: number;
  /** The first rows, including those below a recognised header. */
  rows: Cells[];
  firstRowNumber: number;
  /** A recognised header, or else the first row with the most filled cells. */
  suggestedHeaderRowIndex: number;
};

function findDensestRowIndex(rows: Cells[]): number {
  const cellCounts = rows.map((cells) => cells.filter(Boolean).length);
  return cellCounts.indexOf(Math.max(...cellCounts));
}

/** Reads the rows from which the user picks a header and columns. Defaults to the likeliest sheet. */
export function readSheetPreview(
  content: FileContent,
  options: ReadOptions & { sheetIndex?: number } = {},
): Promise<Result<SheetPreview, FileError>> {
  return runReader(async () => {
    const isHeader = (cells: Cells) => isHeaderRow(cells, RESULT_TABLE_SCHEMA);
    const workbook = await openWorkbook(content, options);
    const sheetIndex = options.sheetIndex ?? rankSheets(workbook.sheetNames)[0] ?? 0;
    const sheet = await workbook.readSheet(sheetIndex, isHeader);
    const headerRowIndex = sheet.rows.findIndex(isHeader);
    const rows = sheet.rows.slice(0, headerRowIndex + PREVIEW_ROW_COUNT);
    return {
      sheetNames: workbook.sheetNames,
      sheetIndex,
      rows,
      firstRowNumber: sheet.firstRowNumber,
      suggestedHeaderRowIndex: headerRowIndex === -1 ? findDensestRowIndex(rows) : headerRowIndex,
    };
  });
}

/** Returns the location that has its header at `headerRowIndex`, with the columns found by alias. */
export function suggestLocation(
  preview: SheetPreview,
  headerRowIndex: number,
): TableLocation<ResultField> {
  const columns = findColumns(
    preview.rows[headerRowIndex] ?? [],
    RESULT_TABLE_SCHEMA.aliasesByField,
  );
  return { sheetIndex: preview.sheetIndex, headerRowIndex, columns };
}
