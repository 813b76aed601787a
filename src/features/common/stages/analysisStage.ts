import { listImports, listPlans, listResults } from '../../../data/queries/catalog';
import { listActiveImports } from '../../../data/queries/importMeasurements';
import { getResultStaleness } from '../../../data/queries/resultStaleness';
import type { AnalysisResult } from '../../../data/records/analysisRecords';
import type { RecordReader } from '../../../data/storage/recordReader';
import { formatCount } from '../../../domain/formatNumber';
import type { Destination } from '../routes';
import type { NextStep, Stage } from './stage';

/** Returns the newest result, or else the editor of the newest plan or of a new one. */
export function getAnalysisDestination(reader: RecordReader, experimentId: string): Destination {
  const resultId = listResults(reader, experimentId).at(-1)?.id;
  if (resultId) return { name: 'AnalysisResult', params: { resultId } };
  const planId = listPlans(reader, experimentId).at(-1)?.id;
  return { name: 'PlanEditor', params: { experimentId, planId } };
}

function createRerunStep(result: AnalysisResult): NextStep {
  return {
    title: 'Rerun the analysis',
    detail: `${result.name} is out of date`,
    kind: 'rerun',
    isWarning: true,
    destination: { name: 'AnalysisResult', params: { resultId: result.id } },
  };
}

function getStageWithoutResults(reader: RecordReader, experimentId: string): Stage {
  const destination = getAnalysisDestination(reader, experimentId);
  const stage: Stage = {
    label: 'Analysis',
    state: 'notStarted',
    headline: 'Not run yet',
    detail: 'Fold changes, tests and figures',
    destination,
    nextSteps: [],
  };
  const layouts = listActiveImports(reader, experimentId).flatMap(
    ({ plateId }) => reader.getScopedRecord('plateLayout', plateId) ?? [],
  );
  const [firstLayout] = layouts;
  if (!firstLayout) return stage;
  if (layouts.some(({ wells }) => wells.some((well) => well.sampleId !== null))) {
    return { ...stage, nextSteps: [{ title: 'Run the analysis', kind: 'analysis', destination }] };
  }
  if (layouts.some(({ wells }) => wells.some((well) => well.role === 'standard'))) {
    return {
      ...stage,
      state: 'done',
      headline: 'Standard curves',
      detail: 'Efficiency of each primer pair',
      destination: { name: 'StandardCurves', params: { experimentId } },
    };
  }
  const editor: Destination = { name: 'PlateEditor', params: { plateId: firstLayout.id } };
  return {
    ...stage,
    nextSteps: [{ title: 'Assign samples to the wells', kind: 'layout', destination: editor }],
  };
}

export function getAnalysisStage(reader: RecordReader, experimentId: string): Stage {
  const results = listResults(reader, experimentId);
  const newestResult = results.at(-1);
  if (!newestResult) return getStageWithoutResults(reader, experimentId);

  const canRerun = listImports(reader, experimentId).length > 0;
  const newestResultsByPlanId = new Map(results.map((result) => [result.planId, result]));
  const staleResults = [...newestResultsByPlanId.values()].filter(
    (result) => getResultStaleness(reader, result.id).length > 0,
  );
  return {
    label: 'Analysis',
    state: staleResults.length > 0 ? 'stale' : 'done',
    headline: newestResult.name,
    detail: `${formatCount(newestResult.geneCount, 'target')} · ${formatCount(results.length, 'saved result')}`,
    warning: staleResults.length > 0 ? 'Out of date' : null,
    destination: getAnalysisDestination(reader, experimentId),
    nextSteps: canRerun ? staleResults.map(createRerunStep) : [],
  };
}
