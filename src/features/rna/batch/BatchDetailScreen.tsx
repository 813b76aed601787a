import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import TestTube from 'lucide-react-native/icons/test-tube';
import { useState } from 'react';
import { useQuery } from '../../../data/hooks';
import { type BatchDetail, getBatchDetail } from '../../../data/queries/batches';
import type { RnaBatch } from '../../../data/records/rnaRecords';
import { summariseSamples } from '../../../domain/rna/quality';
import { Text } from '../../../ui/content/Text';
import { Button } from '../../../ui/controls/Button';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { BottomActionBar } from '../../../ui/layout/BottomActionBar';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { type MenuAction, MenuSheet } from '../../../ui/sheets/MenuSheet';
import { QueryScreen } from '../../common/QueryScreen';
import { type ScreenProps, useStackNavigation } from '../../common/routes';
import { BatchHeader } from './BatchHeader';
import { BatchSummary } from './BatchSummary';
import { SampleTable } from './SampleTable';

function useAddActions(batchId: string): MenuAction[] {
  const navigation = useStackNavigation();
  return [
    {
      label: 'Import or paste a table',
      description: 'From a NanoDrop, DeNovix or Qubit',
      icon: ClipboardPaste,
      onPress: () => navigation.navigate('ConcentrationImport', { batchId }),
    },
    {
      label: 'Add many samples',
      description: 'Groups × replicates, with shared volumes',
      icon: ListPlus,
      onPress: () => navigation.navigate('AddSamples', { batchId }),
    },
    {
      label: 'Add one sample',
      description: 'Type its values, then go on to the next',
      icon: Plus,
      onPress: () => navigation.navigate('SampleEntry', { batchId }),
    },
  ];
}

function EmptyBatch({ batchId }: { batchId: string }) {
  const addActions = useAddActions(batchId);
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

function BatchActionBar({ batch, canStartRun }: { batch: RnaBatch; canStartRun: boolean }) {
  const navigation = useStackNavigation();
  const addActions = useAddActions(batch.id);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <BottomActionBar>
      {!canStartRun && (
        <Text variant="footnote" color="textSecondary" align="center">
          An RT run needs a concentration and a usable volume.
        </Text>
      )}
      <Row align="stretch">
        <Button
          flex={2}
          variant="secondary"
          icon={Plus}
          label="Samples"
          accessibilityLabel="Add samples"
          onPress={() => setIsAdding(true)}
        />
        <Button
          flex={3}
          label="Start RT run"
          isDisabled={!canStartRun}
          onPress={() =>
            navigation.navigate('NewRtRun', { experimentId: batch.experimentId, batchId: batch.id })
          }
        />
      </Row>
      {isAdding && (
        <MenuSheet title="Add samples" actions={addActions} onClose={() => setIsAdding(false)} />
      )}
    </BottomActionBar>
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
        !isEmpty && <BatchActionBar batch={batch} canStartRun={summary.quantifiedCount > 0} />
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
