import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  excludeWell,
  keepWells,
  reopenFlags,
  restoreWell,
} from '../../../data/commands/dataChecks';
import { useRepository } from '../../../data/hooks';
import type { Result } from '../../../domain/result';
import type { ReviewError } from './formatReviewError';

export type ReasonValues = { commonReason: string; note: string };

/** The reason form and the commands of one well. `onDone` is called after a command succeeds. */
export function useWellActions(importId: string, rowIndex: number, onDone: () => void) {
  const repository = useRepository();
  const { control } = useForm<ReasonValues>({ defaultValues: { commonReason: '', note: '' } });
  const [commonReason, note] = useWatch({ control, name: ['commonReason', 'note'] });
  const [error, setError] = useState<ReviewError | null>(null);
  const reason = [commonReason, note.trim()].filter(Boolean).join(': ');

  async function reportOutcome(command: Promise<Result<void, ReviewError>>): Promise<void> {
    const result = await command;
    if (result.ok) onDone();
    else setError(result.error);
  }

  return {
    control,
    hasTypedNote: note.trim() !== '',
    reasonError: error?.code === 'missingReason' && reason === '' ? error : null,
    saveError: error?.code === 'missingReason' ? null : error,
    excludeWell: () => reportOutcome(excludeWell(repository, { importId, rowIndex, reason })),
    restoreWell: () => reportOutcome(restoreWell(repository, { importId, rowIndex })),
    keepWell: () => reportOutcome(keepWells(repository, importId, [rowIndex])),
    reopenFlags: () => reportOutcome(reopenFlags(repository, importId, [rowIndex])),
  };
}
