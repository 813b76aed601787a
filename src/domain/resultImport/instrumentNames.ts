import { groupBy } from '../collections';
import { parsePosition } from '../plates/positions';
import type { ResultRow } from './resultRow';

/** Rotor-Gene appends the sample page to the channel: `Green (ACTB)`. Wavelengths do not match. */
const PAGE_NAME_PATTERN = /^\S+ \((?![\d\s/-]+(?:nm)?\))(.+)\)$/;

/** Unless the user names the wells, LightCycler numbers them and SDS repeats their position. */
export function removeDefaultSampleNames(rows: readonly ResultRow[]): ResultRow[] {
  const defaultNames = new Set<string | null>();
  for (const [name, sampleRows] of groupBy(rows, (row) => row.sampleName ?? '')) {
    const isNumbered = sampleRows.length === 1 && /^Sample \d+$/.test(name);
    const hasDefaultName = (row: ResultRow) =>
      (isNumbered && row.geneName === null) || parsePosition(name) === row.position;
    if (sampleRows.every(hasDefaultName)) defaultNames.add(name);
  }
  return rows.map((row) => (defaultNames.has(row.sampleName) ? { ...row, sampleName: null } : row));
}

/** Names genes after Rotor-Gene sample pages, provided that each channel has its own page name. */
export function applyPageNames(rows: readonly ResultRow[]): readonly ResultRow[] {
  const dyeNames = [...new Set(rows.map((row) => row.dyeName))];
  const pageNames = new Map(
    dyeNames.map((name) => [name, PAGE_NAME_PATTERN.exec(name ?? '')?.[1]]),
  );
  if (new Set(pageNames.values()).size < dyeNames.length) return rows;
  return rows.map((row) => ({
    ...row,
    geneName: row.geneName ?? pageNames.get(row.dyeName) ?? null,
  }));
}
