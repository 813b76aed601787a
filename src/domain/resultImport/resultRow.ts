import type { Well } from '../plates/well';
import type { CqRow } from './cqRow';

/** One row of an instrument file, as read. */
export type ResultRow = Omit<CqRow, 'assignedGeneName' | 'isDiscardedDuplicate'> & {
  /** `null` if the file gives no known task or sample type. */
  role: Well['role'] | null;
  /** Template quantity of a standard. */
  quantity: number | null;
  groupName: string | null;
  /** The well was omitted in the instrument software. */
  isOmitted: boolean;
  /** Distinguishes the plates of a file that holds several. Otherwise `null`. */
  plateName: string | null;
};
