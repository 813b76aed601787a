import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_500Medium_Italic } from '@expo-google-fonts/inter/500Medium_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_600SemiBold_Italic } from '@expo-google-fonts/inter/600SemiBold_Italic';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_700Bold_Italic } from '@expo-google-fonts/inter/700Bold_Italic';

export type FontWeight = '400' | '500' | '600' | '700';

export const FONT_SOURCES = {
  Inter400: Inter_400Regular,
  Inter400Italic: Inter_400Regular_Italic,
  Inter500: Inter_500Medium,
  Inter500Italic: Inter_500Medium_Italic,
  Inter600: Inter_600SemiBold,
  Inter600Italic: Inter_600SemiBold_Italic,
  Inter700: Inter_700Bold,
  Inter700Italic: Inter_700Bold_Italic,
};

/**
 * Each face is a family of its own. Never set `fontWeight` or `fontStyle` beside it: Android then
 * falls back to the system font.
 */
export function getFontFamily(weight: FontWeight, isItalic = false): keyof typeof FONT_SOURCES {
  return isItalic ? `Inter${weight}Italic` : `Inter${weight}`;
}
