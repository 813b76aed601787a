import { useCatalogQuery, useQuery } from '../../data/hooks';
import { listBatches, listPlates } from '../../data/queries/catalog';
import type { Experiment } from '../../data/records/experimentRecords';
import type { RecordReader } from '../../data/storage/recordReader';
import { formatRelativeDate } from '../../domain/dates';
import { formatCount } from '../../domain/formatNumber';
import { useServices } from '../../services/Services';
import { ManagedRow } from '../common/managedList/ManagedRow';
import { listStages } from '../common/stages/listStages';
import { WorkflowProgress } from './WorkflowProgress';

function formatItemCounts(reader: RecordReader, experimentId: string): string {
  const batchCount = listBatches(reader, experimentId).length;
  const plateCount = listPlates(reader, experimentId).length;
  const batchText = batchCount === 0 ? 'No batches' : formatCount(batchCount, 'batch', 'batches');
  return `${batchText} · ${plateCount === 0 ? 'no plates' : formatCount(plateCount, 'plate')}`;
}

export function ExperimentRow({ experiment, timeMs }: { experiment: Experiment; timeMs: number }) {
  const { clock } = useServices();
  const countsText = useCatalogQuery(formatItemCounts, experiment.id);
  const stages = useQuery(listStages, experiment.id);
  return (
    <ManagedRow
      title={experiment.name}
      titleDetail={formatRelativeDate(timeMs, clock.getTimeMs())}
      subtitle={experiment.isSimulated ? `Simulated · ${countsText}` : countsText}
    >
      <WorkflowProgress stages={stages.status === 'ready' ? stages.value : []} />
    </ManagedRow>
  );
}
