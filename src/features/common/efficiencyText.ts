import {
  type EfficiencyError,
  parseEfficiencyPercent,
  VALID_EFFICIENCY_PERCENT,
} from '../../domain/efficiency';
import { formatError } from './formatError';

export const UNUSUAL_EFFICIENCY_WARNING = 'Outside the usual 90–110 %';

export function formatEfficiencyError(error: EfficiencyError): string {
  if (error.code !== 'efficiencyOutOfRange') return formatError(error);
  const { min, max } = VALID_EFFICIENCY_PERCENT;
  return `Enter a percentage from ${min} to ${max}, such as 95, not 0.95 or 1.95.`;
}

/** react-hook-form rules for an optional efficiency. */
export const EFFICIENCY_RULES = {
  validate(text: string): string | true {
    const result = parseEfficiencyPercent(text);
    return result.ok || formatEfficiencyError(result.error);
  },
};
