import ChartColumn from 'lucide-react-native/icons/chart-column';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { listImports, listPlans, listResults } from '../../../data/queries/catalog';
import { getResultStaleness } from '../../../data/queries/resultStaleness';
import type { RecordReader } from '../../../data/storage/recordReader';
import { formatCount } from '../../../domain/formatNumber';
import type { Destination } from '../routes';
import type { Stage } from './stage';

/** Returns the newest result, or else the editor of the newest plan or of a new one. */
export function getAnalysisDestination(reader: RecordReader, experimentId: string): Destination {
  const resultId = listResults(reader, experimentId).at(-1)?.id;
  if (resultId) return { name: 'AnalysisResult', params: { resultId } };
  const planId = listPlans(reader, experimentId).at(-1)?.id;
  return { name: 'PlanEditor', params: { experimentId, planId } };
}

export function getAnalysisStage(reader: RecordReader, experimentId: string): Stage {
  const results = listResults(reader, experimentId);
  const newestResult = results.at(-1);
  const destination = getAnalysisDestination(reader, experimentId);
  if (!newestResult) {
    const hasImports = listImports(reader, experimentId).length > 0;
    return {
      label: 'Analysis',
      state: 'notStarted',
      headline: 'Not run yet',
      detail: 'Fold changes, tests and figures',
      destination,
      nextSteps: hasImports ? [{ title: 'Run the analysis', icon: ChartColumn, destination }] : [],
    };
  }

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
    destination,
    nextSteps: staleResults.map((result) => ({
      title: 'Rerun the analysis',
      detail: `${result.name} is out of date`,
      icon: RefreshCw,
      isWarning: true,
      destination: { name: 'AnalysisResult', params: { resultId: result.id } },
    })),
  };
}
