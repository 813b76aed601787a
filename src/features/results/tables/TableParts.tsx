import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { TextRun } from '../../../domain/charts/richText';
import { RichSpans } from '../../../ui/charts/RichSpans';
import { Text } from '../../../ui/content/Text';
import { Touchable } from '../../../ui/controls/Touchable';
import { createStylesHook } from '../../../ui/theme/theme';
import { SIZE } from '../../../ui/theme/tokens';
import { CELL_GAP } from './tableModel';

const MAX_FONT_SCALE = 1.5;
const ROW_HEIGHTS = { group: 30, header: 36, body: SIZE.listRowMinHeight };

/** Rows have a fixed height, so that the frozen column lines up. Sizes grow by this factor. */
export function useTableScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}

type TableTextProps = ComponentProps<typeof Text> & { text: string | TextRun | undefined };

export function TableText({ text, ...textProps }: TableTextProps) {
  if (text === undefined) return null;
  return (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
    >
      <RichSpans text={text} />
    </Text>
  );
}

type TableRowViewProps = {
  kind: keyof typeof ROW_HEIGHTS;
  children?: ReactNode;
  accessibilityLabel?: string;
  onPress?: () => void;
};

export function TableRowView({ kind, children, accessibilityLabel, onPress }: TableRowViewProps) {
  const styles = useStyles();
  const style = [styles.row, styles[kind], { height: ROW_HEIGHTS[kind] * useTableScale() }];
  if (onPress) {
    return (
      <Touchable aria-label={accessibilityLabel} onPress={onPress} style={style}>
        {children}
      </Touchable>
    );
  }
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={style}>
      {children}
    </View>
  );
}

type TableCellViewProps = { width: number; columnSpan?: number; children: ReactNode };

/** Cells share the width that is left over equally per column. */
export function TableCellView({ width, columnSpan = 1, children }: TableCellViewProps) {
  const style = { width: width * useTableScale(), flexGrow: columnSpan, paddingLeft: CELL_GAP };
  return <View style={style}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  group: { alignItems: 'flex-end' },
  header: { borderBottomWidth: 1, borderColor: colors.chartAxis },
  body: { borderBottomWidth: 1, borderColor: colors.separator },
}));
