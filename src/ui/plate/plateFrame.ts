import { PLATE_DIMENSIONS, type PlateFormat } from '../../domain/plates/positions';
import type { PlateFrame } from '../../domain/plates/viewport';

export const ROW_LABEL_WIDTH = 20;
export const COLUMN_LABEL_HEIGHT = 22;
export const GENE_LABEL_WIDTH = 22;
const MIN_PITCH_PT = 9;

/** Returns the largest frame that fits into `width` × `maxHeight` together with its labels. */
export function fitPlateFrame(format: PlateFormat, width: number, maxHeight: number): PlateFrame {
  const { rowCount, columnCount } = PLATE_DIMENSIONS[format];
  const pitchPt = Math.min(
    (width - ROW_LABEL_WIDTH - GENE_LABEL_WIDTH) / columnCount,
    (maxHeight - COLUMN_LABEL_HEIGHT) / rowCount,
  );
  return { rowCount, columnCount, pitchPt: Math.max(pitchPt, MIN_PITCH_PT) };
}
