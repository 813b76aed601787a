import { groupBy } from '../../domain/collections';
import { getNameKey } from '../../domain/names';
import type { ResultRow } from '../../domain/resultImport/resultRow';
import type { Cells } from '../containers/workbook';
import {
  detectDecimalSeparator,
  getCell,
  parseName,
  parseNumber,
  parseRole,
  type DecimalSeparator,
} from '../tables/cellValues';
import { getHeaderKey, type Columns } from '../tables/findColumns';
import type { Table } from '../tables/readTable';
import { assignPlateNames } from './assignPlateNames';
import { findReferenceGeneKeys } from './findReferenceGeneKeys';
import { findRunDate } from './findRunDate';
import { findBlockChannelName, listChannels, type Channel } from './listChannels';
import { listWellRows, type WellRow } from './listWellRows';
import { parseCq } from './parseCq';
import { parseResultRole } from './parseResultRole';
import type { ResultField, ResultFile } from './resultFile';

/** Spreadsheet programs translate booleans when they save a file again. */
const TRUE_PATTERN = /^(true|yes|y|1|x|checked|wahr|vrai|verdadero|vero)$/i;
const FALSE_PATTERN = /^(false|no|n|0|unchecked|falsch|faux|falso)$/i;

/** An unquoted decimal comma in a CSV file has this effect: `23,45` would be read as 23. */
const EXTRA_CELLS_TEXT = 'More cells than headings; the value may be shifted';

type RowContext = {
  columns: Columns<ResultField>;
  channels: Channel[];
  decimalSeparator: DecimalSeparator | null;
  blockChannelName: string | null;
  referenceGeneKeys: Set<string>;
  /** LightCycler 480 has no sample type. Its `Standard` column is 0 except in standards. */
  hasStandardColumn: boolean;
};

function parseChannelRole(cells: Cells, channel: Channel, context: RowContext) {
  const getText = (field: ResultField) => getCell(cells, context.columns[field]);
  const quantity = parseNumber(getText('quantity'), context.decimalSeparator);
  const impliedType = context.hasStandardColumn && quantity ? 'standard' : '';
  const isReferenceGene =
    channel.isReference ||
    parseRole(getText('geneType')) === 'reference' ||
    context.referenceGeneKeys.has(getNameKey(getCell(cells, channel.geneColumn)));
  return parseResultRole(getText('role') || impliedType, isReferenceGene, quantity);
}

/** Returns one row per channel that the well uses, and one row for a well that uses none. */
function parseWellRow({ cells, position }: WellRow, context: RowContext): ResultRow[] {
  const { columns, channels, blockChannelName } = context;
  const getText = (field: ResultField) => getCell(cells, columns[field]);
  const usedChannels = channels.filter(({ cqColumn }) => getCell(cells, cqColumn) !== '');
  const namedChannels = channels.filter(({ geneColumn }) => getCell(cells, geneColumn) !== '');
  // A named dye without a Cq is not detected, whereas qTOWER writes `No Ct` in that case.
  const wellChannels = channels.filter(
    (channel) =>
      usedChannels.includes(channel) ||
      (namedChannels.includes(channel) && (channel.dyeName !== null || usedChannels.length === 0)),
  );
  return (wellChannels.length > 0 ? wellChannels : channels.slice(0, 1)).map((channel) => ({
    position,
    sampleName: parseName(getText('sample')),
    geneName: parseName(getCell(cells, channel.geneColumn)),
    dyeName: parseName(getText('dye')) ?? channel.dyeName ?? blockChannelName,
    ...parseCq(getCell(cells, channel.cqColumn), getText('status')),
    ...parseChannelRole(cells, channel, context),
    groupName: parseName(getText('group')),
    isOmitted: TRUE_PATTERN.test(getText('omit')) || FALSE_PATTERN.test(getText('include')),
    plateName: parseName(getText('plate')),
  }));
}

function hasExtraCells({ sheet, headerCells }: Table<ResultField>, { cells }: WellRow): boolean {
  return (
    sheet.isDelimitedText && headerCells.length > 0 && cells.slice(headerCells.length).some(Boolean)
  );
}

function markShiftedValue(row: ResultRow): ResultRow {
  return row.cq === null ? row : { ...row, oddValueText: EXTRA_CELLS_TEXT };
}

/** Returns `null` if no row of `table` names a well. */
export function parseResultTable(table: Table<ResultField>): ResultFile | null {
  const { sheet, sheetName, sheetIndex, headerRowIndex, columns } = table;
  const { wellRows, rejectedRows, numericPositionFormat } = listWellRows(table);
  if (wellRows.length === 0) return null;
  const tableContext = {
    columns,
    channels: listChannels(table),
    decimalSeparator: detectDecimalSeparator(
      [columns.quantity, columns.cq].flatMap((column) =>
        wellRows.map(({ cells }) => getCell(cells, column)),
      ),
    ),
    referenceGeneKeys: findReferenceGeneKeys(table.rows),
    hasStandardColumn: getHeaderKey(getCell(table.headerCells, columns.quantity)) === 'standard',
  };
  const blocks = groupBy(wellRows, (row) => row.headerRowNumber);
  const rows = [...blocks].flatMap(([headerRowNumber, blockRows]) => {
    const blockChannelName = findBlockChannelName(sheet, headerRowNumber);
    const context = { ...tableContext, blockChannelName };
    return blockRows.flatMap((row) => {
      const resultRows = parseWellRow(row, context);
      return hasExtraCells(table, row) ? resultRows.map(markShiftedValue) : resultRows;
    });
  });
  return {
    rows: assignPlateNames(rows),
    rejectedRows,
    sheetName,
    location: { sheetIndex, headerRowIndex, columns },
    headerRowNumber: headerRowIndex === -1 ? null : sheet.firstRowNumber + headerRowIndex,
    runDate: findRunDate(sheet.leadingLines),
    numericPositionFormat,
  };
}
