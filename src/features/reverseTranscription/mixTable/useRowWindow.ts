import { useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  useWindowDimensions,
} from 'react-native';
import { useIsAfterFirstRender } from '../../../ui/layout/DeferredContent';
import { SIZE } from '../../../ui/theme/tokens';
import type { PositionedRow } from './tableLayout';

const OVERSCAN_HEIGHT = 8 * SIZE.mixTableRowHeight;
/** About the share of the window that the rows fill. The first render mounts no more. */
const INITIAL_HEIGHT_FRACTION = 0.6;
/** The window moves in steps of this height, so that most scroll events render nothing. */
const STEP_HEIGHT = 4 * SIZE.mixTableRowHeight;

/**
 * Selects the rows near the viewport. A `VirtualList` cannot do this here, because each row spans
 * the frozen column and the one horizontal scroll view that all rows share.
 */
export function useRowWindow(rows: readonly PositionedRow[]) {
  const windowHeight = useWindowDimensions().height;
  const [scrollStep, setScrollStep] = useState(0);
  // Removing rows can leave `scrollStep` beyond the last row.
  const scrollTop = Math.min(
    scrollStep * STEP_HEIGHT,
    Math.max((rows.at(-1)?.top ?? 0) - windowHeight, 0),
  );
  const mountedHeight = useIsAfterFirstRender()
    ? windowHeight + OVERSCAN_HEIGHT
    : windowHeight * INITIAL_HEIGHT_FRACTION;
  const windowRows = rows.filter(
    ({ top, height }) =>
      top + height > scrollTop - OVERSCAN_HEIGHT && top < scrollTop + mountedHeight,
  );

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    setScrollStep(Math.floor(event.nativeEvent.contentOffset.y / STEP_HEIGHT));
  }

  return { windowRows, handleScroll };
}
