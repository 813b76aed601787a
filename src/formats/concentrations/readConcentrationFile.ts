import Big from 'big.js';
import type { Result } from '../../domain/result';
import type { Reading } from '../../domain/rna/readings';
import { calculateSum } from '../../domain/statistics/descriptive';
import { openWorkbook } from '../containers/openContainer';
import { FileReadException, type FileError } from '../fileError';
import { runReader, type FileContent } from '../runReader';
import {
  detectDecimalSeparator,
  getCell,
  hasAmbiguousComma,
  parseNumber,
  type DecimalSeparator,
} from '../tables/cellValues';
import { COLUMN_ALIASES } from '../tables/columnAliases';
import { findColumn, getHeaderKey } from '../tables/findColumns';
import {
  isRepeatedHeader,
  readTable,
  type Table,
  type TableOptions,
  type TableRow,
  type TableSchema,
} from '../tables/readTable';

type Field = 'sample' | 'concentration' | 'a260A280Ratio' | 'a260A230Ratio';

type ConcentrationFile = { rows: Reading[]; sheetName: string | null };

const CONCENTRATION_TABLE_SCHEMA: TableSchema<Field> = {
  kind: 'concentrations',
  aliasesByField: {
    sample: COLUMN_ALIASES.measuredSample,
    concentration: COLUMN_ALIASES.concentration,
    a260A280Ratio: COLUMN_ALIASES.a260A280Ratio,
    a260A230Ratio: COLUMN_ALIASES.a260A230Ratio,
  },
  requiredFields: [['sample'], ['concentration']],
};

const UNIT_HEADER_PATTERN = /^(.*conc.*)?units?\b/i;
const UNIT_PATTERN = /([pnum])g[\s/_.]*([um])l/;
const EXPONENTS_BY_PREFIX = new Map([
  ['p', -12],
  ['n', -9],
  ['u', -6],
  ['m', -3],
]);
const NG_PER_UL_EXPONENT = -3;
const SUM_TOLERANCE_NG_PER_UL = 0.05;

/** Returns the power of ten that converts the unit in `text` to ng/µL. */
function parseUnitExponent(text: string): number | null {
  const unitText = text.toLowerCase().replace(/â?[µμ?\uFFFD]+/g, 'u');
  const [, massPrefix = '', volumePrefix = ''] = UNIT_PATTERN.exec(unitText) ?? [];
  const massExponent = EXPONENTS_BY_PREFIX.get(massPrefix);
  const volumeExponent = EXPONENTS_BY_PREFIX.get(volumePrefix);
  if (massExponent === undefined || volumeExponent === undefined) return null;
  return massExponent - volumeExponent - NG_PER_UL_EXPONENT;
}

/** Returns the first `Units` column after the concentration, or else the next column. */
function findUnitColumn({ headerCells, columns }: Table<Field>): number {
  const nextColumn = (columns.concentration ?? 0) + 1;
  const offset = headerCells
    .slice(nextColumn)
    .findIndex((header) => UNIT_HEADER_PATTERN.test(header));
  return nextColumn + Math.max(offset, 0);
}

/** The unit is in the header or in its own column. A table without a unit is in ng/µL. */
function getUnitExponent(table: Table<Field>, row: TableRow): number {
  const { headerCells, columns } = table;
  const unitColumn = findUnitColumn(table);
  const text = getCell(row.cells, unitColumn);
  const exponent =
    parseUnitExponent(getCell(headerCells, columns.concentration)) ?? parseUnitExponent(text);
  if (
    exponent === null &&
    text !== '' &&
    UNIT_HEADER_PATTERN.test(getCell(headerCells, unitColumn))
  ) {
    throw new FileReadException({
      code: 'unknownConcentrationUnit',
      rowNumber: row.rowNumber,
      text,
    });
  }
  return exponent ?? 0;
}

function parseConcentration(
  table: Table<Field>,
  row: TableRow,
  decimalSeparator: DecimalSeparator | null,
): number | null {
  const text = getCell(row.cells, table.columns.concentration);
  if (hasAmbiguousComma(text, decimalSeparator)) {
    throw new FileReadException({ code: 'ambiguousFileNumber', rowNumber: row.rowNumber, text });
  }
  const value = parseNumber(text, decimalSeparator);
  return value === null
    ? null
    : Big(value)
        .times(`1e${getUnitExponent(table, row)}`)
        .toNumber();
}

function detectTableSeparator({ rows, columns }: Table<Field>): DecimalSeparator | null {
  // An absorbance ratio is never in the thousands, so even `2,034` shows the separator.
  const ratioTexts = rows.map(({ cells }) => getCell(cells, columns.a260A280Ratio).slice(0, 4));
  const concentrationTexts = rows.map(({ cells }) => getCell(cells, columns.concentration));
  return detectDecimalSeparator([...concentrationTexts, ...ratioTexts]);
}

/** Some exports have an empty `Sample Name` column beside a filled `Sample ID` column. */
function findNameColumn({ rows, columns, headerCells }: Table<Field>): number | undefined {
  const headerKeys = headerCells.map(getHeaderKey);
  const aliasColumns = CONCENTRATION_TABLE_SCHEMA.aliasesByField.sample.map((alias) =>
    findColumn(headerKeys, [alias]),
  );
  return [columns.sample, ...aliasColumns].find((column) =>
    rows.some(({ cells }) => getCell(cells, column) !== ''),
  );
}

/** `Total` is also a name for unfractionated RNA, so that row must hold the sum of the others. */
function isSummaryRow(row: Reading, rows: Reading[]): boolean {
  const name = row.sampleName ?? '';
  if (!/^(total|sum):?$/i.test(name)) return /^(mean|average):?$/i.test(name);
  const values = rows
    .filter(({ rowNumber }) => rowNumber < row.rowNumber)
    .map(({ concentrationNgPerUl }) => concentrationNgPerUl ?? 0);
  const differenceNgPerUl = calculateSum(values) - (row.concentrationNgPerUl ?? 0);
  return values.length > 1 && Math.abs(differenceNgPerUl) < SUM_TOLERANCE_NG_PER_UL;
}

function parseTable(table: Table<Field>): ConcentrationFile | null {
  const { columns, headerCells, sheetName } = table;
  const nameColumn = findNameColumn(table);
  const hasMeasurement = ({ cells }: TableRow) =>
    getCell(cells, nameColumn) !== '' ||
    parseNumber(getCell(cells, columns.concentration)) !== null;
  const decimalSeparator = detectTableSeparator(table);
  const rows = table.rows
    .filter(hasMeasurement)
    .filter(({ cells }) => headerCells.length === 0 || !isRepeatedHeader(cells, headerCells))
    .map((row) => ({
      rowNumber: row.rowNumber,
      sampleName: getCell(row.cells, nameColumn) || null,
      concentrationNgPerUl: parseConcentration(table, row, decimalSeparator),
      a260A280Ratio: parseNumber(getCell(row.cells, columns.a260A280Ratio)),
      a260A230Ratio: parseNumber(getCell(row.cells, columns.a260A230Ratio)),
    }));
  const sampleRows = rows.filter((row) => !isSummaryRow(row, rows));
  return sampleRows.length > 0 ? { rows: sampleRows, sheetName } : null;
}

/** Reads a NanoDrop, DeNovix or Qubit export, including its blanks and repeated names. */
export function readConcentrationFile(
  content: FileContent,
  options: TableOptions<Field> = {},
): Promise<Result<ConcentrationFile, FileError>> {
  return runReader(async () =>
    readTable(await openWorkbook(content, options), CONCENTRATION_TABLE_SCHEMA, options, {
      parseTable,
    }),
  );
}
