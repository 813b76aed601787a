import { useState } from 'react';
import { createExampleExperiment } from '../../data/example/createExampleExperiment';
import { useRepository } from '../../data/hooks';
import { useListNavigation } from '../common/listNavigation';
import { NewExperimentSheet } from '../common/NewExperimentSheet';
import { useSaveFailureSnackbar } from '../common/useSaveFailureSnackbar';

/** Both actions end on the new experiment's home screen. Render `newExperimentSheet`. */
export function useExperimentCreation() {
  const repository = useRepository();
  const { openDetail } = useListNavigation();
  const showSaveFailure = useSaveFailureSnackbar();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openExperiment(experimentId: string): void {
    openDetail({ name: 'ExperimentHome', params: { experimentId } });
  }

  async function openExample(): Promise<void> {
    const result = await createExampleExperiment(repository);
    if (result.ok) openExperiment(result.value.id);
    else showSaveFailure(result.error);
  }

  const newExperimentSheet = isSheetOpen && (
    <NewExperimentSheet onCreated={openExperiment} onClose={() => setIsSheetOpen(false)} />
  );
  return { openNewExperimentSheet: () => setIsSheetOpen(true), openExample, newExperimentSheet };
}
