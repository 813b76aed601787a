import type { Experiment } from '../records/experimentRecords';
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
