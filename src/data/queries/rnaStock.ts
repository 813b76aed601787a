import { groupBy } from '../../domain/collections';
import { subtractDecimals, sumDecimals } from '../../domain/decimalArithmetic';
import { getOrCreate } from '../../domain/memoize';
import type { RnaSample } from '../records/rnaRecords';
import type { RtConfirmation } from '../records/rtRecords';
import type { RecordReader } from '../storage/recordReader';

const consumedVolumesByTable = new WeakMap<readonly RtConfirmation[], Map<string, number>>();

function sumConsumedVolumesUl(confirmations: readonly RtConfirmation[]): Map<string, number> {
  const rowsBySampleId = groupBy(
    confirmations.flatMap(({ rows }) => rows),
    (row) => row.sampleId,
  );
  return new Map(
    [...rowsBySampleId].map(([sampleId, rows]) => [
      sampleId,
      sumDecimals(rows.map((row) => row.consumedRnaVolumeUl)),
    ]),
  );
}

/** Returns the RNA consumed by confirmed runs, by sample id. Stale, trashed and purged runs count. */
export function getConsumedRnaVolumesUl(
  reader: RecordReader,
  experimentId: string,
): ReadonlyMap<string, number> {
  const confirmations = reader.listScopedRecords('rtConfirmation', experimentId);
  return getOrCreate(consumedVolumesByTable, confirmations, () =>
    sumConsumedVolumesUl(confirmations),
  );
}

/** Returns `null` without a usable volume, and a negative volume for an overdrawn sample. */
export function getRemainingRnaVolumeUl(reader: RecordReader, sample: RnaSample): number | null {
  const consumedVolumeUl = getConsumedRnaVolumesUl(reader, sample.experimentId).get(sample.id);
  if (sample.usableVolumeUl === null || consumedVolumeUl === undefined)
    return sample.usableVolumeUl;
  return subtractDecimals(sample.usableVolumeUl, consumedVolumeUl);
}
