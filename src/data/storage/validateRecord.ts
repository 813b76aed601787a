import { z } from 'zod';
import { getCompiledSchema, RECORD_SCHEMAS, type RecordType } from '../records/recordSchemas';
import { getScopeId } from '../records/scopes';
import type { RecordRow } from './recordRows';

/** The last instant of the year 9999. */
const MAX_TIME_MS = 253_402_300_799_999;

export const timeMsSchema = z.int().min(0).max(MAX_TIME_MS);

/** The fields that identify a record version in a sync page or a backup. */
export const recordVersionFields = {
  type: z.enum(Object.keys(RECORD_SCHEMAS) as RecordType[]),
  id: z.string().min(1),
  modifiedAt: timeMsSchema,
};

/** Checks a `record` from a peer or a backup against its schema, `id` and `scopeId`. */
export function isValidRecord(
  { type, id, scopeId }: Pick<RecordRow, 'type' | 'id' | 'scopeId'>,
  record: unknown,
): boolean {
  const result = getCompiledSchema(type).safeParse(record);
  return result.success && result.data.id === id && getScopeId(type, result.data) === scopeId;
}
