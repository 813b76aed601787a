import { createInputCache } from '../../domain/memoize';
import { calculateRows } from '../../domain/reverseTranscription/calculateRows';
import { listRunChanges, type RunChange } from '../../domain/reverseTranscription/runChanges';
import {
  type CalculatedRow,
  getProductKey,
  type RowInput,
} from '../../domain/reverseTranscription/runRow';
import type { RnaSample } from '../records/rnaRecords';
import type { RtConfirmation, RtRun } from '../records/rtRecords';
import type { RecordReader } from '../storage/recordReader';
import { getVisibleItem, isItemVisible } from './catalog';
import { getRemainingRnaVolumeUl } from './rnaStock';

export type RunStatus = 'draft' | 'calculated' | 'confirmed' | 'stale';

export type RunCalculation = {
  run: RtRun;
  /** RT rows in sample order, then no-RT rows. Rows of trashed samples are hidden. */
  rows: CalculatedRow[];
  confirmation: RtConfirmation | null;
  status: RunStatus;
  /** Empty unless `status` is `stale`. */
  changes: RunChange[];
};

const getCachedCalculation = createInputCache<RunCalculation>();

function findRunSample(reader: RecordReader, run: RtRun, sampleId: string): RnaSample | null {
  const sample = reader.getScopedRecord('rnaSample', run.experimentId, sampleId);
  return sample && isItemVisible(reader, sample) ? sample : null;
}

export function getRunConfirmation(reader: RecordReader, run: RtRun): RtConfirmation | null {
  return reader.getScopedRecord('rtConfirmation', run.experimentId, run.id);
}

/** Returns the visible rows of `run` in table order. */
export function listRowInputs(reader: RecordReader, run: RtRun): RowInput[] {
  const confirmedRows = getRunConfirmation(reader, run)?.rows ?? [];
  const confirmedRowsByKey = new Map(confirmedRows.map((row) => [getProductKey(row), row]));
  return reader
    .listScopedRecords('rtRow', run.id)
    .flatMap((row) => {
      const sample = findRunSample(reader, run, row.sampleId);
      const batch = sample && reader.getRecord('rnaBatch', sample.batchId);
      return batch ? { row, sample, batch, typeIndex: row.rowType === 'rt' ? 0 : 1 } : [];
    })
    .sort(
      (first, second) =>
        first.typeIndex - second.typeIndex || first.sample.sortIndex - second.sample.sortIndex,
    )
    .map(({ row, sample, batch }) => ({
      id: row.id,
      sampleId: sample.id,
      sampleName: sample.name,
      batchId: batch.id,
      batchName: batch.name,
      rowType: row.rowType,
      portions: row.portions,
      preDilutionFactor: row.preDilutionFactor ?? 1,
      allowsFractionalPortions: batch.allowsFractionalPortions ?? false,
      concentrationNgPerUl: sample.concentrationNgPerUl,
      remainingVolumeUl: getRemainingRnaVolumeUl(reader, sample),
      confirmedRow: confirmedRowsByKey.get(getProductKey(row)) ?? null,
    }));
}

function calculateUncachedRun(reader: RecordReader, run: RtRun): RunCalculation {
  const rows = calculateRows(run, listRowInputs(reader, run));
  const confirmation = getRunConfirmation(reader, run);
  if (!confirmation) {
    const isDraft = run.rnaInputNg === null || rows.length === 0;
    return { run, rows, confirmation, status: isDraft ? 'draft' : 'calculated', changes: [] };
  }
  const isSampleVisible = (sampleId: string) => findRunSample(reader, run, sampleId) !== null;
  const changes = listRunChanges({ ...run, rows }, confirmation, isSampleVisible);
  return { run, rows, confirmation, status: changes.length > 0 ? 'stale' : 'confirmed', changes };
}

export function calculateRun(reader: RecordReader, run: RtRun): RunCalculation {
  reader.requireScopes([run.experimentId, run.id]);
  const rtRows = reader.listScopedRecords('rtRow', run.id);
  const inputs = [
    run,
    reader.getRecord('experiment', run.experimentId),
    reader.listRecords('rnaBatch'),
    reader.listRecords('trashEntry'),
    reader.listScopedRecords('rnaSample', run.experimentId),
    reader.listScopedRecords('rtConfirmation', run.experimentId),
  ];
  return getCachedCalculation(rtRows, inputs, () => calculateUncachedRun(reader, run));
}

/** Reads no marks, so marking a cell does not run this query again. */
export function getRunCalculation(reader: RecordReader, runId: string): RunCalculation | null {
  const run = getVisibleItem(reader, 'rtRun', runId);
  return run && calculateRun(reader, run);
}
