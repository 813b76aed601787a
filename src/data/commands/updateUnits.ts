import type { Units } from '../../domain/units';
import type { Repository, StorageResult } from '../repository';

/** Merges inside the write queue, so that a second change cannot revert one that is pending. */
export function updateUnits(repository: Repository, changes: Partial<Units>): StorageResult<void> {
  return repository.runStorageSession((session) =>
    session.writeLocalValue('units', { ...repository.store.getLocalValue('units'), ...changes }),
  );
}
