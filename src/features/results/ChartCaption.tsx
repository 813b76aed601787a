import { StyleSheet } from 'react-native';
import type { ChartInput } from '../../domain/charts/panel';
import { findCompletedTest } from '../../domain/results/resultDesign';
import {
  formatErrorBarName,
  formatReplicateCounts,
  formatShortTestName,
} from '../../domain/results/resultText';
import { RichSpans } from '../../ui/charts/RichSpans';
import { Text } from '../../ui/content/Text';
import { Row } from '../../ui/layout/Row';
import { SPACING } from '../../ui/theme/tokens';
import { useOpenResult } from './resultContext';

/** Returns phrases such as `geometric mean, SD` and `n = 4`. */
export function listChartSummaryParts({ result, options }: ChartInput): string[] {
  const errorBarName = formatErrorBarName(options.errorBarType);
  const summary = options.isLog2 ? `mean ± ${errorBarName}` : `geometric mean, ${errorBarName}`;
  return [summary, formatReplicateCounts(result.genes)];
}

function CaptionText({ text }: { text: string }) {
  return (
    <Text variant="footnote" color="textSecondary">
      <RichSpans text={text} />
    </Text>
  );
}

/** Says what the axis, the bars and the p-values of the charts below it are. */
export function ChartCaption() {
  const openResult = useOpenResult();
  const { result, options, cqTerm } = openResult;
  const test = findCompletedTest(result);
  const hasFormula = !options.isLog2 && !result.settings.isEfficiencyCorrected;
  const quantityName = options.isLog2 ? 'log₂ fold change' : 'Pfaffl ratio';
  const parts = [hasFormula ? '' : quantityName, ...listChartSummaryParts(openResult)];
  return (
    <Row gap={0} align="flex-start" isWrapping style={styles.caption}>
      {hasFormula && (
        <>
          <CaptionText text="2" />
          <Text variant="heatmapLabel" weight="500" color="textSecondary">{`−ΔΔ${cqTerm}`}</Text>
        </>
      )}
      {parts.map((part) => (
        <CaptionText key={part} text={`${part} · `} />
      ))}
      <CaptionText text={test ? formatShortTestName(test.method) : 'no test'} />
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SPACING.xs, paddingBottom: 10 },
});
