import { getNameKey } from '../../domain/names';
import { parsePosition } from '../../domain/plates/positions';
import {
  detectDecimalSeparator,
  getCell,
  hasAmbiguousComma,
  parseNumber,
  parseRole,
  type DecimalSeparator,
} from '../tables/cellValues';
import { COLUMN_ALIASES } from '../tables/columnAliases';
import type { Columns } from '../tables/findColumns';
import type { Table, TableRow, TableSchema } from '../tables/readTable';
import { unescapeFormula } from '../writeCsv';
import {
  parseLayoutName,
  type LayoutFile,
  type LayoutRow,
  type RejectedLayoutRow,
} from './layoutFile';

const aliasesByField = {
  position: COLUMN_ALIASES.position,
  plateRow: COLUMN_ALIASES.plateRow,
  plateColumn: COLUMN_ALIASES.plateColumn,
  sample: [...COLUMN_ALIASES.sample, 'group'],
  gene: COLUMN_ALIASES.gene,
  role: COLUMN_ALIASES.role,
  biologicalReplicate: COLUMN_ALIASES.biologicalReplicate,
  technicalReplicate: COLUMN_ALIASES.technicalReplicate,
  quantity: COLUMN_ALIASES.quantity,
  skipNote: COLUMN_ALIASES.skipNote,
};

export type LayoutField = keyof typeof aliasesByField;

export const LAYOUT_TABLE_SCHEMA: TableSchema<LayoutField> = {
  kind: 'layout',
  aliasesByField,
  requiredFields: [
    ['position', 'plateRow'],
    ['position', 'plateColumn'],
    ['sample', 'gene'],
  ],
};

/** The cause of rejection if a field has text that cannot be parsed. */
const OPTIONAL_FIELD_CAUSES = [
  ['role', 'unknownRole'],
  ['biologicalReplicate', 'invalidReplicate'],
  ['technicalReplicate', 'invalidReplicate'],
  ['quantity', 'invalidQuantity'],
] as const;

function parseReplicate(text: string): number | null {
  const value = parseNumber(text);
  return value !== null && Number.isSafeInteger(value) && value > 0 ? value : null;
}

function parseQuantity(text: string, decimalSeparator: DecimalSeparator | null): number | null {
  if (hasAmbiguousComma(text, decimalSeparator)) return null;
  const value = parseNumber(text, decimalSeparator);
  return value !== null && value > 0 ? value : null;
}

/** Returns `null` for an empty well. */
function parseRow(
  { cells, rowNumber }: TableRow,
  columns: Columns<LayoutField>,
  decimalSeparator: DecimalSeparator | null,
): LayoutRow | RejectedLayoutRow | null {
  // The app's own export lists no empty wells, so `NA` and `blank` are names in it.
  const isOwnExport = columns.skipNote !== undefined;
  const getText = (field: LayoutField) => {
    const text = getCell(cells, columns[field]);
    return unescapeFormula(isOwnExport ? text : (parseLayoutName(text) ?? ''));
  };
  const sampleName = getText('sample') || null;
  const geneName = getText('gene') || null;
  const role = parseRole(getText('role'));
  if (role === 'empty' || (!sampleName && !geneName && !(isOwnExport && role))) return null;

  const positionText = getText('position') || getText('plateRow') + getText('plateColumn');
  const position = parsePosition(positionText);
  if (position === null) return { rowNumber, cause: 'invalidPosition', text: positionText };
  const row = {
    rowNumber,
    position,
    sampleName,
    geneName,
    role,
    biologicalReplicate: parseReplicate(getText('biologicalReplicate')),
    technicalReplicate: parseReplicate(getText('technicalReplicate')),
    quantity: parseQuantity(getText('quantity'), decimalSeparator),
    skipNote: getText('skipNote') || null,
  };
  const [field, cause] =
    OPTIONAL_FIELD_CAUSES.find(([name]) => row[name] === null && getText(name) !== '') ?? [];
  return field && cause ? { rowNumber, cause, text: getText(field) } : row;
}

/** Parses a layout with one row per well and gene. Returns `null` if it lists no well. */
export function parseLayoutTable({ rows, columns }: Table<LayoutField>): LayoutFile | null {
  const decimalSeparator = detectDecimalSeparator(
    rows.map(({ cells }) => getCell(cells, columns.quantity)),
  );
  const layout: LayoutFile = { rows: [], rejectedRows: [] };
  const wellKeys = new Set<string>();
  const parsedRows = rows.flatMap((row) => parseRow(row, columns, decimalSeparator) ?? []);
  for (const row of parsedRows) {
    if ('cause' in row) {
      layout.rejectedRows.push(row);
      continue;
    }
    const { rowNumber, position } = row;
    const wellKey = `${position}:${getNameKey(row.geneName ?? '')}`;
    if (wellKeys.has(wellKey)) {
      layout.rejectedRows.push({ rowNumber, cause: 'duplicateWell', text: position });
    } else {
      layout.rows.push(row);
    }
    wellKeys.add(wellKey);
  }
  return layout.rows.length + layout.rejectedRows.length > 0 ? layout : null;
}
