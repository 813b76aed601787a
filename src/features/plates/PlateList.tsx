import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import FileInput from 'lucide-react-native/icons/file-input';
import { useQuery } from '../../data/hooks';
import type { ListEntry } from '../../data/queries/listEntries';
import { getPlateSummary, type PlateStatus } from '../../data/queries/plates';
import type { Plate } from '../../data/records/plateRecords';
import { listDistinctNames } from '../../domain/names';
import { countWells } from '../../domain/plates/wellText';
import type { StatusBadgeProps } from '../../ui/content/StatusBadge';
import { Span } from '../../ui/content/Text';
import { IconButton } from '../../ui/controls/IconButton';
import { LayoutThumbnail } from '../../ui/plate/PlateThumbnail';
import { useListNavigation } from '../common/listNavigation';
import { ManagedList } from '../common/managedList/ManagedList';
import { ManagedRow, useThumbnailWidth } from '../common/managedList/ManagedRow';
import type { ScreenProps } from '../common/routes';

const STATUS_BADGES: Record<PlateStatus, StatusBadgeProps> = {
  notPlated: { label: 'Not plated', tone: 'neutral', icon: CircleDashed },
  plated: { label: 'Plated', tone: 'neutral', icon: Check },
  imported: { label: 'Imported', tone: 'accent', icon: Check },
};
const LOAD_ERROR_BADGE: StatusBadgeProps = {
  label: 'Couldn’t load',
  tone: 'error',
  icon: CircleAlert,
};

type PlateRowProps = { entry: ListEntry<Plate>; isInExperiment?: boolean };

function PlateRow({ entry, isInExperiment = false }: PlateRowProps) {
  const summary = useQuery(getPlateSummary, entry.id, entry.item.experimentId);
  const { isListPane } = useListNavigation();
  const width = useThumbnailWidth();
  if (summary.status !== 'ready') {
    return (
      <ManagedRow
        title={entry.name}
        subtitle={isInExperiment ? '' : entry.experimentName}
        thumbnail={<LayoutThumbnail format={96} wells={[]} width={width} />}
        badges={summary.status === 'error' ? [LOAD_ERROR_BADGE] : []}
      />
    );
  }
  const { layout, status } = summary.value;
  const badge = STATUS_BADGES[status];
  const wellCount = countWells(layout.wells);
  const geneNames = listDistinctNames(new Set(layout.wells.map((well) => well.geneName)));
  return (
    <ManagedRow
      title={entry.name}
      subtitle={isInExperiment ? geneNames.join(', ') || 'No genes yet' : entry.experimentName}
      thumbnail={<LayoutThumbnail format={layout.format} wells={layout.wells} width={width} />}
      badges={[
        isListPane ? { ...badge, label: `${badge.label} · ${wellCount}/${layout.format}` } : badge,
      ]}
      detail={
        <>
          <Span color="textPrimary" weight="600">
            {wellCount}
          </Span>
          {` / ${layout.format}`}
        </>
      }
    />
  );
}

/** Within one experiment, the gene names distinguish the plates. */
function ExperimentPlateRow({ entry }: PlateRowProps) {
  return <PlateRow entry={entry} isInExperiment />;
}

/** Lists the plates of one experiment, or of all if `experimentId` is omitted. */
export function PlateList({ experimentId }: { experimentId?: string }) {
  const { openDetail } = useListNavigation();
  return (
    <ManagedList
      itemType="plate"
      title="Plates"
      experimentId={experimentId}
      RowContent={experimentId ? ExperimentPlateRow : PlateRow}
      getDestination={(plate) => ({ name: 'PlateEditor', params: { plateId: plate.id } })}
      createAction={{
        label: 'New plate',
        onPress: () => openDetail({ name: 'NewPlate', params: { experimentId } }),
      }}
      emptyState={{
        title: 'No plates yet',
        message: 'Name your samples and genes, and get a layout with its mixes.',
      }}
      headerAction={
        <IconButton
          icon={FileInput}
          accessibilityLabel="Import a layout"
          onPress={() => openDetail({ name: 'LayoutImport', params: { experimentId } })}
        />
      }
    />
  );
}

export function ExperimentPlatesScreen({ route }: ScreenProps<'ExperimentPlates'>) {
  return <PlateList experimentId={route.params.experimentId} />;
}
