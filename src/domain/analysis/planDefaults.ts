import { getNameKey } from '../names';
import type { ExperimentData } from './experimentData';
import { applyQuestion, chooseQuestion } from './planFactors';
import { hasRepeatedSources } from './planProblems';
import type { PlanSettings } from './planSettings';
import {
  createWellIndex,
  getMeasuredDesign,
  type IndexedGene,
  isMeasuredInSeveralRuns,
} from './wellIndex';

export type Primer = { name: string; isReference: boolean; efficiencyPercent: number | null };

const CALIBRATOR_NAME_PATTERN = /^(irc|(inter-?run )?calibrator)[\s_-]*\d*$/;

/** Returns the efficiency of each of `genes` whose primer template has one. */
export function listPrimerEfficiencies(
  genes: readonly IndexedGene[],
  primers: readonly Primer[],
): PlanSettings['efficiencies'] {
  const percentsByKey = new Map(
    primers.map((primer) => [getNameKey(primer.name), primer.efficiencyPercent]),
  );
  return genes.flatMap(({ name }) => {
    const efficiencyPercent = percentsByKey.get(getNameKey(name)) ?? null;
    return efficiencyPercent === null ? [] : [{ geneName: name, efficiencyPercent }];
  });
}

/** The plates decide which genes are references. If they name none, the primer templates do. */
function listReferenceGenes(genes: IndexedGene[], primers: readonly Primer[]): IndexedGene[] {
  const plateReferences = genes.filter((gene) => gene.hasReferenceWells);
  if (plateReferences.length > 0) return plateReferences;
  const referenceKeys = new Set(
    primers.filter((primer) => primer.isReference).map(({ name }) => getNameKey(name)),
  );
  return genes.filter(({ name }) => referenceKeys.has(getNameKey(name)));
}

/** Prefills a plan from the experiment's samples and plates and from the primer templates. */
export function createDefaultPlanSettings(
  experiment: ExperimentData,
  primers: readonly Primer[],
): PlanSettings {
  const genes = [...createWellIndex(experiment.runs, []).values()];
  const references = listReferenceGenes(genes, primers);
  const efficiencies = listPrimerEfficiencies(genes, primers);
  const { samples, groupOrder } = getMeasuredDesign(experiment, genes);
  const calibrators = samples.filter(
    (sample) =>
      CALIBRATOR_NAME_PATTERN.test(getNameKey(sample.name)) &&
      isMeasuredInSeveralRuns(genes, sample.id),
  );
  const design = { groupOrder, samples: samples.filter((sample) => !calibrators.includes(sample)) };
  const question = chooseQuestion(design);
  const settings = applyQuestion(
    {
      question,
      factors: [],
      sampleFilters: [],
      pooledVariables: [],
      isMatchedBySource: false,
      postHocTest: 'dunnett',
      targetGeneNames: genes.filter((gene) => !references.includes(gene)).map(({ name }) => name),
      referenceGeneNames: references.map(({ name }) => name),
      isEfficiencyCorrected: genes.length > 0 && efficiencies.length === genes.length,
      efficiencies,
      leftOutPlateIds: [],
      leftOutSampleIds: [],
      calibratorSampleIds: calibrators.map(({ id }) => id),
      runChoices: [],
      hasComparableRuns: false,
    },
    design,
    question,
  );
  const isPaired = question === 'twoGroups' && hasRepeatedSources(design.samples, settings);
  return isPaired ? applyQuestion(settings, design, 'paired') : settings;
}
