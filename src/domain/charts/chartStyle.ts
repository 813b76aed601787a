import type { SeriesColorName } from './chartOptions';
import type { Font } from './measureText';
import type { RichText } from './richText';
import type { Paint, Point, TextShape } from './shapes';

/** Every other length of a chart is a multiple of `fontSize`. */
export type ChartStyle = Font & {
  strokeWidth: number;
  markerRadius: number;
  barFillOpacity: number;
  textColor: string;
  secondaryTextColor: string;
  axisColor: string;
  gridlineColor: string | null;
  seriesColors: Record<SeriesColorName, string>;
};

/** The colors stay distinct under the three kinds of dichromacy. */
export const SERIES_COLORS = {
  light: {
    grey: '#4A5459',
    teal: '#0E9480',
    orange: '#D2620F',
    blue: '#3B63D4',
    purple: '#5E1A78',
    brown: '#7A5410',
  },
  dark: {
    grey: '#8B9799',
    teal: '#6FE3C9',
    orange: '#F5964A',
    blue: '#6F94FF',
    purple: '#A650B8',
    brown: '#F0E6A0',
  },
};

export const FIGURE_FONT_FAMILY = 'Helvetica, Arial, sans-serif';

/** Lengths are in typographic points. */
export const FIGURE_STYLE: ChartStyle = {
  typeface: 'helvetica',
  fontSize: 7,
  strokeWidth: 0.65,
  markerRadius: 1.9,
  barFillOpacity: 0.2,
  textColor: '#000000',
  secondaryTextColor: '#000000',
  axisColor: '#000000',
  gridlineColor: null,
  seriesColors: SERIES_COLORS.light,
};

export function createStroke(style: ChartStyle, overrides?: Partial<Paint>): Paint {
  return { fill: 'none', stroke: style.axisColor, strokeWidth: style.strokeWidth, ...overrides };
}

export function createText(
  text: RichText,
  properties: Point & Partial<TextShape>,
  style: ChartStyle,
): TextShape {
  return {
    kind: 'text',
    text,
    fontSize: style.fontSize,
    color: style.textColor,
    anchor: 'middle',
    rotationDegrees: 0,
    ...properties,
  };
}
