import type { AnalysisPlan, AnalysisResult } from '../records/analysisRecords';
import type { RecordReader } from '../storage/recordReader';
import { getVisibleItem, listPlans, listResults } from './catalog';
import { getChartOptions } from './chartOptions';
import { getExperiment } from './experiments';

/** Returns a result with its content and its plan's chart options, or `null` if it is deleted. */
export function getSavedResult(reader: RecordReader, resultId: string) {
  const item = getVisibleItem(reader, 'analysisResult', resultId);
  if (!item) return null;
  reader.requireScopes([resultId, item.planId]);
  const content = reader.getScopedRecord('analysisResultContent', resultId);
  return content && { item, content, options: getChartOptions(reader, item.planId) };
}

export type SavedResult = NonNullable<ReturnType<typeof getSavedResult>>;

export type ResultHistory = {
  experimentName: string;
  plans: AnalysisPlan[];
  results: AnalysisResult[];
};

/** Returns the plans and results of an experiment, newest first. */
export function getResultHistory(reader: RecordReader, experimentId: string): ResultHistory | null {
  const experiment = getExperiment(reader, experimentId);
  if (!experiment) return null;
  return {
    experimentName: experiment.name,
    plans: listPlans(reader, experimentId).reverse(),
    results: listResults(reader, experimentId).reverse(),
  };
}
