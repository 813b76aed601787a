import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import { useQuery } from '../../data/hooks';
import { getStandardCurvesData, type StandardCurvesData } from '../../data/queries/analysisPlans';
import { VirtualList } from '../../ui/content/VirtualList';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { usePane } from '../../ui/layout/pane';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { SIZE, SPACING } from '../../ui/theme/tokens';
import { QueryScreen } from '../common/QueryScreen';
import type { ScreenProps } from '../common/routes';
import { StandardCurveCard } from './StandardCurveCard';

const TITLE = 'Standard curves';
const ESTIMATED_CARD_HEIGHT = 440;
const CARD_GAP = SPACING.md;

function StandardCurveList({ curves }: Pick<StandardCurvesData, 'curves'>) {
  const { width, isWide, isTablet } = usePane();
  const columnCount = isWide ? 2 : 1;
  const padding = (isTablet ? SPACING.xxl : SIZE.screenMargin) - CARD_GAP / 2;
  const cardWidth = (width - 2 * padding) / columnCount - CARD_GAP;
  return (
    <VirtualList
      key={columnCount}
      data={curves}
      extraData={cardWidth}
      numColumns={columnCount}
      keyExtractor={({ run, geneName }) => `${run.importId}:${geneName}`}
      estimatedItemSize={ESTIMATED_CARD_HEIGHT}
      contentContainerStyle={{
        paddingLeft: padding,
        paddingRight: padding,
        paddingTop: SPACING.xs,
      }}
      renderItem={({ item }) => <StandardCurveCard curve={item} width={cardWidth} />}
    />
  );
}

export function StandardCurvesScreen({ route, navigation }: ScreenProps<'StandardCurves'>) {
  const { experimentId } = route.params;
  return (
    <QueryScreen query={useQuery(getStandardCurvesData, experimentId)} title={TITLE}>
      {({ experiment, curves }) => (
        <Screen header={<ScreenHeader title={TITLE} subtitle={experiment.name} />}>
          {curves.length > 0 ? (
            <StandardCurveList curves={curves} />
          ) : (
            <EmptyState
              icon={ChartScatter}
              title="No standard curves yet"
              message="Mark a dilution series as standard wells with their quantities, then import the plate’s results."
            >
              <Button
                label="Open plates"
                onPress={() => navigation.navigate('ExperimentPlates', { experimentId })}
              />
            </EmptyState>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
