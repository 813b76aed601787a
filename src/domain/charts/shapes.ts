import { SCRIPT_SCALE, type Typeface } from './measureText';
import type { RichText, TextRun } from './richText';

export type Point = { x: number; y: number };

/** SVG presentation attributes. */
export type Paint = {
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: string;
};

export type PathShape = {
  kind: 'path';
  role: 'axis' | 'gridline' | 'bar' | 'errorBar' | 'marker' | 'line' | 'bracket' | 'star';
  pathData: string;
  paint: Paint;
};

/** One line of text. Its baseline is anchored at `x`, `y`, and it rotates about that point. */
export type TextShape = Point & {
  kind: 'text';
  text: RichText;
  fontSize: number;
  color: string;
  anchor: 'start' | 'middle' | 'end';
  rotationDegrees: number;
};

export type Shape = PathShape | TextShape;

/** Shapes whose origin is at `x`, `y` of the drawing. */
export type ShapeGroup = Point & { shapes: Shape[] };

/** What the screen, the PNG and the SVG render. */
export type Drawing = {
  width: number;
  height: number;
  typeface: Typeface;
  backgroundColor: string | null;
  groups: ShapeGroup[];
};

const BASELINE_OFFSETS_EM = { superscript: -0.3, subscript: 0.18 };

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function formatPoint(x: number, y: number): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

export function formatLine(startX: number, startY: number, endX: number, endY: number): string {
  return `M${formatPoint(startX, startY)}L${formatPoint(endX, endY)}`;
}

export function formatPolyline(points: Point[]): string {
  return `M${points.map(({ x, y }) => formatPoint(x, y)).join('L')}`;
}

/** Formats three sides of a rectangle: the outline of a bar, or a bracket. */
export function formatOpenRectangle(
  left: number,
  right: number,
  openY: number,
  closedY: number,
): string {
  return formatPolyline([
    { x: left, y: openY },
    { x: left, y: closedY },
    { x: right, y: closedY },
    { x: right, y: openY },
  ]);
}

export function createPath(role: PathShape['role'], pathData: string, paint: Paint): PathShape {
  return { kind: 'path', role, pathData, paint };
}

/**
 * Joins paths of equal role and paint, because each shape becomes a native view. Paths keep the
 * order of their first occurrence, and text is drawn last.
 */
export function mergePaths(shapes: Shape[]): Shape[] {
  const pathsByKey = new Map<string, PathShape>();
  for (const shape of shapes) {
    if (shape.kind !== 'path' || shape.pathData === '') continue;
    const key = shape.role + JSON.stringify(shape.paint);
    const pathData = (pathsByKey.get(key)?.pathData ?? '') + shape.pathData;
    pathsByKey.set(key, { ...shape, pathData });
  }
  return [...pathsByKey.values(), ...shapes.filter((shape) => shape.kind === 'text')];
}

/** Returns the SVG `transform` of `shape`, or `undefined` if it is not rotated. */
export function formatTextTransform({ x, y, rotationDegrees }: TextShape): string | undefined {
  return rotationDegrees === 0 ? undefined : `rotate(${rotationDegrees} ${formatPoint(x, y)})`;
}

function getBaselineOffsetEm(run: TextRun | undefined): number {
  return run?.script ? BASELINE_OFFSETS_EM[run.script] : 0;
}

/** Returns the runs of `shape` with the `fontSize` and `dy` of their `tspan` elements. */
export function listTextSpans({ text, fontSize }: TextShape) {
  return text.map((run, index) => ({
    ...run,
    fontSize: roundCoordinate(run.script ? fontSize * SCRIPT_SCALE : fontSize),
    dy: roundCoordinate(
      fontSize * (getBaselineOffsetEm(run) - getBaselineOffsetEm(text[index - 1])),
    ),
  }));
}
