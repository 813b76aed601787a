import type { SqlDatabase } from '../../services/SqlDatabase';
import type { Repository, StorageResult } from '../repository';

export async function countChangesAfter(database: SqlDatabase, sequence: number): Promise<number> {
  const [row] = await database.getAllAsync<{ rowCount: number }>(
    "SELECT COUNT(*) AS rowCount FROM records WHERE origin = 'local' AND sequence > ?",
    [sequence],
  );
  return row?.rowCount ?? 0;
}

/** Counts the records changed on this device that the peer has not acknowledged: the sync queue. */
export function countPendingChanges(repository: Repository): StorageResult<number> {
  return repository.readDatabase((database) =>
    countChangesAfter(database, repository.store.getLocalValue('acknowledgedSequence')),
  );
}
