import type { Point } from './shapes';

/** Horizontal offsets as fractions of `maxOffset`, most preferred first. */
const OFFSET_FRACTIONS = {
  center: [0, 0.2, -0.2, 0.4, -0.4, 0.6, -0.6, 0.8, -0.8, 1, -1],
  sides: [0.64, -0.64, 0.21, -0.21, 1, -1, 0.82, -0.82, 0.42, -0.42, 0],
};
/** Only this many of the nearest points are checked, which keeps large groups linear. */
const NEIGHBOR_COUNT = 16;

type SwarmOptions = {
  maxOffset: number;
  minDistance: number;
  /** `sides` keeps the points off the error bar. */
  alignment: keyof typeof OFFSET_FRACTIONS;
  /** Other markers to keep clear of, with `x` as an offset. */
  fixedPoints?: Point[];
};

/** Returns the first offset that overlaps no neighbor, or else the one that overlaps least. */
function chooseOffset(offsets: number[], y: number, neighbors: Point[], minDistance: number) {
  let best = { offset: 0, distance: -1 };
  for (const offset of offsets) {
    const distances = neighbors.map((point) => Math.hypot(point.x - offset, point.y - y));
    const distance = Math.min(...distances);
    if (distance >= minDistance) return offset;
    if (distance > best.distance) best = { offset, distance };
  }
  return best.offset;
}

/** Returns a horizontal offset for each of `yPositions`. Equal input gives equal output. */
export function calculateSwarmOffsets(yPositions: number[], options: SwarmOptions): number[] {
  const offsets = yPositions.map(() => 0);
  if (yPositions.length < 2) return offsets;
  const sortedEntries = [...yPositions.entries()].sort((first, second) => second[1] - first[1]);
  const points: Point[] = [];
  for (const [index, y] of sortedEntries) {
    const direction = points.length % 2 === 0 ? -1 : 1;
    const candidates = OFFSET_FRACTIONS[options.alignment].map(
      (fraction) => direction * fraction * options.maxOffset,
    );
    const neighbors = [...(options.fixedPoints ?? []), ...points.slice(-NEIGHBOR_COUNT)];
    const x = chooseOffset(candidates, y, neighbors, options.minDistance);
    points.push({ x, y });
    offsets[index] = x;
  }
  return offsets;
}
