import { type CalendarDate, getCalendarDate } from '../../domain/dates';
import { BLANK_MEASUREMENTS } from '../../domain/rna/measurements';
import type { RnaBatch, RnaSample } from '../records/rnaRecords';
import type { Transaction } from '../storage/transaction';
import { createListItemFields } from './listItemFields';

export type SampleFields = Omit<RnaSample, 'id' | 'experimentId' | 'batchId' | 'sortIndex'>;
export type NewSample = Partial<SampleFields> & { name: string };

const BLANK_SAMPLE_FIELDS: Omit<SampleFields, 'name'> = {
  ...BLANK_MEASUREMENTS,
  tissueSource: '',
  groupName: '',
  timeHours: null,
  factors: [],
  biologicalSourceId: '',
};

/** `input.name` must be valid. `extractionDate` defaults to today. */
export function insertBatch(
  transaction: Transaction,
  input: { experimentId: string; name: string; extractionDate?: CalendarDate },
): RnaBatch {
  const batch = {
    ...createListItemFields(transaction, 'rnaBatch', input.name),
    experimentId: input.experimentId,
    extractionDate: input.extractionDate ?? getCalendarDate(transaction.timeMs),
    allowsFractionalPortions: true,
  };
  transaction.putRecord('rnaBatch', batch);
  return batch;
}

/** Appends valid `newSamples` to `batch`. Omitted fields are blank or not measured. */
export function insertSamples(
  transaction: Transaction,
  batch: RnaBatch,
  newSamples: readonly NewSample[],
): RnaSample[] {
  const firstSortIndex = transaction
    .listScopedRecords('rnaSample', batch.experimentId)
    .reduce((sortIndex, sample) => Math.max(sortIndex, sample.sortIndex + 1), 0);
  const samples = newSamples.map((fields, index) => ({
    ...BLANK_SAMPLE_FIELDS,
    ...fields,
    id: transaction.createId(),
    experimentId: batch.experimentId,
    batchId: batch.id,
    sortIndex: firstSortIndex + index,
  }));
  for (const sample of samples) transaction.putRecord('rnaSample', sample);
  return samples;
}
