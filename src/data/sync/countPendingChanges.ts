import type { Repository, StorageResult } from '../repository';

/** Counts the records changed on this device that the peer has not acknowledged: the sync queue. */
export function countPendingChanges(repository: Repository): StorageResult<number> {
  return repository.readDatabase(async (database) => {
    const [row] = await database.getAllAsync<{ rowCount: number }>(
      "SELECT COUNT(*) AS rowCount FROM records WHERE origin = 'local' AND sequence > ?",
      [repository.store.getLocalValue('acknowledgedSequence')],
    );
    return row?.rowCount ?? 0;
  });
}
