import { View } from 'react-native';
import { useQuery } from '../../data/hooks';
import { listRecentExperiments } from '../../data/queries/experiments';
import type { RecordReader } from '../../data/storage/recordReader';
import { SectionHeader } from '../../ui/content/SectionHeader';
import { FLOATING_ACTION_CLEARANCE } from '../../ui/controls/FloatingActionButton';
import { Banner } from '../../ui/feedback/Banner';
import { SkeletonRows } from '../../ui/feedback/SkeletonRows';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { SPACING } from '../../ui/theme/tokens';
import { useListNavigation } from '../common/listNavigation';
import { LoadErrorState } from '../common/LoadErrorState';
import { SelectableRow } from '../common/managedList/SelectableRow';
import { ExperimentRow } from './ExperimentRow';
import { NextStepList } from '../common/stages/NextStepList';
import { listStages } from '../common/stages/listStages';
import type { NextStep } from '../common/stages/stage';

/** Each shown experiment loads its plates, so this bounds the work at start-up. */
const MAX_VISIBLE_EXPERIMENT_COUNT = 3;
const MAX_VISIBLE_STEP_COUNT = 3;

function getOverview(reader: RecordReader) {
  const allExperiments = listRecentExperiments(reader);
  const shownExperiments = allExperiments.slice(0, MAX_VISIBLE_EXPERIMENT_COUNT);
  const stepLists = shownExperiments.map(({ experiment }): NextStep[] =>
    listStages(reader, experiment.id)
      .flatMap((stage) => stage.nextSteps)
      .map((step) => ({
        ...step,
        detail: step.detail ? `${experiment.name} · ${step.detail}` : experiment.name,
      })),
  );
  const firstSteps = stepLists.flatMap((steps) => steps.slice(0, 1));
  const laterSteps = stepLists.flatMap((steps) => steps.slice(1));
  return {
    experimentCount: allExperiments.length,
    shownExperiments,
    nextSteps: [...firstSteps, ...laterSteps].slice(0, MAX_VISIBLE_STEP_COUNT),
  };
}

export function RecentExperiments() {
  const { openDetail, openItemIds, isListPane } = useListNavigation();
  const query = useQuery(getOverview);
  if (query.status === 'loading') {
    return (
      <View style={{ flex: 1 }}>
        <SkeletonRows />
      </View>
    );
  }
  if (query.status === 'error') {
    return (
      <View style={{ flex: 1, paddingBottom: FLOATING_ACTION_CLEARANCE }}>
        <LoadErrorState error={query.error} onRetry={query.retry} />
      </View>
    );
  }
  const { experimentCount, shownExperiments, nextSteps } = query.value;
  const listAction = {
    label:
      experimentCount > MAX_VISIBLE_EXPERIMENT_COUNT ? `See all ${experimentCount}` : 'See all',
    onPress: () => openDetail({ name: 'ExperimentList', params: undefined }),
  };
  return (
    <ScrollContent style={{ paddingBottom: FLOATING_ACTION_CLEARANCE }}>
      <NextStepList title="Next steps" steps={nextSteps} />
      <SectionHeader title="Experiments" action={listAction} />
      {experimentCount === 0 && (
        <Banner
          tone="neutral"
          title="All experiments are archived"
          message="Tap See all to find them."
        />
      )}
      <View style={isListPane && { marginHorizontal: -SPACING.sm }}>
        {shownExperiments.map(({ experiment, activityTimeMs }, index) => (
          <SelectableRow
            key={experiment.id}
            isFirst={index === 0}
            isLast={index === shownExperiments.length - 1}
            isSelected={openItemIds.includes(experiment.id)}
            onPress={() =>
              openDetail({ name: 'ExperimentHome', params: { experimentId: experiment.id } })
            }
          >
            <ExperimentRow experiment={experiment} timeMs={activityTimeMs} />
          </SelectableRow>
        ))}
      </View>
    </ScrollContent>
  );
}
