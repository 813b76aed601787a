import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Icon } from '../content/Icon';
import { MAX_CONTROL_FONT_SCALE, Text } from '../content/Text';
import { createStylesHook } from '../theme/theme';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  /** Stacks the options and shows only their icons. */
  isVertical?: boolean;
  style?: StyleProp<ViewStyle>;
};

const TRACK_PADDING = 3;

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  accessibilityLabel,
  isVertical = false,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, isVertical && styles.verticalTrack, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={isVertical ? option.label : undefined}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isVertical && styles.verticalSegment]}
          >
            {isSelected && <View style={styles.thumb} />}
            {option.icon && <Icon icon={option.icon} color={color} size={18} />}
            {!isVertical && (
              <Text
                variant="label"
                weight={isSelected ? '600' : '500'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: colors.controlFill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 58,
    minHeight: SIZE.minTouchTarget,
    paddingHorizontal: SPACING.md,
  },
  verticalTrack: { flexDirection: 'column' },
  verticalSegment: { minWidth: SIZE.minTouchTarget },
  thumb: {
    position: 'absolute',
    inset: TRACK_PADDING,
    borderRadius: RADIUS.control - TRACK_PADDING,
    backgroundColor: colors.segmentSelected,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)',
  },
  label: { flexShrink: 1 },
}));
