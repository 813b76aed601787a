import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';
import { useLocalValue } from '../../data/hooks';
import { formatTrimmed, MISSING_VALUE } from '../../domain/formatNumber';
import { findCommonPortions } from '../../domain/reverseTranscription/portions';
import { Icon } from '../../ui/content/Icon';
import { Touchable } from '../../ui/controls/Touchable';
import { SIZE, SPACING } from '../../ui/theme/tokens';
import { formatLossPercent } from '../common/numberRules';
import { TableText } from './mixTable/TableText';
import { formatMassWithUnit } from './rowText';
import type { RunPartProps } from './runSheet';

function formatCommonPortions(portions: ReturnType<typeof findCommonPortions>): string {
  if (portions === 'mixed') return 'Mixed';
  return portions === null ? 'All RNA' : `× ${formatTrimmed(portions)}`;
}

export function ParameterBar({ calculation: { run, rows }, openSheet }: RunPartProps) {
  const { massUnit } = useLocalValue('units');
  const parameters = [
    {
      label: 'Target',
      text: run.rnaInputNg === null ? MISSING_VALUE : formatMassWithUnit(run.rnaInputNg, massUnit),
    },
    { label: 'Portions', text: formatCommonPortions(findCommonPortions(rows)) },
    { label: 'Loss', text: `${formatLossPercent(run.lossFactor)}%` },
    { label: 'Template', text: run.protocol.name, style: styles.shrinking },
  ];
  return (
    <Touchable
      aria-label={`Parameters: ${parameters.map(({ label, text }) => `${label} ${text}`).join(', ')}`}
      onPress={() => openSheet({ name: 'parameters' })}
      style={styles.bar}
    >
      {parameters.map(({ label, text, style }) => (
        <View key={label} style={style}>
          <TableText variant="footnote" color="textSecondary">
            {label}
          </TableText>
          <TableText variant="label">{text}</TableText>
        </View>
      ))}
      <Icon icon={SlidersHorizontal} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    minHeight: SIZE.buttonHeight,
  },
  shrinking: { flexShrink: 1 },
});
