import { getElement, groupBy } from '../collections';
import { calculateMean } from '../statistics/descriptive';
import { calculateGeNormMValues } from '../statistics/geNorm';
import { type CheckThresholds, isAboveThreshold } from './checkThresholds';
import type { OpenFlag } from './flag';

type ReferenceGene = { geneName: string; amplificationFactor?: number };

export type ReferenceSample = {
  /** Blank if the sample is in no group. */
  groupLabel: string;
  /** The mean Cq of each reference gene, by gene index. `null` if there is none. */
  cqValues: (number | null)[];
};

export type ReferenceDrift = {
  geneName: string;
  groups: { label: string; cqValues: number[]; meanCq: number }[];
  /** The largest minus the smallest group mean. */
  driftCycles: number;
  isFlagged: boolean;
};

type ReferenceAgreement = { geneName: string; stabilityM: number; isFlagged: boolean };

export type ReferenceChecks = {
  geneNames: string[];
  thresholds: CheckThresholds;
  /** Omits a gene that has a Cq in fewer than two groups. */
  drifts: ReferenceDrift[];
  /** Empty unless there are two genes and `completeSampleCount` is at least 2. */
  agreements: ReferenceAgreement[];
  /** The number of samples that have a Cq for every reference gene. */
  completeSampleCount: number;
};

function listGroups(samples: readonly ReferenceSample[], geneIndex: number) {
  const samplesByLabel = groupBy(samples, ({ groupLabel }) => groupLabel);
  samplesByLabel.delete('');
  return [...samplesByLabel].flatMap(([label, groupSamples]) => {
    const cqValues = groupSamples.flatMap((sample) => sample.cqValues[geneIndex] ?? []);
    return cqValues.length === 0 ? [] : [{ label, cqValues, meanCq: calculateMean(cqValues) }];
  });
}

function calculateDrifts(
  genes: readonly ReferenceGene[],
  samples: readonly ReferenceSample[],
  thresholdCycles: number,
): ReferenceDrift[] {
  return genes.flatMap(({ geneName }, geneIndex) => {
    const groups = listGroups(samples, geneIndex);
    if (groups.length < 2) return [];
    const means = groups.map(({ meanCq }) => meanCq);
    const driftCycles = Math.max(...means) - Math.min(...means);
    return [
      { geneName, groups, driftCycles, isFlagged: isAboveThreshold(driftCycles, thresholdCycles) },
    ];
  });
}

function calculateAgreements(
  genes: readonly ReferenceGene[],
  completeSamples: readonly ReferenceSample[],
  thresholdM: number,
): ReferenceAgreement[] {
  if (genes.length < 2 || completeSamples.length < 2) return [];
  const mValues = calculateGeNormMValues(
    genes.map(({ amplificationFactor }, geneIndex) => ({
      amplificationFactor,
      cqValues: completeSamples.flatMap((sample) => sample.cqValues[geneIndex] ?? []),
    })),
  );
  return mValues.map((stabilityM, geneIndex) => ({
    geneName: getElement(genes, geneIndex).geneName,
    stabilityM,
    isFlagged: isAboveThreshold(stabilityM, thresholdM),
  }));
}

export function checkReferences(
  genes: readonly ReferenceGene[],
  samples: readonly ReferenceSample[],
  thresholds: CheckThresholds,
): ReferenceChecks {
  const completeSamples = samples.filter(({ cqValues }) => !cqValues.includes(null));
  return {
    geneNames: genes.map(({ geneName }) => geneName),
    thresholds,
    drifts: calculateDrifts(genes, samples, thresholds.referenceDriftCycles),
    agreements: calculateAgreements(genes, completeSamples, thresholds.referenceStabilityM),
    completeSampleCount: completeSamples.length,
  };
}

export function listReferenceFlags({
  drifts,
  agreements,
  thresholds,
}: ReferenceChecks): OpenFlag[] {
  const { referenceDriftCycles: thresholdCycles, referenceStabilityM: thresholdM } = thresholds;
  const driftFlags = drifts
    .filter(({ isFlagged }) => isFlagged)
    .map(({ geneName, driftCycles }): OpenFlag => ({
      kind: 'referenceDrift',
      geneName,
      driftCycles,
      thresholdCycles,
    }));
  const agreementFlags = agreements
    .filter(({ isFlagged }) => isFlagged)
    .map(({ geneName, stabilityM }): OpenFlag => ({
      kind: 'referenceAgreement',
      geneName,
      stabilityM,
      thresholdM,
    }));
  return [...driftFlags, ...agreementFlags];
}
