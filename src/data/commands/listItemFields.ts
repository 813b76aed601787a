import type { Transaction } from '../storage/transaction';

export type ListItemType = 'experiment' | 'rnaBatch' | 'rtRun' | 'plate' | 'resultImport';

/**
 * Returns a `createdAt` later than that of every other item of `type`. Creation order then holds
 * within one transaction and after a clock change; it decides which import of a plate is active.
 */
export function getNextCreatedAt(
  transaction: Transaction,
  type: ListItemType | 'analysisPlan' | 'analysisResult',
): number {
  return transaction
    .listRecords(type)
    .reduce((createdAt, item) => Math.max(createdAt, item.createdAt + 1), transaction.timeMs);
}

/** Returns the fields that every new list item starts with. `name` must be valid. */
export function createListItemFields(transaction: Transaction, type: ListItemType, name: string) {
  const createdAt = getNextCreatedAt(transaction, type);
  return { id: transaction.createId(), name, createdAt, isArchived: false };
}
