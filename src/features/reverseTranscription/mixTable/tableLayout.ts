import { clampValue } from '../../../domain/clampValue';
import { formatPipettedVolume } from '../../../domain/formatNumber';
import { type CalculatedRow, isValidRow } from '../../../domain/reverseTranscription/runRow';
import { SIZE, SPACING, TEXT_STYLES } from '../../../ui/theme/tokens';
import { formatRowCaption } from '../rowText';

/** Rows have a fixed height, so text in the table grows only up to this factor. */
export const MAX_TABLE_FONT_SCALE = 1.4;
const MIN_COLUMN_WIDTH = 72;
const MIN_FROZEN_WIDTH = 94;
const MAX_FROZEN_WIDTH = 220;
const MAX_FROZEN_WIDTH_FRACTION = 0.42;
const DIGIT_WIDTH = 12;
const NAME_CHARACTER_WIDTH = 8.5;
const CAPTION_CHARACTER_WIDTH = 6.5;
/** Wrapping at word boundaries fills about this fraction of a line. */
const WRAPPED_LINE_FILL_FRACTION = 0.85;

export type PositionedRow = { row: CalculatedRow; top: number; height: number };

export type TableLayout = {
  positionedRows: PositionedRow[];
  bodyHeight: number;
  frozenWidth: number;
  columnWidth: number;
  bodyWidth: number;
  visibleColumnCount: number;
};

type LayoutInput = {
  rows: readonly CalculatedRow[];
  columnCount: number;
  width: number;
  fontScale: number;
};

function estimateSampleCellWidth(row: CalculatedRow): number {
  const nameWidth = row.sampleName.length * NAME_CHARACTER_WIDTH;
  return Math.max(nameWidth, formatRowCaption(row).length * CAPTION_CHARACTER_WIDTH) + SPACING.xxl;
}

/** A name wraps and is never truncated, because the omitted part could distinguish two tubes. */
function positionRows(rows: readonly CalculatedRow[], frozenWidth: number, scale: number) {
  const lineLength = (frozenWidth - SPACING.xl) / (NAME_CHARACTER_WIDTH * scale);
  const positionedRows: PositionedRow[] = [];
  let top = 0;
  for (const row of rows) {
    const { length } = row.sampleName;
    const lineCount =
      length <= lineLength ? 1 : Math.ceil(length / (lineLength * WRAPPED_LINE_FILL_FRACTION));
    const extraHeight = (lineCount - 1) * TEXT_STYLES.label.lineHeight;
    const height = Math.round((SIZE.mixTableRowHeight + extraHeight) * scale);
    positionedRows.push({ row, top, height });
    top += height;
  }
  return { positionedRows, bodyHeight: top };
}

/** Sizes the columns so that the widest volume fits and a whole number of columns fills `width`. */
export function calculateTableLayout({
  rows,
  columnCount,
  width,
  fontScale,
}: LayoutInput): TableLayout {
  const scale = clampValue(fontScale, 1, MAX_TABLE_FONT_SCALE);
  const sampleCellWidth = Math.max(MIN_FROZEN_WIDTH, ...rows.map(estimateSampleCellWidth));
  const minFrozenWidth = Math.min(
    sampleCellWidth * scale,
    MAX_FROZEN_WIDTH,
    width * MAX_FROZEN_WIDTH_FRACTION,
  );

  const maxVolumeUl = Math.max(
    0,
    ...rows.filter(isValidRow).map((row) => row.result.value.totalVolumeUl),
  );
  const volumeWidth = formatPipettedVolume(maxVolumeUl).length * DIGIT_WIDTH + SPACING.md;
  const minColumnWidth = Math.max(MIN_COLUMN_WIDTH, volumeWidth) * scale;
  const viewportWidth = width - minFrozenWidth;
  const visibleColumnCount = Math.min(
    Math.max(Math.floor(viewportWidth / minColumnWidth), 1),
    columnCount,
  );
  const columnWidth = Math.floor(viewportWidth / visibleColumnCount);
  const frozenWidth = width - columnWidth * visibleColumnCount;
  return {
    ...positionRows(rows, frozenWidth, scale),
    frozenWidth,
    columnWidth,
    bodyWidth: columnWidth * columnCount,
    visibleColumnCount,
  };
}
