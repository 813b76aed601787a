import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { getElement, groupBy } from '../../../domain/collections';
import type { MixColumn } from '../../../domain/reverseTranscription/mixTable';
import { SPACING } from '../../../ui/theme/tokens';
import { TableText } from './TableText';

type ScrollProps = { columnWidth: number; scrollX: SharedValue<number> };
type StepLabelProps = ScrollProps & {
  label: string;
  firstColumnIndex: number;
  columnCount: number;
};
type StepLabelsProps = ScrollProps & {
  columns: readonly MixColumn[];
  stepNames: readonly string[];
};

/** Stays above the first visible column of its step. */
function StepLabel({ label, firstColumnIndex, columnCount, columnWidth, scrollX }: StepLabelProps) {
  const stickyStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(scrollX.get() - firstColumnIndex * columnWidth, 0) }],
  }));
  return (
    <View style={[styles.label, { width: columnCount * columnWidth }]}>
      <Animated.View style={stickyStyle}>
        <TableText variant="caption" weight="600" color="textSecondary">
          {label}
        </TableText>
      </Animated.View>
    </View>
  );
}

export function StepLabels({ columns, stepNames, ...scrollProps }: StepLabelsProps) {
  const groups = groupBy(columns, (column) =>
    column.kind === 'stepMix' ? column.id : column.stepNumber,
  );
  return (
    <View style={styles.row}>
      {[...groups].map(([key, group]) => {
        const column = getElement(group, 0);
        const stepText = [column.stepNumber, stepNames[column.stepNumber - 1]]
          .filter(Boolean)
          .join(' · ');
        return (
          <StepLabel
            key={key}
            {...scrollProps}
            label={column.kind === 'stepMix' ? 'or as one' : stepText}
            firstColumnIndex={columns.indexOf(column)}
            columnCount={group.length}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  label: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingTop: 6,
    paddingBottom: SPACING.xxs,
  },
});
