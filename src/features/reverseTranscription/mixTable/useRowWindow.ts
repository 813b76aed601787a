import { useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  useWindowDimensions,
} from 'react-native';

const OVERSCAN_ROW_COUNT = 8;
/** The window moves in steps of this many rows, so that most scroll events render nothing. */
const STEP_ROW_COUNT = 4;

/**
 * Selects the rows near the viewport. A `VirtualList` cannot do this here, because each row spans
 * the frozen column and the one horizontal scroll view that all rows share.
 */
export function useRowWindow<Row>(rows: readonly Row[], rowHeight: number) {
  const { height } = useWindowDimensions();
  const [scrollStep, setScrollStep] = useState(0);
  const visibleRowCount = Math.ceil(height / rowHeight);
  const topIndex = Math.max(
    Math.min(scrollStep * STEP_ROW_COUNT, rows.length - visibleRowCount),
    0,
  );
  const startIndex = Math.max(topIndex - OVERSCAN_ROW_COUNT, 0);
  const windowRows = rows
    .slice(startIndex, topIndex + visibleRowCount + OVERSCAN_ROW_COUNT)
    .map((row, offset) => ({ row, top: (startIndex + offset) * rowHeight }));

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    setScrollStep(Math.floor(event.nativeEvent.contentOffset.y / (rowHeight * STEP_ROW_COUNT)));
  }

  return { windowRows, handleScroll };
}
