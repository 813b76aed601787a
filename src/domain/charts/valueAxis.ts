import { scaleLinear } from 'd3-scale';
import { formatFixed, formatTrimmed } from '../formatNumber';
import { type ChartStyle, createStroke, createText } from './chartStyle';
import { CENTER_HEIGHT_EM, measureWidestText } from './measureText';
import type { Panel } from './panel';
import type { PlotArea } from './plotArea';
import type { RichText } from './richText';
import { createPath, formatLine, formatPolyline, type Shape } from './shapes';

export type PanelFrame = { width: number; plotHeight: number; hasValueTitle: boolean };

export const TICK_LENGTH_EM = 0.36;
export const VALUE_TITLE_WIDTH_EM = 1.7;
const TICK_LABEL_OFFSET_EM = 0.65;
/** Gives panels with short tick labels plot areas of the same width. */
const MIN_TICK_LABEL_WIDTH_EM = 1.75;
const TICK_SPACING_EM = 5;
const MIN_TICK_COUNT = 3;
/** Keeps the extreme points clear of the ends of the axis. */
const RANGE_PADDING_FRACTION = 0.1;
const MIN_RANGE_SPAN = 1;
const MIN_SCIENTIFIC_VALUE = 1e6;

function createScale({ valueRange, valueKind }: Panel, plotHeight: number, style: ChartStyle) {
  const isZeroBased = valueKind === 'foldChange';
  const intervalCount = Math.max(plotHeight / (TICK_SPACING_EM * style.fontSize), MIN_TICK_COUNT);
  const tickCount = isZeroBased ? intervalCount : intervalCount + 1;
  const span = valueRange.upper - valueRange.lower;
  const padding = Math.max(span * RANGE_PADDING_FRACTION, (MIN_RANGE_SPAN - span) / 2);
  const lower = isZeroBased ? 0 : valueRange.lower - padding;
  const upper = valueRange.upper + padding;
  const [firstTick = 0, secondTick = 1] = scaleLinear([lower, upper], [0, 1]).ticks(tickCount);
  const tickStep = secondTick - firstTick;
  // The axis ends at a tick. Only bars need the padding above them, for their bracket.
  const lastTickIndex = Math.ceil((isZeroBased ? upper : upper - 0.9 * padding) / tickStep);
  const firstTickIndex = Math.min(Math.ceil(lower / tickStep), lastTickIndex - 1);
  const ticks = Array.from(
    { length: lastTickIndex - firstTickIndex + 1 },
    (_, index) => (firstTickIndex + index) * tickStep,
  );
  const domain = [Math.min(lower, firstTickIndex * tickStep), lastTickIndex * tickStep];
  return { getY: scaleLinear(domain, [plotHeight, 0]), ticks, tickStep };
}

function formatTick(value: number, tickStep: number): RichText {
  if (value === 0) return [{ text: '0' }];
  if (tickStep < MIN_SCIENTIFIC_VALUE) {
    // `MIN_RANGE_SPAN` keeps `tickStep` at 0.1 or above.
    return [{ text: formatFixed(value, tickStep < 1 ? 1 : 0) }];
  }
  const [mantissa, exponent] = value.toExponential(1).split('e+');
  return [
    { text: `${formatTrimmed(Number(mantissa))}×10` },
    { text: String(exponent), script: 'superscript' },
  ];
}

function createGridlines(panel: Panel, ticks: number[], area: PlotArea, style: ChartStyle) {
  const formatRule = (y: number) => formatLine(area.left, y, area.right, y);
  const shapes: Shape[] = [];
  if (panel.plotType === 'time' && style.gridlineColor) {
    const pathData = ticks.map((tick) => formatRule(area.getY(tick))).join('');
    const paint = createStroke(style, { stroke: style.gridlineColor });
    shapes.push(createPath('gridline', pathData, paint));
  }
  if (panel.valueKind === 'log2FoldChange') {
    const dashLength = style.fontSize / 4;
    const paint = createStroke(style, {
      strokeWidth: style.strokeWidth * 0.8,
      strokeOpacity: 0.6,
      strokeDasharray: panel.plotType === 'bar' ? undefined : `${dashLength} ${dashLength}`,
    });
    shapes.push(createPath('gridline', formatRule(area.baselineY), paint));
  }
  return shapes;
}

function createAxisLines(ticks: number[], area: PlotArea, style: ChartStyle): Shape {
  const { left, right, bottom } = area;
  const tickLeft = left - TICK_LENGTH_EM * style.fontSize;
  // The top tick is part of the outline, which gives it a mitered corner.
  const outline = formatPolyline([
    { x: tickLeft, y: 0 },
    { x: left, y: 0 },
    { x: left, y: bottom },
    { x: right, y: bottom },
  ]);
  const tickLines = ticks
    .slice(0, -1)
    .map((tick) => formatLine(tickLeft, area.getY(tick), left, area.getY(tick)));
  return createPath('axis', outline + tickLines.join(''), createStroke(style));
}

/** Lays out the value axis, whose labels decide where the plot area starts. */
export function layoutValueAxis(panel: Panel, frame: PanelFrame, style: ChartStyle) {
  const { fontSize, secondaryTextColor: color } = style;
  const { getY, ticks, tickStep } = createScale(panel, frame.plotHeight, style);
  const labels = ticks.map((tick) => ({ text: formatTick(tick, tickStep), y: getY(tick) }));
  const labelWidth = Math.max(
    measureWidestText(
      labels.map(({ text }) => text),
      style,
    ),
    MIN_TICK_LABEL_WIDTH_EM * fontSize,
  );
  // Without its title, a ΔCq axis would be read as a fold change.
  const hasTitle = frame.hasValueTitle || panel.valueKind === 'deltaCq';
  const labelRight = labelWidth + (hasTitle ? VALUE_TITLE_WIDTH_EM * fontSize : 0);
  const area: PlotArea = {
    left: labelRight + TICK_LABEL_OFFSET_EM * fontSize,
    right: frame.width - style.strokeWidth,
    bottom: frame.plotHeight,
    baselineY: panel.valueKind === 'deltaCq' ? frame.plotHeight : getY(0),
    getY,
  };
  const texts = labels.map(({ text, y }) =>
    createText(
      text,
      { x: labelRight, y: y + CENTER_HEIGHT_EM * fontSize, anchor: 'end', color },
      style,
    ),
  );
  if (hasTitle) {
    const position = { x: fontSize, y: frame.plotHeight / 2 };
    texts.push(createText(panel.valueTitle, { ...position, rotationDegrees: -90, color }, style));
  }
  return {
    area,
    gridlines: createGridlines(panel, ticks, area, style),
    shapes: [createAxisLines(ticks, area, style), ...texts],
  };
}
