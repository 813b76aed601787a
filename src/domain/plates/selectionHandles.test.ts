import { resizeRange } from './selectionHandles';
import { findFilledRange, FULL_VIEWPORT, listRangePositions } from './viewport';
import { formatPositionRanges } from './wellText';

/** Its handles are at (30, 30) and (90, 60). */
const SELECTION = {
  viewport: FULL_VIEWPORT,
  frame: { rowCount: 8, columnCount: 12, pitchPt: 30 },
  range: findFilledRange(new Set(['B02', 'B03'])),
};

test.each([
  ['the end handle outwards', { x: 95, y: 65 }, { x: 155, y: 95 }, 'B02–C05'],
  ['the start handle inwards', { x: 30, y: 30 }, { x: 60, y: 30 }, 'B03'],
  ['the start handle beyond the plate', { x: 30, y: 30 }, { x: -90, y: -90 }, 'A01–B03'],
])('dragging %s resizes the selection', (_, startPoint, endPoint, expectedRange) => {
  const range = resizeRange(SELECTION, startPoint, endPoint);

  expect(formatPositionRanges(listRangePositions(range))).toBe(expectedRange);
});

test('a drag from the center of an adjacent well does not resize', () => {
  expect(resizeRange(SELECTION, { x: 105, y: 75 }, { x: 200, y: 75 })).toBeNull();
});
