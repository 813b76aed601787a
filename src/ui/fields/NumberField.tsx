import type { FieldPath, FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

/** The decimal keypad has no minus sign, and on iOS neither has the numeric one. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** A field with large digits and a number keypad. Its value is text; see `parseDecimal`. */
export function NumberField<Values extends FieldValues, Name extends FieldPath<Values>>({
  isSigned = false,
  ...fieldProps
}: TextFieldProps<Values, Name> & { isSigned?: boolean }) {
  return (
    <TextField
      variant="numberLarge"
      keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
