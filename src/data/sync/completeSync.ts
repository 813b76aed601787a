import type { Repository, StorageResult } from '../repository';

/** Call it once both devices have transferred all their pages. */
export function completeSync(repository: Repository, nowMs: number): StorageResult<void> {
  return repository.runStorageSession(async (session) => {
    // An edit that lost to a purge is no longer overwritten once its item has been recovered.
    await session.database.runAsync(
      `DELETE FROM overwritten_edits AS edit
       WHERE json = (SELECT json FROM records WHERE type = edit.type AND id = edit.id)`,
      [],
    );
    await session.writeLocalValue('lastSyncedAt', nowMs);
  });
}
