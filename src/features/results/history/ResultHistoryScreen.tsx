import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../../data/hooks';
import { getResultHistory, type ResultHistory } from '../../../data/queries/savedResults';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { Button } from '../../../ui/controls/Button';
import {
  FLOATING_ACTION_CLEARANCE,
  FloatingActionButton,
} from '../../../ui/controls/FloatingActionButton';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { SPACING } from '../../../ui/theme/tokens';
import { useListNavigation } from '../../common/listNavigation';
import { QueryScreen } from '../../common/QueryScreen';
import type { ScreenProps } from '../../common/routes';
import { ElementList } from '../ElementList';
import { PlanRow, ResultRow } from './HistoryRows';

type ResultHistoryListProps = { experimentId: string; onBack?: () => void };

const ESTIMATED_ROW_HEIGHT = 70;

function listHistoryElements({ plans, results }: ResultHistory): ReactElement[] {
  return [
    ...results.map((result, index) => (
      <ResultRow
        key={result.id}
        result={result}
        isFirst={index === 0}
        isLast={index === results.length - 1}
      />
    )),
    <View key="plans" style={styles.sectionHeader}>
      <SectionHeader title="Plans" />
    </View>,
    ...plans.map((plan, index) => (
      <PlanRow
        key={plan.id}
        plan={plan}
        resultCount={results.filter(({ planId }) => planId === plan.id).length}
        isFirst={index === 0}
        isLast={index === plans.length - 1}
      />
    )),
    <View key="clearance" style={styles.clearance} />,
  ];
}

/** The results and plans of an experiment, as a screen or in a tablet's list pane. */
export function ResultHistoryList({ experimentId, onBack }: ResultHistoryListProps) {
  const { openDetail } = useListNavigation();
  const createAction = {
    label: 'New analysis',
    onPress: () => openDetail({ name: 'PlanEditor', params: { experimentId } }),
  };
  return (
    <QueryScreen query={useQuery(getResultHistory, experimentId)} title="History">
      {(history) => (
        <Screen
          header={
            <ScreenHeader title="History" subtitle={history.experimentName} onBack={onBack} />
          }
          floatingAction={history.plans.length > 0 && <FloatingActionButton {...createAction} />}
        >
          {history.plans.length > 0 ? (
            <ElementList
              elements={listHistoryElements(history)}
              estimatedHeight={ESTIMATED_ROW_HEIGHT}
            />
          ) : (
            <EmptyState
              title="No analyses yet"
              message="Choose a question and your groups to get fold changes, statistics and a figure."
            >
              <Button {...createAction} icon={Plus} />
            </EmptyState>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

export function ResultHistoryScreen({ route }: ScreenProps<'ResultHistory'>) {
  return <ResultHistoryList experimentId={route.params.experimentId} />;
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: SPACING.lg, paddingBottom: SPACING.md, paddingLeft: SPACING.sm },
  clearance: { height: FLOATING_ACTION_CLEARANCE },
});
