import type { Experiment, ExperimentDesign } from '../records/experimentRecords';
import type { RecordReader } from '../storage/recordReader';
import { getVisibleItem, listVisibleItems } from './catalog';

export function getExperiment(reader: RecordReader, experimentId: string): Experiment | null {
  return getVisibleItem(reader, 'experiment', experimentId);
}

/** Returns the experiments that are neither trashed nor archived, newest first. */
export function listActiveExperiments(reader: RecordReader): Experiment[] {
  return listVisibleItems(reader, 'experiment')
    .filter((experiment) => !experiment.isArchived)
    .sort((first, second) => second.createdAt - first.createdAt);
}

/** Preselects the newest experiment for a new item. Real data must not default to the example. */
export function findDefaultExperimentId(reader: RecordReader): string | null {
  return listActiveExperiments(reader).find((experiment) => !experiment.isSimulated)?.id ?? null;
}

const ACTIVITY_TYPES = ['rnaBatch', 'rtRun', 'plate', 'resultImport', 'analysisResult'] as const;

/** Returns the active experiments, starting with the one that most recently gained an item. */
export function listRecentExperiments(
  reader: RecordReader,
): { experiment: Experiment; activityTimeMs: number }[] {
  const timesMsByExperimentId = new Map<string, number>();
  for (const type of ACTIVITY_TYPES) {
    for (const { experimentId, createdAt } of reader.listRecords(type)) {
      timesMsByExperimentId.set(
        experimentId,
        Math.max(createdAt, timesMsByExperimentId.get(experimentId) ?? 0),
      );
    }
  }
  return listActiveExperiments(reader)
    .map((experiment) => ({
      experiment,
      activityTimeMs: timesMsByExperimentId.get(experiment.id) ?? experiment.createdAt,
    }))
    .sort((first, second) => second.activityTimeMs - first.activityTimeMs);
}

export function getExperimentDesign(reader: RecordReader, experimentId: string): ExperimentDesign {
  const design = reader.getScopedRecord('experimentDesign', experimentId);
  return design ?? { id: experimentId, groupOrder: [], factorNames: [] };
}
