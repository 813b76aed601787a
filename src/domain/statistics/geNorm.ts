import { calculateMean, calculateStandardDeviation, subtractValues } from './descriptive';

type ReferenceGeneValues = {
  /** One mean Cq per sample, with the same samples in the same order for every gene. */
  cqValues: readonly number[];
  /** Amplification per cycle. The default of 2 is an efficiency of 100%. */
  amplificationFactor?: number;
};

/**
 * Returns the geNorm stability M of each of `genes` (Vandesompele et al., 2002): the mean, over
 * the other genes, of the SD of the pairwise log2 ratio. Needs two genes and two samples.
 */
export function calculateGeNormMValues(genes: readonly ReferenceGeneValues[]): number[] {
  const log2Quantities = genes.map(({ cqValues, amplificationFactor = 2 }) =>
    cqValues.map((cq) => -cq * Math.log2(amplificationFactor)),
  );
  return log2Quantities.map((quantities) =>
    calculateMean(
      log2Quantities
        .filter((otherQuantities) => otherQuantities !== quantities)
        .map((otherQuantities) =>
          calculateStandardDeviation(subtractValues(quantities, otherQuantities)),
        ),
    ),
  );
}
