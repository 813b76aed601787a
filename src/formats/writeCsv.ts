import { strToU8 } from 'fflate';
import { unparse } from 'papaparse';

export const CSV_MIME_TYPE = 'text/csv';

/** `null` and non-finite numbers are written as empty cells. */
export type CsvCell = string | number | null;

const BYTE_ORDER_MARK = '\uFEFF';
/** Includes leading apostrophes, so that escaping is reversible: `'=x` becomes `''=x`. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

function formatCell(cell: CsvCell): string {
  if (typeof cell === 'string') return FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
  return cell !== null && Number.isFinite(cell) ? String(cell) : '';
}

/** Removes the apostrophe that `writeCsv` puts before text that resembles a formula. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Encodes `rows` as UTF-8 with a BOM. Spreadsheet programs never evaluate a text cell. */
export function writeCsv(rows: readonly (readonly CsvCell[])[]): Uint8Array {
  return strToU8(`${BYTE_ORDER_MARK}${unparse(rows.map((row) => row.map(formatCell)))}\r\n`);
}
