import type { StorageSession } from '../storage/storageSession';

/**
 * Queues every record for a peer that is new or has lost data, including the records that came
 * from a peer. Only `validChangeTokens` stay known, and they stand for sequence number 0.
 */
export async function requeueAllRecords(
  session: StorageSession,
  validChangeTokens: readonly string[],
): Promise<void> {
  await session.database.runAsync("UPDATE records SET origin = 'local' WHERE origin = 'peer'", []);
  await session.writeLocalValue('acknowledgedSequence', 0);
  await session.writeLocalValue('reconciledSequence', 0);
  await session.writeLocalValue(
    'issuedChangeTokens',
    validChangeTokens.map((changeToken) => ({ changeToken, sequence: 0 })),
  );
}
