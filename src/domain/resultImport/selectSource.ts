import { getPositionAtIndex, listPositions, type PlateFormat } from '../plates/positions';
import type { ImportSource } from './planImport';

/**
 * Returns the rows of one of the file's plates. Readers convert well numbers in the smallest format;
 * they are converted again if `preferredFormat` is larger.
 */
export function selectSource(
  file: ImportSource,
  plateName: string | null,
  preferredFormat: PlateFormat | null,
): ImportSource {
  const rows = file.rows.filter((row) => row.plateName === plateName);
  const { numericPositionFormat } = file;
  if (numericPositionFormat !== 96 || preferredFormat !== 384)
    return { rows, numericPositionFormat };
  const positions = listPositions(96);
  return {
    rows: rows.map((row) => ({
      ...row,
      position: getPositionAtIndex(positions.indexOf(row.position), 384),
    })),
    numericPositionFormat: 384,
  };
}
