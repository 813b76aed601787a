import TestTube from 'lucide-react-native/icons/test-tube';
import { useQuery } from '../../../data/hooks';
import { type BatchDetail, getBatchDetail } from '../../../data/queries/batches';
import { summariseSamples } from '../../../domain/rna/quality';
import { Button } from '../../../ui/controls/Button';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { Screen } from '../../../ui/layout/Screen';
import { QueryScreen } from '../../common/QueryScreen';
import { type ScreenProps, useStackNavigation } from '../../common/routes';
import { BatchActionBar } from './BatchActionBar';
import { BatchHeader } from './BatchHeader';
import { BatchSummary } from './BatchSummary';
import { SampleTable } from './SampleTable';
import { useAddActions } from './useAddActions';

function EmptyBatch({ batchId }: { batchId: string }) {
  const { addActions } = useAddActions(batchId);
  return (
    <EmptyState
      icon={TestTube}
      title="No samples yet"
      message="Bring in the table from a NanoDrop, DeNovix or Qubit, or enter the samples yourself."
    >
      {addActions.map(({ label, icon, onPress }, index) => (
        <Button
          key={label}
          variant={index === 0 ? 'primary' : 'tonal'}
          label={label}
          icon={icon}
          onPress={onPress}
        />
      ))}
    </EmptyState>
  );
}

function BatchContent({ detail }: { detail: BatchDetail }) {
  const navigation = useStackNavigation();
  const { batch, samples } = detail;
  const summary = summariseSamples(samples);
  const isEmpty = samples.length === 0;
  return (
    <Screen
      surface="surface"
      header={<BatchHeader batch={batch} />}
      footer={
        !isEmpty && <BatchActionBar detail={detail} canStartRun={summary.quantifiedCount > 0} />
      }
    >
      {isEmpty ? (
        <EmptyBatch batchId={batch.id} />
      ) : (
        <SampleTable
          samples={samples}
          header={<BatchSummary detail={detail} summary={summary} />}
          onOpenSample={(sampleId) =>
            navigation.navigate('SampleEntry', { batchId: batch.id, sampleId })
          }
        />
      )}
    </Screen>
  );
}

export function BatchDetailScreen({ route }: ScreenProps<'BatchDetail'>) {
  const query = useQuery(getBatchDetail, route.params.batchId);
  return (
    <QueryScreen query={query} title="Batch" surface="surface">
      {(detail) => <BatchContent detail={detail} />}
    </QueryScreen>
  );
}
