import ArchiveIcon from 'lucide-react-native/icons/archive';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import Droplets from 'lucide-react-native/icons/droplets';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Table from 'lucide-react-native/icons/table';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../data/hooks';
import { getExperiment } from '../../data/queries/experiments';
import { listGroupNames } from '../../data/queries/samples';
import type { Experiment } from '../../data/records/experimentRecords';
import type { RecordReader } from '../../data/storage/recordReader';
import { formatDate, getCalendarDate } from '../../domain/dates';
import { formatCount } from '../../domain/formatNumber';
import { useServices } from '../../services/Services';
import { ListRow } from '../../ui/content/ListRow';
import { ListSection } from '../../ui/content/ListSection';
import { StatusBadge } from '../../ui/content/StatusBadge';
import { Text } from '../../ui/content/Text';
import { Button } from '../../ui/controls/Button';
import { BottomActionBar } from '../../ui/layout/BottomActionBar';
import { DeferredContent } from '../../ui/layout/DeferredContent';
import { usePane } from '../../ui/layout/pane';
import { Row } from '../../ui/layout/Row';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { SIZE, SPACING } from '../../ui/theme/tokens';
import { useListNavigation } from '../common/listNavigation';
import { QueryScreen } from '../common/QueryScreen';
import { type ScreenProps, useStackNavigation } from '../common/routes';
import { ExperimentActions } from './ExperimentActions';
import { NextStepList } from '../common/stages/NextStepList';
import { NotesRow } from './NotesRow';
import { listStages } from '../common/stages/listStages';
import type { Stage } from '../common/stages/stage';
import { WorkflowTimeline } from './WorkflowTimeline';

type ExperimentHome = { experiment: Experiment; groupNames: string[]; stages: Stage[] };

function getExperimentHome(reader: RecordReader, experimentId: string): ExperimentHome | null {
  const experiment = getExperiment(reader, experimentId);
  return (
    experiment && {
      experiment,
      stages: listStages(reader, experimentId),
      groupNames: listGroupNames(reader, experimentId),
    }
  );
}

function formatGroups(groupNames: readonly string[]): string {
  if (groupNames.length === 0) return 'No groups yet';
  return groupNames.length === 2
    ? groupNames.join(' vs ')
    : formatCount(groupNames.length, 'group');
}

function formatSubtitle({ experiment, groupNames }: ExperimentHome, nowMs: number): string {
  const startDateText = formatDate(getCalendarDate(experiment.createdAt), nowMs);
  return `${formatGroups(groupNames)} · started ${startDateText}`;
}

function ExperimentBadges({ experiment }: { experiment: Experiment }) {
  return (
    <>
      {experiment.isSimulated && (
        <StatusBadge tone="neutral" icon={FlaskConical} label="Simulated data" />
      )}
      {experiment.isArchived && <StatusBadge tone="neutral" icon={ArchiveIcon} label="Archived" />}
    </>
  );
}

/** The title of a narrow pane, whose header cannot fit it. */
function ExperimentTitle({ experiment, subtitle }: { experiment: Experiment; subtitle: string }) {
  return (
    <View style={styles.titles}>
      <Text variant="largeTitle" role="heading" style={styles.name}>
        {experiment.name}
      </Text>
      <Row isWrapping>
        <Text variant="subheadline" color="textSecondary" style={styles.subtitle}>
          {subtitle}
        </Text>
        <ExperimentBadges experiment={experiment} />
      </Row>
    </View>
  );
}

function ExperimentLinks({ experiment, groupNames }: ExperimentHome) {
  const navigation = useStackNavigation();
  const params = { experimentId: experiment.id };
  return (
    <ListSection leadingWidth={SIZE.icon}>
      <ListRow
        icon={Table}
        title="Design table"
        value={formatGroups(groupNames)}
        onPress={() => navigation.navigate('DesignTable', params)}
      />
      <ListRow
        icon={Droplets}
        title="cDNA stock and demand"
        onPress={() => navigation.navigate('CdnaDemand', params)}
      />
      <ListRow
        icon={ChartScatter}
        title="Standard curves"
        onPress={() => navigation.navigate('StandardCurves', params)}
      />
      <NotesRow experiment={experiment} />
    </ListSection>
  );
}

function findResultAction(stages: readonly Stage[]) {
  const analysisStage = stages.at(-1);
  if (!analysisStage || analysisStage.state === 'notStarted') return null;
  return { title: 'Open the result', destination: analysisStage.destination };
}

function ExperimentHomeContent(home: ExperimentHome) {
  const { experiment, stages } = home;
  const { isWide } = usePane();
  const { openDetail } = useListNavigation();
  const subtitle = formatSubtitle(home, useServices().clock.getTimeMs());
  const [firstStep, ...laterSteps] = stages.flatMap((stage) => stage.nextSteps);
  const primaryAction = firstStep ?? findResultAction(stages);

  const header = (
    <ScreenHeader
      title={isWide && experiment.name}
      subtitle={isWide && subtitle}
      hasWideActions={isWide}
      actions={
        <>
          {isWide && (
            <Row>
              <ExperimentBadges experiment={experiment} />
            </Row>
          )}
          <ExperimentActions experiment={experiment} />
        </>
      }
    />
  );
  const footer = primaryAction && (
    <BottomActionBar>
      <Button
        label={primaryAction.title}
        onPress={() => openDetail(primaryAction.destination)}
        style={isWide && styles.wideButton}
      />
    </BottomActionBar>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        {!isWide && <ExperimentTitle experiment={experiment} subtitle={subtitle} />}
        <WorkflowTimeline stages={stages} />
        <DeferredContent>
          <NextStepList title="Also open" steps={laterSteps} />
          <ExperimentLinks {...home} />
        </DeferredContent>
      </ScrollContent>
    </Screen>
  );
}

export function ExperimentHomeScreen({ route }: ScreenProps<'ExperimentHome'>) {
  return (
    <QueryScreen query={useQuery(getExperimentHome, route.params.experimentId)} title="Experiment">
      {(home) => <ExperimentHomeContent {...home} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: SPACING.xxs, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  name: { fontSize: 28, lineHeight: 34 },
  subtitle: { flexShrink: 1 },
  wideButton: { alignSelf: 'flex-end', minWidth: 320, maxWidth: '100%' },
});
