import { getElement } from '../collections';
import { formatPosition, getWellCoordinates } from './positions';
import { getWellCenter, WELL_PITCH } from './wellPaths';

const OUTLINE_DISTANCE = 47;
const OUTLINE_CORNER_START = 17;
/** Unit vectors to the four neighbors of a well, clockwise from the top. */
const SIDES = [
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
];

function createWellOutline(position: string, positions: ReadonlySet<string>): string {
  const { rowIndex, columnIndex } = getWellCoordinates(position);
  const center = getWellCenter(position);

  function isBoundary(sideIndex: number): boolean {
    const { x, y } = getElement(SIDES, (sideIndex + SIDES.length) % SIDES.length);
    return !positions.has(formatPosition({ rowIndex: rowIndex + y, columnIndex: columnIndex + x }));
  }

  return SIDES.map(({ x, y }, sideIndex) => {
    if (!isBoundary(sideIndex)) return '';
    const formatPoint = (tangentOffset: number, normalOffset = OUTLINE_DISTANCE) =>
      `${center.x + x * normalOffset - y * tangentOffset} ${center.y + y * normalOffset + x * tangentOffset}`;
    const start = formatPoint(isBoundary(sideIndex - 1) ? -OUTLINE_CORNER_START : -WELL_PITCH / 2);
    if (!isBoundary(sideIndex + 1)) return `M${start}L${formatPoint(WELL_PITCH / 2)}`;
    const corner = `Q${formatPoint(OUTLINE_DISTANCE)} ${formatPoint(OUTLINE_DISTANCE, OUTLINE_CORNER_START)}`;
    return `M${start}L${formatPoint(OUTLINE_CORNER_START)}${corner}`;
  }).join('');
}

/** Returns the boundary of the region that `positions` covers, with rounded outer corners. */
export function createOutlinePath(positions: ReadonlySet<string>): string {
  return [...positions].map((position) => createWellOutline(position, positions)).join('');
}
