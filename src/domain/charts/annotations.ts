import { clampValue } from '../clampValue';
import { getElement } from '../collections';
import { formatMissingStatus } from '../results/resultText';
import { type AnnotationLabel, createSignificanceLabel, createTextLabel } from './annotationLabels';
import { type ChartStyle, createStroke } from './chartStyle';
import type { Panel } from './panel';
import type { Obstacle, PlotArea, PlotLayout, PositionedColumn } from './plotArea';
import { createPath, formatOpenRectangle, type Shape } from './shapes';

/** A label over one column if `left` equals `right`, and otherwise over a bracket. */
type Annotation = { label: AnnotationLabel; left: number; right: number };

const VERTICAL_GAP_EM = 0.38;
const LABEL_MARGIN_EM = 0.08;
const BRACKET_TICK_EM = 0.4;
const BRACKET_LABEL_GAP_EM = 0.26;
/** A single bracket in this top fraction of the plot area moves up to the end of the axis. */
const BRACKET_SNAP_FRACTION = 0.3;

/** Returns the labels of conditions without a value, and of comparisons without a bracket. */
function listColumnAnnotations(panel: Panel, plot: PlotLayout, style: ChartStyle): Annotation[] {
  const isTimePlot = panel.plotType === 'time';
  const maxWidth = plot.columnSpacing - 2 * LABEL_MARGIN_EM * style.fontSize;

  function createLabel({ series, mean, summary }: PositionedColumn, index: number) {
    // The series of a time plot share x positions, so only color ties a label to its series.
    const hasSeriesColor = isTimePlot && panel.keySeries.length > 1;
    const textColor = hasSeriesColor ? style.seriesColors[series.colorName] : style.textColor;
    const labelStyle = { ...style, textColor, maxWidth };
    if (mean === null) {
      const isAbbreviated = isTimePlot && summary.status === 'notDetected';
      return createTextLabel(isAbbreviated ? 'ND' : formatMissingStatus(summary), labelStyle);
    }
    const comparison = panel.comparisons.find(({ columnIndex }) => columnIndex === index);
    if (!comparison || panel.significance.hasBrackets) return null;
    return createSignificanceLabel(comparison.pValue, panel.significance, labelStyle);
  }

  return plot.columns.flatMap((column, index) => {
    const label = createLabel(column, index);
    return label ? [{ label, left: column.x, right: column.x }] : [];
  });
}

/** Returns the narrowest bracket first, so that wider ones stack above it. */
function listBrackets(panel: Panel, { columns }: PlotLayout, style: ChartStyle): Annotation[] {
  if (!panel.significance.hasBrackets) return [];
  const labelStyle = { ...style, maxWidth: Infinity };
  return panel.comparisons
    .map(({ baselineColumnIndex, columnIndex, pValue }) => {
      const ends = [baselineColumnIndex, columnIndex].map((index) => getElement(columns, index).x);
      const label = createSignificanceLabel(pValue, panel.significance, labelStyle);
      return { label, left: Math.min(...ends), right: Math.max(...ends) };
    })
    .sort((first, second) => Math.round(first.right - first.left - (second.right - second.left)));
}

/** Returns the horizontal extent of `annotation`, with its label shifted into the plot area. */
function getExtent({ label, left, right }: Annotation, area: PlotArea, fontSize: number) {
  const halfWidth = label.width / 2 + LABEL_MARGIN_EM * fontSize;
  const centerX = (left + right) / 2;
  const labelX = clampValue(centerX, area.left + halfWidth, area.right - halfWidth);
  return {
    labelX,
    left: Math.min(left, labelX - halfWidth),
    right: Math.max(right, labelX + halfWidth),
  };
}

/**
 * Places each annotation above everything that is already drawn in its horizontal extent, so no two
 * collide. The returned `top` is negative if they rise above the plot area.
 */
export function layoutAnnotations(
  panel: Panel,
  plot: PlotLayout,
  area: PlotArea,
  style: ChartStyle,
): { shapes: Shape[]; top: number } {
  const { fontSize } = style;
  const obstacles: Obstacle[] = [...plot.obstacles];
  const shapes: Shape[] = [];
  const brackets = listBrackets(panel, plot, style);

  /** Adds the bracket line above `bottom` and returns the bottom of its label. */
  function addBracketLine({ left, right }: Annotation, bottom: number): number {
    const tickLength = BRACKET_TICK_EM * fontSize;
    const isSnapped = brackets.length === 1 && bottom < BRACKET_SNAP_FRACTION * area.bottom;
    const y = Math.min(bottom - tickLength, isSnapped ? 0 : Infinity);
    const pathData = formatOpenRectangle(left, right, y + tickLength, y);
    shapes.push(createPath('bracket', pathData, createStroke(style)));
    return y - BRACKET_LABEL_GAP_EM * fontSize;
  }

  for (const annotation of [...listColumnAnnotations(panel, plot, style), ...brackets]) {
    const { labelX, left, right } = getExtent(annotation, area, fontSize);
    const occupiedTops = obstacles
      .filter((obstacle) => obstacle.left <= right && obstacle.right >= left)
      .map(({ top }) => top);
    const bottom = Math.min(area.baselineY, ...occupiedTops) - VERTICAL_GAP_EM * fontSize;
    const labelBottom = brackets.includes(annotation) ? addBracketLine(annotation, bottom) : bottom;
    shapes.push(annotation.label.createShape({ x: labelX, y: labelBottom }));
    obstacles.push({ left, right, top: labelBottom - annotation.label.height });
  }
  return { shapes, top: Math.min(0, ...obstacles.map(({ top }) => top)) };
}
