import { useDeferredValue, useMemo, useState } from 'react';
import type { ListItemType } from '../../../data/commands/listItemFields';
import { reorderItems } from '../../../data/commands/listItems';
import { saveLocalValue } from '../../../data/commands/saveLocalValue';
import { useCatalogQuery, useLocalValue, useRepository } from '../../../data/hooks';
import { listEntries } from '../../../data/queries/listEntries';
import type { RecordOf } from '../../../data/records/recordSchemas';
import type { SortMode } from '../../../domain/listOrder';
import { getNameKey } from '../../../domain/names';
import { parseSearchTerms } from '../../../domain/search';
import { useSaveFailureSnackbar } from '../useSaveFailureSnackbar';

type ListMode = 'browse' | 'select' | 'reorder';

export type ListSource<Type extends ListItemType> = {
  itemType: Type;
  /** Limits the list to one experiment. */
  experimentId?: string;
  /** Present only while a filter is set. */
  filter?: { isMatch: (item: RecordOf<Type>) => boolean; onClear: () => void };
};

export type ManagedListState = ReturnType<typeof useManagedList>;

function useListMode() {
  const [mode, setMode] = useState<ListMode>('browse');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  function toggleSelection(id: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    setSelectedIds(nextIds);
    setMode('select');
  }

  function finishEditing(): void {
    setSelectedIds(new Set());
    setMode('browse');
  }

  return { mode, setMode, selectedIds, setSelectedIds, toggleSelection, finishEditing };
}

export function useManagedList<Type extends ListItemType>({
  itemType,
  experimentId,
  filter,
}: ListSource<Type>) {
  const repository = useRepository();
  const showSaveFailure = useSaveFailureSnackbar();
  const sortModes = useLocalValue('listSortModes');
  const sortMode = sortModes[itemType] ?? 'date';
  const allEntries = useCatalogQuery(listEntries<Type>, itemType, experimentId ?? null, sortMode);
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);
  const listMode = useListMode();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const searchTerms = useMemo(() => parseSearchTerms(deferredSearchText), [deferredSearchText]);

  const matches = allEntries.filter(
    (entry) =>
      (filter?.isMatch(entry.item) ?? true) &&
      searchTerms.every((term) => getNameKey(entry.searchText).includes(term)),
  );
  const entries = matches.filter((entry) => entry.isArchived === isArchiveOpen);

  async function changeSortMode(nextSortMode: SortMode): Promise<void> {
    const result = await saveLocalValue(repository, 'listSortModes', {
      ...sortModes,
      [itemType]: nextSortMode,
    });
    if (!result.ok) showSaveFailure(result.error);
    else if (nextSortMode === 'manual') listMode.setMode('reorder');
  }

  async function saveOrder(orderedIds: string[]): Promise<void> {
    const result = await reorderItems(repository, itemType, orderedIds);
    if (result.ok) return;
    showSaveFailure(result.error);
    listMode.finishEditing();
  }

  return {
    ...listMode,
    entries,
    selectedEntries: entries.filter((entry) => listMode.selectedIds.has(entry.id)),
    isEmpty: allEntries.length === 0,
    archivedCount: matches.filter((entry) => entry.isArchived).length,
    isArchiveOpen,
    setIsArchiveOpen,
    searchText,
    setSearchText,
    searchTerms,
    sortMode,
    changeSortMode,
    saveOrder,
  };
}
