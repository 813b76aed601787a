import Plus from 'lucide-react-native/icons/plus';
import { type ComponentType, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { ListItemType } from '../../../data/commands/listItemFields';
import type { ListEntry } from '../../../data/queries/listEntries';
import type { RecordOf } from '../../../data/records/recordSchemas';
import { SearchTermsContext } from '../../../ui/content/HighlightedText';
import { ReorderList } from '../../../ui/content/ReorderList';
import { VirtualList } from '../../../ui/content/VirtualList';
import { Button, type ButtonProps } from '../../../ui/controls/Button';
import { FloatingActionButton } from '../../../ui/controls/FloatingActionButton';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { SearchField } from '../../../ui/fields/SearchField';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { SIZE, SPACING } from '../../../ui/theme/tokens';
import { ITEM_NOUNS } from '../itemNouns';
import { useListNavigation } from '../listNavigation';
import type { Destination } from '../routes';
import { useItemActions } from '../useItemActions';
import { ManagedListEffects } from './ManagedListEffects';
import { ManagedListFooter } from './ManagedListFooter';
import { ManagedListHeader } from './ManagedListHeader';
import { SelectableRow } from './SelectableRow';
import { SelectionToolbar } from './SelectionToolbar';
import { SortButton } from './SortButton';
import { type ListSource, useManagedList } from './useManagedList';

type ManagedListProps<Type extends ListItemType> = ListSource<Type> & {
  title: string;
  /** Renders a `ManagedRow`. It may load the item's scopes with `useQuery`. */
  RowContent: ComponentType<{ entry: ListEntry<RecordOf<Type>> }>;
  getDestination: (item: RecordOf<Type>) => Destination;
  createAction: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
  emptyState: { title: string; message: string };
  /** One `IconButton`, shown before Select. */
  headerAction?: ReactNode;
  /** Shown below the search field, without margins. */
  filterBar?: ReactNode;
};

type ListBodyProps<Type extends ListItemType> = ManagedListProps<Type> & {
  list: ReturnType<typeof useManagedList<Type>>;
};

const ESTIMATED_ROW_HEIGHT = 96;

/** Keeps a change of the selection or the search from re-rendering every row's content. */
function MemoizedRowContent<Type extends ListItemType>({
  RowContent,
  entry,
}: Pick<ManagedListProps<Type>, 'RowContent'> & { entry: ListEntry<RecordOf<Type>> }) {
  return useMemo(() => <RowContent entry={entry} />, [RowContent, entry]);
}

function ListRows<Type extends ListItemType>({
  list,
  RowContent,
  getDestination,
  filter,
}: ListBodyProps<Type>) {
  const { openDetail, openItemIds, isListPane } = useListNavigation();
  const isSelecting = list.mode === 'select';
  const sideMargin = isListPane ? SPACING.sm : SIZE.screenMargin;
  return (
    <SearchTermsContext value={list.searchTerms}>
      <VirtualList
        data={list.entries}
        extraData={[list, openItemIds]}
        keyExtractor={(entry) => entry.id}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        contentContainerStyle={{ paddingLeft: sideMargin, paddingRight: sideMargin }}
        ListFooterComponent={<ManagedListFooter list={list} onClearFilter={filter?.onClear} />}
        renderItem={({ item: entry, index }) => (
          <SelectableRow
            isFirst={index === 0}
            isLast={index === list.entries.length - 1}
            isSelecting={isSelecting}
            isSelected={
              isSelecting ? list.selectedIds.has(entry.id) : openItemIds.includes(entry.id)
            }
            onPress={() =>
              isSelecting ? list.toggleSelection(entry.id) : openDetail(getDestination(entry.item))
            }
            onLongPress={() => list.toggleSelection(entry.id)}
          >
            <MemoizedRowContent RowContent={RowContent} entry={entry} />
          </SelectableRow>
        )}
      />
    </SearchTermsContext>
  );
}

function ListBody<Type extends ListItemType>(props: ListBodyProps<Type>) {
  const { list, itemType, emptyState, createAction, filterBar } = props;
  if (list.isEmpty) {
    return (
      <EmptyState {...emptyState}>
        <Button icon={Plus} {...createAction} />
      </EmptyState>
    );
  }
  if (list.mode === 'reorder') {
    const items = list.entries.map(({ id, name, experimentName }) => ({
      id,
      title: name,
      subtitle: experimentName,
    }));
    return <ReorderList items={items} onReorder={list.saveOrder} />;
  }
  return (
    <>
      <Row style={styles.searchRow}>
        <SearchField
          flex={1}
          placeholder={`Search ${ITEM_NOUNS[itemType].plural}`}
          value={list.searchText}
          onChangeText={list.setSearchText}
        />
        <SortButton sortMode={list.sortMode} onChange={list.changeSortMode} />
      </Row>
      {filterBar}
      <ListRows {...props} />
    </>
  );
}

/** A whole list screen with search, sorting, an archive and bulk actions. */
export function ManagedList<Type extends ListItemType>(props: ManagedListProps<Type>) {
  const list = useManagedList(props);
  const { closeItems } = useListNavigation();
  const selectedItems = list.selectedEntries.map(({ item, isArchived }) => ({
    ...item,
    isArchived,
  }));
  const { itemActions, itemSheets } = useItemActions(props.itemType, selectedItems, {
    onChanged: list.finishEditing,
    onDeleted() {
      closeItems?.(selectedItems.map((item) => item.id));
      list.finishEditing();
    },
  });
  const canCreate = list.mode === 'browse' && !list.isEmpty && !list.isArchiveOpen;
  return (
    <Screen
      header={<ManagedListHeader {...props} list={list} />}
      footer={
        list.mode === 'select' && (
          <SelectionToolbar actions={itemActions} hasSelection={selectedItems.length > 0} />
        )
      }
      floatingAction={canCreate && <FloatingActionButton {...props.createAction} />}
    >
      <ListBody {...props} list={list} />
      <ManagedListEffects list={list} />
      {itemSheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    paddingHorizontal: SIZE.screenMargin,
    paddingTop: SPACING.xxs,
    paddingBottom: SPACING.md,
  },
});
