import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { clampValue } from '../../domain/clampValue';
import { ListRow } from '../content/ListRow';
import { Text } from '../content/Text';
import { TextInput } from '../fields/TextInput';
import { createStylesHook } from '../theme/theme';
import { RADIUS, SIZE } from '../theme/tokens';
import { IconButton } from './IconButton';

type StepperRowProps = {
  title: string;
  subtitle?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Also lets the user type the value, for a large range. */
  isEditable?: boolean;
};

/** Reports each typed integer, limited to the range, and shows `value` again on losing focus. */
function ValueInput({ title, value, min, max, onChange }: StepperRowProps) {
  const styles = useStyles();
  const [draft, setDraft] = useState<{ text: string; value: number } | null>(null);

  function handleChangeText(text: string) {
    if (!/^\d*$/.test(text)) return;
    const nextValue = text === '' ? value : clampValue(Number(text), min, max);
    setDraft({ text: Number(text) > max ? String(max) : text, value: nextValue });
    onChange(nextValue);
  }

  return (
    <TextInput
      accessibilityLabel={title}
      variant="numberMedium"
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      value={draft?.value === value ? draft.text : String(value)}
      onChangeText={handleChangeText}
      onBlur={() => setDraft(null)}
      style={styles.input}
    />
  );
}

export function StepperRow(props: StepperRowProps) {
  const { title, subtitle, value, min, max, onChange, isEditable = false } = props;
  const styles = useStyles();
  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        accessibilityLabel={`Decrease ${title}`}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      {isEditable ? (
        <ValueInput {...props} />
      ) : (
        <Text variant="numberMedium" align="center" aria-live="polite" style={styles.value}>
          {value}
        </Text>
      )}
      <IconButton
        icon={Plus}
        accessibilityLabel={`Increase ${title}`}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
  return <ListRow title={title} subtitle={subtitle} trailing={stepper} />;
}

const useStyles = createStylesHook((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.controlFill,
  },
  value: { minWidth: 26 },
  input: { width: SIZE.minTouchTarget, height: SIZE.minTouchTarget, textAlign: 'center' },
}));
