import { getElement } from '../collections';
import { getNameKey } from '../names';
import { adjustBenjaminiHochberg } from '../statistics/adjustPValues';
import { createDistributionCache } from '../statistics/distributionCache';
import { analyseGene } from './analyseGene';
import { listExcludedControlWells } from './excludedControlWells';
import type { ExperimentData, RunData } from './experimentData';
import type { GeneResult } from './geneResult';
import { createMeasurementTable, type GeneMeasurements } from './measurements';
import { type GeneColumn, normaliseTarget } from './normaliseTarget';
import { listAppliedEfficiencies, listPlanGeneNames } from './planGenes';
import type { PlanSettings } from './planSettings';
import { resolveDesign } from './resolveDesign';
import type { Calibration, ResultContent, ResultSample } from './resultContent';
import {
  createWellIndex,
  getMeasuredDesign,
  type IndexedGene,
  listIndexedGenes,
} from './wellIndex';

/** The calculated part of a saved result. */
export type Analysis = Pick<
  ResultContent,
  | 'settings'
  | 'runs'
  | 'factors'
  | 'conditions'
  | 'samples'
  | 'measurements'
  | 'excludedControlWells'
  | 'calibrations'
  | 'genes'
>;

export type AnalysisProgress = { completedGeneCount: number; geneCount: number };

/** Returns the runs that measured one of `genes` in a sample that is not left out. */
function listPlanRuns(
  runs: readonly RunData[],
  genes: IndexedGene[],
  samples: ResultSample[],
): RunData[] {
  const usedSamples = samples.filter(({ role }) => role !== 'leftOut');
  return runs.filter(({ run }) => {
    const hasUsedSample = ({ replicateSetsBySampleId }: IndexedGene) =>
      usedSamples.some(({ id }) => replicateSetsBySampleId.get(id)?.some((set) => set.run === run));
    return genes.some((gene) => gene.runs.has(run) && hasUsedSample(gene));
  });
}

function collectMeasurements(experiment: ExperimentData, settings: PlanSettings) {
  const wellIndex = createWellIndex(experiment.runs, settings.leftOutPlateIds);
  const geneNames = listPlanGeneNames(settings);
  const genes = listIndexedGenes(wellIndex, geneNames);
  const design = resolveDesign(getMeasuredDesign(experiment, genes), settings);
  const planRuns = listPlanRuns(experiment.runs, genes, design.samples);
  const runs = planRuns.map(({ run }) => run);
  const table = createMeasurementTable(design.samples, runs, settings.runChoices);
  const addGene = (name: string) => table.addGene(name, wellIndex.get(getNameKey(name)));
  const targets = settings.targetGeneNames.map(addGene);
  const references = settings.referenceGeneNames.map(addGene);
  return {
    design,
    runs,
    targets,
    references,
    measurements: table.measurements,
    excludedControlWells: listExcludedControlWells(planRuns, geneNames),
  };
}

/** Marks each repeated measurement that entered no target's expression. */
function markSupersededMeasurements(
  gene: GeneMeasurements,
  columns: GeneColumn[],
  samples: ResultSample[],
): void {
  gene.samples.forEach(({ all }, sampleIndex) => {
    if (all.length < 2 || getElement(samples, sampleIndex).role !== 'analysed') return;
    for (const entry of all) {
      entry.measurement.isSuperseded = !columns.some(
        ({ entries }) => entries[sampleIndex] === entry,
      );
    }
  });
}

/** Targets that share a reference and its runs repeat the same calibrations. */
function listDistinctCalibrations(columns: GeneColumn[]): Calibration[] {
  const calibrations = columns.flatMap((column) => column.calibrations);
  return [...new Map(calibrations.map((entry) => [JSON.stringify(entry), entry])).values()];
}

function setBenjaminiHochbergPValues(genes: GeneResult[]): void {
  const tests = genes.map(({ test }) => test).filter((test) => test.status === 'completed');
  if (tests.length < 2) return;
  adjustBenjaminiHochberg(tests.map(({ pValue }) => pValue)).forEach((pValue, index) => {
    getElement(tests, index).benjaminiHochbergPValue = pValue;
  });
}

/** Like `analyseExperiment`, but yields after each target gene. */
export function* analyseExperimentByGene(
  experiment: ExperimentData,
  planSettings: PlanSettings,
): Generator<AnalysisProgress, Analysis> {
  const efficiencies = listAppliedEfficiencies(planSettings);
  const settings = { ...planSettings, efficiencies };
  const { design, targets, references, ...rawData } = collectMeasurements(experiment, settings);
  const { samples } = design;
  const calibratorSampleIndexes = samples.flatMap(({ role }, index) =>
    role === 'calibrator' ? [index] : [],
  );
  const distributions = createDistributionCache();

  const genes: GeneResult[] = [];
  const columns: GeneColumn[] = [];
  for (const target of targets) {
    const normalised = normaliseTarget(target, {
      samples,
      references,
      calibratorSampleIndexes,
      efficiencies,
    });
    columns.push(...normalised.columns);
    genes.push(analyseGene(target.geneName, normalised, { design, settings, distributions }));
    yield { completedGeneCount: genes.length, geneCount: targets.length };
  }

  for (const gene of [...targets, ...references])
    markSupersededMeasurements(gene, columns, samples);
  setBenjaminiHochbergPValues(genes);
  return {
    settings,
    ...design,
    ...rawData,
    calibrations: listDistinctCalibrations(columns),
    genes,
  };
}

/** Turns raw wells into fold changes and tests. `listPlanProblems` must be empty for `settings`. */
export function analyseExperiment(experiment: ExperimentData, settings: PlanSettings): Analysis {
  const steps = analyseExperimentByGene(experiment, settings);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
