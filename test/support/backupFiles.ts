import { createMemoryArchive } from '../../dev/fakes/memoryArchive';
import { createBackup } from '../../src/data/backup/createBackup';
import { openBackup } from '../../src/data/backup/openBackup';
import { restoreBackup } from '../../src/data/backup/restoreBackup';
import { unwrapResult } from './testRepository';

function createArchive(bytes = undefined) {
  return createMemoryArchive({ readFile: async () => ({ ok: true, value: bytes }) });
}

export async function createBackupBytes({ repository, clock }) {
  return unwrapResult(await createBackup(repository, createArchive(), clock.getTimeMs())).bytes;
}

export function openBackupBytes(bytes, name = 'Lab.qpcrbackup') {
  return openBackup(createArchive(bytes), { uri: name, name, sizeBytes: bytes.length });
}

export async function createOpenBackup(device) {
  return unwrapResult(await openBackupBytes(await createBackupBytes(device)));
}

export function restoreToDevice({ repository, clock }, backup, preferredVersion = 'device') {
  return restoreBackup(repository, backup, { preferredVersion, nowMs: clock.getTimeMs() });
}
