import { StyleSheet, View } from 'react-native';
import type { CqTerm } from '../../domain/units';
import { Text } from '../content/Text';
import { Row } from '../layout/Row';
import { SPACING } from '../theme/tokens';
import { CQ_SCALE_STOPS, getCqColors } from './cqColors';

const MIN_CQ = Math.min(...CQ_SCALE_STOPS);
const MAX_CQ = Math.max(...CQ_SCALE_STOPS);
const CYCLES = Array.from({ length: MAX_CQ - MIN_CQ + 1 }, (_, index) => MIN_CQ + index);

export function CqColorScale({ cqTerm }: { cqTerm: CqTerm }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Colour scale, from dark at ${cqTerm} ${MIN_CQ} to pale at ${cqTerm} ${MAX_CQ}`}
      style={styles.scale}
    >
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {cqTerm}
      </Text>
      <View style={styles.bar}>
        {CYCLES.map((cycle) => (
          <View key={cycle} style={{ flex: 1, backgroundColor: getCqColors(cycle).fill }} />
        ))}
      </View>
      <Row gap={0} justify="space-between">
        {CQ_SCALE_STOPS.map((cq) => (
          <Text key={cq} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {cq}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: SPACING.xxs, maxWidth: 320, paddingRight: SPACING.sm },
  bar: { flexDirection: 'row', height: 8, borderRadius: 2, overflow: 'hidden' },
});
