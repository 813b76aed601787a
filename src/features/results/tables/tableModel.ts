import type { TextRun } from '../../../domain/charts/richText';
import type { Series } from '../../../domain/charts/series';
import { formatPValue } from '../../../domain/formatNumber';
import { SIGNIFICANCE_LEVEL } from '../../../domain/statistics/tDistribution';
import type { TextVariant } from '../../../ui/content/Text';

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

export function createPValueCell(pValue: number | null, detail?: string): TableCell {
  const isSignificant = pValue !== null && pValue < SIGNIFICANCE_LEVEL;
  return { text: formatPValue(pValue), detail, emphasis: isSignificant ? 'strong' : 'muted' };
}

export function getCellVariant({ emphasis }: TableCell): TextVariant {
  return emphasis === 'large' ? 'numberMedium' : 'numberSmall';
}
