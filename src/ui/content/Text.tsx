import { createContext, type ReactNode, useContext } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
  useWindowDimensions,
} from 'react-native';
import { getOrCreate } from '../../domain/memoize';
import { type FontWeight, getFontFamily } from '../theme/fonts';
import { useTheme } from '../theme/theme';
import { type ColorName, TEXT_STYLES } from '../theme/tokens';

export type TextVariant = keyof typeof TEXT_STYLES;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
};

type SpanProps = {
  children: ReactNode;
  color?: ColorName;
  weight?: FontWeight;
  isItalic?: boolean;
  style?: TextStyle;
};

/** Body text grows to twice its size with the system setting. Large text needs less growth. */
const MAX_FONT_SCALE = 2;
const MAX_LARGE_FONT_SCALE = 1.4;
const LARGE_FONT_SIZE = 20;
/** For text in controls, headers and footers, which share a row or do not scroll. */
export const MAX_CONTROL_FONT_SCALE = 1.4;

/** Inter's stylistic set 4 distinguishes the `I` and the `l` of `Il6`. */
const GENE_SYMBOL_STYLE: TextStyle = { fontVariant: ['stylistic-four'] };

const FontWeightContext = createContext<FontWeight>('400');

export function getTextStyle(variant: TextVariant, weight?: FontWeight) {
  const { fontWeight, ...metrics } = TEXT_STYLES[variant];
  return { ...metrics, fontFamily: getFontFamily(weight ?? fontWeight) };
}

const baseStylesByKey = new Map<string, TextStyle>();

/** Returns the same object for equal arguments, so that the renderer need not compare it again. */
function getBaseStyle(
  variant: TextVariant,
  weight: FontWeight,
  color: string,
  textAlign: TextProps['align'],
): TextStyle {
  return getOrCreate(
    baseStylesByKey,
    `${variant} ${weight} ${color} ${textAlign}`,
    () => StyleSheet.create({ text: { ...getTextStyle(variant, weight), color, textAlign } }).text,
  );
}

export function getMaxFontScale(variant: TextVariant): number {
  if (variant === 'unit') return MAX_CONTROL_FONT_SCALE;
  return TEXT_STYLES[variant].fontSize >= LARGE_FONT_SIZE ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE;
}

/** True if the system text size is too large for two texts to share a line reliably. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_CONTROL_FONT_SCALE;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight = TEXT_STYLES[variant].fontWeight,
  align,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <FontWeightContext value={weight}>
      <NativeText
        maxFontSizeMultiplier={getMaxFontScale(variant)}
        style={[getBaseStyle(variant, weight, colors[color], align), style]}
        {...textProps}
      />
    </FontWeightContext>
  );
}

/** A run inside a `Text` that inherits everything it does not set. */
export function Span({ children, color, weight, isItalic = false, style }: SpanProps) {
  const { colors } = useTheme();
  const inheritedWeight = useContext(FontWeightContext);
  const fontFamily = getFontFamily(weight ?? inheritedWeight, isItalic);
  return (
    <NativeText style={[{ fontFamily }, color && { color: colors[color] }, style]}>
      {children}
    </NativeText>
  );
}

/** Gene symbols inside a `Text`. */
export function GeneSymbol({ children }: { children: ReactNode }) {
  return (
    <Span isItalic style={GENE_SYMBOL_STYLE}>
      {children}
    </Span>
  );
}
