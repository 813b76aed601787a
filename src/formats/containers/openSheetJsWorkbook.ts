import { read, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { FileReadException } from '../fileError';
import type { FileContent } from '../runReader';
import {
  LEADING_LINE_COUNT,
  MAX_SHEET_COLUMN_COUNT,
  MAX_SHEET_ROW_COUNT,
  type Sheet,
  type Workbook,
} from './workbook';

function parseWorkbook(content: FileContent): WorkBook {
  try {
    return read(content, {
      type: typeof content === 'string' ? 'string' : 'array',
      dense: true,
      sheetRows: MAX_SHEET_ROW_COUNT,
      cellDates: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
      raw: true,
    });
  } catch (error) {
    // SheetJS has no error codes.
    const isEncrypted = error instanceof Error && /password|encrypt/i.test(error.message);
    throw new FileReadException({ code: isEncrypted ? 'passwordProtectedFile' : 'corruptFile' });
  }
}

/** Uses the stored value, which a number format does not round. */
function getCellText(cell: CellObject | undefined): string {
  if (cell?.t === 'e') return '#ERROR';
  if (cell?.v instanceof Date) return cell.v.toJSON()?.slice(0, 10) ?? '';
  return String(cell?.v ?? '').trim();
}

/** Visits the stored cells only; the declared range can be `A1:XFD1048576`. */
function convertSheet(worksheet: WorkSheet | undefined): Sheet {
  const storedRows: (CellObject[] | undefined)[] = worksheet?.['!data'] ?? [];
  const rows = Array.from(storedRows.slice(0, MAX_SHEET_ROW_COUNT), (cells = []) =>
    Array.from(cells.slice(0, MAX_SHEET_COLUMN_COUNT), getCellText),
  );
  return {
    rows,
    firstRowNumber: 1,
    leadingLines: rows.slice(0, LEADING_LINE_COUNT).map((cells) => cells.join('\t')),
    isDelimitedText: false,
    isLastRowUnterminated: false,
  };
}

/** Parses a workbook that holds the cells of one sheet. */
export function parseOnlySheet(bytes: Uint8Array): Sheet {
  return convertSheet(Object.values(parseWorkbook(bytes).Sheets)[0]);
}

/** Parses every sheet of a BIFF stream or a SpreadsheetML workbook. */
export function openSheetJsWorkbook(content: FileContent): Workbook {
  const { SheetNames: sheetNames, Sheets: sheetsByName } = parseWorkbook(content);
  return {
    sheetNames,
    readSheet: async (sheetIndex) => convertSheet(sheetsByName[sheetNames[sheetIndex] ?? '']),
  };
}
