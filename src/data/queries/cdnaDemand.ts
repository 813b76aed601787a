import { multiplyDecimals } from '../../domain/decimalArithmetic';
import {
  calculateCdnaBalances,
  type CdnaBalance,
  type ProductVolume,
} from '../../domain/pipetting/cdnaBalance';
import type { Plate } from '../records/plateRecords';
import type { RtConfirmation, RtRun } from '../records/rtRecords';
import type { RecordReader } from '../storage/recordReader';
import { getPlateDemand, listUnplatedPlates } from './plateMixes';
import { calculateRun } from './runCalculation';
import { listSamples } from './samples';

export type CdnaDemand = {
  /** In sample order. */
  balances: CdnaBalance[];
  unplatedPlates: Plate[];
  /** The runs whose stock is unconfirmed. Some may be trashed. */
  staleRuns: RtRun[];
};

function listWorkingVolumes({ rows, dilutionFactor }: RtConfirmation): ProductVolume[] {
  return rows
    .filter((row) => !row.isLeftOut)
    .map(({ sampleId, rowType, productVolumeUl }) => ({
      sampleId,
      rowType,
      volumeUl: multiplyDecimals(productVolumeUl, dilutionFactor),
    }));
}

/** Compares the demand of an experiment's unplated plates with its working cDNA stock. */
export function getCdnaDemand(reader: RecordReader, experimentId: string): CdnaDemand {
  const confirmations = reader.listScopedRecords('rtConfirmation', experimentId);
  // Deleting a run does not empty its tubes, so its confirmation still counts as stock.
  const runs = confirmations.flatMap(({ id }) => reader.getRecord('rtRun', id) ?? []);
  const unplatedPlates = listUnplatedPlates(reader, experimentId);
  reader.requireScopes([...runs, ...unplatedPlates].map(({ id }) => id));
  const staleRuns = runs.filter((run) => calculateRun(reader, run).status === 'stale');
  const staleRunIds = new Set(staleRuns.map(({ id }) => id));
  const balances = calculateCdnaBalances(listSamples(reader, experimentId), {
    confirmed: confirmations.filter(({ id }) => !staleRunIds.has(id)).flatMap(listWorkingVolumes),
    unconfirmed: confirmations.filter(({ id }) => staleRunIds.has(id)).flatMap(listWorkingVolumes),
    used: reader
      .listScopedRecords('plating', experimentId)
      .flatMap((plating) => plating.usedVolumes),
    demand: unplatedPlates.flatMap((plate) => getPlateDemand(reader, plate.id)),
  });
  return { balances, unplatedPlates, staleRuns };
}
