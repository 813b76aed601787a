import { formatPValueRelation } from '../formatNumber';
import { type ChartStyle, createStroke, createText } from './chartStyle';
import { ASCENT_EM, measureText } from './measureText';
import { createRichText } from './richText';
import { createPath, formatLine, type Point, type Shape } from './shapes';
import { countStars, type SignificanceStyle } from './significance';

/** A measured label. `createShape` takes the midpoint of its bottom edge. */
export type AnnotationLabel = {
  width: number;
  height: number;
  createShape: (position: Point) => Shape;
};

/** A label that is wider than `maxWidth` is laid out vertically. */
type LabelStyle = ChartStyle & { maxWidth: number };

const TEXT_HEIGHT_EM = 1.05;
const STAR_PITCH_EM = 0.7;
const STAR_RADIUS_EM = 0.28;
const STAR_ARM_ANGLES_RADIANS = [Math.PI / 2, Math.PI / 6, -Math.PI / 6];

export function createTextLabel(content: string, style: LabelStyle): AnnotationLabel {
  const text = createRichText(content);
  const length = measureText(text, style);
  const thickness = TEXT_HEIGHT_EM * style.fontSize;
  const ascent = ASCENT_EM * style.fontSize;
  if (length <= style.maxWidth) {
    return {
      width: length,
      height: thickness,
      createShape: ({ x, y }) => createText(text, { x, y: y - thickness + ascent }, style),
    };
  }
  const rotation = { anchor: 'start', rotationDegrees: -90 } as const;
  return {
    width: thickness,
    height: length,
    createShape: ({ x, y }) =>
      createText(text, { x: x - thickness / 2 + ascent, y, ...rotation }, style),
  };
}

function formatStar(x: number, y: number, radius: number): string {
  return STAR_ARM_ANGLES_RADIANS.map((angle) => {
    const offsetX = radius * Math.cos(angle);
    const offsetY = radius * Math.sin(angle);
    return formatLine(x - offsetX, y - offsetY, x + offsetX, y + offsetY);
  }).join('');
}

/** Stars are paths, because the size and height of the asterisk glyph vary between fonts. */
function createStarLabel(starCount: number, style: LabelStyle): AnnotationLabel {
  const pitch = STAR_PITCH_EM * style.fontSize;
  const radius = STAR_RADIUS_EM * style.fontSize;
  const length = starCount * pitch;
  // The longest label decides, so that all stars of a panel have one orientation.
  const isVertical = countStars(0) * pitch > style.maxWidth;

  function createShape({ x, y }: Point): Shape {
    const stars = Array.from({ length: starCount }, (_, index) => {
      const offset = (index + 0.5) * pitch;
      return isVertical
        ? formatStar(x, y - offset, radius)
        : formatStar(x - length / 2 + offset, y - pitch / 2, radius);
    });
    return createPath('star', stars.join(''), createStroke(style, { stroke: style.textColor }));
  }

  return isVertical
    ? { width: pitch, height: length, createShape }
    : { width: length, height: pitch, createShape };
}

export function createSignificanceLabel(
  pValue: number,
  { label }: SignificanceStyle,
  style: LabelStyle,
): AnnotationLabel {
  if (label === 'pValue') return createTextLabel(`p ${formatPValueRelation(pValue)}`, style);
  const starCount = countStars(pValue);
  return starCount > 0 ? createStarLabel(starCount, style) : createTextLabel('ns', style);
}
