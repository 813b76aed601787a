import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useQuery } from '../../data/hooks';
import { getBatchSummary } from '../../data/queries/batches';
import type { ListEntry } from '../../data/queries/listEntries';
import type { RnaBatch } from '../../data/records/rnaRecords';
import { formatDate } from '../../domain/dates';
import { formatCount } from '../../domain/formatNumber';
import { useServices } from '../../services/Services';
import { ManagedList } from '../common/managedList/ManagedList';
import { ManagedRow } from '../common/managedList/ManagedRow';
import { useListNavigation } from '../common/listNavigation';
import type { ScreenProps } from '../common/routes';

function BatchRow({ entry }: { entry: ListEntry<RnaBatch> }) {
  const { clock } = useServices();
  const query = useQuery(getBatchSummary, entry.id);
  const summary = query.status === 'ready' ? query.value : null;
  const countText = summary ? `${formatCount(summary.sampleCount, 'sample')} · ` : '';
  const checkCount = summary?.checkCount ?? 0;
  return (
    <ManagedRow
      title={entry.name}
      titleDetail={formatDate(entry.date, clock.getTimeMs())}
      subtitle={countText + entry.experimentName}
      subtitleBadge={
        checkCount > 0
          ? { label: `${checkCount} to check`, tone: 'warning', icon: TriangleAlert }
          : null
      }
    />
  );
}

/** Lists the batches of one experiment, or of all experiments without `experimentId`. */
export function BatchList({ experimentId }: { experimentId?: string }) {
  const { openDetail } = useListNavigation();
  return (
    <ManagedList
      itemType="rnaBatch"
      title="RNA"
      experimentId={experimentId}
      RowContent={BatchRow}
      getDestination={(batch) => ({ name: 'BatchDetail', params: { batchId: batch.id } })}
      createAction={{
        label: 'New batch',
        onPress: () => openDetail({ name: 'NewBatch', params: { experimentId } }),
      }}
      emptyState={{
        title: 'No batches yet',
        message: 'A batch holds the samples of one extraction, with their yield and quality.',
      }}
    />
  );
}

export function ExperimentBatchesScreen({ route }: ScreenProps<'ExperimentBatches'>) {
  return <BatchList experimentId={route.params.experimentId} />;
}
