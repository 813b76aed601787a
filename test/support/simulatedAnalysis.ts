import { insertAnalysis } from '../../src/data/commands/analysis';
import { insertExperiment } from '../../src/data/commands/experiments';
import { insertBatch, insertSamples } from '../../src/data/commands/insertSamples';
import { createListItemFields } from '../../src/data/commands/listItemFields';
import { getExperimentData } from '../../src/data/queries/analysisInput';
import { groupBy } from '../../src/domain/collections';
import { DEFAULT_CHECK_THRESHOLDS } from '../../src/domain/dataChecks/checkThresholds';
import { listResultFlags } from '../../src/domain/dataChecks/listResultFlags';
import { analyseRows, createExperimentData, createPlanSettings } from './analysisRows';

const EXPERIMENT_NAME = 'LPS response in BMDM';
const PLAN_NAME = 'LPS vs Control';
const PLATE_WELL_COUNT = 384;
const DEFAULT_LOG2_EFFECTS = [5.4, 3.6, -1.7, 0.1];
const DEFAULT_GROUP_NAMES = {
  severalGroups: ['Control', 'LPS', 'IL-4', 'LPS + IL-4'],
  time: ['LPS'],
};

/** Returns seeded, roughly normal noise from the Park–Miller generator. */
function createNoiseGenerator(seed) {
  let state = seed;
  const drawUniform = () => (state = (state * 48271) % 2147483647) / 2147483647;
  return (standardDeviation) =>
    2 * standardDeviation * (drawUniform() + drawUniform() + drawUniform() - 1.5);
}

/** `effectScale` is the fraction of a gene's full effect that the condition shows. */
function listConditions({
  question,
  groupNames = DEFAULT_GROUP_NAMES[question] ?? ['Control', 'LPS'],
  timesHours = [0, 1, 2, 4, 8, 24],
}) {
  const groups = groupNames.map((group, index) => ({
    group,
    effectScale: groupNames.length === 1 ? 1 : index / (groupNames.length - 1),
  }));
  if (question === 'time') {
    return timesHours.flatMap((timeHours) =>
      groups.map(({ group, effectScale }) => ({
        group,
        timeHours,
        effectScale: (effectScale * 12 * timeHours) / (36 + timeHours ** 2),
      })),
    );
  }
  if (question !== 'mainEffect' && question !== 'interaction') return groups;
  return ['WT', 'Knockout'].flatMap((genotype, index) =>
    groups.map(({ group, effectScale }) => ({
      group,
      factors: { Genotype: genotype },
      effectScale: effectScale / (index + 1),
    })),
  );
}

/**
 * Simulates the wells of a study, in the row format of `createExperimentData`. Further `options`
 * are `groupNames` (two or more make a `time` question time × group) and `timesHours`.
 * `getLog2FoldChange(geneIndex, conditionIndex)` sets the true effects; `null` is not detected.
 */
export function createSimulatedRows(options = {}) {
  const conditions = listConditions(options);
  const {
    targetGeneNames = ['Il6', 'Tnf', 'Mrc1', 'Tgfb1'],
    referenceGeneNames = ['Gapdh', 'Hprt'],
    replicateCount = 4,
    technicalReplicateCount = 3,
    isMatched = options.question === 'paired',
    getLog2FoldChange = (geneIndex, conditionIndex) =>
      DEFAULT_LOG2_EFFECTS[geneIndex % DEFAULT_LOG2_EFFECTS.length] *
      conditions[conditionIndex].effectScale,
    seed = 20270109,
  } = options;
  const drawNoise = createNoiseGenerator(seed);
  const samples = conditions.flatMap((condition, conditionIndex) =>
    Array.from({ length: replicateCount }, (_, index) => ({
      ...condition,
      conditionIndex,
      sample: `S${conditionIndex * replicateCount + index + 1}`,
      source: isMatched ? `Donor ${index + 1}` : '',
      loadingCycles: drawNoise(0.15),
    })),
  );
  const genesPerPlate = Math.max(
    1,
    Math.floor(PLATE_WELL_COUNT / (samples.length * technicalReplicateCount)),
  );

  return [...targetGeneNames, ...referenceGeneNames].flatMap((gene, geneIndex) =>
    samples.flatMap((sample) => {
      const isTarget = geneIndex < targetGeneNames.length;
      const effect = isTarget ? getLog2FoldChange(geneIndex, sample.conditionIndex) : 0;
      const baselineCq = isTarget ? 27 + drawNoise(0.25) : 18 + drawNoise(0.05);
      const trueCq = baselineCq + (geneIndex % 3) + sample.loadingCycles - effect;
      return Array.from({ length: technicalReplicateCount }, (_, index) => ({
        ...sample,
        plate: `Plate ${Math.floor(geneIndex / genesPerPlate) + 1}`,
        gene,
        role: isTarget ? 'target' : 'reference',
        technicalReplicate: index + 1,
        cq: effect === null ? null : Number((trueCq + drawNoise(0.07)).toFixed(3)),
      }));
    }),
  );
}

function getSettingsOverrides({ question, settings }) {
  return question ? { question, ...settings } : settings;
}

/**
 * Returns the content of a saved result, calculated by the real pipeline. `options` are those of
 * `createSimulatedRows`, or `rows`, plus `planName` and `settings` overrides.
 */
export function createSimulatedResult(options = {}) {
  const rows = options.rows ?? createSimulatedRows(options);
  const analysis = analyseRows(rows, getSettingsOverrides(options));
  return {
    experimentName: EXPERIMENT_NAME,
    isSimulated: true,
    planName: options.planName ?? PLAN_NAME,
    thresholds: DEFAULT_CHECK_THRESHOLDS,
    ...analysis,
    openFlags: listResultFlags(analysis, [], DEFAULT_CHECK_THRESHOLDS),
  };
}

function insertRun(transaction, experimentId, { run, wellMeasurements }, sampleIdsByName) {
  const plate = { ...createListItemFields(transaction, 'plate', run.plateName), experimentId };
  const resultImport = {
    ...createListItemFields(transaction, 'resultImport', run.fileName),
    experimentId,
    plateId: plate.id,
    fileName: run.fileName,
    sheetName: null,
    runDate: run.runDate,
  };
  const wells = wellMeasurements.map(({ well }) => ({
    ...well,
    sampleId: sampleIdsByName.get(well.sampleId) ?? null,
  }));
  const wellsByPosition = groupBy(wells, ({ position }) => position);
  const rows = wellMeasurements.map(({ well, cq }) => ({
    position: well.position,
    sampleName: well.sampleId,
    geneName: well.geneName,
    dyeName: null,
    cq,
    oddValueText: null,
    assignedGeneName: well.geneName,
    isMultiplex: wellsByPosition.get(well.position).length > 1,
    isDiscardedDuplicate: false,
  }));
  transaction.putRecord('plate', plate);
  transaction.putRecord('plateLayout', { id: plate.id, format: 384, wells });
  transaction.putRecord('resultImport', resultImport);
  transaction.putRecord('cqTable', { id: resultImport.id, rows });
  for (const { rowIndex, exclusionReason: reason } of wellMeasurements) {
    if (reason === null) continue;
    const importId = resultImport.id;
    transaction.putRecord('wellExclusion', {
      id: `${importId}:${rowIndex}`,
      importId,
      rowIndex,
      reason,
      excludedAt: transaction.timeMs,
    });
  }
  return resultImport;
}

/** Inserts an experiment with samples, plates and imports. See `createSimulatedResult`. */
export function insertSimulatedExperiment(transaction, options = {}) {
  const data = createExperimentData(options.rows ?? createSimulatedRows(options));
  const experiment = insertExperiment(transaction, { name: EXPERIMENT_NAME, isSimulated: true });
  const batch = insertBatch(transaction, { experimentId: experiment.id, name: 'Batch 1' });
  const samples = insertSamples(transaction, batch, data.samples);
  const sampleIdsByName = new Map(samples.map(({ name, id }) => [name, id]));
  const imports = data.runs.map((run) =>
    insertRun(transaction, experiment.id, run, sampleIdsByName),
  );
  return { experiment, samples, imports };
}

/** Like `insertSimulatedExperiment`, with a plan and its saved `result`. */
export function insertSimulatedAnalysis(transaction, options = {}) {
  const records = insertSimulatedExperiment(transaction, options);
  const experimentId = records.experiment.id;
  const settings = createPlanSettings(
    getExperimentData(transaction, experimentId),
    getSettingsOverrides(options),
  );
  const result = insertAnalysis(transaction, {
    experimentId,
    name: options.planName ?? PLAN_NAME,
    settings,
  });
  if (!result.ok) throw new Error(`insertAnalysis failed: ${JSON.stringify(result.error)}`);
  return { ...records, settings, result: result.value };
}
