import { Button, type ButtonProps } from '../../../ui/controls/Button';
import { useWorkflowNavigation } from '../useWorkflowNavigation';
import type { NextStep } from './stage';

type NextStepButtonProps = Pick<ButtonProps, 'flex' | 'variant'> & {
  experimentId: string;
  step: NextStep;
};

/** Leads from a finished step to `step`. */
export function NextStepButton({ experimentId, step, ...buttonProps }: NextStepButtonProps) {
  const { openNextStep } = useWorkflowNavigation();
  return (
    <Button
      {...buttonProps}
      label={step.title}
      onPress={() => openNextStep(experimentId, step.destination)}
    />
  );
}
