// Plate records repeat the same `"key":value` fragments hundreds of times. Sending each distinct
// fragment once shrinks a page about fivefold with built-in string functions, before deflate and
// encryption process it byte by byte on the interpreter.
import { z } from 'zod';
import type { RecordRow } from '../../data/storage/recordRows';
import { isValidRecord, recordVersionFields } from '../../data/storage/validateRecord';
import type { ChangePage } from '../../data/sync/changePage';

const FRAGMENT_SEPARATOR = ',';

const encodedPageSchema = z.object({
  fragments: z.string(),
  rows: z.array(
    z.object({
      ...recordVersionFields,
      scopeId: z.string().min(1),
      /** Comma-separated indexes into `fragments`. `null` in a tombstone. */
      fragmentIndexes: z.string().nullable(),
    }),
  ),
  overwrittenVersions: z.array(z.object(recordVersionFields)),
  changeToken: z.string(),
  acknowledgedToken: z.string(),
  isRestart: z.boolean(),
  remainingCount: z.int().nonnegative(),
});

type EncodedPage = z.infer<typeof encodedPageSchema>;

export function encodePage(page: ChangePage): EncodedPage {
  const indexesByFragment = new Map<string, number>();

  function getFragmentIndex(fragment: string): number {
    const index = indexesByFragment.get(fragment);
    if (index !== undefined) return index;
    indexesByFragment.set(fragment, indexesByFragment.size);
    return indexesByFragment.size - 1;
  }

  const rows = page.rows.map(({ json, ...fields }) => ({
    ...fields,
    fragmentIndexes: json?.split(FRAGMENT_SEPARATOR).map(getFragmentIndex).join(',') ?? null,
  }));
  return { ...page, rows, fragments: [...indexesByFragment.keys()].join(FRAGMENT_SEPARATOR) };
}

function decodePage({ fragments, rows, ...pageFields }: EncodedPage): ChangePage {
  const fragmentList = fragments.split(FRAGMENT_SEPARATOR);
  const getFragment = (index: string) => fragmentList[Number(index)];
  return {
    ...pageFields,
    rows: rows.map(({ fragmentIndexes, ...fields }) => ({
      ...fields,
      json: fragmentIndexes?.split(',').map(getFragment).join(FRAGMENT_SEPARATOR) ?? null,
    })),
  };
}

function isValidRow(row: RecordRow): boolean {
  return row.json === null || isValidRecord(row, JSON.parse(row.json));
}

/** Decodes a page and validates its records. Each `json` is kept verbatim, with unknown fields. */
export const pageSchema = encodedPageSchema
  .transform(decodePage)
  .refine((page) => page.rows.every(isValidRow));
