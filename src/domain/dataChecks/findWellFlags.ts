import { groupBy } from '../collections';
import { memoize } from '../memoize';
import { getNameKey } from '../names';
import { comparePositions } from '../plates/positions';
import { isMeasurementRole, isNegativeControl } from '../plates/wellRoles';
import type { WellMeasurement } from '../resultImport/joinWellMeasurements';
import { calculateMedian } from '../statistics/descriptive';
import { type CheckThresholds, isAboveThreshold } from './checkThresholds';
import type { Finding } from './flag';
import {
  type DetectedMeasurement,
  getReplicateKey,
  type IncludedMeasurement,
  isDetected,
  isIncluded,
} from './replicateSets';

export type WellFlag = { measurement: IncludedMeasurement; finding: Finding };

export type ImportChecks = {
  measurements: readonly WellMeasurement[];
  /** A flag is open until its well is excluded or kept. */
  openFlags: readonly WellFlag[];
  keptFlags: readonly WellFlag[];
};

function findHighCqFlags(detected: DetectedMeasurement[], thresholdCq: number): WellFlag[] {
  return detected
    .filter(({ well, cq }) => cq > thresholdCq && !isNegativeControl(well.role))
    .map((measurement) => ({ measurement, finding: { code: 'highCq', thresholdCq } }));
}

/** `detected` holds the wells of one gene. */
function findControlFlags(
  detected: DetectedMeasurement[],
  { negativeControlCq: thresholdCq, negativeControlMarginCycles: thresholdCycles }: CheckThresholds,
): WellFlag[] {
  const samples = detected.filter(({ well }) => isMeasurementRole(well.role));
  const highestSampleCq = Math.max(...samples.map(({ cq }) => cq));
  return detected.flatMap((measurement): WellFlag[] => {
    const { role } = measurement.well;
    if (!isNegativeControl(role)) return [];
    if (measurement.cq < thresholdCq) {
      return [{ measurement, finding: { code: 'amplifiedControl', role, thresholdCq } }];
    }
    if (
      samples.length === 0 ||
      isAboveThreshold(measurement.cq - highestSampleCq, thresholdCycles)
    ) {
      return [];
    }
    return [
      {
        measurement,
        finding: { code: 'controlNearSamples', role, highestSampleCq, thresholdCycles },
      },
    ];
  });
}

/** `replicates` is one replicate set. */
function findOutlierFlags(replicates: DetectedMeasurement[], thresholdCycles: number): WellFlag[] {
  if (replicates.length < 2) return [];
  const cqValues = replicates.map(({ cq }) => cq);
  const differenceCycles = Math.max(...cqValues) - Math.min(...cqValues);
  if (!isAboveThreshold(differenceCycles, thresholdCycles)) return [];
  if (replicates.length === 2) {
    const finding: Finding = { code: 'divergentPair', differenceCycles, thresholdCycles };
    return replicates.map((measurement) => ({ measurement, finding }));
  }
  const medianCq = calculateMedian(cqValues);
  return replicates
    .filter(({ cq }) => isAboveThreshold(Math.abs(cq - medianCq), thresholdCycles))
    .map((measurement) => ({
      measurement,
      finding: {
        code: 'replicateOutlier',
        deviationCycles: measurement.cq - medianCq,
        thresholdCycles,
      },
    }));
}

/** Flags the minority of a partly detected replicate set, or its undetected wells in a tie. */
function findPartialDetectionFlags(replicates: IncludedMeasurement[]): WellFlag[] {
  const detected = replicates.filter(isDetected);
  const undetected = replicates.filter(({ cq }) => cq === null);
  const minority = detected.length < undetected.length ? detected : undetected;
  return minority.map((measurement) => ({
    measurement,
    finding: {
      code: 'partialDetection',
      detectedCount: detected.length,
      wellCount: replicates.length,
    },
  }));
}

function findGeneFlags(
  measurements: IncludedMeasurement[],
  thresholds: CheckThresholds,
): WellFlag[] {
  const detected = measurements.filter(isDetected);
  const replicateSets = groupBy(
    measurements.filter(({ well }) => !isNegativeControl(well.role)),
    ({ well }) => getReplicateKey(well),
  );
  replicateSets.delete(null);
  return [
    ...findControlFlags(detected, thresholds),
    ...[...replicateSets.values()].flatMap((replicates) => [
      ...findOutlierFlags(replicates.filter(isDetected), thresholds.replicateDeviationCycles),
      ...findPartialDetectionFlags(replicates),
    ]),
    ...findHighCqFlags(detected, thresholds.highCq),
  ];
}

/** Returns the flags of one plate in row-major order. Excluded and absent wells are ignored. */
export function findWellFlags(
  measurements: readonly WellMeasurement[],
  thresholds: CheckThresholds,
): WellFlag[] {
  const getGeneKey = memoize(getNameKey);
  const measurementsByGene = groupBy(measurements.filter(isIncluded), ({ well }) =>
    getGeneKey(well.geneName),
  );
  return [...measurementsByGene.values()]
    .flatMap((geneMeasurements) => findGeneFlags(geneMeasurements, thresholds))
    .sort((first, second) => comparePositions(first.measurement.well, second.measurement.well));
}
