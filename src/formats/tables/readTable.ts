import { MAX_SHEET_ROW_COUNT, type Cells, type Sheet, type Workbook } from '../containers/workbook';
import { FileReadException, type TableKind } from '../fileError';
import { checkRowCount } from '../fileLimits';
import { reportProgress, type ReadOptions } from '../runReader';
import type { ColumnAliases } from './columnAliases';
import { findColumn, findColumns, getHeaderKey, type Columns } from './findColumns';

const MIN_HEADER_CELL_COUNT = 2;
/** Sheets are tried in the order of the first pattern that their name matches. */
const SHEET_NAME_PATTERNS = [
  /^results?$/i,
  /^(?!.*(curve|melt|group|replicate)).*(result|cq)/i,
  /^(?!.*(amplification|melt|raw|multicomponent))/i,
  /^/,
];

export type TableSchema<Field extends string> = {
  kind: TableKind;
  aliasesByField: Record<Field, ColumnAliases>;
  /** A header row has a column for at least one field of each list. */
  requiredFields: NoInfer<Field>[][];
};

/** Where a table is. As a manual choice, `columns` overrides the columns found by alias. */
export type TableLocation<Field extends string> = {
  sheetIndex: number;
  /** Index into the sheet's rows; -1 if the table has no header. */
  headerRowIndex: number;
  columns: Columns<Field>;
};

export type TableOptions<Field extends string> = ReadOptions & { location?: TableLocation<Field> };

export type TableRow = { rowNumber: number; cells: Cells };

export type Table<Field extends string> = TableLocation<Field> & {
  sheet: Sheet;
  sheetName: string | null;
  headerCells: Cells;
  /** Every non-empty row below the header, including footers. */
  rows: TableRow[];
};

type TableParser<Field extends string, Value> = {
  /** Returns `null` if the table has no usable row, so that the search continues. */
  parseTable: (table: Table<Field>) => Value | null;
  parseHeaderlessSheet?: (sheet: Sheet) => Value | null;
};

export function isHeaderRow<Field extends string>(
  cells: Cells,
  schema: TableSchema<Field>,
): boolean {
  // Skipping numbers keeps the search through curve data fast.
  const textCells = cells.filter((cell) => Number.isNaN(Number(cell)));
  if (textCells.length < MIN_HEADER_CELL_COUNT) return false;
  const headerKeys = textCells.map(getHeaderKey);
  return schema.requiredFields.every((fields) =>
    fields.some((field) => findColumn(headerKeys, schema.aliasesByField[field]) !== undefined),
  );
}

export function isRepeatedHeader(cells: Cells, headerCells: Cells): boolean {
  return headerCells.every((header, columnIndex) => header === (cells[columnIndex] ?? ''));
}

/** Returns the indexes of `sheetNames`, likeliest sheet first. */
export function rankSheets(sheetNames: Workbook['sheetNames']): number[] {
  return sheetNames
    .map((name, sheetIndex) => ({
      sheetIndex,
      rank: SHEET_NAME_PATTERNS.findIndex((pattern) => pattern.test(name ?? '')),
    }))
    .sort((first, second) => first.rank - second.rank || first.sheetIndex - second.sheetIndex)
    .map(({ sheetIndex }) => sheetIndex);
}

function listRowsBelow(sheet: Sheet, headerRowIndex: number): TableRow[] {
  const rows = sheet.rows
    .map((cells, rowIndex) => ({ cells, rowNumber: sheet.firstRowNumber + rowIndex }))
    .slice(headerRowIndex + 1)
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
  // Empty rows count if the table continues up to the row at which reading stopped.
  const isTruncated = sheet.rows
    .slice(MAX_SHEET_ROW_COUNT - 2)
    .some((cells) => cells.some(Boolean));
  checkRowCount(isTruncated ? sheet.rows.length : rows.length);
  return rows;
}

/** Parses the table at `options.location`, or else the first usable one that matches `schema`. */
export async function readTable<Field extends string, Value>(
  workbook: Workbook,
  schema: TableSchema<Field>,
  options: TableOptions<Field>,
  { parseTable, parseHeaderlessSheet }: TableParser<Field, Value>,
): Promise<Value> {
  const { location } = options;
  const isHeader = (cells: Cells) => isHeaderRow(cells, schema);

  function parseSheet(sheet: Sheet, sheetIndex: number): Value | null {
    const headerRowIndex = location?.headerRowIndex ?? sheet.rows.findIndex(isHeader);
    if (!location && headerRowIndex === -1) return parseHeaderlessSheet?.(sheet) ?? null;
    const headerCells = sheet.rows[headerRowIndex] ?? [];
    return parseTable({
      sheet,
      sheetIndex,
      sheetName: workbook.sheetNames[sheetIndex] ?? null,
      headerRowIndex,
      headerCells,
      columns: { ...findColumns(headerCells, schema.aliasesByField), ...location?.columns },
      rows: listRowsBelow(sheet, headerRowIndex),
    });
  }

  const sheetIndexes = location ? [location.sheetIndex] : rankSheets(workbook.sheetNames);
  for (const [attemptIndex, sheetIndex] of sheetIndexes.entries()) {
    await reportProgress(options, 0.5 + (0.5 * attemptIndex) / sheetIndexes.length);
    const value = parseSheet(await workbook.readSheet(sheetIndex, isHeader), sheetIndex);
    if (value !== null) return value;
  }
  throw new FileReadException({ code: 'tableNotFound', tableKind: schema.kind });
}
