function sortPValues(pValues: readonly number[]) {
  return pValues
    .map((pValue, index) => ({ pValue, index }))
    .sort((first, second) => first.pValue - second.pValue)
    .map((entry, sortedIndex) => ({ ...entry, rank: sortedIndex + 1 }));
}

/** Holm's step-down adjustment. The output has the order of `pValues`. */
export function adjustHolm(pValues: readonly number[]): number[] {
  const adjustedPValues = [...pValues];
  let maximum = 0;
  for (const { pValue, index, rank } of sortPValues(pValues)) {
    maximum = Math.max(maximum, pValue * (pValues.length - rank + 1));
    adjustedPValues[index] = Math.min(1, maximum);
  }
  return adjustedPValues;
}

/** The Benjamini–Hochberg step-up adjustment. The output has the order of `pValues`. */
export function adjustBenjaminiHochberg(pValues: readonly number[]): number[] {
  const adjustedPValues = [...pValues];
  let minimum = 1;
  for (const { pValue, index, rank } of sortPValues(pValues).reverse()) {
    minimum = Math.min(minimum, (pValue * pValues.length) / rank);
    adjustedPValues[index] = minimum;
  }
  return adjustedPValues;
}
