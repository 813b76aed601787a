import { useQuery } from '../../data/hooks';
import { listMarkedCells } from '../../data/queries/mixCellMarks';
import { getMarkId, type MixColumn } from '../../domain/reverseTranscription/mixTable';

type RowCell = { markId: string; reagentName: string };

/** Returns what was added to a tube, for a row whose error hides its cells. */
export function useMarkedRowCells(runId: string, rowId: string, columns: readonly MixColumn[]) {
  const cells = columns.map((column) => ({
    markId: getMarkId(rowId, column.id),
    reagentName: column.name,
  }));
  const query = useQuery(listMarkedCells<RowCell>, runId, cells);
  return query.status === 'ready' ? query.value : [];
}
