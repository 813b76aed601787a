import { getElement } from '../collections';
import { calibrateRuns } from './calibration';
import type { LeftOutSample } from './geneResult';
import type { GeneMeasurements, IndexedMeasurement } from './measurements';
import { getAmplificationFactor } from './planGenes';
import type { PlanSettings } from './planSettings';
import type { Calibration, ResultSample } from './resultContent';

/** One gene as it enters the expression of one target. */
export type GeneColumn = {
  geneName: string;
  log2AmplificationFactor: number;
  /** By sample index. `null` for a sample that is not analysed or has no well. */
  entries: (IndexedMeasurement | null)[];
  /** The runs in which `entries` have a Cq. */
  runIndexes: number[];
  calibrations: Calibration[];
};

export type NormalisedSample = {
  sampleIndex: number;
  targetMeasurementIndex: number;
  referenceMeasurementIndexes: number[];
  targetCq: number;
  referenceCq: number;
  /** Mean over references of Cq × log2(E), minus the target's Cq × log2(E). */
  log2Expression: number;
};

type NormalisationContext = {
  samples: readonly ResultSample[];
  references: readonly GeneMeasurements[];
  calibratorSampleIndexes: readonly number[];
  /** A gene without an entry has an efficiency of 100%. */
  efficiencies: PlanSettings['efficiencies'];
};

function hasCq(entry: IndexedMeasurement | null | undefined): entry is IndexedMeasurement {
  return typeof entry?.measurement.meanCq === 'number';
}

function createColumn(
  gene: GeneMeasurements,
  entries: GeneColumn['entries'],
  context: NormalisationContext,
): GeneColumn {
  const runIndexes = [...new Set(entries.filter(hasCq).map((entry) => entry.measurement.runIndex))];
  runIndexes.sort((first, second) => first - second);
  return {
    geneName: gene.geneName,
    log2AmplificationFactor: Math.log2(getAmplificationFactor(context.efficiencies, gene.geneName)),
    entries,
    runIndexes,
    calibrations: calibrateRuns(gene, runIndexes, context.calibratorSampleIndexes),
  };
}

/** A target uses the reference Cq from its own run when that run has one. */
function listReferenceEntries(reference: GeneMeasurements, targetEntries: GeneColumn['entries']) {
  return reference.samples.map(({ all, chosen }, sampleIndex) => {
    const runIndex = targetEntries[sampleIndex]?.measurement.runIndex;
    if (runIndex === undefined) return null;
    return all.find((entry) => entry.measurement.runIndex === runIndex && hasCq(entry)) ?? chosen;
  });
}

function getCalibratedCq(column: GeneColumn, { measurement }: IndexedMeasurement): number | null {
  if (measurement.meanCq === null || column.calibrations.length === 0) return measurement.meanCq;
  const calibration = getElement(
    column.calibrations,
    column.runIndexes.indexOf(measurement.runIndex),
  );
  return measurement.meanCq - calibration.offsetCycles;
}

function createLeftOutSample(
  sampleIndex: number,
  column: GeneColumn,
  isReferenceGene: boolean,
): LeftOutSample {
  const statuses = column.entries[sampleIndex]?.measurement.wells.map(({ status }) => status) ?? [];
  const reason = (['notDetected', 'excluded'] as const).find((status) => statuses.includes(status));
  return {
    sampleIndex,
    reason: reason ?? 'notMeasured',
    geneName: column.geneName,
    isReferenceGene,
  };
}

function normaliseSample(
  sampleIndex: number,
  target: GeneColumn,
  references: GeneColumn[],
): NormalisedSample | LeftOutSample {
  const targetEntry = target.entries[sampleIndex];
  if (!targetEntry) return createLeftOutSample(sampleIndex, target, false);

  const referenceMeasurementIndexes: number[] = [];
  let cqSum = 0;
  let weightedCqSum = 0;
  for (const reference of references) {
    const entry = reference.entries[sampleIndex];
    const cq = entry ? getCalibratedCq(reference, entry) : null;
    if (!entry || cq === null) return createLeftOutSample(sampleIndex, reference, true);
    referenceMeasurementIndexes.push(entry.index);
    cqSum += cq;
    weightedCqSum += cq * reference.log2AmplificationFactor;
  }

  // The references are checked first: if they failed, a non-detect of the target is uninformative.
  const targetCq = getCalibratedCq(target, targetEntry);
  if (targetCq === null) return createLeftOutSample(sampleIndex, target, false);
  return {
    sampleIndex,
    targetMeasurementIndex: targetEntry.index,
    referenceMeasurementIndexes,
    targetCq,
    referenceCq: cqSum / references.length,
    log2Expression: weightedCqSum / references.length - targetCq * target.log2AmplificationFactor,
  };
}

/** Normalises `target` to the references in every analysed sample. */
export function normaliseTarget(target: GeneMeasurements, context: NormalisationContext) {
  const targetEntries = target.samples.map(({ chosen }, sampleIndex) =>
    context.samples[sampleIndex]?.role === 'analysed' ? chosen : null,
  );
  const targetColumn = createColumn(target, targetEntries, context);
  const referenceColumns = context.references.map((reference) =>
    createColumn(reference, listReferenceEntries(reference, targetEntries), context),
  );

  const normalisedSamples: NormalisedSample[] = [];
  const leftOutSamples: LeftOutSample[] = [];
  context.samples.forEach(({ role }, sampleIndex) => {
    if (role !== 'analysed') return;
    const outcome = normaliseSample(sampleIndex, targetColumn, referenceColumns);
    if ('reason' in outcome) leftOutSamples.push(outcome);
    else normalisedSamples.push(outcome);
  });
  return { columns: [targetColumn, ...referenceColumns], normalisedSamples, leftOutSamples };
}
