import { StyleSheet, View } from 'react-native';
import { formatAdjustmentName } from '../../../domain/analysis/analysisText';
import type { GeneResult } from '../../../domain/analysis/geneResult';
import type { CompletedTest } from '../../../domain/analysis/geneTest';
import type { Column } from '../../../domain/charts/panel';
import { formatCount, formatPValueRelation } from '../../../domain/formatNumber';
import {
  findPrimaryTerm,
  getBaselineIndex,
  getControlIndex,
  listComparisons,
} from '../../../domain/results/resultDesign';
import {
  formatComparisonLabels,
  formatFoldChangeInterval,
  formatPrimaryPValue,
  formatTermStatistic,
} from '../../../domain/results/resultText';
import { PanelChart } from '../../../ui/charts/PanelChart';
import { RichSpans } from '../../../ui/charts/RichSpans';
import { SeriesMarker } from '../../../ui/charts/SeriesMarker';
import { Separator } from '../../../ui/content/Separator';
import { GeneSymbol, Span, Text } from '../../../ui/content/Text';
import { Row } from '../../../ui/layout/Row';
import { SPACING } from '../../../ui/theme/tokens';
import { useOpenResult } from '../resultContext';
import { FoldChangeValue } from './FoldChangeValue';
import { DescriptiveOnlyBadge } from './SkippedTestNote';
import type { GeneSummaryProps } from './TwoGroupSummary';

export const FULL_WIDTH_PLOT_HEIGHT = 190;
const MAX_ROW_COUNT = 5;

function TestDetails({ test }: { test: CompletedTest }) {
  const term = findPrimaryTerm(test);
  const details = [
    term && test.anova && formatTermStatistic(term, test.anova.residual),
    test.benjaminiHochbergPValue !== null &&
      `BH p ${formatPValueRelation(test.benjaminiHochbergPValue)}`,
  ];
  return (
    <Text variant="footnote" color="textSecondary" align="right">
      <RichSpans text={details.filter(Boolean).join(' · ')} />
    </Text>
  );
}

function GeneHeading({ gene }: { gene: GeneResult }) {
  const { geneName, test } = gene;
  return (
    <View>
      <Row>
        <Text variant="title" weight="600" numberOfLines={2} style={styles.fill}>
          <GeneSymbol>{geneName}</GeneSymbol>
        </Text>
        {test.status === 'skipped' ? (
          <DescriptiveOnlyBadge />
        ) : (
          <Text variant="subheadline" weight="600" align="right" style={styles.pValue}>
            <RichSpans text={formatPrimaryPValue(gene)} />
          </Text>
        )}
      </Row>
      {test.status === 'completed' && <TestDetails test={test} />}
    </View>
  );
}

/** Shows a condition against its baseline if they were compared, and otherwise against the control. */
function ConditionRow({ column }: { column: Column }) {
  const { result } = useOpenResult();
  const { gene, condition, summary } = column;
  const comparison = listComparisons(gene).find(
    ({ conditionIndex, baselineConditionIndex }) =>
      conditionIndex === summary.conditionIndex &&
      baselineConditionIndex === getBaselineIndex(result, condition),
  );
  const baselineIndex = comparison?.baselineConditionIndex ?? getControlIndex(result);
  const { label, baselineLabel } = formatComparisonLabels(
    result,
    summary.conditionIndex,
    baselineIndex,
  );
  const foldChange = comparison?.foldChange ?? summary.foldChange;
  const testText = comparison ? `p ${formatPValueRelation(comparison.pValue)}` : 'no test';
  return (
    <>
      <Separator />
      <Row gap={10}>
        <SeriesMarker series={column.series} />
        <View style={styles.fill}>
          <Text variant="label" numberOfLines={2}>
            {label}
            {foldChange !== null && (
              <Span color="textSecondary" weight="400">{` vs ${baselineLabel}`}</Span>
            )}
          </Text>
          <Text variant="footnote" color="textSecondary">
            <RichSpans text={`n = ${summary.replicates.length} · ${testText}`} />
          </Text>
        </View>
        <View style={styles.values}>
          <FoldChangeValue summary={{ ...summary, foldChange }} />
          {comparison && (
            <Text variant="footnote" color="textSecondary">
              {formatFoldChangeInterval(comparison.foldChangeInterval)}
            </Text>
          )}
        </View>
      </Row>
    </>
  );
}

function formatFootnote({ test }: GeneResult, hiddenRowCount: number): string {
  const notes = [
    test.status === 'completed' &&
      test.adjustment !== 'none' &&
      `Fold change with 95% CI · ${formatAdjustmentName(test.adjustment)}-adjusted p-values`,
    hiddenRowCount > 0 && `${formatCount(hiddenRowCount, 'more group')} in the table`,
  ];
  return notes.filter(Boolean).join(' · ');
}

/** True for the control, and for the baseline of the comparisons within a first factor's level. */
function isBaseline({ gene, condition, summary }: Column): boolean {
  const comparisons = listComparisons(gene);
  const isCompared = comparisons.some(
    ({ conditionIndex }) => conditionIndex === summary.conditionIndex,
  );
  return (
    condition.isControl || (summary.status === 'tested' && comparisons.length > 0 && !isCompared)
  );
}

/** A gene's test, its chart at full width and a row per condition that is not a baseline. */
export function MultiGroupSummary({ gene, panel, width }: GeneSummaryProps) {
  const columns = panel.columns.filter((column) => !isBaseline(column));
  const footnote = formatFootnote(gene, columns.length - MAX_ROW_COUNT);
  return (
    <>
      <GeneHeading gene={gene} />
      <PanelChart panel={panel} width={width} plotHeight={FULL_WIDTH_PLOT_HEIGHT} hasValueTitle />
      {columns.slice(0, MAX_ROW_COUNT).map((column) => (
        <ConditionRow key={column.summary.conditionIndex} column={column} />
      ))}
      {footnote !== '' && (
        <Text variant="caption" color="textSecondary">
          <RichSpans text={footnote} />
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pValue: { maxWidth: '68%' },
  values: { alignItems: 'flex-end', maxWidth: '50%', paddingLeft: SPACING.xs },
});
