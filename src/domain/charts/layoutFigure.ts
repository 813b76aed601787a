import { splitIntoChunks } from '../collections';
import { createText, FIGURE_STYLE } from './chartStyle';
import { createFigureLegend } from './figureLegend';
import { type FigureRow, layoutFigureRow, PANEL_GAP_PT } from './figureRow';
import { countPanelsPerRow, getPanelWidth } from './layoutPanel';
import { listPanels } from './listPanels';
import type { ChartInput, Panel } from './panel';
import type { Drawing } from './shapes';
import { VALUE_TITLE_WIDTH_EM } from './valueAxis';
import { wrapText } from './wrapText';

export const COLUMN_WIDTHS_MM = { single: 88, double: 180 };

export type FigureOptions = { columnWidth: keyof typeof COLUMN_WIDTHS_MM; hasLegend: boolean };
export type FigurePage = Drawing & { widthMm: number; heightMm: number; panelCount: number };

export const MM_PER_INCH = 25.4;
const PT_PER_MM = 72 / MM_PER_INCH;
const MARGIN_PT = 8;
const ROW_GAP_PT = 11;
/** The panels of one page fit a journal page. This also bounds the size of its bitmap. */
const MAX_PANELS_HEIGHT_PT = 235 * PT_PER_MM;
/** A panel is at most this multiple of its preferred width, however wide the figure is. */
const MAX_PANEL_WIDTH_FACTOR = 2.5;
const LEGEND_STYLE = { ...FIGURE_STYLE, textColor: '#222222' };
const LEGEND_LINE_HEIGHT_PT = 9.8;
/** The parts of `* p < 0.05`, `n = 4` and `24 h` that contain a space and must stay on one line. */
const NON_BREAKING_TEXT_PATTERN = /\* | [<=≥] |\d h\b/g;

function getColumnContentWidth(columnWidth: FigureOptions['columnWidth']): number {
  return COLUMN_WIDTHS_MM[columnWidth] * PT_PER_MM - 2 * MARGIN_PT;
}

function getWidestPanelWidth(panels: Panel[], kind: 'min' | 'preferred'): number {
  return Math.max(...panels.map((panel) => getPanelWidth(panel, kind, FIGURE_STYLE)));
}

/** Returns `single` if all panels fit in one row of a single column. */
export function getDefaultColumnWidth(input: ChartInput): FigureOptions['columnWidth'] {
  const panels = listPanels(input);
  const rowWidth = panels.length * (getWidestPanelWidth(panels, 'preferred') + PANEL_GAP_PT);
  return rowWidth <= getColumnContentWidth('single') ? 'single' : 'double';
}

function layoutPanelRows(input: ChartInput, panels: Panel[], contentWidth: number) {
  const titleWidth = VALUE_TITLE_WIDTH_EM * FIGURE_STYLE.fontSize;
  const space = { width: contentWidth - titleWidth, gap: PANEL_GAP_PT + titleWidth };
  const panelsPerRow = countPanelsPerRow(panels, space, FIGURE_STYLE);
  const gapWidth = (panelsPerRow - 1) * PANEL_GAP_PT;
  const panelWidth = Math.min(
    (contentWidth - gapWidth) / panelsPerRow,
    MAX_PANEL_WIDTH_FACTOR * getWidestPanelWidth(panels, 'preferred'),
  );
  const left = (contentWidth - gapWidth - panelsPerRow * panelWidth) / 2;
  return splitIntoChunks(panels, panelsPerRow).map((rowPanels, rowIndex) => {
    const firstPanelIndex = panels.length > 1 ? rowIndex * panelsPerRow : null;
    const { groups, height } = layoutFigureRow(input, rowPanels, { panelWidth, firstPanelIndex });
    const centeredGroups = groups.map((group) => ({ ...group, x: left + group.x }));
    return { groups: centeredGroups, height, panelCount: rowPanels.length };
  });
}

function layoutLegend(input: ChartInput, maxWidth: number): FigureRow {
  const legend = createFigureLegend(input).map((run) => ({
    ...run,
    text: run.text.replace(NON_BREAKING_TEXT_PATTERN, (text) => text.replace(/ /g, '\u00a0')),
  }));
  const lines = wrapText(legend, { maxWidth }, LEGEND_STYLE);
  const shapes = lines.map((line, index) => {
    const y = LEGEND_STYLE.fontSize + index * LEGEND_LINE_HEIGHT_PT;
    return createText(line, { x: 0, y, anchor: 'start' }, LEGEND_STYLE);
  });
  return { groups: [{ x: 0, y: 0, shapes }], height: lines.length * LEGEND_LINE_HEIGHT_PT };
}

function splitIntoPages<Row extends FigureRow>(rows: Row[]): Row[][] {
  const pages: Row[][] = [];
  let remainingHeight = 0;
  for (const row of rows) {
    if (row.height > remainingHeight) {
      pages.push([]);
      remainingHeight = MAX_PANELS_HEIGHT_PT;
    }
    pages.at(-1)?.push(row);
    remainingHeight -= row.height + ROW_GAP_PT;
  }
  return pages;
}

function stackRows(rows: FigureRow[], contentWidth: number): Drawing {
  const groups = [];
  let top = MARGIN_PT;
  for (const row of rows) {
    for (const { x, y, shapes } of row.groups)
      groups.push({ x: MARGIN_PT + x, y: top + y, shapes });
    top += row.height + ROW_GAP_PT;
  }
  return {
    width: contentWidth + 2 * MARGIN_PT,
    height: top - ROW_GAP_PT + MARGIN_PT,
    typeface: FIGURE_STYLE.typeface,
    backgroundColor: '#FFFFFF',
    groups,
  };
}

/** Lays out the exported figure. Panels that do not fit a journal page continue on further pages. */
export function layoutFigure(input: ChartInput, options: FigureOptions): FigurePage[] {
  const panels = listPanels({ ...input, isFigure: true });
  // A panel with too many columns widens the drawing, which then prints at a reduced scale.
  const contentWidth = Math.max(
    getColumnContentWidth(options.columnWidth),
    getWidestPanelWidth(panels, 'min'),
  );
  const legendRows = options.hasLegend ? [layoutLegend(input, contentWidth)] : [];
  const widthMm = COLUMN_WIDTHS_MM[options.columnWidth];
  return splitIntoPages(layoutPanelRows(input, panels, contentWidth)).map((rows) => {
    const drawing = stackRows([...rows, ...legendRows], contentWidth);
    return {
      ...drawing,
      widthMm,
      heightMm: (widthMm * drawing.height) / drawing.width,
      panelCount: rows.reduce((count, row) => count + row.panelCount, 0),
    };
  });
}
