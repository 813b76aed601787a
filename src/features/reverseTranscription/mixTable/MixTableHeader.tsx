import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { memo } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useLocalValue } from '../../../data/hooks';
import type { MixColumn } from '../../../domain/reverseTranscription/mixTable';
import { Icon } from '../../../ui/content/Icon';
import { usePane } from '../../../ui/layout/pane';
import { useFieldFill } from '../../../ui/theme/surface';
import { createStylesHook } from '../../../ui/theme/theme';
import { SIZE, SPACING } from '../../../ui/theme/tokens';
import type { RunPartProps } from '../runSheet';
import { ColumnHeader, MassColumnHeader } from './ColumnHeader';
import { StepLabels } from './StepLabels';
import type { TableLayout } from './tableLayout';
import { TableText } from './TableText';

type MixTableHeaderProps = RunPartProps & {
  columns: readonly MixColumn[];
  layout: TableLayout;
  scrollX: SharedValue<number>;
};

function CornerCell({ width }: { width: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.corner, { width }]}>
      <TableText variant="caption" weight="600" color="textSecondary">
        Step
      </TableText>
      <View>
        <TableText variant="footnote" weight="600">
          Sample
        </TableText>
        <TableText variant="footnote" color="textSecondary">
          Portions
        </TableText>
      </View>
    </View>
  );
}

/** Follows the body's horizontal scroll offset `scrollX` on the UI thread. */
export const MixTableHeader = memo(function MixTableHeader({
  calculation,
  columns,
  layout,
  scrollX,
  openSheet,
}: MixTableHeaderProps) {
  const styles = useStyles();
  const backgroundColor = useFieldFill();
  const { massUnit } = useLocalValue('units');
  const { run, rows } = calculation;
  const { frozenWidth, columnWidth, bodyWidth } = layout;
  const maxScrollX = frozenWidth + bodyWidth - usePane().width;
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const overflowStyle = useAnimatedStyle(() => ({
    opacity: scrollX.get() < maxScrollX - 1 ? 1 : 0,
  }));
  return (
    <View style={[styles.row, { backgroundColor }]}>
      <CornerCell width={frozenWidth} />
      <View style={styles.viewport}>
        <Animated.View style={[{ width: bodyWidth }, scrollStyle]}>
          <StepLabels
            columns={columns}
            stepNames={run.protocol.stepNames}
            columnWidth={columnWidth}
            scrollX={scrollX}
          />
          <View style={styles.row}>
            {columns.map((column) => (
              <ColumnHeader
                key={column.id}
                runId={run.id}
                rows={rows}
                column={column}
                width={columnWidth}
                openSheet={openSheet}
              />
            ))}
            <MassColumnHeader unit={massUnit} width={columnWidth} />
          </View>
          <StepSeparators columns={columns} columnWidth={columnWidth} />
        </Animated.View>
        <Animated.View style={[styles.overflowIndicator, { backgroundColor }, overflowStyle]}>
          <Icon icon={ChevronsRight} color="accent" size={16} />
        </Animated.View>
      </View>
    </View>
  );
});

/** Vertical lines after the last column of each step. */
export function StepSeparators({
  columns,
  columnWidth,
}: {
  columns: readonly MixColumn[];
  columnWidth: number;
}) {
  const styles = useStyles();
  return columns.map(
    (column, index) =>
      column.stepNumber !== columns[index + 1]?.stepNumber && (
        <View key={column.id} style={[styles.separator, { left: (index + 1) * columnWidth - 1 }]} />
      ),
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row' },
  corner: {
    justifyContent: 'space-between',
    paddingLeft: SIZE.screenMargin,
    paddingVertical: 6,
    borderRightWidth: 1,
    borderRightColor: colors.separator,
  },
  viewport: { flex: 1, overflow: 'hidden' },
  separator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.separator,
    pointerEvents: 'none',
  },
  overflowIndicator: { position: 'absolute', top: 5, right: 0, paddingHorizontal: SPACING.xs },
}));
