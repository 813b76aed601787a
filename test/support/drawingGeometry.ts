import { measureText } from '../../src/domain/charts/measureText';
import { getPlainText } from '../../src/domain/charts/richText';

/** The extent of ascenders and descenders in Helvetica and Inter. */
const ASCENT_EM = 0.76;
const DESCENT_EM = 0.21;
/** Path coordinates are rounded to two decimals. */
const TOLERANCE = 0.02;
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

function listTextCorners(shape, typeface) {
  const { fontSize } = shape;
  const width = measureText(shape.text, { typeface, fontSize });
  const left = -ANCHOR_FRACTIONS[shape.anchor] * width;
  const angle = (shape.rotationDegrees * Math.PI) / 180;
  return [
    [left, -ASCENT_EM * fontSize],
    [left + width, -ASCENT_EM * fontSize],
    [left + width, DESCENT_EM * fontSize],
    [left, DESCENT_EM * fontSize],
  ].map(([x, y]) => ({
    x: shape.x + x * Math.cos(angle) - y * Math.sin(angle),
    y: shape.y + x * Math.sin(angle) + y * Math.cos(angle),
  }));
}

/** Returns the vertices of each subpath. A circle is represented by its four extreme points. */
export function listSubpaths({ pathData }) {
  return pathData
    .split('M')
    .slice(1)
    .map((subpath) => {
      const numbers = subpath.match(/-?[\d.]+/g).map(Number);
      if (!subpath.includes('A')) {
        return numbers.flatMap((x, index) =>
          index % 2 === 0 ? [{ x, y: numbers[index + 1] }] : [],
        );
      }
      const [x, top, radius] = numbers;
      const y = top + radius;
      return [
        { x, y: top },
        { x: x + radius, y },
        { x, y: y + radius },
        { x: x - radius, y },
      ];
    });
}

/** Returns convex polygons: text boxes, markers, bars, and the segments of any other path. */
function listPolygons(shape, typeface) {
  if (shape.kind === 'text') return [listTextCorners(shape, typeface)];
  const subpaths = listSubpaths(shape);
  if (shape.role === 'marker' || shape.role === 'bar') return subpaths;
  return subpaths.flatMap((points) => points.slice(1).map((end, index) => [points[index], end]));
}

function projectPoints(points, axis) {
  const values = points.map(({ x, y }) => x * axis.x + y * axis.y);
  return { min: Math.min(...values), max: Math.max(...values) };
}

function createElement(name, points, isLabel) {
  const xRange = projectPoints(points, { x: 1, y: 0 });
  return { name, points, isLabel, xRange, yRange: projectPoints(points, { x: 0, y: 1 }) };
}

/** A bracket or a star counts as a label, and is one polygon. A star has three subpaths. */
function listShapeElements(shape, typeface) {
  if (shape.role === 'bracket') return listSubpaths(shape);
  if (shape.role !== 'star') return listPolygons(shape, typeface);
  return listSubpaths(shape).flatMap(([start, end], index, arms) =>
    index % 3 === 0
      ? [
          [
            start,
            arms[index + 1][0],
            arms[index + 2][0],
            end,
            arms[index + 1][1],
            arms[index + 2][1],
          ],
        ]
      : [],
  );
}

function listElements({ groups, typeface }) {
  return groups.flatMap((group) =>
    group.shapes
      .filter(({ role }) => role !== 'gridline')
      .flatMap((shape) =>
        listShapeElements(shape, typeface).map((points) =>
          createElement(
            shape.role ?? `“${getPlainText(shape.text)}”`,
            points.map(({ x, y }) => ({ x: group.x + x, y: group.y + y })),
            [undefined, 'bracket', 'star'].includes(shape.role),
          ),
        ),
      ),
  );
}

function areRangesDisjoint(first, second) {
  return first.max < second.min + TOLERANCE || second.max < first.min + TOLERANCE;
}

/** Applies the separating axis theorem to the edges of `first`. */
function hasSeparatingEdge(first, second) {
  return first.points.some((start, index) => {
    const end = first.points[(index + 1) % first.points.length];
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    const normal = { x: (start.y - end.y) / length, y: (end.x - start.x) / length };
    return areRangesDisjoint(
      projectPoints(first.points, normal),
      projectPoints(second.points, normal),
    );
  });
}

function areOverlapping(first, second) {
  return !(
    areRangesDisjoint(first.yRange, second.yRange) ||
    areRangesDisjoint(first.xRange, second.xRange) ||
    hasSeparatingEdge(first, second) ||
    hasSeparatingEdge(second, first)
  );
}

function isWithin({ min, max }, length) {
  return min >= -TOLERANCE && max <= length + TOLERANCE;
}

/** Describes each shape that leaves `drawing`, and each label or bracket that overlaps a shape. */
export function listLayoutDefects(drawing) {
  const elements = listElements(drawing);
  const clippedElements = elements.filter(
    ({ xRange, yRange }) => !isWithin(xRange, drawing.width) || !isWithin(yRange, drawing.height),
  );
  const collisions = elements
    .filter(({ isLabel }) => isLabel)
    .flatMap((label) =>
      elements
        .filter((other) => other !== label && areOverlapping(label, other))
        .map((other) => `${label.name} overlaps ${other.name}`),
    );
  return [...clippedElements.map(({ name }) => `${name} is clipped`), ...collisions];
}
