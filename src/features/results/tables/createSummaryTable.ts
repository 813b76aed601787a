import type { GeneResult } from '../../../domain/analysis/geneResult';
import type { AnovaTerm, CompletedTest } from '../../../domain/analysis/geneTest';
import type { ChartInput } from '../../../domain/charts/panel';
import { createItalicRun } from '../../../domain/charts/richText';
import { getSeries } from '../../../domain/charts/series';
import { getElement } from '../../../domain/collections';
import { formatFoldChange } from '../../../domain/formatNumber';
import {
  findCompletedTest,
  getControlLabel,
  isTimeCourse,
  listComparisons,
} from '../../../domain/results/resultDesign';
import {
  formatComparisonStatistic,
  formatFoldChangeInterval,
  formatMissingStatus,
  formatShortTestName,
  formatTermName,
  formatTermStatistic,
} from '../../../domain/results/resultText';
import { createPValueCell, type Table, type TableCell, type TableColumn } from './tableModel';

type GeneColumn = TableColumn & { createCell: (gene: GeneResult) => TableCell };

function createFoldChangeCell(gene: GeneResult, conditionIndex: number): TableCell {
  const summary = getElement(gene.conditions, conditionIndex);
  const text = formatFoldChange(summary.foldChange);
  if (summary.foldChange === null) {
    const detail = gene.hasFoldChanges ? formatMissingStatus(summary) : 'No control value';
    return { text, detail, emphasis: 'muted' };
  }
  if (summary.status === 'descriptiveOnly')
    return { text, detail: 'Not tested', emphasis: 'large' };
  const comparison = gene.conditions.length === 2 ? listComparisons(gene)[0] : undefined;
  const detail = comparison && formatFoldChangeInterval(comparison.foldChangeInterval);
  return { text, detail, emphasis: 'large' };
}

function listFoldChangeColumns({ result, options }: ChartInput): GeneColumn[] {
  const { geneName } = getElement(result.genes, 0);
  const hasTwoGroups = result.conditions.length === 2;
  const hasMarkers = !hasTwoGroups && !isTimeCourse(result);
  const groupTitle = hasTwoGroups ? 'Fold change' : `Fold change vs ${getControlLabel(result)}`;
  return result.conditions.flatMap((condition, conditionIndex) => {
    if (condition.isControl) return [];
    return {
      title: condition.label,
      groupTitle,
      series: hasMarkers ? getSeries(result, options, { geneName, condition }) : undefined,
      createCell: (gene) => createFoldChangeCell(gene, conditionIndex),
    };
  });
}

/** Without `termName`, returns the cell of a t-test. */
function createTestCell({ test }: GeneResult, termName?: AnovaTerm['term']): TableCell {
  if (test.status === 'skipped') return createPValueCell(null, 'Not tested');
  const term = test.anova?.terms.find((candidate) => candidate.term === termName);
  if (term && test.anova) {
    return createPValueCell(term.pValue, formatTermStatistic(term, test.anova.residual));
  }
  return createPValueCell(
    test.pValue,
    formatComparisonStatistic(test, getElement(test.comparisons, 0)),
  );
}

function listTestColumns({ method, anova, benjaminiHochbergPValue }: CompletedTest): GeneColumn[] {
  const terms = anova?.terms.filter(({ term }) => term !== 'source') ?? [];
  const columns: GeneColumn[] = terms.map((term) => ({
    title: terms.length === 1 ? 'p' : `${formatTermName(term)} p`,
    createCell: (gene) => createTestCell(gene, term.term),
  }));
  if (!anova) columns.push({ title: 'p', createCell: (gene) => createTestCell(gene) });
  if (benjaminiHochbergPValue !== null) {
    const adjustedTerm = terms.length > 1 && terms.find(({ isPrimary }) => isPrimary);
    columns.push({
      title: adjustedTerm ? `${formatTermName(adjustedTerm)} BH p` : 'BH p',
      createCell: ({ test }) =>
        createPValueCell(test.status === 'completed' ? test.benjaminiHochbergPValue : null),
    });
  }
  return columns.map((column) => ({ ...column, groupTitle: formatShortTestName(method) }));
}

/** Returns a row per gene with its fold changes and its raw and Benjamini–Hochberg p-values. */
export function createSummaryTable(
  input: ChartInput,
  genes: GeneResult[],
  onPressGene: (gene: GeneResult) => void,
): Table {
  const test = findCompletedTest(input.result);
  const columns = [...listFoldChangeColumns(input), ...(test ? listTestColumns(test) : [])];
  return {
    labelTitle: 'Gene',
    columns,
    rows: genes.map((gene) => ({
      label: createItalicRun(gene.geneName),
      cells: columns.map((column) => column.createCell(gene)),
      onPress: () => onPressGene(gene),
    })),
  };
}
