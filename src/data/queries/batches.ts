import { type SampleSummary, summariseSamples } from '../../domain/rna/quality';
import type { RnaBatch, RnaSample } from '../records/rnaRecords';
import type { RecordReader } from '../storage/recordReader';
import { getVisibleItem } from './catalog';
import { listSamples } from './samples';
import { getConsumedRnaVolumesUl } from './rnaStock';

export type BatchDetail = {
  batch: RnaBatch;
  samples: RnaSample[];
  /** The samples of all batches of the experiment, which share one set of names. */
  experimentSamples: RnaSample[];
};

export type SampleEntry = BatchDetail & { sample: RnaSample | null; consumedVolumeUl: number };

export function getBatchDetail(reader: RecordReader, batchId: string): BatchDetail | null {
  const batch = getVisibleItem(reader, 'rnaBatch', batchId);
  if (!batch) return null;
  const experimentSamples = listSamples(reader, batch.experimentId);
  const samples = experimentSamples.filter((sample) => sample.batchId === batchId);
  return { batch, samples, experimentSamples };
}

export function getBatchSummary(reader: RecordReader, batchId: string): SampleSummary {
  return summariseSamples(getBatchDetail(reader, batchId)?.samples ?? []);
}

/** A `null` `sampleId` stands for a new sample of the batch. */
export function getSampleEntry(
  reader: RecordReader,
  batchId: string,
  sampleId: string | null,
): SampleEntry | null {
  const detail = getBatchDetail(reader, batchId);
  if (!detail) return null;
  if (sampleId === null) return { ...detail, sample: null, consumedVolumeUl: 0 };
  const sample = detail.samples.find(({ id }) => id === sampleId);
  if (!sample) return null;
  const consumedVolumeUl = getConsumedRnaVolumesUl(reader, sample.experimentId).get(sampleId) ?? 0;
  return { ...detail, sample, consumedVolumeUl };
}
