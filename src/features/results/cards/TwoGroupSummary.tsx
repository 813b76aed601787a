import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';
import type { GeneResult } from '../../../domain/analysis/geneResult';
import type { Comparison, CompletedTest } from '../../../domain/analysis/geneTest';
import type { Panel } from '../../../domain/charts/panel';
import { formatPValue } from '../../../domain/formatNumber';
import { getComparisonOutcome } from '../../../domain/results/comparisonOutcome';
import { findLargestChange, getConditionLabel } from '../../../domain/results/resultDesign';
import { formatFoldChangeInterval } from '../../../domain/results/resultText';
import { PanelChart } from '../../../ui/charts/PanelChart';
import { RichSpans } from '../../../ui/charts/RichSpans';
import { Icon } from '../../../ui/content/Icon';
import { GeneSymbol, Text } from '../../../ui/content/Text';
import { Row } from '../../../ui/layout/Row';
import { SPACING } from '../../../ui/theme/tokens';
import { useOpenResult } from '../resultContext';
import { FoldChangeValue } from './FoldChangeValue';
import { DescriptiveOnlyBadge } from './SkippedTestNote';

export type GeneSummaryProps = { gene: GeneResult; panel: Panel; width: number };

const CHART_WIDTH_FRACTION = 0.5;
const MAX_CHART_WIDTH = 280;
const PLOT_HEIGHT = 142;

function Outcome({ test, comparison }: { test: CompletedTest; comparison: Comparison }) {
  const label = getConditionLabel(useOpenResult().result, comparison.conditionIndex);
  const { text, icon } = {
    higher: { text: `Higher in ${label}`, icon: ArrowUp },
    lower: { text: `Lower in ${label}`, icon: ArrowDown },
    notSignificant: { text: 'Not significant', icon: null },
    notSignificantAcrossGenes: { text: 'Not significant after BH correction', icon: null },
  }[getComparisonOutcome(test, comparison)];
  return (
    <Row gap={SPACING.xs}>
      {icon && <Icon icon={icon} size={15} strokeWidth={2.5} />}
      <Text
        variant="subheadline"
        weight="500"
        color={icon ? 'textPrimary' : 'textSecondary'}
        numberOfLines={2}
        style={styles.fill}
      >
        {text}
      </Text>
    </Row>
  );
}

function Statistic({ label, value }: { label: string; value: string }) {
  return (
    <Row gap={0} isWrapping>
      <Text variant="footnote" color="textSecondary" style={styles.statisticLabel}>
        <RichSpans text={label} />
      </Text>
      <Text variant="footnote" weight="600">
        {value}
      </Text>
    </Row>
  );
}

function Statistics({ gene }: { gene: GeneResult }) {
  const test = gene.test.status === 'completed' ? gene.test : null;
  const interval = test?.comparisons[0]?.foldChangeInterval;
  const counts = gene.conditions.map(({ replicates }) => replicates.length);
  return (
    <View style={styles.statistics}>
      {interval && <Statistic label="95% CI" value={formatFoldChangeInterval(interval)} />}
      {test && <Statistic label="p" value={formatPValue(test.pValue)} />}
      {test && test.benjaminiHochbergPValue !== null && (
        <Statistic label="BH p" value={formatPValue(test.benjaminiHochbergPValue)} />
      )}
      <Statistic label="n" value={counts.join(', ')} />
    </View>
  );
}

/** The fold change of the one treated condition, beside its chart. */
export function TwoGroupSummary({ gene, panel, width }: GeneSummaryProps) {
  const { result } = useOpenResult();
  const { test } = gene;
  const summary = findLargestChange(result, gene);
  const chartWidth = Math.min(width * CHART_WIDTH_FRACTION, MAX_CHART_WIDTH);
  return (
    <Row align="stretch">
      <View style={styles.texts}>
        <Text variant="title" weight="600" numberOfLines={2}>
          <GeneSymbol>{gene.geneName}</GeneSymbol>
        </Text>
        <FoldChangeValue summary={summary} maxWidth={width - chartWidth} />
        {test.status === 'skipped' && (
          <>
            <Text
              variant="subheadline"
              color="textSecondary"
              numberOfLines={2}
            >{`in ${getConditionLabel(result, summary.conditionIndex)}`}</Text>
            <DescriptiveOnlyBadge />
          </>
        )}
        {test.status === 'completed' && test.comparisons[0] && (
          <Outcome test={test} comparison={test.comparisons[0]} />
        )}
        <Statistics gene={gene} />
      </View>
      <PanelChart panel={panel} width={chartWidth} plotHeight={PLOT_HEIGHT} hasValueTitle={false} />
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  texts: { flex: 1, gap: SPACING.xxs },
  statistics: { marginTop: 'auto', paddingTop: SPACING.sm },
  statisticLabel: { minWidth: 52, paddingRight: SPACING.xs },
});
