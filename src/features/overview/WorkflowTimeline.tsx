import ChevronRight from 'lucide-react-native/icons/chevron-right';
import History from 'lucide-react-native/icons/history';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';
import { Card } from '../../ui/content/Card';
import { Icon, IconBadge } from '../../ui/content/Icon';
import { Text } from '../../ui/content/Text';
import { SELECTION_INDICATOR_SIZE, SelectionIndicator } from '../../ui/controls/SelectionIndicator';
import { Touchable } from '../../ui/controls/Touchable';
import { usePane } from '../../ui/layout/pane';
import { createStylesHook } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { useListNavigation } from '../common/listNavigation';
import type { Stage, StageState } from '../common/stages/stage';
import { StageThumbnail } from './StageThumbnail';

const MIN_PANE_WIDTH_FOR_THUMBNAIL = 350;

function StageMarker({ state }: { state: StageState }) {
  if (state === 'stale')
    return <IconBadge icon={History} tone="warning" size={SELECTION_INDICATOR_SIZE} />;
  if (state === 'skipped')
    return <IconBadge icon={Minus} tone="neutral" size={SELECTION_INDICATOR_SIZE} />;
  return (
    <SelectionIndicator
      kind={state === 'done' ? 'checkbox' : 'radio'}
      isChecked={state !== 'notStarted'}
    />
  );
}

function StageRow({ stage, isLast }: { stage: Stage; isLast: boolean }) {
  const styles = useStyles();
  const { width } = usePane();
  const { openDetail } = useListNavigation();
  const isInactive = stage.state === 'notStarted' || stage.state === 'skipped';
  return (
    <Touchable
      aria-label={`${stage.label}: ${stage.headline}, ${stage.warning ?? stage.detail}`}
      onPress={() => openDetail(stage.destination)}
      style={styles.row}
    >
      <View style={styles.markerColumn}>
        <StageMarker state={stage.state} />
        {!isLast && (
          <View style={[styles.connector, stage.state === 'done' && styles.doneConnector]} />
        )}
      </View>
      <View style={[styles.content, !isLast && styles.separated]}>
        <View style={styles.texts}>
          <Text variant="label" color={isInactive ? 'textSecondary' : 'accent'}>
            {stage.label}
          </Text>
          <Text
            variant="numberMedium"
            color={isInactive ? 'textSecondary' : 'textPrimary'}
            numberOfLines={2}
          >
            {stage.headline}
          </Text>
          <Text variant="subheadline" color={stage.warning ? 'warning' : 'textSecondary'}>
            {stage.warning ?? stage.detail}
          </Text>
        </View>
        {stage.thumbnail && width >= MIN_PANE_WIDTH_FOR_THUMBNAIL && (
          <StageThumbnail content={stage.thumbnail} />
        )}
        <Icon icon={ChevronRight} color="controlBorder" size={18} />
      </View>
    </Touchable>
  );
}

export function WorkflowTimeline({ stages }: { stages: readonly Stage[] }) {
  return (
    <Card style={{ paddingVertical: SPACING.xs }}>
      {stages.map((stage, index) => (
        <StageRow key={stage.label} stage={stage} isLast={index === stages.length - 1} />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: 14, paddingHorizontal: SPACING.lg },
  markerColumn: { alignItems: 'center', paddingTop: 14 },
  connector: {
    flex: 1,
    width: 2,
    marginTop: SPACING.xs,
    marginBottom: -10,
    backgroundColor: colors.separator,
  },
  doneConnector: { backgroundColor: colors.accent },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 17,
  },
  separated: { borderBottomWidth: 1, borderColor: colors.separator },
  texts: { flex: 1, gap: SPACING.xxs },
}));
