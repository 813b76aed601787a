import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { markPlated, undoPlating } from '../../data/commands/plating';
import { useQuery, useRepository } from '../../data/hooks';
import { getPlating } from '../../data/queries/plateMixes';
import type { Plate } from '../../data/records/plateRecords';
import { useSnackbar } from '../../ui/feedback/Snackbar';
import type { MenuAction } from '../../ui/sheets/MenuSheet';
import { useSaveFailureSnackbar } from './useSaveFailureSnackbar';

/** Returns the menu action that toggles a plate's plated state. */
export function usePlatingAction({ id, experimentId }: Pick<Plate, 'id' | 'experimentId'>) {
  const repository = useRepository();
  const showSnackbar = useSnackbar();
  const showSaveFailure = useSaveFailureSnackbar();
  const plating = useQuery(getPlating, { id, experimentId });
  const isPlated = plating.status === 'ready' && plating.value !== null;

  async function markAsNotPlated(): Promise<void> {
    const result = await undoPlating(repository, id);
    if (!result.ok) return showSaveFailure(result.error);
    showSnackbar({ message: 'Marked as not plated. Its cDNA is back in stock.' });
  }

  async function markAsPlated(): Promise<void> {
    const result = await markPlated(repository, id);
    if (!result.ok) return showSaveFailure(result.error);
    showSnackbar({
      message: 'Marked as plated. Its cDNA counts as used.',
      action: { label: 'Undo', onPress: markAsNotPlated },
    });
  }

  const platingAction: MenuAction = isPlated
    ? {
        label: 'Mark as not plated',
        description: 'Returns its cDNA to stock',
        icon: Undo2,
        onPress: markAsNotPlated,
      }
    : {
        label: 'Mark as plated',
        description: 'Takes its cDNA from stock',
        icon: CircleCheck,
        onPress: markAsPlated,
      };
  return { isPlated, platingAction };
}
