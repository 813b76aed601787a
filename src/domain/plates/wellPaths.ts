import { getOrCreate, memoize } from '../memoize';
import { getWellCoordinates, listPositions, PLATE_DIMENSIONS, type PlateFormat } from './positions';

/** The distance between adjacent wells in the coordinates of every path in this module. */
export const WELL_PITCH = 100;

const CIRCLE_PATH = 'm-41 0a41 41 0 1 0 82 0a41 41 0 1 0-82 0z';

/** SVG path data relative to the center of a well. */
const SHAPE_PATHS = {
  circle: CIRCLE_PATH,
  slashedCircle: `${CIRCLE_PATH}m12 29l58-58`,
  smallCircle: 'm-18 0a18 18 0 1 0 36 0a18 18 0 1 0-36 0z',
  roundedSquare: 'm-19-39h38q20 0 20 20v38q0 20-20 20h-38q-20 0-20-20v-38q0-20 20-20z',
  diamond: 'm-7-39q7-7 14 0l32 32q7 7 0 14l-32 32q-7 7-14 0l-32-32q-7-7 0-14z',
  hexagon: 'm0-44l38 22v44l-38 22l-38-22v-44z',
  cell: 'm-26-46h52q20 0 20 20v52q0 20-20 20h-52q-20 0-20-20v-52q0-20 20-20z',
};

const MARK_PATHS = {
  strikeThrough: 'm-36 0h72',
  flagRing: SHAPE_PATHS.cell,
  multiplexDot: 'm20 33a13 13 0 1 0 26 0a13 13 0 1 0-26 0z',
};

export type WellShape = keyof typeof SHAPE_PATHS;

export type WellAppearance = {
  shape: WellShape;
  fill: string;
  stroke?: string;
  isDashed?: boolean;
  label?: string;
  labelColor?: string;
  isStruckThrough?: boolean;
  /** Adds an amber ring with a "!" badge. */
  isFlagged?: boolean;
  /** Adds a dot at the bottom right. */
  isMultiplex?: boolean;
};

/** Keyed by position. An empty well has no entry. */
export type WellAppearances = ReadonlyMap<string, WellAppearance>;

type WellLayer = { key: string; appearance: WellAppearance; pathData: string };

export function getWellCenter(position: string): { x: number; y: number } {
  const { rowIndex, columnIndex } = getWellCoordinates(position);
  return { x: (columnIndex + 0.5) * WELL_PITCH, y: (rowIndex + 0.5) * WELL_PITCH };
}

const listCachedPositions = memoize(listPositions);
const getMoveCommand = memoize((position: string) => {
  const { x, y } = getWellCenter(position);
  return `M${x} ${y}`;
});

export function createShapePath(shape: WellShape, position: string): string {
  return getMoveCommand(position) + SHAPE_PATHS[shape];
}

export function createMarkPath(
  mark: keyof typeof MARK_PATHS,
  positions: readonly string[],
): string {
  return positions.map((position) => getMoveCommand(position) + MARK_PATHS[mark]).join('');
}

/** SVG path data relative to the center of a flag's badge. */
const BADGE_PATHS = {
  disc: 'm-22 0a22 22 0 1 0 44 0a22 22 0 1 0-44 0z',
  glyph: 'm0-10v11m0 9v0.5',
};
const BADGE_EDGE_MARGIN = 20;

/** Centers a badge on the top right corner of each well, or just inside the edge of the plate. */
export function createBadgePath(
  part: keyof typeof BADGE_PATHS,
  positions: readonly string[],
  format: PlateFormat,
): string {
  const maxX = PLATE_DIMENSIONS[format].columnCount * WELL_PITCH - BADGE_EDGE_MARGIN;
  return positions
    .map(getWellCenter)
    .map((center) => {
      const x = Math.min(center.x + WELL_PITCH / 2, maxX);
      const y = Math.max(center.y - WELL_PITCH / 2, BADGE_EDGE_MARGIN);
      return `M${x} ${y}${BADGE_PATHS[part]}`;
    })
    .join('');
}

/** Merges the wells that share a fill and a stroke into one path. */
export function createWellLayers(
  format: PlateFormat,
  appearances: WellAppearances,
  emptyAppearance: WellAppearance,
): WellLayer[] {
  const layersByKey = new Map<string, WellLayer>();
  for (const position of listCachedPositions(format)) {
    const appearance = appearances.get(position) ?? emptyAppearance;
    const key = `${appearance.fill}:${appearance.stroke}:${appearance.isDashed}`;
    const layer = getOrCreate(layersByKey, key, () => ({ key, appearance, pathData: '' }));
    layer.pathData += createShapePath(appearance.shape, position);
  }
  return [...layersByKey.values()];
}

const MAX_LABEL_FONT_SIZE = 44;
const MAX_LABEL_LENGTH_AT_FULL_SIZE = 3.2;

/** Returns the font size, in path coordinates, at which `label` fits into a well. */
export function getLabelFontSize(label: string): number {
  return MAX_LABEL_FONT_SIZE * Math.min(1, MAX_LABEL_LENGTH_AT_FULL_SIZE / label.length);
}
