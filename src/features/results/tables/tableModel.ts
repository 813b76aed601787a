import { measureText } from '../../../domain/charts/measureText';
import type { TextRun } from '../../../domain/charts/richText';
import type { Series } from '../../../domain/charts/series';
import { formatPValue } from '../../../domain/formatNumber';
import { SIGNIFICANCE_LEVEL } from '../../../domain/statistics/tDistribution';
import type { TextVariant } from '../../../ui/content/Text';
import { SPACING, TEXT_STYLES } from '../../../ui/theme/tokens';

export type TableCell = { text: string; detail?: string; emphasis?: 'large' | 'strong' | 'muted' };

/** Adjacent columns with the same `groupTitle` share a heading. */
export type TableColumn = { title: string; groupTitle?: string; series?: Series };

export type TableRow = {
  label: TextRun;
  detail?: string;
  /** One per column. */
  cells: TableCell[];
  onPress?: () => void;
};

/** `title` is shown beside the group titles, and only with them. */
export type Table = {
  title?: string;
  labelTitle: string;
  columns: TableColumn[];
  rows: TableRow[];
};

export const CELL_GAP = SPACING.md;
const MARKER_WIDTH = 16;
const MAX_TITLE_WIDTH = 130;
const MAX_GROUP_TITLE_WIDTH = 260;
const MIN_LABEL_WIDTH = 48;

export function createPValueCell(pValue: number | null, detail?: string): TableCell {
  const isSignificant = pValue !== null && pValue < SIGNIFICANCE_LEVEL;
  return { text: formatPValue(pValue), detail, emphasis: isSignificant ? 'strong' : 'muted' };
}

export function getCellVariant({ emphasis }: TableCell): TextVariant {
  return emphasis === 'large' ? 'numberMedium' : 'numberSmall';
}

/** In tabular figures, a 1 is as wide as any other digit. */
function measureWidth(text: string | undefined, variant: TextVariant): number {
  const font = { typeface: 'inter', fontSize: TEXT_STYLES[variant].fontSize } as const;
  return measureText([{ text: (text ?? '').replace(/1/g, '2') }], font);
}

/** Returns the width in which no value of a column is truncated, at the default text size. */
export function measureColumnWidths({ columns, rows }: Table): number[] {
  return columns.map(({ title, groupTitle, series }, index) => {
    const cells = rows.flatMap((row) => row.cells[index] ?? []);
    const groupSize = columns.filter((column) => column.groupTitle === groupTitle).length;
    const widths = [
      Math.min(measureWidth(title, 'unit'), MAX_TITLE_WIDTH) + (series ? MARKER_WIDTH : 0),
      Math.min(measureWidth(groupTitle, 'label'), MAX_GROUP_TITLE_WIDTH) / groupSize,
      ...cells.map((cell) => measureWidth(cell.text, getCellVariant(cell))),
      ...cells.map((cell) => measureWidth(cell.detail, 'caption')),
    ];
    return Math.max(...widths) + CELL_GAP;
  });
}

export function measureLabelWidth({ title, labelTitle, rows }: Table): number {
  return Math.max(
    MIN_LABEL_WIDTH,
    measureWidth(title, 'sectionTitle'),
    measureWidth(labelTitle, 'unit'),
    ...rows.map(({ label }) => measureWidth(label.text, 'headline')),
    ...rows.map(({ detail }) => measureWidth(detail, 'caption')),
  );
}
