import { useState } from 'react';
import { type SampleEdits, saveSamples } from '../../data/commands/saveSamples';
import { useRepository } from '../../data/hooks';
import type { RnaBatch } from '../../data/records/rnaRecords';
import type { StorageError } from '../../data/storage/storageError';
import { useSnackbar } from '../../ui/feedback/Snackbar';
import { formatSampleError } from './measurementTexts';

/** `saveEdits` resolves to whether it saved. The caller shows `saveError`. */
export function useSaveSamples(batch: RnaBatch) {
  const repository = useRepository();
  const showSnackbar = useSnackbar();
  const [saveError, setSaveError] = useState<StorageError | null>(null);

  async function saveEdits(edits: SampleEdits): Promise<boolean> {
    const result = await saveSamples(repository, batch, edits);
    if (result.ok) setSaveError(null);
    else if (result.error.code === 'storageFailed') setSaveError(result.error);
    // The form has validated the edits, so a sync must have changed the samples meanwhile.
    else showSnackbar({ isError: true, message: formatSampleError(result.error) });
    return result.ok;
  }

  return { saveEdits, saveError };
}
