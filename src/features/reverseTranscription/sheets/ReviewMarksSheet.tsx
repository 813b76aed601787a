import { setMixCellMarks } from '../../../data/commands/mixCellMarks';
import { useQuery, useRepository } from '../../../data/hooks';
import { listMarkedCells } from '../../../data/queries/mixCellMarks';
import { getMarkState } from '../../../domain/markState';
import {
  type Addition,
  listAdditions,
  listMixColumns,
} from '../../../domain/reverseTranscription/mixTable';
import { formatProductName } from '../../../domain/reverseTranscription/runRow';
import { ListSection } from '../../../ui/content/ListSection';
import { VolumeRow } from '../../../ui/content/VolumeRow';
import { Button } from '../../../ui/controls/Button';
import { Row } from '../../../ui/layout/Row';
import { Sheet } from '../../../ui/sheets/Sheet';
import { formatVolumeChange } from '../../common/markAppearance';
import { SaveErrorBanner } from '../../common/SaveButton';
import { useCloseAfterSave } from '../../common/useCloseAfterSave';
import type { RunSheetProps } from '../runSheet';

type ReviewMarksSheetProps = RunSheetProps & { columnId: string; rowId: string | null };
type LabeledAddition = Addition & { label: string };

/** A step's mix column stands for the columns of its components. */
function listReviewedAdditions({
  calculation,
  columnId,
  rowId,
}: ReviewMarksSheetProps): LabeledAddition[] {
  const allColumns = listMixColumns(calculation.run.protocol);
  const pressedColumn = allColumns.find((column) => column.id === columnId);
  const columns = allColumns.filter((column) =>
    pressedColumn?.kind === 'stepMix'
      ? column.kind === 'component' && column.stepNumber === pressedColumn.stepNumber
      : column === pressedColumn,
  );
  return calculation.rows
    .filter((row) => rowId === null || row.id === rowId)
    .flatMap((row) => columns.map((column) => ({ row, column })))
    .flatMap(({ row, column }) => {
      const label = `${formatProductName(row)}, ${column.name}`;
      return listAdditions(row, column).map((addition) => ({ ...addition, label }));
    });
}

/** Lists the cells whose volume changed after they were marked as added. */
export function ReviewMarksSheet(props: ReviewMarksSheetProps) {
  const repository = useRepository();
  const runId = props.calculation.run.id;
  const { saveError, closeAfterSave } = useCloseAfterSave(props.onClose);
  const query = useQuery(listMarkedCells<LabeledAddition>, runId, listReviewedAdditions(props));
  const markedCells = query.status === 'ready' ? query.value : [];
  const cells = markedCells.filter(
    (cell) => getMarkState(cell.addedVolumeUl, cell.volumeUl) === 'changed',
  );
  const saveMarks = (isAdded: boolean) =>
    closeAfterSave(setMixCellMarks(repository, runId, cells, isAdded));
  const footer = (
    <>
      <SaveErrorBanner error={saveError} />
      <Row align="stretch">
        <Button flex={2} variant="secondary" label="Unmark" onPress={() => saveMarks(false)} />
        <Button flex={3} label="Mark as corrected" onPress={() => saveMarks(true)} />
      </Row>
    </>
  );
  return (
    <Sheet
      title="Changed after adding"
      subtitle="Correct the tube, or unmark it to start again."
      footer={footer}
      onClose={props.onClose}
    >
      <ListSection>
        {cells.map((cell) => (
          <VolumeRow
            key={cell.markId}
            title={cell.label}
            subtitle={formatVolumeChange(cell.addedVolumeUl, cell.volumeUl)}
            volumeUl={cell.volumeUl}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
