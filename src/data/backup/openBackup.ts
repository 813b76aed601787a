import type { Result } from '../../domain/result';
import type { Archive, ArchiveEntry, ArchiveReader } from '../../services/Archive';
import type { FileReference } from '../../services/Files';
import { CATALOG_SCOPE_ID } from '../records/scopes';
import { isValidRecord } from '../storage/validateRecord';
import { isBackupFileName } from './backupFileName';
import {
  BackupFileError,
  type BackupFileErrorCode,
  type BackupRow,
  decodeManifest,
  decodeScope,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  type ScopeEntry,
} from './backupFormat';
import { type ProgressListener, reportProgress } from './progress';

const MAX_INFLATED_SIZE_BYTES = 1_000_000_000;
/** An entry is parsed as a whole. */
const MAX_ENTRY_SIZE_BYTES = 100_000_000;

/** A backup whose every record is valid. Call `dispose` to delete its temporary files. */
export type Backup = {
  createdAt: number;
  catalogEntry: ScopeEntry;
  entries: ScopeEntry[];
  readRows(entry: ScopeEntry): Promise<BackupRow[]>;
  dispose(): void;
};

function formatEntryList(entries: readonly ArchiveEntry[]): string {
  return JSON.stringify(entries.map(({ name, sizeBytes }) => `${name}:${sizeBytes}`).sort());
}

/** Returns the manifest if the zip file has exactly the entries that it lists. */
async function readManifest(reader: ArchiveReader, file: FileReference): Promise<Manifest> {
  const zipEntries = await reader.listEntries().catch((error: unknown) => {
    // A truncated zip file has no central directory, so only its name identifies it as a backup.
    throw new BackupFileError(isBackupFileName(file.name) ? 'corruptBackup' : 'notABackup', error);
  });
  if (!zipEntries.some(({ name }) => name === MANIFEST_ENTRY_NAME)) {
    throw new BackupFileError('notABackup');
  }
  const totalSizeBytes = zipEntries.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  const hasOversizedEntry = zipEntries.some(({ sizeBytes }) => sizeBytes > MAX_ENTRY_SIZE_BYTES);
  if (totalSizeBytes > MAX_INFLATED_SIZE_BYTES || hasOversizedEntry) {
    throw new BackupFileError('oversizedBackup');
  }
  // The zip library treats a name as a directory too, and extracts every path below it.
  if (zipEntries.some(({ name }) => /^manifest\.json[/\\]/.test(name))) {
    throw new BackupFileError('corruptBackup');
  }
  await reader.extractEntries([MANIFEST_ENTRY_NAME]);
  const manifest = decodeManifest(
    await reader.readEntry(MANIFEST_ENTRY_NAME, MAX_ENTRY_SIZE_BYTES),
  );
  const scopeEntries = zipEntries.filter(({ name }) => name !== MANIFEST_ENTRY_NAME);
  if (formatEntryList(scopeEntries) !== formatEntryList(manifest.entries)) {
    throw new BackupFileError('corruptBackup');
  }
  return manifest;
}

async function readRecords(reader: ArchiveReader, entry: ScopeEntry) {
  return decodeScope(entry, await reader.readEntry(entry.name, entry.sizeBytes));
}

async function readBackup(
  reader: ArchiveReader,
  file: FileReference,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const { createdAt, entries } = await readManifest(reader, file);
  const catalogEntry = entries.find(({ scopeId }) => scopeId === CATALOG_SCOPE_ID);
  if (!catalogEntry) throw new BackupFileError('corruptBackup');
  await reader.extractEntries(entries.map(({ name }) => name));
  for (const [entryIndex, entry] of entries.entries()) {
    const records = await readRecords(reader, entry);
    if (!records.every((record) => isValidRecord(record, record.data))) {
      throw new BackupFileError('corruptBackup');
    }
    reportProgress(onProgress, entryIndex, entries.length);
  }

  async function readRows(entry: ScopeEntry): Promise<BackupRow[]> {
    const records = await readRecords(reader, entry);
    return records.map(({ data, ...fields }) => ({ ...fields, json: JSON.stringify(data) }));
  }

  return { createdAt, catalogEntry, entries, readRows, dispose: () => reader.dispose() };
}

/** Checks the size, versions, checksums and every record of `file`. It changes no data. */
export async function openBackup(
  archive: Archive,
  file: FileReference,
  onProgress?: ProgressListener,
): Promise<Result<Backup, { code: BackupFileErrorCode }>> {
  if ((file.sizeBytes ?? 0) > MAX_INFLATED_SIZE_BYTES) {
    return { ok: false, error: { code: 'oversizedBackup' } };
  }
  const reader = await archive.openReader(file).catch(() => null);
  if (!reader) return { ok: false, error: { code: 'fileAccessDenied' } };
  try {
    return { ok: true, value: await readBackup(reader, file, onProgress) };
  } catch (error) {
    reader.dispose();
    const code = error instanceof BackupFileError ? error.code : 'corruptBackup';
    return { ok: false, error: { code } };
  }
}
