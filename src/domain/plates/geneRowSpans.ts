import { groupBy } from '../collections';
import { getRowLabel, PLATE_DIMENSIONS, type PlateFormat } from './positions';
import type { Well } from './well';
import { isMeasurementRole } from './wellRoles';

export type GeneRowSpan = { geneName: string; firstRowIndex: number; rowCount: number };

/** Returns each run of adjacent rows that hold samples and are completely filled by one gene. */
export function listGeneRowSpans(wells: readonly Well[], format: PlateFormat): GeneRowSpan[] {
  const { rowCount, columnCount } = PLATE_DIMENSIONS[format];
  const wellsByRowLabel = groupBy(wells, (well) => well.position.charAt(0));
  const spans: GeneRowSpan[] = [];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const rowWells = wellsByRowLabel.get(getRowLabel(rowIndex)) ?? [];
    const geneName = rowWells[0]?.geneName;
    const isFilled =
      rowWells.length === columnCount &&
      rowWells.every((well) => well.geneName === geneName) &&
      rowWells.some((well) => isMeasurementRole(well.role));
    if (!geneName || !isFilled) continue;
    const lastSpan = spans.at(-1);
    if (
      lastSpan?.geneName === geneName &&
      lastSpan.firstRowIndex + lastSpan.rowCount === rowIndex
    ) {
      lastSpan.rowCount += 1;
    } else {
      spans.push({ geneName, firstRowIndex: rowIndex, rowCount: 1 });
    }
  }
  return spans;
}
