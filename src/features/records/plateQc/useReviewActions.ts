import {
  excludeWell,
  keepWells,
  reopenFlags,
  restoreWell,
} from '../../../data/commands/dataChecks';
import { useRepository } from '../../../data/hooks';
import type { ImportDetails } from '../../../data/queries/importDetails';
import { formatCount } from '../../../domain/formatNumber';
import type { Result } from '../../../domain/result';
import { useSnackbar } from '../../../ui/feedback/Snackbar';
import { formatReviewError, type ReviewError } from '../well/formatReviewError';
import type { ExcludedItem } from './ReviewRow';

type Outcome = Promise<Result<void, ReviewError>>;

/** The one-tap actions of the flag list. Each can be undone from its snackbar. */
export function useReviewActions({ resultImport: { id: importId }, checks }: ImportDetails) {
  const repository = useRepository();
  const showSnackbar = useSnackbar();

  async function reportFailure(outcome: Outcome): Outcome {
    const result = await outcome;
    if (!result.ok) {
      showSnackbar({ isError: true, message: `Couldn’t save. ${formatReviewError(result.error)}` });
    }
    return result;
  }

  function showUndoSnackbar(message: string, undoChange: () => Outcome): void {
    showSnackbar({
      message,
      action: { label: 'Undo', onPress: () => reportFailure(undoChange()) },
    });
  }

  async function keepFlaggedWells(): Promise<void> {
    const rowIndexes = [...new Set(checks.openFlags.map((flag) => flag.measurement.rowIndex))];
    const result = await reportFailure(keepWells(repository, importId, rowIndexes));
    if (!result.ok) return;
    showUndoSnackbar(`${formatCount(rowIndexes.length, 'well')} kept`, () =>
      reopenFlags(repository, importId, rowIndexes),
    );
  }

  async function restoreExcludedWell({
    measurement,
    rowIndex,
    reason,
  }: ExcludedItem): Promise<void> {
    const result = await reportFailure(restoreWell(repository, { importId, rowIndex }));
    if (!result.ok) return;
    showUndoSnackbar(`${measurement.well.position} restored`, () =>
      excludeWell(repository, { importId, rowIndex, reason }),
    );
  }

  return { keepFlaggedWells, restoreExcludedWell };
}
