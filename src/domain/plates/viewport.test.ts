import {
  findWellRange,
  FULL_VIEWPORT,
  listRangePositions,
  panViewport,
  zoomViewport,
} from './viewport';
import { formatPositionRanges } from './wellText';

const FRAME = { rowCount: 8, columnCount: 12, pitchPt: 30 };
const ZOOMED_VIEWPORT = { zoom: 2, left: 3, top: 2 };

test('keeps the focal point stationary while zooming', () => {
  expect(zoomViewport(FULL_VIEWPORT, FRAME, 2, { x: 180, y: 120 })).toEqual(ZOOMED_VIEWPORT);
});

test('stops zooming out at the whole plate', () => {
  expect(zoomViewport(ZOOMED_VIEWPORT, FRAME, 0.1, { x: 10, y: 10 })).toEqual(FULL_VIEWPORT);
});

test('stops panning at the edges of the plate', () => {
  expect(panViewport(ZOOMED_VIEWPORT, FRAME, { x: -1000, y: 1000 })).toEqual({
    zoom: 2,
    left: 6,
    top: 0,
  });
});

test.each([
  ['a backward drag', { x: 130, y: 70 }, { x: 10, y: 10 }, 'C04–D06'],
  ['a drag beyond the frame', { x: 10, y: 10 }, { x: 900, y: -50 }, 'C04–C09'],
  ['row labels', { x: -5, y: 10 }, { x: -5, y: 70 }, 'C01–D12'],
  ['a column label', { x: 70, y: -5 }, { x: 70, y: -5 }, 'A05–H05'],
  ['the corner', { x: -5, y: -5 }, { x: -5, y: -5 }, 'A01–H12'],
])('finds the wells of %s on a zoomed plate', (_, startPoint, endPoint, expectedRange) => {
  const range = findWellRange(ZOOMED_VIEWPORT, FRAME, startPoint, endPoint);

  expect(formatPositionRanges(listRangePositions(range))).toBe(expectedRange);
});
