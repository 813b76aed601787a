import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../content/Icon';
import { MAX_CONTROL_FONT_SCALE, Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { useFieldFill } from '../theme/surface';
import { type ColorName, RADIUS, SPACING } from '../theme/tokens';

type SelectFieldProps = {
  label: string;
  value: ReactNode;
  valueColor?: ColorName;
  onPress: () => void;
  flex?: number;
};

/** A field that shows the current choice and opens a sheet to change it. */
export function SelectField({ label, value, valueColor, onPress, flex }: SelectFieldProps) {
  const backgroundColor = useFieldFill();
  return (
    <Touchable onPress={onPress} style={[styles.field, { backgroundColor, flex }]}>
      <View style={styles.texts}>
        <Text
          variant="footnote"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {label}
        </Text>
        <Text
          variant="headline"
          color={valueColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {value}
        </Text>
      </View>
      <Icon icon={ChevronsUpDown} color="textSecondary" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md + SPACING.xxs,
    paddingRight: SPACING.sm + SPACING.xxs,
    paddingVertical: 7,
    borderRadius: RADIUS.control,
  },
  texts: { flex: 1 },
});
