import { useState } from 'react';
import {
  type AnalysisError,
  type PlanDraft,
  runAnalysis,
  savePlan,
} from '../../data/commands/analysis';
import { useRepository } from '../../data/hooks';
import type { StorageError } from '../../data/storage/storageError';
import type { AnalysisProgress } from '../../domain/analysis/analyseExperiment';
import { useSnackbar } from '../../ui/feedback/Snackbar';
import { formatError } from '../common/formatError';
import { useStackNavigation } from '../common/routes';
import { useUnsavedChangesGuard } from '../common/useUnsavedChangesGuard';
import { FIELD_KEYS } from './fieldKeys';
import type { PlanForm } from './usePlanForm';

export function usePlanSubmission(planForm: PlanForm) {
  const { data, form, settings, efficiencies, automaticName } = planForm;
  const repository = useRepository();
  const navigation = useStackNavigation();
  const showSnackbar = useSnackbar();
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const [saveError, setSaveError] = useState<StorageError | null>(null);

  function createDraft(): PlanDraft {
    const { name, errorBarType } = form.getValues();
    return {
      experimentId: data.experiment.id,
      planId: data.plan?.id,
      name: name.trim() || automaticName,
      settings: { ...settings, efficiencies },
      errorBarType,
    };
  }

  function showError(error: AnalysisError | StorageError): void {
    setSaveError(error.code === 'storageFailed' ? error : null);
    if (error.code === 'emptyName' || error.code === 'nameTooLong') {
      form.setError('name', { message: formatError(error) }, { shouldFocus: true });
    } else if (error.code !== 'storageFailed') {
      showSnackbar({
        isError: true,
        message: 'The experiment has just changed. Check the plan again.',
      });
    }
  }

  async function saveDraft(): Promise<void> {
    const invalidField = planForm.efficiencyFields.find(({ errorMessage }) => errorMessage);
    if (settings.isEfficiencyCorrected && invalidField) {
      return planForm.setActiveFieldKey(FIELD_KEYS.getEfficiencyKey(invalidField.geneName));
    }
    const result = await savePlan(repository, createDraft());
    if (!result.ok) return showError(result.error);
    allowLeaving();
    showSnackbar({ message: `Saved “${result.value.name}”` });
    if (navigation.isFocused()) navigation.goBack();
  }

  async function runDraft(onProgress: (progress: AnalysisProgress) => void): Promise<void> {
    const result = await runAnalysis(repository, createDraft(), onProgress);
    if (!result.ok) return showError(result.error);
    allowLeaving();
    // popTo replaces the result whose plan was edited, or else this screen.
    if (navigation.isFocused()) navigation.popTo('AnalysisResult', { resultId: result.value.id });
    else showSnackbar({ message: `The result of “${result.value.name}” is ready` });
  }

  return { saveDraft, runDraft, saveError, discardSheet };
}
