import { groupBy } from '../../domain/collections';
import type { ResultRow } from '../../domain/resultImport/resultRow';

function getChannelKey(row: ResultRow): string {
  return `${row.position}:${row.dyeName ?? ''}`;
}

/**
 * Takes `rows` whose `plateName` is their run's name. A run joins the plate of the previous run,
 * unless it repeats a position and dye of that plate or has another sample in one of its wells.
 * `plateName` becomes `null` if there is one plate.
 */
export function assignPlateNames(rows: readonly ResultRow[]): ResultRow[] {
  const plates: ResultRow[][] = [];
  const channelKeys = new Set<string>();
  const sampleNamesByPosition = new Map<string, string | null>();
  const isFromOtherPlate = (row: ResultRow) =>
    channelKeys.has(getChannelKey(row)) ||
    (sampleNamesByPosition.get(row.position) ?? row.sampleName) !== row.sampleName;

  for (const runRows of groupBy(rows, (row) => row.plateName).values()) {
    if (plates.length === 0 || runRows.some(isFromOtherPlate)) {
      plates.push([]);
      channelKeys.clear();
      sampleNamesByPosition.clear();
    }
    for (const row of runRows) {
      plates.at(-1)?.push(row);
      channelKeys.add(getChannelKey(row));
      sampleNamesByPosition.set(row.position, row.sampleName);
    }
  }
  return plates.flatMap((plateRows, plateIndex) => {
    const plateName = plateRows[0]?.plateName ?? String(plateIndex + 1);
    return plateRows.map((row) => ({ ...row, plateName: plates.length > 1 ? plateName : null }));
  });
}
