import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalValue } from '../../../data/hooks';
import {
  formatFlag,
  formatStabilityM,
  formatThreshold,
  formatThresholdCycles,
} from '../../../domain/dataChecks/flagText';
import type { ReferenceChecks, ReferenceDrift } from '../../../domain/dataChecks/referenceChecks';
import { formatCount, formatCq } from '../../../domain/formatNumber';
import { formatNameList } from '../../../domain/names';
import { Card } from '../../../ui/content/Card';
import { MetricValue } from '../../../ui/content/MetricValue';
import { StatusBadge } from '../../../ui/content/StatusBadge';
import { GeneSymbol, Text } from '../../../ui/content/Text';
import { usePane } from '../../../ui/layout/pane';
import { Row } from '../../../ui/layout/Row';
import { SIZE, SPACING } from '../../../ui/theme/tokens';
import { DotPlot, type DotPlotRow } from '../DotPlot';

type CheckCardProps = {
  title: ReactNode;
  isFlagged: boolean;
  statusLabel: string;
  finding: string;
  children: ReactNode;
};

const LABEL_WIDTH_FRACTION = 0.3;
const MAX_LABEL_WIDTH = 160;

function usePlotSize() {
  const pane = usePane();
  const margin = pane.isTablet ? SPACING.xxl : SIZE.screenMargin;
  const width = Math.min(pane.width, SIZE.maxContentWidth) - 2 * (margin + SPACING.lg);
  return { width, labelWidth: Math.min(width * LABEL_WIDTH_FRACTION, MAX_LABEL_WIDTH) };
}

function CheckCard({ title, isFlagged, statusLabel, finding, children }: CheckCardProps) {
  return (
    <Card isPadded style={styles.card}>
      <Row>
        <Text variant="headline" style={styles.title}>
          {title}
        </Text>
        <StatusBadge
          label={statusLabel}
          tone={isFlagged ? 'warning' : 'accent'}
          icon={isFlagged ? TriangleAlert : Check}
        />
      </Row>
      {children}
      <Text variant="subheadline" color={isFlagged ? 'textPrimary' : 'textSecondary'}>
        {finding}
      </Text>
    </Card>
  );
}

export function DriftCard({
  drift,
  thresholdCycles,
}: {
  drift: ReferenceDrift;
  thresholdCycles: number;
}) {
  const { geneName, groups, driftCycles, isFlagged } = drift;
  const { cqTerm } = useLocalValue('units');
  const plotSize = usePlotSize();
  const limitText = formatThresholdCycles(thresholdCycles);
  const midpointCq = Math.min(...groups.map(({ meanCq }) => meanCq)) + driftCycles / 2;
  const rows = groups.map(({ label, cqValues, meanCq }): DotPlotRow => ({
    key: label,
    label,
    values: cqValues,
    mean: meanCq,
    valueText: formatCq(meanCq),
    variant: isFlagged ? 'flagged' : 'normal',
  }));
  const finding = isFlagged
    ? formatFlag({ kind: 'referenceDrift', geneName, driftCycles, thresholdCycles }, cqTerm)
        .description
    : `The group means are within ${limitText} of each other.`;
  return (
    <CheckCard
      title={<GeneSymbol>{geneName}</GeneSymbol>}
      isFlagged={isFlagged}
      statusLabel={isFlagged ? 'Drifts' : 'Steady'}
      finding={finding}
    >
      <MetricValue value={formatCq(driftCycles)} unit="cycles between group means" />
      <DotPlot
        {...plotSize}
        accessibilityLabel={`Mean ${cqTerm} of ${geneName}. ${rows.map((row) => `${row.key}: ${row.valueText}`).join('; ')}`}
        rows={rows}
        band={{
          start: midpointCq - thresholdCycles / 2,
          end: midpointCq + thresholdCycles / 2,
          label: limitText,
        }}
      />
    </CheckCard>
  );
}

function formatAgreementFinding({ agreements, completeSampleCount }: ReferenceChecks): string {
  const samplesText = formatCount(completeSampleCount, 'sample');
  const flaggedNames = agreements
    .filter(({ isFlagged }) => isFlagged)
    .map(({ geneName }) => geneName);
  if (flaggedNames.length === 0)
    return `The reference genes keep a steady ratio across ${samplesText}.`;
  const recommendationText =
    agreements.length === 2
      ? 'Two genes always share one M, so it can’t tell which is unstable.'
      : 'The gene with the highest M is the least stable, and raises the M of the others.';
  return `M is above the limit for ${formatNameList(flaggedNames)} across ${samplesText}. ${recommendationText}`;
}

export function AgreementCard({ checks }: { checks: ReferenceChecks }) {
  const plotSize = usePlotSize();
  const thresholdM = checks.thresholds.referenceStabilityM;
  const isFlagged = checks.agreements.some((agreement) => agreement.isFlagged);
  const rows = checks.agreements.map((agreement): DotPlotRow => ({
    key: agreement.geneName,
    label: <GeneSymbol>{agreement.geneName}</GeneSymbol>,
    values: [agreement.stabilityM],
    valueText: formatStabilityM(agreement.stabilityM),
    variant: agreement.isFlagged ? 'flagged' : 'normal',
  }));
  return (
    <CheckCard
      title="geNorm M"
      isFlagged={isFlagged}
      statusLabel={isFlagged ? 'Disagree' : 'Agree'}
      finding={formatAgreementFinding(checks)}
    >
      <DotPlot
        {...plotSize}
        accessibilityLabel={`geNorm M. ${rows.map((row) => `${row.key}: ${row.valueText}`).join('; ')}`}
        rows={rows}
        band={{ start: 0, end: thresholdM, label: `Up to ${formatThreshold(thresholdM)}` }}
      />
    </CheckCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm }, title: { flex: 1 } });
