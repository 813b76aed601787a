import type { RunCalculation } from '../../data/queries/runCalculation';
import type { RowType } from '../../domain/reverseTranscription/runRow';

/** The sheet that is open on the run screen. It holds ids, so that it shows current values. */
export type RunSheet =
  | {
      name:
        | 'parameters'
        | 'preDilution'
        | 'protocol'
        | 'kit'
        | 'saveTemplate'
        | 'confirm'
        | 'undoConfirmation';
    }
  | { name: 'samples'; rowType: RowType }
  | { name: 'row' | 'remedy'; rowId: string }
  // A `rowId` of `null` stands for the whole column.
  | { name: 'review'; columnId: string; rowId: string | null };

export type OpenSheet = (sheet: RunSheet) => void;
export type RunPartProps = { calculation: RunCalculation; openSheet: OpenSheet };
export type RunSheetProps = { calculation: RunCalculation; onClose: () => void };
