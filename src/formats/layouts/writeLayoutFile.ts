import { writeCsv } from '../writeCsv';
import type { LayoutEntry } from './layoutFile';

const HEADERS = ['Well', 'Sample', 'Gene', 'Role', 'BioRep', 'TechRep', 'Quantity', 'SkipNote'];

/** Writes a CSV file from which `readLayoutFile` returns `entries` unchanged. */
export function writeLayoutFile(entries: readonly LayoutEntry[]): Uint8Array {
  const rows = entries.map((entry) => [
    entry.position,
    entry.sampleName,
    entry.geneName,
    entry.role,
    entry.biologicalReplicate,
    entry.technicalReplicate,
    entry.quantity,
    entry.skipNote,
  ]);
  return writeCsv([HEADERS, ...rows]);
}
