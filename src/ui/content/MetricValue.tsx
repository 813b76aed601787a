import { View } from 'react-native';
import { type ColorName, TEXT_STYLES } from '../theme/tokens';
import { Span, Text, type TextVariant } from './Text';

type MetricValueProps = {
  value: string;
  unit?: string;
  label?: string;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'right';
};

const UNIT_STYLE = { fontSize: TEXT_STYLES.unit.fontSize, letterSpacing: 0 };

/** A large number with a small grey unit, under an optional label. */
export function MetricValue({
  value,
  unit,
  label,
  variant = 'numberLarge',
  color,
  align,
}: MetricValueProps) {
  return (
    <View>
      {label !== undefined && (
        <Text variant="unit" color="textSecondary" align={align}>
          {label}
        </Text>
      )}
      <Text variant={variant} color={color} align={align}>
        {value}
        {unit !== undefined && (
          <Span color="textSecondary" weight="500" style={UNIT_STYLE}>{` ${unit}`}</Span>
        )}
      </Text>
    </View>
  );
}
