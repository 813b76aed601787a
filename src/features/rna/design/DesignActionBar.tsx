import { useState } from 'react';
import { setDesignValues } from '../../../data/commands/design';
import { useRepository } from '../../../data/hooks';
import type { DesignTable } from '../../../data/queries/designTable';
import type { RnaSample } from '../../../data/records/rnaRecords';
import { formatCount } from '../../../domain/formatNumber';
import {
  type DesignColumn,
  type DesignValue,
  getDesignValue,
} from '../../../domain/rna/designColumns';
import { Button } from '../../../ui/controls/Button';
import { Banner } from '../../../ui/feedback/Banner';
import { useSnackbar } from '../../../ui/feedback/Snackbar';
import { BottomActionBar } from '../../../ui/layout/BottomActionBar';
import { formatError } from '../../common/formatError';
import { useSaveFailureSnackbar } from '../../common/useSaveFailureSnackbar';
import { DesignValueSheet } from './DesignValueSheet';
import { TimePointSheet } from './TimePointSheet';
import type { SampleSelection } from './useSampleSelection';

type DesignActionBarProps = {
  table: DesignTable;
  column: DesignColumn;
  selection: SampleSelection;
};
type FailedSave = { message: string; retry: () => Promise<void> };

function useAssignValues(
  { table, column, selection }: DesignActionBarProps,
  samples: readonly RnaSample[],
) {
  const repository = useRepository();
  const showSnackbar = useSnackbar();
  const showSaveFailure = useSaveFailureSnackbar();
  const [failedSave, setFailedSave] = useState<FailedSave | null>(null);

  function writeValues(values: readonly DesignValue[]) {
    const entries = samples.map((sample, index) => [sample.id, values[index] ?? null] as const);
    return setDesignValues(repository, table.experiment.id, column, new Map(entries));
  }

  async function restoreValues(): Promise<void> {
    const result = await writeValues(samples.map((sample) => getDesignValue(sample, column)));
    if (!result.ok) showSaveFailure(result.error);
  }

  async function assignValues(values: readonly DesignValue[]): Promise<void> {
    const result = await writeValues(values);
    if (!result.ok) {
      return setFailedSave({
        message: formatError(result.error),
        retry: () => assignValues(values),
      });
    }
    setFailedSave(null);
    selection.clearSelection();
    showSnackbar({
      message: `${column.name} set for ${formatCount(samples.length, 'sample')}`,
      action: { label: 'Undo', onPress: restoreValues },
    });
  }

  return { assignValues, failedSave };
}

/** Sets `column` for the selected samples, or for all samples if none is selected. */
export function DesignActionBar(props: DesignActionBarProps) {
  const { table, column, selection } = props;
  const hasSelection = selection.selectedSamples.length > 0;
  const samples = hasSelection ? selection.selectedSamples : table.samples;
  const { assignValues, failedSave } = useAssignValues(props, samples);
  const [openSheet, setOpenSheet] = useState<'value' | 'timePoint' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const scopeText = hasSelection ? `${samples.length} selected` : 'all samples';
  return (
    <BottomActionBar>
      {failedSave && (
        <Banner
          tone="error"
          title="Couldn’t save"
          message={failedSave.message}
          action={{ label: 'Try again', onPress: failedSave.retry }}
        />
      )}
      <Button label={`Set ${column.name} for ${scopeText}`} onPress={() => setOpenSheet('value')} />
      {openSheet === 'value' && (
        <DesignValueSheet
          column={column}
          samples={samples}
          experimentSamples={table.samples}
          onChoose={assignValues}
          onAddTimePoint={() => setOpenSheet('timePoint')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'timePoint' && (
        <TimePointSheet
          onSubmit={(timeHours) => assignValues(samples.map(() => timeHours))}
          onClose={closeSheet}
        />
      )}
    </BottomActionBar>
  );
}
