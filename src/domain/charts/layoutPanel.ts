import { layoutAnnotations } from './annotations';
import { countBands } from './categoryAxis';
import { layoutCategoryPlot } from './categoryPlot';
import type { ChartStyle } from './chartStyle';
import { layoutLineLabels, measureLineLabels } from './lineLabels';
import type { Panel } from './panel';
import { layoutSeriesKey } from './seriesKey';
import { type Drawing, mergePaths, type Shape } from './shapes';
import { layoutTimePlot } from './timePlot';
import { layoutValueAxis, type PanelFrame } from './valueAxis';

/** The plot area starts at y = 0, so `top` is negative. */
export type PanelLayout = {
  shapes: Shape[];
  width: number;
  plotLeft: number;
  plotRight: number;
  top: number;
  bottom: number;
};

/** Widths in em. Below `min`, labels would collide; `preferred` decides the facets per row. */
const PANEL_WIDTHS_EM = {
  min: { axis: 6.5, band: 1.25, categoryPanel: 11, timePanel: 16 },
  preferred: { axis: 4, band: 2.3, categoryPanel: 12, timePanel: 22 },
};
/** The height of one bracket, so that most panels have the same height. */
const MIN_TOP_MARGIN_EM = 1.6;

export function getPanelWidth(
  panel: Panel,
  kind: keyof typeof PANEL_WIDTHS_EM,
  { fontSize }: ChartStyle,
): number {
  const { axis, band, categoryPanel, timePanel } = PANEL_WIDTHS_EM[kind];
  if (panel.plotType === 'time') return timePanel * fontSize;
  return Math.max(axis + band * countBands(panel.columns), categoryPanel) * fontSize;
}

/** Returns how many of `panels` to put in a row of `width`, with rows as equal as possible. */
export function countPanelsPerRow(
  panels: Panel[],
  { width, gap }: { width: number; gap: number },
  style: ChartStyle,
): number {
  const panelWidth = Math.max(...panels.map((panel) => getPanelWidth(panel, 'preferred', style)));
  const maxCount = Math.max(Math.floor((width + gap) / (panelWidth + gap)), 1);
  const rowCount = Math.ceil(panels.length / maxCount);
  return Math.ceil(panels.length / rowCount);
}

/** The layout is wider than `frame.width` if its columns cannot fit in that width. */
export function layoutPanel(panel: Panel, frame: PanelFrame, style: ChartStyle): PanelLayout {
  const width = Math.max(frame.width, getPanelWidth(panel, 'min', style));
  const lineLabelWidth = measureLineLabels(panel, { ...frame, width }, style);
  const axis = layoutValueAxis(panel, { ...frame, width: width - lineLabelWidth }, style);
  const layoutPlot = panel.plotType === 'time' ? layoutTimePlot : layoutCategoryPlot;
  const plot = layoutPlot(panel, axis.area, style);
  const annotations = layoutAnnotations(panel, plot, axis.area, style);
  const key =
    lineLabelWidth > 0
      ? { shapes: layoutLineLabels(panel, axis.area, style), bottom: plot.bottom }
      : layoutSeriesKey(panel.keySeries, plot.bottom, axis.area, style);
  return {
    shapes: mergePaths([
      ...axis.gridlines,
      ...axis.shapes,
      ...plot.shapes,
      ...annotations.shapes,
      ...key.shapes,
    ]),
    width,
    plotLeft: axis.area.left,
    plotRight: axis.area.right,
    top: Math.min(annotations.top - style.strokeWidth, -MIN_TOP_MARGIN_EM * style.fontSize),
    bottom: key.bottom + style.strokeWidth,
  };
}

/** Returns a drawing for each of `layouts`. Side by side, their plot areas line up. */
export function createAlignedDrawings(layouts: PanelLayout[], style: ChartStyle): Drawing[] {
  const top = Math.min(...layouts.map((layout) => layout.top));
  return layouts.map(({ shapes, width, bottom }) => ({
    width,
    height: bottom - top,
    typeface: style.typeface,
    backgroundColor: null,
    groups: [{ x: 0, y: -top, shapes }],
  }));
}
