import { toHex } from '@exodus/bytes/hex.js';
import { z } from 'zod';
import type { SecureStore } from '../../services/SecureStore';
import { bytes32Schema } from '../channel/messages';
import type { Credentials } from '../channel/secureChannel';
import { SyncError } from '../syncError';

const ITEM_KEY = 'pairing-credentials';

const credentialsSchema = z.object({ key: bytes32Schema, role: z.enum(['host', 'guest']) });

function throwStorageFailure(cause: unknown): never {
  throw new SyncError('storageFailed', cause);
}

/** Rejects with `pairingKeyMissing` after the system has copied the database to a new device. */
export async function loadCredentials(secureStore: SecureStore): Promise<Credentials> {
  const json = await secureStore.getItem(ITEM_KEY).catch(throwStorageFailure);
  if (json === null) throw new SyncError('pairingKeyMissing');
  return credentialsSchema.parse(JSON.parse(json));
}

export function saveCredentials(secureStore: SecureStore, credentials: Credentials): Promise<void> {
  const json = JSON.stringify({ key: toHex(credentials.key), role: credentials.role });
  return secureStore.setItem(ITEM_KEY, json).catch(throwStorageFailure);
}

export function deleteCredentials(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(ITEM_KEY).catch(throwStorageFailure);
}
