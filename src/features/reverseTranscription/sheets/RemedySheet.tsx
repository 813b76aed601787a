import { updateRtRow } from '../../../data/commands/rtRows';
import { updateRunParameters } from '../../../data/commands/rtRuns';
import { useLocalValue, useRepository } from '../../../data/hooks';
import { formatPipettedVolume } from '../../../domain/formatNumber';
import { listMixColumns } from '../../../domain/reverseTranscription/mixTable';
import { findCommonRnaInputNg } from '../../../domain/reverseTranscription/rnaInputLimits';
import {
  type CalculatedRow,
  formatProductName,
  type RowError,
} from '../../../domain/reverseTranscription/runRow';
import { MIN_PIPETTED_VOLUME_UL } from '../../../domain/volumes';
import { ListRow } from '../../../ui/content/ListRow';
import { ListSection } from '../../../ui/content/ListSection';
import { Banner } from '../../../ui/feedback/Banner';
import { Sheet } from '../../../ui/sheets/Sheet';
import { useStackNavigation } from '../../common/routes';
import { SaveErrorBanner } from '../../common/SaveButton';
import { useCloseAfterSave } from '../../common/useCloseAfterSave';
import { formatMassWithUnit, formatPortionCount, formatRowError } from '../rowText';
import type { OpenSheet, RunSheetProps } from '../runSheet';
import { useMarkedRowCells } from '../useMarkedRowCells';
import { RemoveRowButton } from './RemoveRowButton';

type RemedySheetProps = RunSheetProps & {
  row: CalculatedRow;
  error: RowError;
  openSheet: OpenSheet;
};
type Remedy = { title: string; subtitle?: string; onPress: () => unknown };

function useRemedies({
  calculation: { run, rows },
  row,
  error,
  openSheet,
  onClose,
}: RemedySheetProps) {
  const repository = useRepository();
  const navigation = useStackNavigation();
  const { massUnit } = useLocalValue('units');
  const { saveError, closeAfterSave } = useCloseAfterSave(onClose);
  const rnaInputNg = findCommonRnaInputNg(rows, run.rnaInputNg ?? 0);
  const isTargetTooHigh =
    error.code === 'rnaVolumeExceedsSlot' ||
    (error.code === 'insufficientRna' && error.availableVolumeUl >= MIN_PIPETTED_VOLUME_UL);
  const remedies: Remedy[] = [];

  function openBatch(): void {
    onClose();
    navigation.push('BatchDetail', { batchId: row.batchId });
  }

  if (row.preDilutionFactor > 1) {
    remedies.push({
      title: 'Use the undiluted RNA',
      onPress: () =>
        closeAfterSave(updateRtRow(repository, run.id, row.id, { preDilutionFactor: 1 })),
    });
  }
  if (
    error.code === 'insufficientRna' &&
    error.automaticPortions !== null &&
    row.portions !== null
  ) {
    remedies.push({
      title: 'Use all available RNA',
      subtitle: `Enough for ${formatPortionCount(error.automaticPortions)}`,
      onPress: () => closeAfterSave(updateRtRow(repository, run.id, row.id, { portions: null })),
    });
  }
  if (isTargetTooHigh && rnaInputNg !== null) {
    remedies.push({
      title: `Lower the target to ${formatMassWithUnit(rnaInputNg, massUnit)}`,
      subtitle: 'The highest target that every sample reaches',
      onPress: () => closeAfterSave(updateRunParameters(repository, run.id, { rnaInputNg })),
    });
  }
  remedies.push(
    {
      title: 'Change the parameters',
      subtitle: 'Target, template and portions',
      onPress: () => openSheet({ name: 'parameters' }),
    },
    {
      title: 'Open the RNA batch',
      subtitle: 'Correct its concentration or volume',
      onPress: openBatch,
    },
  );
  return { remedies, saveError };
}

/** Explains why a row is left out and offers the ways to fix it. */
export function RemedySheet(props: RemedySheetProps) {
  const {
    calculation: { run },
    row,
    error,
    onClose,
  } = props;
  const { massUnit } = useLocalValue('units');
  const { remedies, saveError } = useRemedies(props);
  const markedCells = useMarkedRowCells(run.id, row.id, listMixColumns(run.protocol));
  const { title, detail } = formatRowError(error, massUnit);
  return (
    <Sheet
      title={formatProductName(row)}
      subtitle="Left out of the mixes and totals"
      onClose={onClose}
    >
      <Banner tone="error" title={title} message={detail} />
      {markedCells.length > 0 && (
        <Banner
          tone="warning"
          title="Already in this tube"
          message={markedCells
            .map((cell) => `${cell.reagentName} ${formatPipettedVolume(cell.addedVolumeUl)} µL`)
            .join(', ')}
        />
      )}
      <SaveErrorBanner error={saveError} />
      <ListSection>
        {remedies.map((remedy, index) => (
          <ListRow key={remedy.title} {...remedy} titleColor={index === 0 ? 'accent' : undefined} />
        ))}
        <RemoveRowButton runId={run.id} row={row} onRemoved={onClose} />
      </ListSection>
    </Sheet>
  );
}
