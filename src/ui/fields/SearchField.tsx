import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { Icon } from '../content/Icon';
import { MAX_CONTROL_FONT_SCALE } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { createStylesHook } from '../theme/theme';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { TextInput } from './TextInput';

type SearchFieldProps = {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  flex?: number;
  autoFocus?: boolean;
};

export function SearchField({
  placeholder,
  value,
  onChangeText,
  flex,
  autoFocus,
}: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={[styles.field, { flex }]}>
      <Icon icon={Search} color="textSecondary" size={20} />
      <TextInput
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          color="textSecondary"
          accessibilityLabel="Clear text"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md + SPACING.xxs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.controlFill,
  },
  input: { flex: 1, minHeight: SIZE.minTouchTarget, marginLeft: SPACING.sm },
}));
