import { type DecimalError, parseDecimal } from './parseDecimal';
import type { Result } from './result';

/** A value outside these limits is a typing error, such as 0.95, 1.95 or 195 for 95%. */
export const VALID_EFFICIENCY_PERCENT = { min: 30, max: 170 };
const USUAL_EFFICIENCY_PERCENT = { min: 90, max: 110 };

export type EfficiencyError = DecimalError | { code: 'efficiencyOutOfRange' };

export function isValidEfficiency(efficiencyPercent: number): boolean {
  return (
    efficiencyPercent >= VALID_EFFICIENCY_PERCENT.min &&
    efficiencyPercent <= VALID_EFFICIENCY_PERCENT.max
  );
}

/** Parses a typed percentage. Blank `text` gives `null`. */
export function parseEfficiencyPercent(text: string): Result<number | null, EfficiencyError> {
  const result = parseDecimal(text);
  if (!result.ok || result.value === null || isValidEfficiency(result.value)) return result;
  return { ok: false, error: { code: 'efficiencyOutOfRange' } };
}

export function isUnusualEfficiency(efficiencyPercent: number): boolean {
  return (
    efficiencyPercent < USUAL_EFFICIENCY_PERCENT.min ||
    efficiencyPercent > USUAL_EFFICIENCY_PERCENT.max
  );
}
