import {
  getPositionAtIndex,
  listPositions,
  parsePosition,
  type PlateFormat,
} from '../plates/positions';
import type { ImportSource } from './planImport';
import type { ResultRow } from './resultRow';

function renumberAs384Wells(rows: ResultRow[]): ResultRow[] {
  const positions = listPositions(96);
  return rows.map((row) => ({
    ...row,
    position: getPositionAtIndex(positions.indexOf(row.position), 384),
  }));
}

/** SDS names a sample after its well by default, which shows the format of its well numbers. */
function hasPositionNames(rows: ResultRow[]): boolean {
  return rows.every((row) => parsePosition(row.sampleName ?? '') === row.position);
}

/**
 * Returns the rows of one of the file's plates. Readers convert well numbers in the smallest format;
 * they are converted again if `preferredFormat`, or else the file's own names, call for 384 wells.
 */
export function selectSource(
  file: ImportSource,
  plateName: string | null,
  preferredFormat: PlateFormat | null,
): ImportSource {
  const rows = file.rows.filter((row) => row.plateName === plateName);
  const { numericPositionFormat } = file;
  if (numericPositionFormat !== 96) return { rows, numericPositionFormat };
  const renumberedRows = renumberAs384Wells(rows);
  const impliedFormat = hasPositionNames(renumberedRows) && !hasPositionNames(rows) ? 384 : 96;
  const format = preferredFormat ?? impliedFormat;
  return { rows: format === 384 ? renumberedRows : rows, numericPositionFormat: format };
}
