import { useImperativeHandle, useRef, useState } from 'react';
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Text } from '../content/Text';
import { useFieldFill } from '../theme/surface';
import { createStylesHook } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { FieldError } from './FieldError';
import { TextInput, type TextInputHandle, type TextInputProps } from './TextInput';

export type TextFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = Pick<
  UseControllerProps<Values, Name>,
  'control' | 'name' | 'rules'
> &
  Partial<Omit<TextInputProps, 'value' | 'onChangeText' | 'style' | 'ref'>> & {
    label: string;
    unit?: string;
    /** The field's flex factor in a row. */
    flex?: number;
    /** For fields in a row, whose messages the caller shows below the whole row. */
    isErrorTextHidden?: boolean;
  };

/** A labelled input bound to a string value of a react-hook-form form. `setFocus` reaches it. */
export function TextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  label,
  unit,
  flex,
  isErrorTextHidden = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps<Values, Name>) {
  const styles = useStyles();
  const backgroundColor = useFieldFill();
  const { field, fieldState } = useController({ control, name, rules });
  const { ref: registerInput, value, onChange, onBlur: markTouched } = field;
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInputHandle>(null);
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(registerInput, () => ({ focus: focusInput }));

  return (
    <View style={[styles.field, { flex }]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[
          styles.frame,
          { backgroundColor },
          isFocused && styles.focused,
          fieldState.invalid && styles.invalid,
        ]}
      >
        <Text aria-hidden variant="unit" color={fieldState.invalid ? 'error' : 'textSecondary'}>
          {label}
        </Text>
        <View style={styles.inputRow}>
          <TextInput
            ref={inputRef}
            accessibilityLabel={label}
            accessibilityHint={unit}
            value={value}
            onChangeText={onChange}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              markTouched();
              onBlur?.(event);
            }}
            style={[styles.input, inputProps.multiline && styles.multiline]}
            {...inputProps}
          />
          {unit !== undefined && (
            <Text aria-hidden variant="unit" color="textSecondary" style={styles.unit}>
              {unit}
            </Text>
          )}
        </View>
      </Pressable>
      {!isErrorTextHidden && <FieldError message={fieldState.error?.message} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.sm },
  frame: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  input: { flex: 1, minHeight: 26 },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
  unit: { paddingBottom: SPACING.xs },
}));
