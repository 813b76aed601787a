import type { ConditionSummary } from '../../../domain/analysis/geneResult';
import { formatCq, formatFoldChange } from '../../../domain/formatNumber';
import { formatMissingStatus } from '../../../domain/results/resultText';
import { MetricValue } from '../../../ui/content/MetricValue';
import { Span, Text } from '../../../ui/content/Text';
import { TEXT_STYLES } from '../../../ui/theme/tokens';
import { useOpenResult } from '../resultContext';

const VARIANTS = ['numberDisplay', 'numberLarge'] as const;
const DIGIT_WIDTH_EM = 0.58;
const SIGN_STYLE = { fontSize: TEXT_STYLES.title.fontSize, letterSpacing: 0 };

/** The largest style in which the value fits `maxWidth` is used. */
type FoldChangeValueProps = { summary: ConditionSummary; maxWidth?: number };

/** A condition's fold change, its mean ΔCq if the control has no value, or why it has neither. */
export function FoldChangeValue({ summary, maxWidth = 0 }: FoldChangeValueProps) {
  const { cqTerm } = useOpenResult();
  if (summary.meanDeltaCq === null) {
    return (
      <Text variant={maxWidth > 0 ? 'sectionTitle' : 'unit'} color="textSecondary">
        {formatMissingStatus(summary)}
      </Text>
    );
  }
  if (summary.foldChange === null) {
    const variant = maxWidth > 0 ? 'numberLarge' : 'numberMedium';
    return (
      <MetricValue variant={variant} value={formatCq(summary.meanDeltaCq)} unit={`Δ${cqTerm}`} />
    );
  }
  const text = formatFoldChange(summary.foldChange);
  const variant = VARIANTS.find(
    (name) => (text.length + 1) * DIGIT_WIDTH_EM * TEXT_STYLES[name].fontSize <= maxWidth,
  );
  if (!variant) return <Text variant="numberMedium">{`${text}×`}</Text>;
  return (
    <Text variant={variant} maxFontSizeMultiplier={1}>
      {text}
      <Span color="textSecondary" weight="500" style={SIGN_STYLE}>
        ×
      </Span>
    </Text>
  );
}
