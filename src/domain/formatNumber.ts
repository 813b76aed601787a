import Big from 'big.js';

/** Shown in place of a missing value. */
export const MISSING_VALUE = '–';
const MIN_DISPLAYED_P_VALUE = 0.0001;

/** Adds thousands separators and a true minus sign to a plain decimal string. */
function addSeparators(decimalText: string): string {
  return decimalText
    .replace(/\d+/, (integerText) => integerText.replace(/\B(?=(\d{3})+$)/g, ','))
    .replace('-', '−');
}

/** Formats with exactly `decimalCount` decimals. Rounds in decimal: 1.005 gives `1.01`. */
export function formatFixed(value: number | null, decimalCount: number): string {
  if (value === null || !Number.isFinite(value)) return MISSING_VALUE;
  return addSeparators(Big(value).round(decimalCount).toFixed(decimalCount));
}

/** Formats without trailing zeros, as for stock volumes and portions: `40`, `3.4`. */
export function formatTrimmed(value: number | null, maxDecimalCount = 2): string {
  if (value === null || !Number.isFinite(value)) return MISSING_VALUE;
  return addSeparators(Big(value).round(maxDecimalCount).toFixed());
}

/** Formats the initial text of a number field; `parseDecimal` reads it back unchanged. */
export function formatFieldText(value: number | null): string {
  return value === null ? '' : Big(value).toFixed();
}

export function formatPipettedVolume(volumeUl: number | null): string {
  return formatFixed(volumeUl, 2);
}

export function formatCq(cq: number | null): string {
  return formatFixed(cq, 2);
}

/** Formats a positive `value` below 1 with two significant digits and no exponent. */
function formatTwoSignificantDigits(value: number): string {
  const rounded = Big(value).prec(2);
  return rounded.toFixed(1 - rounded.e);
}

/** Formats a fold change or a confidence limit: `0.0012`, `0.30`, `43.3`. */
export function formatFoldChange(foldChange: number | null): string {
  if (foldChange === null) return MISSING_VALUE;
  if (foldChange > 0 && foldChange < 0.1) return formatTwoSignificantDigits(foldChange);
  return formatFixed(foldChange, foldChange < 9.995 ? 2 : 1);
}

/** Formats a p-value with two significant digits: `0.032`, `< 0.0001`. */
export function formatPValue(pValue: number | null): string {
  if (pValue === null || Number.isNaN(pValue)) return MISSING_VALUE;
  if (pValue < MIN_DISPLAYED_P_VALUE) return `< ${MIN_DISPLAYED_P_VALUE}`;
  const text = formatTwoSignificantDigits(pValue);
  // A significant p-value that rounds up to 0.050 would contradict its star.
  return text === '0.050' && pValue < 0.05 ? Big(pValue).toFixed(4, Big.roundDown) : text;
}

/** Formats the text that follows the symbol p: `= 0.032`, `< 0.0001`. */
export function formatPValueRelation(pValue: number): string {
  return pValue < MIN_DISPLAYED_P_VALUE ? formatPValue(pValue) : `= ${formatPValue(pValue)}`;
}

/** Formats a count with its noun: `1 plate`, `2 batches`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatFixed(count, 0)} ${count === 1 ? singular : plural}`;
}
