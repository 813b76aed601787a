import { toggleMixCellMarks } from '../../../data/commands/mixCellMarks';
import { useQuery, useRepository } from '../../../data/hooks';
import { getCombinedMarkState } from '../../../data/queries/mixCellMarks';
import type { Addition } from '../../../domain/reverseTranscription/mixTable';
import { useServices } from '../../../services/Services';
import { useSaveFailureSnackbar } from '../../common/useSaveFailureSnackbar';

/**
 * Connects a cell or a column header to its marks. Each subscribes to its own state, so a tap
 * re-renders only those whose state changes. A changed volume is reviewed instead of toggled.
 */
export function useMarks(runId: string, additions: readonly Addition[], onReview: () => void) {
  const repository = useRepository();
  const { device } = useServices();
  const showSaveFailure = useSaveFailureSnackbar();
  const query = useQuery(getCombinedMarkState, runId, additions);
  const markState = query.status === 'ready' ? query.value : 'unmarked';

  async function toggleMarks(): Promise<void> {
    if (markState === 'changed') return onReview();
    device.playSelectionHaptic();
    const result = await toggleMixCellMarks(repository, runId, additions);
    if (!result.ok) showSaveFailure(result.error);
  }

  return { markState, toggleMarks };
}
