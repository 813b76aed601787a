import { useForm } from 'react-hook-form';
import { saveCheckThresholds } from '../../../data/commands/dataChecks';
import { useRepository } from '../../../data/hooks';
import {
  type CheckThresholds,
  checkThresholdsSchema,
  DEFAULT_CHECK_THRESHOLDS,
} from '../../../domain/dataChecks/checkThresholds';
import { formatFieldText } from '../../../domain/formatNumber';
import { createNumberRules, readFieldNumber } from '../../common/numberRules';
import { useStackNavigation } from '../../common/routes';
import { useCloseAfterSave } from '../../common/useCloseAfterSave';
import { useUnsavedChangesGuard } from '../../common/useUnsavedChangesGuard';

type ThresholdName = keyof CheckThresholds;

const THRESHOLD_NAMES = checkThresholdsSchema.keyof().options;

export function createThresholdRules(name: ThresholdName) {
  const isValid = (value: number | null) =>
    checkThresholdsSchema.shape[name].safeParse(value).success;
  const message = isValid(0) ? 'Enter 0 or more.' : 'Enter a number above 0.';
  return createNumberRules((value) => isValid(value) || message);
}

/** Saving closes the screen. Render `discardSheet`. */
export function useThresholdsForm(experimentId: string, savedThresholds: CheckThresholds) {
  const repository = useRepository();
  const navigation = useStackNavigation();
  const form = useForm<Record<ThresholdName, string>>({
    defaultValues: Object.fromEntries(
      THRESHOLD_NAMES.map((name) => [name, formatFieldText(savedThresholds[name])]),
    ),
  });
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const { saveError, closeAfterSave } = useCloseAfterSave(() => {
    allowLeaving();
    navigation.goBack();
  });

  function resetToDefaults(): void {
    for (const name of THRESHOLD_NAMES) {
      form.setValue(name, formatFieldText(DEFAULT_CHECK_THRESHOLDS[name]), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  const submitForm = form.handleSubmit(async (texts) => {
    const thresholds = checkThresholdsSchema.parse(
      Object.fromEntries(THRESHOLD_NAMES.map((name) => [name, readFieldNumber(texts[name])])),
    );
    await closeAfterSave(saveCheckThresholds(repository, experimentId, thresholds));
  });

  return { control: form.control, resetToDefaults, submitForm, saveError, discardSheet };
}
