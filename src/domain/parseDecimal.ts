import type { Result } from './result';

export type DecimalError = { code: 'notANumber' } | { code: 'ambiguousNumber'; text: string };

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d{1,2})?$/i;
/** `1,000` is one thousand or one. `0,125` and `1234,567` can only be decimals. */
const THOUSANDS_COMMA_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;

/** Parses a typed number with a decimal point or a decimal comma. Blank `text` gives `null`. */
export function parseDecimal(text: string): Result<number | null, DecimalError> {
  const numberText = text.trim().replace('−', '-');
  if (numberText === '') return { ok: true, value: null };
  if (THOUSANDS_COMMA_PATTERN.test(numberText)) {
    return { ok: false, error: { code: 'ambiguousNumber', text: numberText } };
  }
  if (!DECIMAL_PATTERN.test(numberText)) return { ok: false, error: { code: 'notANumber' } };
  const value = Number(numberText.replace(',', '.'));
  if (!Number.isFinite(value)) return { ok: false, error: { code: 'notANumber' } };
  return { ok: true, value };
}
