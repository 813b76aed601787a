import type { GeneRowSpan } from '../../domain/plates/geneRowSpans';
import { PLATE_DIMENSIONS, type PlateFormat } from '../../domain/plates/positions';
import type { PlateFrame } from '../../domain/plates/viewport';

export type GeneColumn = { width: number; isRotated: boolean };

export const ROW_LABEL_WIDTH = 20;
export const COLUMN_LABEL_HEIGHT = 22;
export const MIN_GENE_FONT_SIZE = 9;
const ROTATED_GENE_COLUMN: GeneColumn = { width: 22, isRotated: true };
/** The bracket and its margins. */
export const GENE_LABEL_INSET = 7;
const MAX_HORIZONTAL_LABEL_WIDTH = 48;
/** An upper estimate of the mean glyph width, as a fraction of the font size. */
const GLYPH_WIDTH_EM = 0.7;
const MIN_PITCH_PT = 9;

export function estimateLabelWidthEm(label: string): number {
  return label.length * GLYPH_WIDTH_EM;
}

function fitWells(format: PlateFormat, width: number, maxHeight: number): PlateFrame {
  const { rowCount, columnCount } = PLATE_DIMENSIONS[format];
  const pitchPt = Math.min(
    (width - ROW_LABEL_WIDTH) / columnCount,
    (maxHeight - COLUMN_LABEL_HEIGHT) / rowCount,
  );
  return { rowCount, columnCount, pitchPt: Math.max(pitchPt, MIN_PITCH_PT) };
}

/** Gene labels are rotated, unless one of them is longer than its rows are high. */
function chooseGeneColumn(spans: readonly GeneRowSpan[], pitchPt: number): GeneColumn {
  const getLabelWidth = ({ geneName }: GeneRowSpan) =>
    Math.min(estimateLabelWidthEm(geneName) * MIN_GENE_FONT_SIZE, MAX_HORIZONTAL_LABEL_WIDTH);
  return spans.every((span) => getLabelWidth(span) <= span.rowCount * pitchPt)
    ? ROTATED_GENE_COLUMN
    : { width: GENE_LABEL_INSET + Math.max(...spans.map(getLabelWidth)), isRotated: false };
}

/** Returns the largest frame that fits into `width` × `maxHeight` together with its labels. */
export function fitPlateFrame(
  format: PlateFormat,
  width: number,
  maxHeight: number,
  spans: readonly GeneRowSpan[],
) {
  const { pitchPt } = fitWells(format, width - ROTATED_GENE_COLUMN.width, maxHeight);
  const geneColumn = chooseGeneColumn(spans, pitchPt);
  return { frame: fitWells(format, width - geneColumn.width, maxHeight), geneColumn };
}
