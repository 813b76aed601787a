import { undoRtConfirmation } from '../../../data/commands/rtConfirmations';
import { useRepository } from '../../../data/hooks';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { SaveErrorBanner } from '../../common/SaveButton';
import { useCloseAfterSave } from '../../common/useCloseAfterSave';
import type { RunSheetProps } from '../runSheet';

export function UndoConfirmationSheet({ calculation: { run }, onClose }: RunSheetProps) {
  const repository = useRepository();
  const { saveError, closeAfterSave } = useCloseAfterSave(onClose);
  return (
    <ConfirmSheet
      title="Undo the confirmation?"
      message="The RNA returns to its samples and the cDNA leaves the stock. The mix table and its ticks stay."
      confirmLabel="Undo"
      isDestructive
      onConfirm={() => closeAfterSave(undoRtConfirmation(repository, run.id))}
      onClose={onClose}
    >
      <SaveErrorBanner error={saveError} />
    </ConfirmSheet>
  );
}
