import { listBatches, listRtRuns } from '../../../data/queries/catalog';
import { getConsumedRnaVolumesUl } from '../../../data/queries/rnaStock';
import { listSamples } from '../../../data/queries/samples';
import type { RnaBatch, RnaSample } from '../../../data/records/rnaRecords';
import type { RecordReader } from '../../../data/storage/recordReader';
import { groupBy } from '../../../domain/collections';

type OpenBatch = {
  batch: RnaBatch;
  samples: RnaSample[];
  /** A confirmed run has consumed some of its RNA. */
  isTranscribed: boolean;
  /** It is transcribed, or one of its samples is in a run that is not archived. */
  isInRun: boolean;
};

/**
 * Returns the batches that are not archived and have no sample on a plated plate. Progress counts
 * per batch, so that a sample which the user left out keeps no step open.
 */
export function listOpenBatches(reader: RecordReader, experimentId: string): OpenBatch[] {
  const platedSampleIds = new Set(
    reader
      .listScopedRecords('plating', experimentId)
      .flatMap((plating) => plating.usedVolumes.map((volume) => volume.sampleId)),
  );
  const runSampleIds = new Set(
    listRtRuns(reader, experimentId)
      .filter((run) => !run.isArchived)
      .flatMap((run) => reader.listScopedRecords('rtRow', run.id).map((row) => row.sampleId)),
  );
  const consumedVolumesUl = getConsumedRnaVolumesUl(reader, experimentId);
  const samplesByBatchId = groupBy(listSamples(reader, experimentId), (sample) => sample.batchId);

  return listBatches(reader, experimentId).flatMap((batch) => {
    const samples = samplesByBatchId.get(batch.id) ?? [];
    if (batch.isArchived || samples.some(({ id }) => platedSampleIds.has(id))) return [];
    const isTranscribed = samples.some(({ id }) => consumedVolumesUl.has(id));
    const isInRun = isTranscribed || samples.some(({ id }) => runSampleIds.has(id));
    return { batch, samples, isTranscribed, isInRun };
  });
}
