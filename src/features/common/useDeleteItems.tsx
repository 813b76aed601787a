import { useState } from 'react';
import { trashItems, undoDeletion, type Deletion } from '../../data/commands/trash';
import { useRepository } from '../../data/hooks';
import { listConsumptionRecords, type TrashableItem } from '../../data/queries/trash';
import type { ItemType } from '../../data/records/listRecords';
import { ChoiceRow } from '../../ui/controls/ChoiceRow';
import { useSnackbar } from '../../ui/feedback/Snackbar';
import { ConfirmSheet } from '../../ui/sheets/ConfirmSheet';
import { formatItems } from './itemNouns';
import { useSaveFailureSnackbar } from './useSaveFailureSnackbar';

type NamedItem = TrashableItem & { name: string };

type ReleaseStockSheetProps = {
  itemType: ItemType;
  items: readonly NamedItem[];
  onConfirm: (shouldReleaseStock: boolean) => Promise<void>;
  onClose: () => void;
};

const RUN_TEXTS = {
  message: 'RNA used by a confirmed run stays used, and its cDNA stays in stock.',
  title: 'Undo the confirmation too',
  subtitle: 'Only if the run never took place. Returns the RNA and removes the cDNA.',
};

const PLATE_TEXTS = {
  message: 'cDNA that was pipetted into a plate stays used.',
  title: 'Mark as not plated too',
  subtitle: 'Only if it was never pipetted. Returns the cDNA to stock.',
};

function ReleaseStockSheet({ itemType, items, onConfirm, onClose }: ReleaseStockSheetProps) {
  const [shouldReleaseStock, setShouldReleaseStock] = useState(false);
  const { message, ...choiceTexts } = itemType === 'rtRun' ? RUN_TEXTS : PLATE_TEXTS;
  return (
    <ConfirmSheet
      title={`Delete ${formatItems(itemType, items)}?`}
      message={message}
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => onConfirm(shouldReleaseStock)}
      onClose={onClose}
    >
      <ChoiceRow
        {...choiceTexts}
        role="checkbox"
        isChecked={shouldReleaseStock}
        onPress={() => setShouldReleaseStock(!shouldReleaseStock)}
      />
    </ConfirmSheet>
  );
}

/**
 * `deleteItems` moves items to the trash and offers Undo. For a confirmed run or a plated plate it
 * first opens `deleteSheet`, which the caller renders.
 */
export function useDeleteItems(itemType: ItemType, onDeleted?: () => void) {
  const repository = useRepository();
  const showSnackbar = useSnackbar();
  const showSaveFailure = useSaveFailureSnackbar();
  const [itemsToConfirm, setItemsToConfirm] = useState<readonly NamedItem[] | null>(null);

  async function restoreFromTrash(deletion: Deletion): Promise<void> {
    const result = await undoDeletion(repository, deletion);
    if (!result.ok) showSaveFailure(result.error);
  }

  async function moveToTrash(
    items: readonly NamedItem[],
    shouldReleaseStock: boolean,
  ): Promise<void> {
    const result = await trashItems(repository, itemType, items, { shouldReleaseStock });
    setItemsToConfirm(null);
    if (!result.ok) return showSaveFailure(result.error);
    showSnackbar({
      message: `${formatItems(itemType, items)} moved to the trash`,
      action: { label: 'Undo', onPress: () => restoreFromTrash(result.value) },
    });
    onDeleted?.();
  }

  async function deleteItems(items: readonly NamedItem[]): Promise<void> {
    const consumption = await repository.runQuery((reader) =>
      listConsumptionRecords(reader, itemType, items),
    );
    if (!consumption.ok) showSaveFailure(consumption.error);
    else if (consumption.value.length > 0) setItemsToConfirm(items);
    else await moveToTrash(items, false);
  }

  const deleteSheet = itemsToConfirm && (
    <ReleaseStockSheet
      itemType={itemType}
      items={itemsToConfirm}
      onConfirm={(shouldReleaseStock) => moveToTrash(itemsToConfirm, shouldReleaseStock)}
      onClose={() => setItemsToConfirm(null)}
    />
  );
  return { deleteItems, deleteSheet };
}
