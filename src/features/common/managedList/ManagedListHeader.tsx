import type { ReactNode } from 'react';
import { useCatalogQuery } from '../../../data/hooks';
import { getExperiment } from '../../../data/queries/experiments';
import { TextButton } from '../../../ui/controls/TextButton';
import { LargeTitleHeader } from '../../../ui/layout/LargeTitleHeader';
import { usePane } from '../../../ui/layout/pane';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import type { ManagedListState } from './useManagedList';

type ManagedListHeaderProps = {
  list: ManagedListState;
  title: string;
  experimentId?: string;
  headerAction?: ReactNode;
};

function getHeaderContent({ list, title, headerAction }: ManagedListHeaderProps) {
  const doneButton = <TextButton label="Done" onPress={list.finishEditing} />;
  if (list.mode === 'reorder') return { title: 'Reorder', actions: doneButton };
  if (list.mode === 'select') {
    const isAllSelected = list.selectedEntries.length === list.entries.length;
    const toggleAllEntries = () =>
      list.setSelectedIds(new Set(isAllSelected ? [] : list.entries.map((entry) => entry.id)));
    const actions = (
      <>
        <TextButton label={isAllSelected ? 'None' : 'All'} onPress={toggleAllEntries} />
        {doneButton}
      </>
    );
    return { title: `${list.selectedEntries.length} selected`, actions };
  }
  const actions = (
    <>
      {!list.isArchiveOpen && headerAction}
      {!list.isEmpty && (
        <TextButton
          label="Select"
          isDisabled={list.entries.length === 0}
          onPress={() => list.setMode('select')}
        />
      )}
    </>
  );
  return { title: list.isArchiveOpen ? 'Archived' : title, actions };
}

export function ManagedListHeader(props: ManagedListHeaderProps) {
  const { list, experimentId = '' } = props;
  const { goBack, isListPane } = usePane();
  const experiment = useCatalogQuery(getExperiment, experimentId);
  const content = getHeaderContent(props);
  if (list.isArchiveOpen && list.mode === 'browse')
    return <ScreenHeader {...content} onBack={() => list.setIsArchiveOpen(false)} />;
  const hasLargeTitle = goBack === null && (list.mode === 'browse' || !isListPane);
  return hasLargeTitle ? (
    <LargeTitleHeader {...content} />
  ) : (
    <ScreenHeader {...content} subtitle={experiment?.name} />
  );
}
