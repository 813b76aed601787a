import { useState } from 'react';
import { purgeItems } from '../../data/commands/purgeItems';
import { restoreItems } from '../../data/commands/trash';
import { useCatalogQuery, useRepository } from '../../data/hooks';
import { listTrashEntries } from '../../data/queries/trash';
import type { TrashEntry } from '../../data/records/listRecords';
import { toggleElement } from '../../domain/collections';
import { formatCount } from '../../domain/formatNumber';
import { useSnackbar } from '../../ui/feedback/Snackbar';
import { useListNavigation } from '../common/listNavigation';
import type { Destination } from '../common/routes';
import { useSaveFailureSnackbar } from '../common/useSaveFailureSnackbar';

function getItemDestination({ id, itemType, experimentId }: TrashEntry): Destination {
  switch (itemType) {
    case 'rnaBatch':
      return { name: 'BatchDetail', params: { batchId: id } };
    case 'rtRun':
      return { name: 'RtRun', params: { runId: id } };
    case 'plate':
      return { name: 'PlateEditor', params: { plateId: id } };
    case 'resultImport':
      return { name: 'RecordDetail', params: { importId: id } };
    case 'analysisResult':
      return { name: 'AnalysisResult', params: { resultId: id } };
    default:
      return experimentId === null
        ? { name: 'Templates', params: undefined }
        : { name: 'ExperimentHome', params: { experimentId } };
  }
}

export function useTrash() {
  const repository = useRepository();
  const { openDetail } = useListNavigation();
  const showSnackbar = useSnackbar();
  const showSaveFailure = useSaveFailureSnackbar();
  const entries = useCatalogQuery(listTrashEntries);
  /** `null` outside selection mode. */
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);

  function toggleSelection(id: string): void {
    setSelectedIds(toggleElement(selectedIds ?? [], id));
  }

  async function restoreEntry(entry: TrashEntry, name: string): Promise<void> {
    const result = await restoreItems(repository, [entry.id]);
    if (!result.ok) return showSaveFailure(result.error);
    showSnackbar({
      message: `${name} restored`,
      action: { label: 'Open', onPress: () => openDetail(getItemDestination(entry)) },
    });
  }

  async function runBulkCommand(
    command: typeof restoreItems,
    itemIds: readonly string[],
    outcomeText: string,
  ): Promise<void> {
    const result = await command(repository, itemIds);
    if (!result.ok) return showSaveFailure(result.error);
    setSelectedIds(null);
    showSnackbar({ message: `${formatCount(itemIds.length, 'item')} ${outcomeText}` });
  }

  return {
    entries,
    selectedIds,
    setSelectedIds,
    toggleSelection,
    restoreEntry,
    restoreEntries: (itemIds: readonly string[]) =>
      runBulkCommand(restoreItems, itemIds, 'restored'),
    purgeEntries: (itemIds: readonly string[]) =>
      runBulkCommand(purgeItems, itemIds, 'deleted for good'),
  };
}
