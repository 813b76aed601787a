import { indexById } from '../../domain/collections';
import type { PlateSamplesById } from '../../domain/plates/wellText';
import type { RecordReader } from '../storage/recordReader';
import { isItemVisible } from './catalog';

/** Numbers the samples in entry order. Trashed samples count, so that deleting one renumbers none. */
export function getPlateSamples(reader: RecordReader, experimentId: string): PlateSamplesById {
  const samples = [...reader.listScopedRecords('rnaSample', experimentId)].sort(
    // Two devices can assign the same `sortIndex`.
    (first, second) => first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1),
  );
  return indexById(
    samples.map((sample, index) => ({
      id: sample.id,
      number: index + 1,
      name: sample.name,
      groupName: sample.groupName,
      isTrashed: !isItemVisible(reader, sample),
    })),
  );
}
