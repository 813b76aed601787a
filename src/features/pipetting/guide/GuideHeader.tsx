import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { clearGuideMarks } from '../../../data/commands/pipetting';
import { useRepository } from '../../../data/hooks';
import { formatCount } from '../../../domain/formatNumber';
import { IconButton } from '../../../ui/controls/IconButton';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { MenuButton } from '../../../ui/sheets/MenuSheet';
import { OptionSheet } from '../../../ui/sheets/OptionSheet';
import { useStackNavigation } from '../../common/routes';
import { SaveErrorBanner } from '../../common/SaveButton';
import { usePlatingAction } from '../../common/usePlatingAction';
import { useCloseAfterSave } from '../../common/useCloseAfterSave';
import { StepName } from './GuideFooter';
import type { Guide } from './useGuide';

type GuideSheetProps = { guide: Guide; onClose: () => void };

function formatSubtitle({ plate, steps, step }: Guide): string {
  if (!step) return plate.name;
  // Mix steps come first. "Sample 3" would be misread as the sample whose wells show 3.
  const mixCount = steps.filter(({ kind }) => kind === 'mix').length;
  const [noun, count] = step.kind === 'mix' ? ['Mix', mixCount] : ['Step', steps.length];
  return `${noun} ${steps.indexOf(step) + 1} of ${count} · ${plate.name}`;
}

function StepListSheet({
  guide: { steps, step, pendingSteps, setStepKey },
  onClose,
}: GuideSheetProps) {
  return (
    <OptionSheet
      title="Steps"
      subtitle={`${steps.length - pendingSteps.length} of ${steps.length} done`}
      options={steps.map((listedStep) => ({
        value: listedStep.key,
        label: listedStep.name,
        description: `${formatCount(listedStep.positions.length, 'well')} · ${pendingSteps.includes(listedStep) ? 'to do' : 'done'}`,
        isGeneSymbol: listedStep.kind === 'mix',
      }))}
      value={step?.key ?? null}
      onChange={setStepKey}
      onClose={onClose}
    />
  );
}

function RestartSheet({ guide: { plate, steps, setStepKey }, onClose }: GuideSheetProps) {
  const repository = useRepository();
  const { saveError, closeAfterSave } = useCloseAfterSave(() => {
    onClose();
    setStepKey(steps[0]?.key ?? null);
  });
  return (
    <ConfirmSheet
      title="Start again?"
      message="This clears every tick for this plate."
      confirmLabel="Clear ticks"
      isDestructive
      onConfirm={() => closeAfterSave(clearGuideMarks(repository, plate.id))}
      onClose={onClose}
    >
      <SaveErrorBanner error={saveError} />
    </ConfirmSheet>
  );
}

export function GuideHeader({ guide }: { guide: Guide }) {
  const navigation = useStackNavigation();
  const { plate, step } = guide;
  const { platingAction } = usePlatingAction(plate);
  const [sheet, openSheet] = useState<'steps' | 'restart' | null>(null);
  const openMixes = () => navigation.navigate('PlateMixes', { plateId: plate.id }, { pop: true });
  const actions = (
    <>
      <IconButton icon={ListChecks} accessibilityLabel="Steps" onPress={() => openSheet('steps')} />
      <MenuButton
        title={plate.name}
        actions={[
          { label: 'Recipe and mixes', icon: FlaskConical, onPress: openMixes },
          platingAction,
          { label: 'Start again', icon: RotateCcw, onPress: () => openSheet('restart') },
        ]}
      />
    </>
  );
  return (
    <>
      <ScreenHeader
        title={
          step ? (
            <>
              Pipette <StepName step={step} />
            </>
          ) : (
            'Pipetting guide'
          )
        }
        subtitle={formatSubtitle(guide)}
        actions={actions}
      />
      {sheet === 'steps' && <StepListSheet guide={guide} onClose={() => openSheet(null)} />}
      {sheet === 'restart' && <RestartSheet guide={guide} onClose={() => openSheet(null)} />}
    </>
  );
}
