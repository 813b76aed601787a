import type { WellRole } from '../../domain/plates/well';
import type { Cells } from '../containers/workbook';
import { getHeaderKey } from './findColumns';

export type DecimalSeparator = '.' | ',';

const PLACEHOLDER_NAMES = new Set(['', 'None', '---']);
const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
/** `1,234` and `1.234` have a decimal separator or a thousands separator. */
const AMBIGUOUS_NUMBER_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_NUMBER_PATTERN = /^([+-]?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)((?!\2)[.,]\d*)?$/;

const ROLE_PATTERNS: [WellRole, RegExp][] = [
  ['noRt', /^(nort|nrt|nac|minusrt|rtminus|noreversetranscript(ase|ion))(control)?$/],
  [
    'ntc',
    /^(ntc|(notemplate|neg|negative)(control|ctrl)?|(target|ref)negative|阴性对照|无模板对照)$/,
  ],
  ['standard', /^(std|stnd|(target|ref)?standard|标准品)$/],
  [
    'reference',
    /^(ref|reference(gene)?|refunknown|endo|endogenouscontrol|housekeeping|normali[sz]er)$/,
  ],
  [
    'target',
    /^(target(unknown)?|toi|goi|unkn?|unknown|sample|calibrator|pos(itive)?(control|ctrl)?|待测样品)$/,
  ],
  ['empty', /^(empty|blank|unused|notinuse)$/],
];

export function getCell(cells: Cells | undefined, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells?.[columnIndex] ?? '');
}

export function parseName(text: string): string | null {
  const name = text.trim();
  return PLACEHOLDER_NAMES.has(name) ? null : name;
}

/** Parses a task or sample type. Bio-Rad appends a replicate number: `Std-01`. */
export function parseRole(text: string): WellRole | null {
  if (text === '') return null;
  if (/^([-−]\s?RT|RT\s?[-−])$/i.test(text)) return 'noRt';
  const key = getHeaderKey(text).replace(/\d+$/, '');
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] ?? null;
}

function isAmbiguousNumber(text: string): boolean {
  return AMBIGUOUS_NUMBER_PATTERN.test(text);
}

/** True for a number such as `1,234` in a table whose `decimalSeparator` is unknown. */
export function hasAmbiguousComma(
  text: string,
  decimalSeparator: DecimalSeparator | null,
): boolean {
  return decimalSeparator === null && text.includes(',') && isAmbiguousNumber(text);
}

/**
 * Parses a number with either decimal separator and optional digit grouping. The separator of an
 * ambiguous number is a decimal separator, unless `decimalSeparator` is the other one.
 */
export function parseNumber(
  text: string,
  decimalSeparator: DecimalSeparator | null = null,
): number | null {
  let numberText = text.normalize('NFKC').replace('−', '-');
  const isDecimal = isAmbiguousNumber(numberText) && numberText.includes(decimalSeparator ?? '');
  const [, groupedInteger, , fraction = ''] = GROUPED_NUMBER_PATTERN.exec(numberText) ?? [];
  if (groupedInteger && !isDecimal) numberText = groupedInteger.replace(/[^\d-]/g, '') + fraction;
  numberText = numberText.replace(',', '.');
  const value = Number(numberText);
  return NUMBER_PATTERN.test(numberText) && Number.isFinite(value) ? value : null;
}

/** Returns the decimal separator of the first number in `texts` that shows it unambiguously. */
export function detectDecimalSeparator(texts: readonly string[]): DecimalSeparator | null {
  for (const text of texts) {
    if (isAmbiguousNumber(text) || parseNumber(text) === null) continue;
    const separator = text.lastIndexOf(',') > text.lastIndexOf('.') ? ',' : '.';
    if (text.split(separator).length === 2) return separator;
  }
  return null;
}
