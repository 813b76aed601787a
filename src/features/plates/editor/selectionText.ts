import { groupBy } from '../../../domain/collections';
import { MISSING_VALUE } from '../../../domain/formatNumber';
import type { Well } from '../../../domain/plates/well';

/** Returns the value that all `values` have, or `undefined` if they differ. */
export function findCommonValue<Value>(values: readonly Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

/** Returns the genes that each position holds, such as `Il6 + Gapdh`, or `undefined` if they differ. */
export function findCommonGeneText(wells: readonly Well[]): string | undefined {
  const entriesByPosition = [...groupBy(wells, (well) => well.position).values()];
  return findCommonValue(
    entriesByPosition.map((entries) => entries.map((entry) => entry.geneName).join(' + ')),
  );
}

export function formatNumberRange(
  values: readonly number[],
  formatValue: (value: number) => string = String,
): string {
  if (values.length === 0) return MISSING_VALUE;
  return [...new Set([Math.min(...values), Math.max(...values)])].map(formatValue).join('–');
}
