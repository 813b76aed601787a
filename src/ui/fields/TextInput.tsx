import { createContext, type Ref, useContext, useImperativeHandle, useRef } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { getMaxFontScale, getTextStyle, type TextVariant } from '../content/Text';
import { useTheme } from '../theme/theme';

export type TextInputHandle = { focus: () => void };

export type TextInputProps = NativeTextInputProps & {
  accessibilityLabel: string;
  variant?: TextVariant;
  ref?: Ref<TextInputHandle>;
};

/** Tells an enclosing sheet which input to keep above the keyboard. */
export const InputFocusContext = createContext<((input: NativeTextInput | null) => void) | null>(
  null,
);

const BASE_STYLE = { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 } as const;

/** An input without a frame. Autocorrection is off, because it rewrites gene and sample names. */
export function TextInput({
  accessibilityLabel,
  variant = 'body',
  style,
  onFocus,
  ref,
  ...inputProps
}: TextInputProps) {
  const { scheme, colors } = useTheme();
  const reportFocus = useContext(InputFocusContext);
  const inputRef = useRef<NativeTextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);
  // A line height shifts single-line text off its baseline on iOS.
  const textStyle = { ...getTextStyle(variant), lineHeight: undefined, color: colors.textPrimary };
  return (
    <NativeTextInput
      ref={inputRef}
      aria-label={accessibilityLabel}
      autoCorrect={false}
      autoComplete="off"
      disableFullscreenUI
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      onFocus={(event) => {
        reportFocus?.(inputRef.current);
        onFocus?.(event);
      }}
      style={[BASE_STYLE, textStyle, style]}
      {...inputProps}
    />
  );
}
