import type { SortMode } from '../../domain/listOrder';
import type { Units } from '../../domain/units';
import type { PeerAddress } from '../../services/PeerLink';
import type { SqlDatabase } from '../../services/SqlDatabase';

/** Values that stay on this device: they are neither synced nor backed up. */
export type LocalValues = {
  appearance: 'system' | 'light' | 'dark';
  units: Units;
  /** By the record type that a list shows. */
  listSortModes: Partial<Record<string, SortMode>>;
  /** The peer holds every local change up to this sequence number. */
  acknowledgedSequence: number;
  /** The `acknowledgedSequence` of the last moment at which all the peer's changes had arrived. */
  reconciledSequence: number;
  /** The change tokens that the peer may present, with the sequence numbers they stand for. */
  issuedChangeTokens: { changeToken: string; sequence: number }[];
  /** The token of the last page received from the peer. */
  peerChangeToken: string;
  /** Where the peer last listened. It is tried when discovery finds nothing. */
  peerAddress: PeerAddress | null;
  /** `null` while this device is not paired. The pairing key is in the secure store. */
  pairedDevice: { name: string; pairedAt: number } | null;
  /** When the last sync with the paired device completed. */
  lastSyncedAt: number | null;
  lastBackupAt: number | null;
};

export type LocalValueKey = keyof LocalValues;
export type LocalValueRow = { key: LocalValueKey; json: string };

export const DEFAULT_LOCAL_VALUES: LocalValues = {
  appearance: 'system',
  listSortModes: {},
  units: { massUnit: 'ng', concentrationUnit: 'ng/µL', cqTerm: 'Cq' },
  acknowledgedSequence: 0,
  reconciledSequence: 0,
  issuedChangeTokens: [],
  peerChangeToken: '',
  peerAddress: null,
  pairedDevice: null,
  lastSyncedAt: null,
  lastBackupAt: null,
};

export function selectLocalValueRows(database: SqlDatabase): Promise<LocalValueRow[]> {
  return database.getAllAsync<LocalValueRow>('SELECT key, json FROM local_values', []);
}

export async function upsertLocalValueRow(
  database: SqlDatabase,
  row: LocalValueRow,
): Promise<void> {
  await database.runAsync('INSERT OR REPLACE INTO local_values (key, json) VALUES (?, ?)', [
    row.key,
    row.json,
  ]);
}
