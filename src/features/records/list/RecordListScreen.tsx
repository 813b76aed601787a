import FileInput from 'lucide-react-native/icons/file-input';
import { useState } from 'react';
import { useCatalogQuery } from '../../../data/hooks';
import { type ImportedPlate, listImportedPlates } from '../../../data/queries/importDetails';
import type { ResultImport } from '../../../data/records/importRecords';
import { useListNavigation } from '../../common/listNavigation';
import { ManagedList } from '../../common/managedList/ManagedList';
import type { ScreenProps } from '../../common/routes';
import { type RecordFilter, RecordFilterBar } from './RecordFilterBar';
import { RecordRow } from './RecordRow';

const NO_FILTER: RecordFilter = { plateId: null, status: 'all' };

function createFilterPredicate(
  { plateId, status }: RecordFilter,
  plates: readonly ImportedPlate[],
) {
  const activeImportIds = new Set(plates.map((plate) => plate.activeImportId));
  return (resultImport: ResultImport) => {
    const importStatus = activeImportIds.has(resultImport.id) ? 'imported' : 'replaced';
    return (
      (plateId === null || plateId === resultImport.plateId) &&
      (status === 'all' || status === importStatus)
    );
  };
}

/** Without `experimentId`, lists the imports of every experiment. */
export function RecordListScreen({ experimentId }: { experimentId?: string }) {
  const { openDetail } = useListNavigation();
  const plates = useCatalogQuery(listImportedPlates, experimentId ?? null);
  const [filter, setFilter] = useState(NO_FILTER);
  // The chosen plate can be deleted while its filter is set.
  const plateId = plates.find((plate) => plate.plateId === filter.plateId)?.plateId ?? null;
  const listFilter = {
    isMatch: createFilterPredicate({ ...filter, plateId }, plates),
    onClear: () => setFilter(NO_FILTER),
  };
  return (
    <ManagedList
      itemType="resultImport"
      title="Records"
      experimentId={experimentId}
      RowContent={RecordRow}
      getDestination={({ id }) => ({ name: 'RecordDetail', params: { importId: id } })}
      createAction={{
        label: 'Import results',
        icon: FileInput,
        onPress: () => openDetail({ name: 'ResultImport', params: { experimentId } }),
      }}
      emptyState={{
        title: 'No results yet',
        message: 'Open the file exactly as your instrument wrote it. You don’t need a plate first.',
      }}
      filterBar={<RecordFilterBar plates={plates} filter={filter} onChange={setFilter} />}
      filter={plateId !== null || filter.status !== 'all' ? listFilter : undefined}
    />
  );
}

export function ExperimentRecordsScreen({ route }: ScreenProps<'ExperimentRecords'>) {
  return <RecordListScreen experimentId={route.params.experimentId} />;
}
