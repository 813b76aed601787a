import { StyleSheet, View } from 'react-native';
import { formatCount, formatFixed } from '../../../domain/formatNumber';
import type { countRequiredWells } from '../../../domain/plates/autoLayout';
import { ROLE_COLORS } from '../../../domain/plates/wellColors';
import { MetricValue } from '../../../ui/content/MetricValue';
import { Text } from '../../../ui/content/Text';
import { Row } from '../../../ui/layout/Row';
import { useTheme } from '../../../ui/theme/theme';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';

type WellCounts = ReturnType<typeof countRequiredWells>;

function formatComposition({ target, reference, ntc, noRt }: WellCounts): string {
  const sampleWellCount = target + reference;
  return [
    sampleWellCount > 0 && formatCount(sampleWellCount, 'sample well'),
    ntc > 0 && `${ntc} NTC`,
    noRt > 0 && `${noRt} no-RT`,
  ]
    .filter(Boolean)
    .join(' + ');
}

export function CapacityBar({ counts, capacity }: { counts: WellCounts; capacity: number }) {
  const { scheme, colors } = useTheme();
  const roleColors = ROLE_COLORS[scheme];
  const excessCount = counts.total - capacity;
  const isOverCapacity = excessCount > 0;
  const roleScale = isOverCapacity ? capacity / counts.total : 1;
  const segments = [
    { flex: counts.target * roleScale, backgroundColor: roleColors.target.activeFill },
    { flex: counts.reference * roleScale, backgroundColor: roleColors.reference.fill },
    { flex: counts.ntc * roleScale, backgroundColor: roleColors.ntc.fill },
    { flex: counts.noRt * roleScale, backgroundColor: roleColors.noRt.fill },
    {
      flex: Math.abs(excessCount),
      backgroundColor: isOverCapacity ? colors.error : colors.controlFill,
    },
  ].filter((segment) => segment.flex > 0);
  return (
    <View style={styles.container}>
      <Row align="baseline" justify="space-between" gap={0} isWrapping>
        <MetricValue
          value={formatFixed(counts.total, 0)}
          unit={`of ${formatCount(capacity, 'well')}`}
          color={isOverCapacity ? 'error' : undefined}
        />
        <Text
          variant="subheadline"
          color={isOverCapacity ? 'error' : 'textSecondary'}
          weight={isOverCapacity ? '600' : '400'}
          aria-live="polite"
        >
          {isOverCapacity
            ? `${formatCount(excessCount, 'well')} too many`
            : formatComposition(counts)}
        </Text>
      </Row>
      <Row gap={SPACING.xxs} align="stretch" style={styles.bar}>
        {segments.map((segment) => (
          <View key={segment.backgroundColor} style={segment} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingHorizontal: SPACING.xl },
  bar: { height: 8, borderRadius: RADIUS.full, overflow: 'hidden' },
});
