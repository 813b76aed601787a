import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { ListRow } from '../content/ListRow';
import { Text } from '../content/Text';
import { createStylesHook } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { IconButton } from './IconButton';

type StepperRowProps = {
  title: string;
  subtitle?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

export function StepperRow({ title, subtitle, value, min, max, onChange }: StepperRowProps) {
  const styles = useStyles();
  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        accessibilityLabel={`Decrease ${title}`}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="numberMedium" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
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
}));
