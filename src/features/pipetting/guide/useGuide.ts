import { useState } from 'react';
import { setGuideMark } from '../../../data/commands/pipetting';
import { useQuery, useRepository } from '../../../data/hooks';
import { listTaskStates, type PlatePipetting } from '../../../data/queries/platePipetting';
import type { GuideTask } from '../../../domain/pipetting/guideSteps';
import { useServices } from '../../../services/Services';
import { useSaveFailureSnackbar } from '../../common/useSaveFailureSnackbar';

export type Guide = ReturnType<typeof useGuide>;

/** The pending Next button ignores presses, so that a double tap cannot tick the next step too. */
const NEXT_STEP_DELAY_MS = 300;

/** Starts at the first step that is not done. Without a current `step`, the guide is at its end. */
export function useGuide(pipetting: PlatePipetting) {
  const { plate, steps } = pipetting;
  const repository = useRepository();
  const { device } = useServices();
  const showSaveFailure = useSaveFailureSnackbar();
  const tasks = steps.map(({ key, volumeUl, positions }) => ({ key, volumeUl, positions }));
  const query = useQuery(listTaskStates, plate.id, tasks);
  const stepStates = query.status === 'ready' ? query.value : [];
  const pendingSteps = steps.filter((_, index) => stepStates[index] !== 'added');
  const [stepKey, setStepKey] = useState(pendingSteps[0]?.key ?? null);
  const step = steps.find(({ key }) => key === stepKey) ?? null;
  const stepIndex = step ? steps.indexOf(step) : steps.length;
  const nextStep = steps[stepIndex + 1] ?? null;
  const isStepUnmarked = stepStates[stepIndex] === 'unmarked';

  /** Returns false if the save failed. */
  async function markTask(task: GuideTask, isAdded: boolean): Promise<boolean> {
    device.playSelectionHaptic();
    const result = await setGuideMark(repository, plate.id, task, isAdded);
    if (!result.ok) showSaveFailure(result.error);
    return result.ok;
  }

  /** A step that changed after it was marked stays open until the user ticks it again. */
  async function completeStep(): Promise<void> {
    if (step && isStepUnmarked && !(await markTask(step, true))) return;
    await new Promise((resolve) => setTimeout(resolve, NEXT_STEP_DELAY_MS));
    setStepKey(nextStep?.key ?? null);
  }

  const previousStep = steps[stepIndex - 1] ?? null;
  return {
    ...pipetting,
    step,
    previousStep,
    nextStep,
    pendingSteps,
    isStepUnmarked,
    setStepKey,
    markTask,
    completeStep,
  };
}
