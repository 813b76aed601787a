import { type ReactNode, useMemo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { listMixColumns } from '../../../domain/reverseTranscription/mixTable';
import { useIsAfterFirstRender } from '../../../ui/layout/DeferredContent';
import { usePane } from '../../../ui/layout/pane';
import type { RunPartProps } from '../runSheet';
import { FrozenRow } from './FrozenRow';
import { MixRow } from './MixRow';
import { MixTableHeader, StepSeparators } from './MixTableHeader';
import { calculateTableLayout } from './tableLayout';
import { useRowWindow } from './useRowWindow';

/**
 * One vertical scroll view holds the frozen column and the horizontal scroll view of the volumes,
 * so the two stay aligned. `children` scroll with the rows, above them.
 */
export function MixTable({
  calculation,
  openSheet,
  children,
}: RunPartProps & { children?: ReactNode }) {
  const { run, rows } = calculation;
  const { width } = usePane();
  const { fontScale } = useWindowDimensions();
  const columns = useMemo(() => listMixColumns(run.protocol), [run.protocol]);
  const layout = useMemo(
    // The extra column holds the RNA mass.
    () => calculateTableLayout({ rows, columnCount: columns.length + 1, width, fontScale }),
    [rows, columns, width, fontScale],
  );
  const { windowRows, handleScroll } = useRowWindow(layout.positionedRows);
  const scrollX = useSharedValue(0);
  const handleHorizontalScroll = useAnimatedScrollHandler((event) =>
    scrollX.set(event.contentOffset.x),
  );
  const height = layout.bodyHeight;
  const mountedColumns = useIsAfterFirstRender()
    ? columns
    : columns.slice(0, layout.visibleColumnCount);
  const sharedProps = { columns, layout, openSheet };
  return (
    <>
      <MixTableHeader {...sharedProps} calculation={calculation} scrollX={scrollX} />
      <ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        {children}
        <View style={{ height }}>
          <Animated.ScrollView
            horizontal
            bounces={false}
            overScrollMode="never"
            decelerationRate="fast"
            snapToInterval={layout.columnWidth}
            showsHorizontalScrollIndicator={false}
            onScroll={handleHorizontalScroll}
            style={{ marginLeft: layout.frozenWidth }}
          >
            <View style={{ width: layout.bodyWidth, height }}>
              {windowRows.map(({ row, ...frame }) => (
                <MixRow
                  key={row.id}
                  {...sharedProps}
                  columns={mountedColumns}
                  runId={run.id}
                  row={row}
                  {...frame}
                />
              ))}
              <StepSeparators columns={columns} columnWidth={layout.columnWidth} />
            </View>
          </Animated.ScrollView>
          {windowRows.map(({ row, ...frame }) => (
            <FrozenRow key={row.id} {...sharedProps} runId={run.id} row={row} {...frame} />
          ))}
        </View>
      </ScrollView>
    </>
  );
}
