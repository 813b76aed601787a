import { type SampleSummary, summariseSamples } from '../../domain/rna/quality';
import type { RnaBatch, RnaSample } from '../records/rnaRecords';
import type { RecordReader } from '../storage/recordReader';
import { getVisibleItem } from './catalog';
import { listSamples } from './samples';

export type BatchDetail = {
  batch: RnaBatch;
  samples: RnaSample[];
  /** The samples of all batches of the experiment, which share one set of names. */
  experimentSamples: RnaSample[];
};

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
