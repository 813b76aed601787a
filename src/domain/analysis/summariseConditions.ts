import { getElement, groupBy } from '../collections';
import { calculateMean, calculateStandardDeviation } from '../statistics/descriptive';
import type { DistributionCache } from '../statistics/distributionCache';
import { createInterval } from '../statistics/tDistribution';
import { convertToFoldChange, convertToFoldChangeInterval } from './foldChange';
import type { ConditionSummary, Replicate, SampleExpression } from './geneResult';
import type { NormalisedSample } from './normaliseTarget';
import type { ResolvedDesign } from './resolveDesign';

/** One biological replicate, before it is related to the control. */
export type Observation = {
  label: string;
  sourceName: string | null;
  deltaCq: number;
  log2Expression: number;
  samples: NormalisedSample[];
};

/** The means of a condition. `null` if it has no observation. */
type ConditionMeans = Pick<Observation, 'deltaCq' | 'log2Expression'> | null;

const NO_DISPERSION = {
  log2StandardDeviation: null,
  log2StandardError: null,
  log2Interval: null,
  foldChangeInterval: null,
};

function createObservation(samples: NormalisedSample[], design: ResolvedDesign): Observation {
  const { name, sourceName } = getElement(design.samples, getElement(samples, 0).sampleIndex);
  let deltaCqSum = 0;
  let log2ExpressionSum = 0;
  for (const sample of samples) {
    deltaCqSum += sample.targetCq - sample.referenceCq;
    log2ExpressionSum += sample.log2Expression;
  }
  return {
    label: samples.length > 1 && sourceName !== null ? sourceName : name,
    sourceName,
    deltaCq: deltaCqSum / samples.length,
    log2Expression: log2ExpressionSum / samples.length,
    samples,
  };
}

/** Returns the observations of each condition. Samples that share a source there become one. */
export function listObservations(
  samples: NormalisedSample[],
  design: ResolvedDesign,
): Observation[][] {
  const samplesByCondition = groupBy(
    samples,
    ({ sampleIndex }) => design.samples[sampleIndex]?.conditionIndex,
  );
  return design.conditions.map((_, conditionIndex) => {
    const samplesBySource = groupBy(
      samplesByCondition.get(conditionIndex) ?? [],
      ({ sampleIndex }) => design.samples[sampleIndex]?.sourceName ?? sampleIndex,
    );
    return [...samplesBySource.values()].map((sourceSamples) =>
      createObservation(sourceSamples, design),
    );
  });
}

export function listLog2Expressions(observations: readonly Observation[]): number[] {
  return observations.map(({ log2Expression }) => log2Expression);
}

export function calculateConditionMeans(observations: readonly Observation[]): ConditionMeans {
  if (observations.length === 0) return null;
  return {
    deltaCq: calculateMean(observations.map(({ deltaCq }) => deltaCq)),
    log2Expression: calculateMean(listLog2Expressions(observations)),
  };
}

function calculateRelativeValues(deltaCq: number, log2Expression: number, control: ConditionMeans) {
  if (!control) return { deltaDeltaCq: null, log2FoldChange: null, foldChange: null };
  const log2FoldChange = log2Expression - control.log2Expression;
  return {
    deltaDeltaCq: deltaCq - control.deltaCq,
    log2FoldChange,
    foldChange: convertToFoldChange(log2FoldChange),
  };
}

function createSampleExpression(
  sample: NormalisedSample,
  control: ConditionMeans,
): SampleExpression {
  const deltaCq = sample.targetCq - sample.referenceCq;
  const relative = calculateRelativeValues(deltaCq, sample.log2Expression, control);
  return {
    sampleIndex: sample.sampleIndex,
    targetMeasurementIndex: sample.targetMeasurementIndex,
    referenceMeasurementIndexes: sample.referenceMeasurementIndexes,
    targetCq: sample.targetCq,
    referenceCq: sample.referenceCq,
    deltaCq,
    deltaDeltaCq: relative.deltaDeltaCq,
    log2FoldChange: relative.log2FoldChange,
    foldChange: relative.foldChange,
  };
}

function createReplicate(observation: Observation, control: ConditionMeans): Replicate {
  const { label, sourceName, deltaCq, log2Expression } = observation;
  const { deltaDeltaCq, log2FoldChange, foldChange } = calculateRelativeValues(
    deltaCq,
    log2Expression,
    control,
  );
  const samples = observation.samples.map((sample) => createSampleExpression(sample, control));
  return { label, sourceName, deltaCq, deltaDeltaCq, log2FoldChange, foldChange, samples };
}

function calculateDispersion(
  observations: Observation[],
  log2FoldChange: number | null,
  distributions: DistributionCache,
) {
  if (log2FoldChange === null || observations.length < 2) return NO_DISPERSION;
  const log2StandardDeviation = calculateStandardDeviation(listLog2Expressions(observations));
  const log2StandardError = log2StandardDeviation / Math.sqrt(observations.length);
  const criticalValue = distributions.getTCriticalValue(observations.length - 1);
  const log2Interval = createInterval(log2FoldChange, criticalValue * log2StandardError);
  return {
    log2StandardDeviation,
    log2StandardError,
    log2Interval,
    foldChangeInterval: convertToFoldChangeInterval(log2Interval),
  };
}

export function summariseCondition(
  observations: Observation[],
  control: ConditionMeans,
  distributions: DistributionCache,
): Omit<ConditionSummary, 'conditionIndex' | 'status'> {
  const means = calculateConditionMeans(observations);
  const relative = means && calculateRelativeValues(means.deltaCq, means.log2Expression, control);
  const log2FoldChange = relative?.log2FoldChange ?? null;
  return {
    replicates: observations.map((observation) => createReplicate(observation, control)),
    meanDeltaCq: means?.deltaCq ?? null,
    log2FoldChange,
    foldChange: relative?.foldChange ?? null,
    ...calculateDispersion(observations, log2FoldChange, distributions),
  };
}
