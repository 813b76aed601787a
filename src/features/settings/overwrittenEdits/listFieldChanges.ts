import { formatCount, formatTrimmed, MISSING_VALUE } from '../../../domain/formatNumber';
import { convertToUnit, type Units } from '../../../domain/units';

export type FieldChange = { label: string; overwrittenText: string; currentText: string };
type Fields = Record<string, unknown>;

const MAX_DECIMAL_COUNT = 6;

/** Fields whose name does not read well when it is split into words. */
const FIELD_LABELS = new Map([
  ['a260A230Ratio', 'A260/A230'],
  ['a260A280Ratio', 'A260/A280'],
  ['ampliconLengthBp', 'Amplicon length (bp)'],
  ['biologicalSourceId', 'Biological source'],
  ['cdnaVolumeUl', 'cDNA volume'],
  ['efficiencyPercent', 'Efficiency (%)'],
  ['rin', 'RIN'],
  ['rnaInputNg', 'RNA input'],
  ['timeHours', 'Time (h)'],
]);

function isInternalField(key: string): boolean {
  return !FIELD_LABELS.has(key) && /^id$|(Id|At|Index)$/.test(key);
}

/** Turns `usableVolumeUl` into `Usable volume` and `isArchived` into `Archived`. */
function formatFieldLabel(key: string): string {
  const words = key
    .replace(/^is(?=[A-Z])|(NgPerUl|Ul|Ng)$/g, '')
    .split(/(?=[A-Z])/)
    .join(' ')
    .toLowerCase();
  return FIELD_LABELS.get(key) ?? words.charAt(0).toUpperCase() + words.slice(1);
}

function formatQuantity(key: string, value: number, units: Units): string {
  const formatValue = (number: number) => formatTrimmed(number, MAX_DECIMAL_COUNT);
  if (key.endsWith('NgPerUl') || key.endsWith('Ng')) {
    const unit = key.endsWith('Ng') ? units.massUnit : units.concentrationUnit;
    return `${formatValue(convertToUnit(value, unit))} ${unit}`;
  }
  return key.endsWith('Ul') ? `${formatValue(value)} µL` : formatValue(value);
}

/** A list of names is shown in full. Any other is counted, with the entries that `other` lacks. */
function formatList(key: string, entries: unknown[], other: unknown): string {
  const isNameList = !key.endsWith('Ids') && entries.every((entry) => typeof entry === 'string');
  if (isNameList) return entries.join(', ') || MISSING_VALUE;
  const otherEntries: unknown[] = Array.isArray(other) ? other : [];
  const otherTexts = new Set(otherEntries.map((entry) => JSON.stringify(entry)));
  const differentCount = entries.filter((entry) => !otherTexts.has(JSON.stringify(entry))).length;
  const total =
    key === 'wells'
      ? formatCount(entries.length, 'well')
      : formatCount(entries.length, 'entry', 'entries');
  return differentCount === 0 ? total : `${total}, ${differentCount} different`;
}

function formatField(key: string, value: unknown, other: unknown, units: Units): string {
  if (typeof value === 'number') return formatQuantity(key, value, units);
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (Array.isArray(value)) return formatList(key, value, other);
  return typeof value === 'string' && value !== '' ? value : MISSING_VALUE;
}

function getFields(value: unknown): Fields | null {
  return typeof value === 'object' && !Array.isArray(value) ? (value as Fields | null) : null;
}

/** Lists the fields in which two parsed versions of a record differ. `null` is a removed record. */
export function listFieldChanges(
  overwritten: unknown,
  current: unknown,
  units: Units,
): FieldChange[] {
  const keys = Object.keys({ ...getFields(overwritten), ...getFields(current) });
  return keys.flatMap((key) => {
    const overwrittenValue = getFields(overwritten)?.[key];
    const currentValue = getFields(current)?.[key];
    const isEqual = JSON.stringify(overwrittenValue ?? '') === JSON.stringify(currentValue ?? '');
    if (isEqual || isInternalField(key)) return [];
    if (getFields(overwrittenValue) ?? getFields(currentValue)) {
      return listFieldChanges(overwrittenValue, currentValue, units);
    }
    return {
      label: formatFieldLabel(key),
      overwrittenText: formatField(key, overwrittenValue, currentValue, units),
      currentText: formatField(key, currentValue, overwrittenValue, units),
    };
  });
}
