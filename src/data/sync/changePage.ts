import type { RecordRow } from '../storage/recordRows';

export const MAX_PAGE_ROW_COUNT = 200;
/** A page ends with the row that reaches this size. */
export const PAGE_SIZE_BYTES = 192 * 1024;

export type RecordVersion = Pick<RecordRow, 'type' | 'id' | 'modifiedAt'>;

/** A batch of one device's changes. A page without rows ends the transfer. */
export type ChangePage = {
  /** A row whose `json` is `null` deletes its record. */
  rows: RecordRow[];
  /** Versions that lost a conflict against `rows`, so that their author can keep them too. */
  overwrittenVersions: RecordVersion[];
  /** The receiver commits it with `rows`, and presents it to acknowledge them. */
  changeToken: string;
  /** The last token that the sender has committed from the receiver. */
  acknowledgedToken: string;
  /** True if the sender did not know the presented token and starts again from zero. */
  isRestart: boolean;
  /** The number of changes that follow this page. */
  remainingCount: number;
};
