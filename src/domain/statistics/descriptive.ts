import { getElement } from '../collections';

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `values` must not be empty. */
export function calculateMean(values: readonly number[]): number {
  return calculateSum(values) / values.length;
}

/** `values` must not be empty. */
export function calculateMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  return calculateMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** Returns the sum of squared deviations from the mean. */
export function calculateSumOfSquares(values: readonly number[]): number {
  const mean = calculateMean(values);
  return values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
}

/** Returns the sample variance. `values` must have at least two elements. */
export function calculateVariance(values: readonly number[]): number {
  return calculateSumOfSquares(values) / (values.length - 1);
}

/** Returns the sample standard deviation. `values` must have at least two elements. */
export function calculateStandardDeviation(values: readonly number[]): number {
  return Math.sqrt(calculateVariance(values));
}

/** Subtracts element by element. Both arrays must have the same length. */
export function subtractValues(
  minuends: readonly number[],
  subtrahends: readonly number[],
): number[] {
  return minuends.map((minuend, index) => minuend - getElement(subtrahends, index));
}
