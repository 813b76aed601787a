import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useQuery } from '../../../data/hooks';
import type { RecordReader } from '../../../data/storage/recordReader';
import type { GuideStep } from '../../../domain/pipetting/guideSteps';
import { GeneSymbol } from '../../../ui/content/Text';
import { Button } from '../../../ui/controls/Button';
import { BottomActionBar } from '../../../ui/layout/BottomActionBar';
import { Row } from '../../../ui/layout/Row';
import { useStackNavigation } from '../../common/routes';
import { NextStepButton } from '../../common/stages/NextStepButton';
import { getPlatesStage } from '../../common/stages/platesStage';
import { listImportSteps } from '../../common/stages/resultsStage';
import type { NextStep } from '../../common/stages/stage';
import { usePlatingAction } from '../../common/usePlatingAction';
import type { Guide } from './useGuide';

export function StepName({ step }: { step: GuideStep }) {
  return step.kind === 'mix' ? <GeneSymbol>{step.name}</GeneSymbol> : step.name;
}

function findNextStep(reader: RecordReader, experimentId: string): NextStep | undefined {
  const [plateStep] = getPlatesStage(reader, experimentId).nextSteps;
  return plateStep ?? listImportSteps(reader, experimentId)[0];
}

/** Leads to the next plate to pipette, or else to the import of a plate's results. */
function PlatedButton({ experimentId }: { experimentId: string }) {
  const navigation = useStackNavigation();
  const query = useQuery(findNextStep, experimentId);
  if (query.status === 'ready' && query.value)
    return <NextStepButton flex={2} experimentId={experimentId} step={query.value} />;
  return <Button flex={2} label="Done" onPress={() => navigation.goBack()} />;
}

function PrimaryButton({ guide }: { guide: Guide }) {
  const { isPlated, platingAction } = usePlatingAction(guide.plate);
  const { step, nextStep, isStepUnmarked, completeStep } = guide;
  if (step) {
    const label = nextStep ? (
      <>
        Next: <StepName step={nextStep} />
      </>
    ) : (
      'Finish'
    );
    return (
      <Button
        flex={2}
        label={label}
        icon={isStepUnmarked ? Check : undefined}
        onPress={completeStep}
      />
    );
  }
  if (isPlated) return <PlatedButton experimentId={guide.plate.experimentId} />;
  return <Button flex={2} label={platingAction.label} onPress={platingAction.onPress} />;
}

export function GuideFooter({ guide }: { guide: Guide }) {
  const { previousStep, setStepKey } = guide;
  return (
    <BottomActionBar>
      <Row align="stretch">
        {previousStep && (
          <Button
            flex={1}
            variant="secondary"
            icon={ChevronLeft}
            label={<StepName step={previousStep} />}
            accessibilityLabel={`Previous: ${previousStep.name}`}
            onPress={() => setStepKey(previousStep.key)}
          />
        )}
        <PrimaryButton guide={guide} />
      </Row>
    </BottomActionBar>
  );
}
