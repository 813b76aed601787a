import type { FieldPath, FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** A field with large digits and the decimal keypad. Its value is text; see `parseDecimal`. */
export function NumberField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: TextFieldProps<Values, Name>,
) {
  return <TextField variant="numberLarge" inputMode="decimal" selectTextOnFocus {...props} />;
}
