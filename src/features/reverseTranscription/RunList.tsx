import Library from 'lucide-react-native/icons/library';
import { useQuery } from '../../data/hooks';
import type { ListEntry } from '../../data/queries/listEntries';
import { getRunSummary, type RunSummary } from '../../data/queries/runSummary';
import type { RtRun } from '../../data/records/rtRecords';
import { formatRelativeDate } from '../../domain/dates';
import { formatCount, formatTrimmed } from '../../domain/formatNumber';
import { formatRunChanges } from '../../domain/reverseTranscription/runChanges';
import { useServices } from '../../services/Services';
import { Span } from '../../ui/content/Text';
import { IconButton } from '../../ui/controls/IconButton';
import { useListNavigation } from '../common/listNavigation';
import { ManagedList } from '../common/managedList/ManagedList';
import { ManagedRow } from '../common/managedList/ManagedRow';
import type { ScreenProps } from '../common/routes';
import { RUN_STATUS_BADGES } from '../common/runStatus';

function Quantity({ value, suffix }: { value: string; suffix: string }) {
  return (
    <>
      <Span color="textPrimary" weight="600">
        {value}
      </Span>
      {` ${suffix}`}
    </>
  );
}

function RunDetail({ summary }: { summary: RunSummary }) {
  switch (summary.status) {
    case 'draft':
      return summary.run.rnaInputNg === null ? 'No target yet' : 'No samples yet';
    case 'calculated':
      if (summary.cellCount === 0) return `${formatCount(summary.errorRowCount, 'sample')} to fix`;
      return (
        <Quantity value={String(summary.addedCellCount)} suffix={`of ${summary.cellCount} added`} />
      );
    case 'confirmed':
      return <Quantity value={`${formatTrimmed(summary.cdnaVolumeUl)} µL`} suffix="cDNA" />;
    case 'stale':
      return formatRunChanges(summary.changes.slice(0, 1));
  }
}

function RunRow({ entry }: { entry: ListEntry<RtRun> }) {
  const { clock } = useServices();
  const query = useQuery(getRunSummary, entry.id);
  const summary = query.status === 'ready' ? query.value : null;
  return (
    <ManagedRow
      title={entry.name}
      subtitle={[entry.experimentName, ...(summary?.batchNames ?? [])].join(' · ')}
      titleDetail={formatRelativeDate(entry.createdAt, clock.getTimeMs())}
      badges={summary ? [RUN_STATUS_BADGES[summary.status]] : []}
      detail={summary && <RunDetail summary={summary} />}
    />
  );
}

/** The RT tab, or the runs of one experiment. */
export function RunList({ experimentId }: { experimentId?: string }) {
  const { openDetail } = useListNavigation();
  return (
    <ManagedList
      itemType="rtRun"
      title={experimentId ? 'RT runs' : 'RT'}
      experimentId={experimentId}
      RowContent={RunRow}
      getDestination={(run) => ({ name: 'RtRun', params: { runId: run.id } })}
      createAction={{
        label: 'New RT run',
        onPress: () => openDetail({ name: 'NewRtRun', params: { experimentId } }),
      }}
      emptyState={{
        title: 'No RT runs yet',
        message: 'Choose samples and a target amount of RNA to get every volume to pipette.',
      }}
      headerAction={
        <IconButton
          icon={Library}
          accessibilityLabel="Templates"
          onPress={() => openDetail({ name: 'Templates', params: undefined })}
        />
      }
    />
  );
}

export function ExperimentRunsScreen({ route }: ScreenProps<'ExperimentRuns'>) {
  return <RunList experimentId={route.params.experimentId} />;
}
