import { getElement } from '../collections';
import { calculateMean } from '../statistics/descriptive';
import type { GeneMeasurements } from './measurements';
import type { Calibration } from './resultContent';

/**
 * Returns the correction of `gene` in each of `runIndexes`, from the calibrators that were detected
 * in all of them. Returns nothing for a single run, or if there is no such calibrator.
 */
export function calibrateRuns(
  gene: GeneMeasurements,
  runIndexes: readonly number[],
  calibratorSampleIndexes: readonly number[],
): Calibration[] {
  const calibrators = calibratorSampleIndexes
    .map((sampleIndex) => {
      const measurements = getElement(gene.samples, sampleIndex).all.map(
        ({ measurement }) => measurement,
      );
      const cqValues = runIndexes.flatMap(
        (runIndex) =>
          measurements.find((measurement) => measurement.runIndex === runIndex)?.meanCq ?? [],
      );
      return { sampleIndex, cqValues };
    })
    .filter(({ cqValues }) => cqValues.length === runIndexes.length);
  if (runIndexes.length < 2 || calibrators.length === 0) return [];

  const runMeans = runIndexes.map((_, index) =>
    calculateMean(calibrators.map(({ cqValues }) => getElement(cqValues, index))),
  );
  const grandMean = calculateMean(runMeans);
  return runMeans.map((calibratorMeanCq, index) => ({
    geneName: gene.geneName,
    runIndex: getElement(runIndexes, index),
    calibratorSampleIndexes: calibrators.map(({ sampleIndex }) => sampleIndex),
    calibratorMeanCq,
    offsetCycles: calibratorMeanCq - grandMean,
  }));
}
