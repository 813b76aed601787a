import { measureText } from '../../../domain/charts/measureText';
import { groupBy } from '../../../domain/collections';
import { calculateSum } from '../../../domain/statistics/descriptive';
import type { TextVariant } from '../../../ui/content/Text';
import { TEXT_STYLES } from '../../../ui/theme/tokens';
import { getCellVariant, type Table, type TableColumn } from './tableModel';

/** `index` points into each row's `cells`. */
export type SizedColumn = TableColumn & { index: number; width: number };

export const CELL_GAP = 10;
const MARKER_WIDTH = 16;
const MAX_UNWRAPPED_TITLE_WIDTH = 56;
const MAX_TITLE_WORD_WIDTH = 96;
const MIN_WRAPPED_LABEL_WIDTH = 72;
const MAX_LABEL_WIDTH_FRACTION = 0.38;

/** In tabular figures, a 1 is as wide as any other digit. */
function measureWidth(text: string | undefined, variant: TextVariant): number {
  const font = { typeface: 'inter', fontSize: TEXT_STYLES[variant].fontSize } as const;
  return measureText([{ text: (text ?? '').replace(/\d/g, '0') }], font);
}

/** A long title wraps, so only its widest word must fit. */
function measureTitleWidth({ title, series }: TableColumn): number {
  const width = Math.max(
    Math.min(measureWidth(title, 'unit'), MAX_UNWRAPPED_TITLE_WIDTH),
    ...title.split(' ').map((word) => Math.min(measureWidth(word, 'unit'), MAX_TITLE_WORD_WIDTH)),
  );
  return series ? width + MARKER_WIDTH : width;
}

function measureColumns({ columns, rows }: Table, fontScale: number): SizedColumn[] {
  return columns.map((column, index) => {
    const cells = rows.flatMap((row) => row.cells[index] ?? []);

    const groupSize = columns.filter(({ groupTitle }) => groupTitle === column.groupTitle).length;
    const contentWidth = Math.max(
      measureTitleWidth(column),
      groupSize === 1 ? measureWidth(column.groupTitle, 'label') : 0,
      ...cells.map((cell) => measureWidth(cell.text, getCellVariant(cell))),
      ...cells.map((cell) => measureWidth(cell.detail, 'caption')),
    );
    return { ...column, index, width: contentWidth * fontScale + CELL_GAP };
  });
}

function measureLabelWidth({ title, labelTitle, rows }: Table): number {
  return Math.max(
    measureWidth(title, 'sectionTitle'),
    measureWidth(labelTitle, 'unit'),
    ...rows.map(({ label }) => measureWidth(label.text, 'body')),
    ...rows.map(({ detail }) => measureWidth(detail, 'caption')),
  );
}

export function sumWidths(columns: SizedColumn[]): number {
  return calculateSum(columns.map(({ width }) => width));
}

/** A group of columns starts a new block unless all of it fits in the first one. */
function splitIntoBlocks(columns: SizedColumn[], maxWidth: number): SizedColumn[][] {
  const blocks: SizedColumn[][] = [];
  for (const group of groupBy(columns, ({ groupTitle }) => groupTitle).values()) {
    for (const [index, column] of group.entries()) {
      const block = blocks.at(-1);
      const canShareBlock = index > 0 || blocks.length === 1;
      const requiredWidth = index === 0 ? sumWidths(group) : column.width;
      if (block && canShareBlock && sumWidths(block) + requiredWidth <= maxWidth)
        block.push(column);
      else blocks.push([column]);
    }
  }
  return blocks;
}

/** Sizes the columns for their values. Columns that do not fit `width` go into further blocks. */
export function layoutTable(table: Table, width: number, fontScale: number) {
  const columns = measureColumns(table, fontScale);
  const labelWidth = Math.min(
    measureLabelWidth(table) * fontScale,
    width * MAX_LABEL_WIDTH_FRACTION,
  );
  const remainingWidth = width - sumWidths(columns);
  if (remainingWidth >= MIN_WRAPPED_LABEL_WIDTH * fontScale) {
    return { labelWidth: Math.min(labelWidth, remainingWidth), blocks: [columns] };
  }
  return { labelWidth, blocks: splitIntoBlocks(columns, width - labelWidth) };
}
