import type { ComponentProps } from 'react';
import { Text } from '../../../ui/content/Text';
import { MAX_TABLE_FONT_SCALE } from './tableLayout';

/** One line of text that fits a table row at any system text size. */
export function TableText(props: ComponentProps<typeof Text>) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE} {...props} />;
}
