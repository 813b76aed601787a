import { multiplyDecimals } from '../../domain/decimalArithmetic';
import { formatFieldText } from '../../domain/formatNumber';
import { parseDecimal } from '../../domain/parseDecimal';
import { formatError } from './formatError';

const MAX_LOSS_PERCENT = 50;

/** Returns the number in a field, or `null` if `text` is blank or no number. */
export function readFieldNumber(text: string): number | null {
  const result = parseDecimal(text);
  return result.ok ? result.value : null;
}

/** Creates react-hook-form rules. `validateValue` receives `null` for a blank field. */
export function createNumberRules(validateValue: (value: number | null) => string | true) {
  return {
    validate(text: string): string | true {
      const result = parseDecimal(text);
      return result.ok ? validateValue(result.value) : formatError(result.error);
    },
  };
}

export const POSITIVE_NUMBER_RULES = createNumberRules(
  (value) => (value !== null && value > 0) || 'Enter a number above 0.',
);

export const LOSS_PERCENT_RULES = createNumberRules(
  (percent) =>
    (percent !== null && percent >= 0 && percent <= MAX_LOSS_PERCENT) ||
    `Enter 0 to ${MAX_LOSS_PERCENT}%.`,
);

export function formatLossPercent(lossFactor: number): string {
  return formatFieldText(multiplyDecimals(lossFactor, 100));
}

/** `percentText` must have passed `LOSS_PERCENT_RULES`. */
export function readLossFactor(percentText: string): number {
  return multiplyDecimals(readFieldNumber(percentText) ?? 0, 0.01);
}
