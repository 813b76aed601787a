import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { type DuplicableType, duplicateItems } from '../../data/commands/duplicateItems';
import type { ListItemType } from '../../data/commands/listItemFields';
import { archiveItems, renameItem, unarchiveItems } from '../../data/commands/listItems';
import { useRepository } from '../../data/hooks';
import type { TrashableItem } from '../../data/queries/trash';
import type { StorageResult } from '../../data/repository';
import { useSnackbar } from '../../ui/feedback/Snackbar';
import type { MenuAction } from '../../ui/sheets/MenuSheet';
import { formatItems, ITEM_NOUNS } from './itemNouns';
import { NameSheet } from './NameSheet';
import { useDeleteItems } from './useDeleteItems';
import { useSaveFailureSnackbar } from './useSaveFailureSnackbar';

type ActionItem = TrashableItem & { name: string; isArchived: boolean };

type ItemActionCallbacks = {
  /** Called after a rename, duplication or change of the archived state. */
  onChanged?: () => void;
  onDeleted?: () => void;
};

const OMITTED_FROM_COPY: Record<DuplicableType, string> = {
  rnaBatch: 'measurements',
  rtRun: 'marks or stock',
  plate: 'results',
};

function isDuplicable(itemType: ListItemType): itemType is DuplicableType {
  return itemType in OMITTED_FROM_COPY;
}

/** Rename, Duplicate, Archive and Delete, for a menu or a selection. Render `itemSheets`. */
export function useItemActions(
  itemType: ListItemType,
  items: readonly ActionItem[],
  { onChanged, onDeleted }: ItemActionCallbacks,
) {
  const repository = useRepository();
  const showSnackbar = useSnackbar();
  const showSaveFailure = useSaveFailureSnackbar();
  const { deleteItems, deleteSheet } = useDeleteItems(itemType, onDeleted);
  const [isRenaming, setIsRenaming] = useState(false);
  const [firstItem] = items;
  const ids = items.map((item) => item.id);

  async function reportChange(change: StorageResult<unknown>, outcomeText: string): Promise<void> {
    const result = await change;
    if (!result.ok) return showSaveFailure(result.error);
    showSnackbar({ message: `${formatItems(itemType, items)} ${outcomeText}` });
    onChanged?.();
  }

  const itemActions: MenuAction[] = [
    {
      label: 'Rename',
      icon: Pencil,
      isDisabled: items.length !== 1,
      onPress: () => setIsRenaming(true),
    },
  ];
  if (isDuplicable(itemType)) {
    const outcomeText = `duplicated, without ${OMITTED_FROM_COPY[itemType]}`;
    itemActions.push({
      label: 'Duplicate',
      icon: Copy,
      onPress: () => reportChange(duplicateItems(repository, itemType, ids), outcomeText),
    });
  }
  itemActions.push(
    firstItem?.isArchived
      ? {
          label: 'Unarchive',
          icon: ArchiveRestore,
          onPress: () => reportChange(unarchiveItems(repository, itemType, ids), 'unarchived'),
        }
      : {
          label: 'Archive',
          icon: Archive,
          onPress: () => reportChange(archiveItems(repository, itemType, ids), 'archived'),
        },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => deleteItems(items) },
  );

  const itemSheets = (
    <>
      {isRenaming && firstItem && (
        <NameSheet
          title={`Rename ${ITEM_NOUNS[itemType].singular}`}
          submitLabel="Save"
          initialName={firstItem.name}
          saveName={(name) => renameItem(repository, itemType, firstItem.id, name)}
          onSaved={onChanged}
          onClose={() => setIsRenaming(false)}
        />
      )}
      {deleteSheet}
    </>
  );
  return { itemActions, itemSheets };
}
