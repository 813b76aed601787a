import { useState } from 'react';
import { rerunAnalysis } from '../../data/commands/analysis';
import { useRepository } from '../../data/hooks';
import type { AnalysisResult } from '../../data/records/analysisRecords';
import type { AnalysisProgress } from '../../domain/analysis/analyseExperiment';
import { useSnackbar } from '../../ui/feedback/Snackbar';
import { useStackNavigation } from '../common/routes';
import { useSaveFailureSnackbar } from '../common/useSaveFailureSnackbar';

/** `rerunPlan` runs the plan of a result on the current data and shows the new result. */
export function useRerun({ experimentId, planId }: AnalysisResult) {
  const repository = useRepository();
  const navigation = useStackNavigation();
  const showSnackbar = useSnackbar();
  const showSaveFailure = useSaveFailureSnackbar();
  const [progress, setProgress] = useState<AnalysisProgress | null>(null);

  async function rerunPlan(): Promise<void> {
    const outcome = await rerunAnalysis(repository, planId, setProgress);
    setProgress(null);
    if (outcome.ok) {
      showSnackbar({ message: 'Result updated. The earlier version is in History.' });
      if (navigation.isFocused())
        navigation.replace('AnalysisResult', { resultId: outcome.value.id });
    } else if (outcome.error.code === 'storageFailed') {
      showSaveFailure(outcome.error);
    } else {
      showSnackbar({
        isError: true,
        message: 'The plan no longer fits the data. Complete it to rerun.',
      });
      if (navigation.isFocused()) navigation.navigate('PlanEditor', { experimentId, planId });
    }
  }

  return { rerunPlan, progress };
}
