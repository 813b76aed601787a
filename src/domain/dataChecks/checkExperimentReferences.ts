import { getLevelName } from '../analysis/designVariables';
import type { ExperimentData } from '../analysis/experimentData';
import { chooseReplicateSetIndex } from '../analysis/measurements';
import { createDefaultPlanSettings, type Primer } from '../analysis/planDefaults';
import { getConditionKey } from '../analysis/resolveDesign';
import {
  createWellIndex,
  getMeasuredDesign,
  type IndexedGene,
  listIndexedGenes,
} from '../analysis/wellIndex';
import { getElement, groupBy } from '../collections';
import { calculateMean } from '../statistics/descriptive';
import type { CheckThresholds } from './checkThresholds';
import { checkReferences, type ReferenceChecks } from './referenceChecks';
import { isDetected } from './replicateSets';

/** Uses the latest run that measured the sample, as a new plan does. */
function calculateSampleCq(gene: IndexedGene, sampleId: string): number | null {
  const replicateSets = gene.replicateSetsBySampleId.get(sampleId) ?? [];
  const replicateSet = replicateSets[chooseReplicateSetIndex(replicateSets, undefined)];
  const cqValues = replicateSet?.wellMeasurements.filter(isDetected).map(({ cq }) => cq) ?? [];
  return cqValues.length === 0 ? null : calculateMean(cqValues);
}

/**
 * Checks the reference genes of a new plan across all levels of that plan's factors, so a time course
 * is checked across its time points. Cq values are not calibrated or corrected for efficiency.
 */
export function checkExperimentReferences(
  experiment: ExperimentData,
  primers: readonly Primer[],
  thresholds: CheckThresholds,
): ReferenceChecks {
  const { referenceGeneNames, factors } = createDefaultPlanSettings(experiment, primers);
  const genes = listIndexedGenes(createWellIndex(experiment.runs, []), referenceGeneNames);
  const design = getMeasuredDesign(experiment, genes);
  const groups = groupBy(design.samples, (sample) => getConditionKey(sample, factors));
  const samples = [...groups.values()].flatMap((groupSamples) => {
    const groupLabel = factors
      .map(({ variable }) => getLevelName(getElement(groupSamples, 0), variable).trim())
      .filter((levelName) => levelName !== '')
      .join(' · ');
    return groupSamples.map(({ id }) => ({
      groupLabel,
      cqValues: genes.map((gene) => calculateSampleCq(gene, id)),
    }));
  });
  return checkReferences(
    genes.map(({ name }) => ({ geneName: name })),
    samples,
    thresholds,
  );
}
