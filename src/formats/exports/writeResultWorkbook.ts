import { type ColInfo, utils, type WorkSheet, write } from '@e965/xlsx';
import type { ResultContent } from '../../domain/analysis/resultContent';
import { getElement } from '../../domain/collections';
import type { CqTerm } from '../../domain/units';
import type { CsvCell } from '../writeCsv';
import { createGroupTable } from './groupTable';
import { createPrismTable } from './prismTable';
import { createSampleTable } from './sampleTable';
import { createSettingsTable } from './settingsTable';
import type { Table } from './table';
import { createTestTable } from './testTable';
import { createExclusionTable, createFlagTable, createWellTable } from './wellTables';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** In characters. Excel rounds the display of a number to the width of its column. */
const MIN_COLUMN_WIDTH = 11;
const MAX_COLUMN_WIDTH = 60;
const COLUMN_PADDING = 2;
/** Excel's limit. SheetJS throws above it. */
const MAX_CELL_TEXT_LENGTH = 32_767;

/** A row with one cell is a title, which overflows into the empty cells beside it. */
function calculateColumnWidths(table: Table): ColInfo[] {
  const widths: number[] = [];
  for (const row of table.filter((cells) => cells.length > 1)) {
    row.forEach((cell, index) => {
      const textWidth = typeof cell === 'string' ? cell.length + COLUMN_PADDING : 0;
      widths[index] = Math.max(widths[index] ?? MIN_COLUMN_WIDTH, textWidth);
    });
  }
  return widths.map((width) => ({ wch: Math.min(width, MAX_COLUMN_WIDTH) }));
}

function truncateCell(cell: CsvCell): CsvCell {
  const isTooLong = typeof cell === 'string' && cell.length > MAX_CELL_TEXT_LENGTH;
  return isTooLong ? `${cell.slice(0, MAX_CELL_TEXT_LENGTH - 1)}…` : cell;
}

function createSheet(table: Table): WorkSheet {
  const rows = table.map((row) => row.map(truncateCell));
  return { ...utils.aoa_to_sheet(rows, { dense: true }), '!cols': calculateColumnWidths(table) };
}

/** `table` must have one header row, which gets Excel's sort and filter buttons. */
function createFilteredSheet(table: Table): WorkSheet {
  const lastCell = { r: table.length - 1, c: getElement(table, 0).length - 1 };
  const ref = utils.encode_range({ r: 0, c: 0 }, lastCell);
  return { ...createSheet(table), '!autofilter': { ref } };
}

/** Numbers are stored at full precision. Text is stored as text and is never a formula. */
export function writeResultWorkbook(content: ResultContent, cqTerm: CqTerm): Uint8Array {
  const sheetsByName = {
    Groups: createFilteredSheet(createGroupTable(content, cqTerm)),
    Tests: createFilteredSheet(createTestTable(content)),
    Samples: createFilteredSheet(createSampleTable(content, cqTerm)),
    Wells: createFilteredSheet(createWellTable(content, cqTerm)),
    Exclusions: createFilteredSheet(createExclusionTable(content, cqTerm)),
    Flags: createFilteredSheet(createFlagTable(content, cqTerm)),
    Settings: createSheet(createSettingsTable(content, cqTerm)),
    Prism: createSheet(createPrismTable(content, cqTerm)),
  };
  const workbook = utils.book_new();
  for (const [sheetName, sheet] of Object.entries(sheetsByName)) {
    utils.book_append_sheet(workbook, sheet, sheetName);
  }
  // Without a global Buffer, type `buffer` returns a Uint8Array. It is twice as fast as `array`.
  return write(workbook, { bookType: 'xlsx', type: 'buffer', bookSST: true }) as Uint8Array;
}
