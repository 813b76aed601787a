import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';
import { SCHEMA_VERSION } from '../storage/migrations';
import type { RecordRow } from '../storage/recordRows';
import { recordVersionFields, timeMsSchema } from '../storage/validateRecord';

export const MANIFEST_ENTRY_NAME = 'manifest.json';
const FORMAT_NAME = 'qpcrbackup';
const FORMAT_VERSION = 1;

export type BackupFileErrorCode =
  'fileAccessDenied' | 'notABackup' | 'corruptBackup' | 'newerBackup' | 'oversizedBackup';

/** Aborts reading a backup. `openBackup` turns it into a `Result`. */
export class BackupFileError extends Error {
  readonly code: BackupFileErrorCode;

  constructor(code: BackupFileErrorCode, cause?: unknown) {
    super(`Backup file refused with code ${code}`, { cause });
    this.code = code;
  }
}

/** A backup holds no tombstones, because a restore deletes nothing. */
export type BackupRow = RecordRow & { json: string };

/** Every format version keeps these fields. */
const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().positive(),
  schemaVersion: z.int().positive(),
});

const scopeEntrySchema = z.object({
  name: z.string().regex(/^scope-\d+\.json$/),
  scopeId: z.string(),
  sizeBytes: z.int().nonnegative(),
  crc32: z.int(),
});

const manifestSchema = headerSchema.extend({
  createdAt: timeMsSchema,
  entries: z.array(scopeEntrySchema).min(1),
});

const recordListSchema = z.array(z.object({ ...recordVersionFields, data: z.unknown() }));

export type ScopeEntry = z.infer<typeof scopeEntrySchema>;
export type Manifest = z.infer<typeof manifestSchema>;

export function encodeManifest(createdAt: number, entries: ScopeEntry[]): Uint8Array {
  const manifest: Manifest = {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    schemaVersion: SCHEMA_VERSION,
    createdAt,
    entries,
  };
  return utf8fromString(JSON.stringify(manifest));
}

export function decodeManifest(bytes: Uint8Array): Manifest {
  const content: unknown = JSON.parse(utf8toString(bytes));
  const header = headerSchema.safeParse(content).data;
  if (!header) throw new BackupFileError('notABackup');
  if (header.formatVersion > FORMAT_VERSION || header.schemaVersion > SCHEMA_VERSION) {
    throw new BackupFileError('newerBackup');
  }
  return manifestSchema.parse(content);
}

/** Embeds the stored JSON without parsing it. */
function formatRecord({ type, id, modifiedAt, json }: BackupRow): string {
  return `{"type":"${type}","id":${JSON.stringify(id)},"modifiedAt":${modifiedAt},"data":${json}}`;
}

export function encodeScope(scopeId: string, entryIndex: number, rows: readonly BackupRow[]) {
  const bytes = utf8fromString(`[${rows.map(formatRecord).join(',\n')}]`);
  const name = `scope-${entryIndex}.json`;
  const entry: ScopeEntry = { name, scopeId, sizeBytes: bytes.length, crc32: crc32(bytes) };
  return { entry, bytes };
}

/** Verifies the checksum of `bytes` and parses them. The records' `data` is not validated. */
export function decodeScope(entry: ScopeEntry, bytes: Uint8Array) {
  if (crc32(bytes) !== entry.crc32) throw new BackupFileError('corruptBackup');
  const records = recordListSchema.parse(JSON.parse(utf8toString(bytes)));
  return records.map((record) => ({ ...record, scopeId: entry.scopeId }));
}
