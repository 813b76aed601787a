import ChartColumn from 'lucide-react-native/icons/chart-column';
import Dna from 'lucide-react-native/icons/dna';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Grip from 'lucide-react-native/icons/grip';
import Library from 'lucide-react-native/icons/library';
import TestTube from 'lucide-react-native/icons/test-tube';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../data/hooks';
import { TRASH_RETENTION_DAYS } from '../../data/queries/trash';
import type { TrashEntry } from '../../data/records/listRecords';
import { clampValue } from '../../domain/clampValue';
import { MS_PER_DAY } from '../../domain/dates';
import { formatCount } from '../../domain/formatNumber';
import { useServices } from '../../services/Services';
import { Icon } from '../../ui/content/Icon';
import { ProgressBar } from '../../ui/content/ProgressBar';
import { Text } from '../../ui/content/Text';
import { Button } from '../../ui/controls/Button';
import { SelectionIndicator } from '../../ui/controls/SelectionIndicator';
import { Touchable } from '../../ui/controls/Touchable';
import { usePane } from '../../ui/layout/pane';
import { Row } from '../../ui/layout/Row';
import { SPACING } from '../../ui/theme/tokens';
import { getTrashRow } from './getTrashRow';

type TrashRowProps = {
  entry: TrashEntry;
  /** `null` unless the list is in selection mode. */
  isSelected: boolean | null;
  onToggle: () => void;
  onRestore: (name: string) => Promise<void>;
};

const WARNING_DAY_COUNT = 3;
const MIN_PANE_WIDTH_FOR_ICON = 350;

const TYPE_ICONS = {
  experiment: FlaskConical,
  rnaBatch: TestTube,
  rnaSample: TestTube,
  rtRun: Dna,
  plate: Grip,
  resultImport: FileChartColumn,
  analysisPlan: ChartColumn,
  analysisResult: ChartColumn,
  primerTemplate: Library,
  rtTemplate: Library,
  qpcrTemplate: Library,
};

function RemainingDays({ purgeTimeMs }: { purgeTimeMs: number }) {
  const remainingMs = purgeTimeMs - useServices().clock.getTimeMs();
  const dayCount = clampValue(Math.ceil(remainingMs / MS_PER_DAY), 0, TRASH_RETENTION_DAYS);
  const isExpiring = dayCount <= WARNING_DAY_COUNT;
  return (
    <Row isWrapping>
      <View aria-hidden style={styles.bar}>
        <ProgressBar
          accessibilityLabel="Time left"
          fraction={dayCount / TRASH_RETENTION_DAYS}
          color={isExpiring ? 'warningIndicator' : 'textSecondary'}
        />
      </View>
      <Text
        variant="unit"
        color={isExpiring ? 'warning' : 'textPrimary'}
      >{`${formatCount(dayCount, 'day')} left`}</Text>
    </Row>
  );
}

export function TrashRow({ entry, isSelected, onToggle, onRestore }: TrashRowProps) {
  const hasIcon = usePane().width >= MIN_PANE_WIDTH_FOR_ICON;
  const query = useQuery(getTrashRow, entry);
  const row = query.status === 'ready' ? query.value : null;
  const name = row?.name ?? 'Deleted item';
  const texts = (
    <View style={styles.texts}>
      <Text variant="headline" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="subheadline" color="textSecondary" numberOfLines={2}>
        {row?.description}
      </Text>
      {row?.experimentName !== undefined && (
        <Text variant="subheadline" color="textSecondary" numberOfLines={1}>
          {row.experimentName}
        </Text>
      )}
      {row && <RemainingDays purgeTimeMs={row.purgeTimeMs} />}
    </View>
  );
  if (isSelected !== null) {
    return (
      <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle} style={styles.row}>
        <SelectionIndicator isChecked={isSelected} />
        {texts}
      </Touchable>
    );
  }
  return (
    <View style={styles.row}>
      {hasIcon && <Icon icon={TYPE_ICONS[entry.itemType]} color="textSecondary" />}
      {texts}
      <Button
        variant="tonal"
        isCompact
        label="Restore"
        accessibilityLabel={`Restore ${name}`}
        onPress={() => onRestore(name)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 96,
    padding: SPACING.lg,
  },
  texts: { flex: 1, gap: SPACING.xxs },
  bar: { width: 44 },
});
