import Check from 'lucide-react-native/icons/check';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../ui/content/SectionHeader';
import { Chip } from '../../../ui/controls/Chip';
import { TextField } from '../../../ui/fields/TextField';
import { SPACING } from '../../../ui/theme/tokens';
import type { ReasonValues } from './useWellActions';

const COMMON_REASONS = [
  'Replicate outlier',
  'Pipetting error',
  'Bubble',
  'Evaporation',
  'Melt curve',
];
const MAX_NOTE_LENGTH = 200;

export function ReasonFields({ control }: { control: Control<ReasonValues> }) {
  const { field } = useController({ control, name: 'commonReason' });
  return (
    <>
      <SectionHeader title="Reason" detail="Required to exclude" />
      <View role="radiogroup" aria-label="Reason" style={styles.reasons}>
        {COMMON_REASONS.map((reason) => {
          const isSelected = reason === field.value;
          return (
            <Chip
              key={reason}
              label={reason}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              onPress={() => field.onChange(isSelected ? '' : reason)}
              style={styles.reason}
            />
          );
        })}
      </View>
      <TextField
        control={control}
        name="note"
        label="Other reason or note"
        maxLength={MAX_NOTE_LENGTH}
        enterKeyHint="done"
      />
    </>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  reason: { flexGrow: 1, minWidth: '26%', paddingHorizontal: SPACING.md },
});
