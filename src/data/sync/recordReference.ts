import { listAncestorIds } from '../queries/catalog';
import { isItemType } from '../records/listRecords';
import { CATALOG_SCOPE_ID } from '../records/scopes';
import type { RecordReader } from '../storage/recordReader';
import type { RecordRow } from '../storage/recordRows';

/** Enough of a record to name it to the user, without its content. */
export type RecordReference = Pick<RecordRow, 'type' | 'id' | 'scopeId'> & { name: string | null };

/** The catalog types that own records without a name. */
const OWNER_TYPES = [
  'plate',
  'rtRun',
  'resultImport',
  'analysisPlan',
  'analysisResult',
  'rnaBatch',
  'experiment',
] as const;

export function parseRecordFields(json: string | null): Record<string, unknown> | null {
  return JSON.parse(json ?? 'null') as Record<string, unknown> | null;
}

export function getRecordReference({ type, id, scopeId, json }: RecordRow): RecordReference {
  const name = parseRecordFields(json)?.name;
  return { type, id, scopeId, name: typeof name === 'string' ? name : null };
}

/** Returns the ids of all ancestors of an item, or of the item that owns any other record. */
export function listOwnerIds({ type, id, scopeId, json }: RecordRow): string[] {
  if (isItemType(type)) return listAncestorIds({ ...parseRecordFields(json), id });
  return scopeId === CATALOG_SCOPE_ID ? [] : [scopeId];
}

/** Returns the catalog item with `itemId`, trashed or not. */
export function findOwner(reader: RecordReader, itemId: string): { name: string } | null {
  return OWNER_TYPES.map((type) => reader.getRecord(type, itemId)).find(Boolean) ?? null;
}

/** Returns the record's own name, or else that of the item that it belongs to. */
export function getReferenceName(reader: RecordReader, reference: RecordReference): string | null {
  const { name, id, scopeId } = reference;
  return name ?? (findOwner(reader, id) ?? findOwner(reader, scopeId))?.name ?? null;
}
