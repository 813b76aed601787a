import { useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { formatFieldText, formatTrimmed } from '../../../domain/formatNumber';
import { calculateDiluentVolumeUl } from '../../../domain/volumes';
import { formatProductName, type ValidRow } from '../../../domain/reverseTranscription/runRow';
import { ListRow } from '../../../ui/content/ListRow';
import { MetricValue } from '../../../ui/content/MetricValue';
import { Text } from '../../../ui/content/Text';
import { Touchable } from '../../../ui/controls/Touchable';
import { FieldError } from '../../../ui/fields/FieldError';
import { TextInput } from '../../../ui/fields/TextInput';
import { useFieldFill } from '../../../ui/theme/surface';
import { createStylesHook } from '../../../ui/theme/theme';
import { RADIUS, SIZE, SPACING } from '../../../ui/theme/tokens';
import { createNumberRules, readFieldNumber } from '../../common/numberRules';
import { formatPortionCount } from '../rowText';

/** `volumeTexts` is keyed by row id. It is `undefined` for a volume that was not edited. */
export type ProductFormValues = {
  dilutionText: string;
  volumeTexts: Record<string, string | undefined>;
};

type ProductRowProps = {
  control: Control<ProductFormValues>;
  row: ValidRow;
  defaultVolumeUl: number;
};

function createVolumeRules(maxVolumeUl: number) {
  const rules = createNumberRules(
    (volumeUl) =>
      (volumeUl !== null && volumeUl >= 0 && volumeUl <= maxVolumeUl) ||
      `Enter 0 to ${formatFieldText(maxVolumeUl)} µL, before any dilution.`,
  );
  return { validate: (text: string | undefined) => text === undefined || rules.validate(text) };
}

/** One tube's product volume. Its input mounts on the first tap, because a run can have 192. */
export function ProductRow({ control, row, defaultVolumeUl }: ProductRowProps) {
  const styles = useStyles();
  const backgroundColor = useFieldFill();
  const [isEditing, setIsEditing] = useState(false);
  const { portions, totalVolumeUl } = row.result.value;
  const { field, fieldState } = useController({
    control,
    name: `volumeTexts.${row.id}`,
    rules: createVolumeRules(totalVolumeUl),
  });
  const { value: volumeText = formatFieldText(defaultVolumeUl), onChange } = field;
  const dilutionFactor = readFieldNumber(useWatch({ control, name: 'dilutionText' })) ?? 1;
  const waterVolumeUl = calculateDiluentVolumeUl(readFieldNumber(volumeText) ?? 0, dilutionFactor);
  const waterText = waterVolumeUl > 0 ? ` · add ${formatTrimmed(waterVolumeUl)} µL water` : '';
  const label = `${formatProductName(row)} product volume`;
  const fieldStyle = [styles.field, { backgroundColor }, fieldState.invalid && styles.invalid];
  const volumeField = isEditing ? (
    <View style={fieldStyle}>
      <TextInput
        accessibilityLabel={label}
        variant="numberMedium"
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        value={volumeText}
        onChangeText={onChange}
        style={styles.input}
      />
      <Text variant="unit" color="textSecondary">
        µL
      </Text>
    </View>
  ) : (
    <Touchable
      aria-label={`${label}, ${volumeText} µL`}
      onPress={() => setIsEditing(true)}
      style={fieldStyle}
    >
      <MetricValue variant="numberMedium" value={volumeText} unit="µL" />
    </Touchable>
  );
  return (
    <View>
      <ListRow
        title={formatProductName(row)}
        subtitle={formatPortionCount(portions) + waterText}
        trailing={volumeField}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    width: 108,
    minHeight: SIZE.minTouchTarget,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.tableCell,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  invalid: { borderColor: colors.error },
  input: { flex: 1, alignSelf: 'stretch', textAlign: 'right' },
}));
