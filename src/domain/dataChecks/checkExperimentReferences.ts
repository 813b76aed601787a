import { getLevelKey, getLevelName, listVaryingVariables } from '../analysis/designVariables';
import type { ExperimentData } from '../analysis/experimentData';
import { chooseReplicateSetIndex } from '../analysis/measurements';
import { createWellIndex, getMeasuredDesign, type IndexedGene } from '../analysis/wellIndex';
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
 * Checks the genes that have reference wells. A group is a combination of the design variables that
 * vary, so a time course is checked across its time points.
 */
export function checkExperimentReferences(
  experiment: ExperimentData,
  thresholds: CheckThresholds,
): ReferenceChecks {
  const genes = [...createWellIndex(experiment.runs, []).values()].filter(
    (gene) => gene.hasReferenceWells,
  );
  const design = getMeasuredDesign(experiment, genes);
  const variables = listVaryingVariables(design);
  const groups = groupBy(design.samples, (sample) =>
    JSON.stringify(variables.map((variable) => getLevelKey(sample, variable))),
  );
  const samples = [...groups.values()].flatMap((groupSamples) => {
    const groupLabel = variables
      .map((variable) => getLevelName(getElement(groupSamples, 0), variable).trim())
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
