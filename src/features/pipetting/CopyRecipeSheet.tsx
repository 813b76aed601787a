import { copyRecipeToUnplatedPlates } from '../../data/commands/pipetting';
import { useRepository } from '../../data/hooks';
import type { Plate } from '../../data/records/plateRecords';
import { formatNameList } from '../../domain/names';
import type { QpcrRecipe } from '../../domain/plates/qpcrRecipe';
import { ConfirmSheet } from '../../ui/sheets/ConfirmSheet';
import { SaveErrorBanner } from '../common/SaveButton';
import { useCloseAfterSave } from '../common/useCloseAfterSave';

type CopyRecipeSheetProps = {
  experimentId: string;
  recipe: QpcrRecipe;
  affectedPlates: readonly Plate[];
  onClose: () => void;
};

export function CopyRecipeSheet({
  experimentId,
  recipe,
  affectedPlates,
  onClose,
}: CopyRecipeSheetProps) {
  const repository = useRepository();
  const { saveError, closeAfterSave } = useCloseAfterSave(onClose);
  const plateNamesText = formatNameList(affectedPlates.map((plate) => plate.name));
  return (
    <ConfirmSheet
      title="Use on all unplated plates?"
      message={`This replaces the recipe of ${plateNamesText}.`}
      confirmLabel="Use recipe"
      onConfirm={() => closeAfterSave(copyRecipeToUnplatedPlates(repository, experimentId, recipe))}
      onClose={onClose}
    >
      <SaveErrorBanner error={saveError} />
    </ConfirmSheet>
  );
}
