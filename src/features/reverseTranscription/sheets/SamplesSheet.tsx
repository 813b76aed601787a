import { useState } from 'react';
import { setRunSamples } from '../../../data/commands/rtRows';
import { useLocalValue, useQuery, useRepository } from '../../../data/hooks';
import { listRunCandidates } from '../../../data/queries/runCandidates';
import type { RowType } from '../../../domain/reverseTranscription/runRow';
import { useSnackbar } from '../../../ui/feedback/Snackbar';
import { MultiOptionSheet } from '../../../ui/sheets/OptionSheet';
import { formatError } from '../../common/formatError';
import { createSampleOptions } from '../rowText';
import type { RunSheetProps } from '../runSheet';

const SHEET_TEXTS = {
  rt: { title: 'Samples', subtitle: 'From any batch of this experiment' },
  noRt: {
    title: 'No-RT controls',
    subtitle: 'An extra tube for each chosen sample, with water in place of the enzyme',
  },
};

/** Chooses the samples that have a row of `rowType`. The choice is saved when the sheet closes. */
export function SamplesSheet({
  calculation: { run, rows },
  rowType,
  onClose,
}: RunSheetProps & { rowType: RowType }) {
  const repository = useRepository();
  const showSnackbar = useSnackbar();
  const { concentrationUnit } = useLocalValue('units');
  const query = useQuery(listRunCandidates, run.experimentId);
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const runSampleIds = new Set(rows.map((row) => row.sampleId));
  const candidates = (query.status === 'ready' ? query.value : []).filter(
    (candidate) => rowType === 'rt' || runSampleIds.has(candidate.id),
  );

  async function saveSamples(sampleIds: string[]): Promise<void> {
    const result = await setRunSamples(repository, run.id, rowType, sampleIds);
    if (result.ok) return;
    showSnackbar({
      isError: true,
      message: `Couldn’t save. ${formatError(result.error)}`,
      action: { label: 'Try again', onPress: () => saveSamples(sampleIds) },
    });
  }

  async function closeSheet(): Promise<void> {
    onClose();
    if (chosenIds) await saveSamples(chosenIds);
  }

  return (
    <MultiOptionSheet
      {...SHEET_TEXTS[rowType]}
      options={createSampleOptions(candidates, concentrationUnit)}
      values={chosenIds ?? rows.filter((row) => row.rowType === rowType).map((row) => row.sampleId)}
      onChange={setChosenIds}
      onClose={closeSheet}
    />
  );
}
