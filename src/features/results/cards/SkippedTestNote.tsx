import Info from 'lucide-react-native/icons/info';
import { formatSkipReason } from '../../../domain/analysis/analysisText';
import type { GeneTest } from '../../../domain/analysis/geneTest';
import { StatusBadge } from '../../../ui/content/StatusBadge';
import { Span, Text } from '../../../ui/content/Text';
import { Row } from '../../../ui/layout/Row';

export function DescriptiveOnlyBadge() {
  return (
    <Row>
      <StatusBadge label="Descriptive only" tone="neutral" icon={Info} />
    </Row>
  );
}

/** Says why `test` did not run and what would let it. Renders nothing for a completed test. */
export function SkippedTestNote({ test }: { test: GeneTest }) {
  if (test.status === 'completed') return null;
  const { cause, remedy } = formatSkipReason(test.reason);
  return (
    <Text variant="footnote" color="textSecondary">
      <Span color="textPrimary">{cause}</Span> {remedy}
    </Text>
  );
}
