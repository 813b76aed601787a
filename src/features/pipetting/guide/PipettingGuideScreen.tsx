import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Pipette from 'lucide-react-native/icons/pipette';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useQuery } from '../../../data/hooks';
import { getPlatePipetting, type PlatePipetting } from '../../../data/queries/platePipetting';
import { formatCount } from '../../../domain/formatNumber';
import { ProgressBar } from '../../../ui/content/ProgressBar';
import { Text } from '../../../ui/content/Text';
import { Button } from '../../../ui/controls/Button';
import { Banner } from '../../../ui/feedback/Banner';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { usePane } from '../../../ui/layout/pane';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { SPACING } from '../../../ui/theme/tokens';
import { CdnaDemandRow } from '../../common/CdnaDemandRow';
import { QueryScreen } from '../../common/QueryScreen';
import { type ScreenProps, useStackNavigation } from '../../common/routes';
import { useKeepScreenAwake } from '../../common/useKeepScreenAwake';
import { MissingGeneBanner, PlatingChangeBanner } from '../PlateBanners';
import { GuideFooter } from './GuideFooter';
import { GuideHeader } from './GuideHeader';
import { GuidePlate } from './GuidePlate';
import { StepTasks } from './StepTasks';
import { type Guide, useGuide } from './useGuide';

const MAX_PLATE_HEIGHT_FRACTION = 0.36;
/** On a phone in landscape the plate is laid out beside the tasks. */
const SIDE_PLATE_FRACTIONS = { width: 0.53, height: 0.6 };

function GuideProgress({ guide: { steps, pendingSteps } }: { guide: Guide }) {
  const doneCount = steps.length - pendingSteps.length;
  return (
    <View style={styles.progress}>
      <Text
        variant="footnote"
        color="textSecondary"
      >{`${doneCount} of ${steps.length} steps done`}</Text>
      <ProgressBar accessibilityLabel="Steps done" fraction={doneCount / steps.length} />
    </View>
  );
}

function GuideSummary({ guide }: { guide: Guide }) {
  const { pendingSteps, setStepKey } = guide;
  const [firstPendingStep] = pendingSteps;
  return (
    <>
      {firstPendingStep ? (
        <Banner
          tone="warning"
          title={`${formatCount(pendingSteps.length, 'step')} not ticked`}
          message={`The first is ${firstPendingStep.name}.`}
          action={{ label: 'Show', onPress: () => setStepKey(firstPendingStep.key) }}
        />
      ) : (
        <Banner
          tone="accent"
          title="The plate is complete"
          message="A plate marked as plated takes its cDNA from stock."
        />
      )}
      <PlatingChangeBanner pipetting={guide} />
    </>
  );
}

function GuideContent({ pipetting }: { pipetting: PlatePipetting }) {
  const guide = useGuide(pipetting);
  const { width, isWide, isTablet } = usePane();
  const { height } = useWindowDimensions();
  useKeepScreenAwake();
  const isSideBySide = isWide && !isTablet;
  const plateSize = isSideBySide
    ? { width: width * SIDE_PLATE_FRACTIONS.width, maxHeight: height * SIDE_PLATE_FRACTIONS.height }
    : { width, maxHeight: height * MAX_PLATE_HEIGHT_FRACTION };
  return (
    <Screen
      surface="surface"
      header={<GuideHeader guide={guide} />}
      footer={<GuideFooter guide={guide} />}
    >
      <View style={[styles.body, isSideBySide && styles.sideBySide]}>
        <GuidePlate guide={guide} {...plateSize} />
        <View style={styles.tasks}>
          <ScrollContent key={guide.step?.key}>
            <MissingGeneBanner wells={guide.layout.wells} />
            {guide.step ? (
              <StepTasks guide={guide} step={guide.step} />
            ) : (
              <GuideSummary guide={guide} />
            )}
            <GuideProgress guide={guide} />
            <CdnaDemandRow experimentId={pipetting.plate.experimentId} />
          </ScrollContent>
        </View>
      </View>
    </Screen>
  );
}

function BlockedGuide({ pipetting: { plate, mixes } }: { pipetting: PlatePipetting }) {
  const navigation = useStackNavigation();
  const openScreen = (name: 'PlateEditor' | 'PlateMixes') =>
    navigation.navigate(name, { plateId: plate.id }, { pop: true });
  return (
    <Screen
      surface="surface"
      header={<ScreenHeader title="Pipetting guide" subtitle={plate.name} />}
    >
      {mixes.length === 0 ? (
        <EmptyState
          icon={Pipette}
          title="Nothing to pipette yet"
          message="Give the plate’s wells a gene and a sample first."
        >
          <Button label="Open the plate" onPress={() => openScreen('PlateEditor')} />
        </EmptyState>
      ) : (
        <EmptyState
          tone="error"
          icon={FlaskConical}
          title="A mix doesn’t fit its wells"
          message="The primers of a multiplex mix leave no room in the reaction volume."
        >
          <Button label="Change the recipe" onPress={() => openScreen('PlateMixes')} />
        </EmptyState>
      )}
    </Screen>
  );
}

function canPipette({ mixes }: PlatePipetting): boolean {
  return mixes.length > 0 && mixes.every((mix) => mix.result.ok);
}

export function PipettingGuideScreen({ route }: ScreenProps<'PipettingGuide'>) {
  const { plateId } = route.params;
  return (
    <QueryScreen
      query={useQuery(getPlatePipetting, plateId)}
      title="Pipetting guide"
      surface="surface"
    >
      {(pipetting) =>
        canPipette(pipetting) ? (
          <GuideContent key={plateId} pipetting={pipetting} />
        ) : (
          <BlockedGuide pipetting={pipetting} />
        )
      }
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
  progress: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  tasks: { flex: 1 },
});
