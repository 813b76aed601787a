import type { Well } from '../../domain/plates/well';
import { parseName } from '../tables/cellValues';

/** One gene in one well. A field is `null` if the file does not give it. */
export type LayoutEntry = {
  position: string;
  sampleName: string | null;
  geneName: string | null;
  role: Well['role'] | null;
  biologicalReplicate: number | null;
  technicalReplicate: number | null;
  quantity: number | null;
  skipNote: string | null;
};

/** `rowNumber` is the 1-based row or line number in the file. */
export type LayoutRow = LayoutEntry & { rowNumber: number };

export type RejectedLayoutRow = {
  rowNumber: number;
  cause:
    'invalidPosition' | 'unknownRole' | 'invalidReplicate' | 'invalidQuantity' | 'duplicateWell';
  /** The content of the cell that caused the rejection. */
  text: string;
};

export type LayoutFile = { rows: LayoutRow[]; rejectedRows: RejectedLayoutRow[] };

/** Returns `null` for the words that mark an empty well. */
export function parseLayoutName(text: string): string | null {
  return /^(NA|N\/A|n\/a|[Bb]lank|BLANK|-)$/.test(text) ? null : parseName(text);
}
