import { type ChartStyle, createText } from './chartStyle';
import { createMarkers } from './markers';
import { CENTER_HEIGHT_EM, measureWidestText } from './measureText';
import type { Block, PlotArea } from './plotArea';
import type { RichText } from './richText';
import type { Series } from './series';
import type { Point, Shape } from './shapes';
import { wrapText } from './wrapText';

const TOP_MARGIN_EM = 0.4;
export const KEY_ROW_HEIGHT_EM = 1.35;
export const KEY_MARKER_WIDTH_EM = 1.2;
const ENTRY_GAP_EM = 1;
const MAX_LINE_COUNT = 3;

/** Returns a marker and the `lines` of a name. `position` is the left center of the first line. */
export function createKeyEntry(
  series: Series,
  lines: RichText[],
  position: Point,
  style: ChartStyle,
): Shape[] {
  const markerWidth = KEY_MARKER_WIDTH_EM * style.fontSize;
  const texts = lines.map((line, index) => {
    const y = position.y + (CENTER_HEIGHT_EM + index * KEY_ROW_HEIGHT_EM) * style.fontSize;
    return createText(line, { x: position.x + markerWidth, y, anchor: 'start' }, style);
  });
  const markerCenter = { x: position.x + markerWidth / 2, y: position.y };
  return [createMarkers(series, [markerCenter], style), ...texts];
}

/** Lays out each series' marker and name from left to right, wrapping within the plot's width. */
export function layoutSeriesKey(
  seriesList: Series[],
  top: number,
  area: PlotArea,
  style: ChartStyle,
): Block {
  const { fontSize } = style;
  const rowHeight = KEY_ROW_HEIGHT_EM * fontSize;
  const markerWidth = KEY_MARKER_WIDTH_EM * fontSize;
  const maxWidth = area.right - area.left - markerWidth;
  const block: Block = { shapes: [], bottom: top };
  let left = area.left;
  let rowTop = top + TOP_MARGIN_EM * fontSize;

  for (const series of seriesList) {
    const lines = wrapText([series.name], { maxWidth, maxLineCount: MAX_LINE_COUNT }, style);
    const width = markerWidth + measureWidestText(lines, style);
    if (left > area.left && left + width > area.right) {
      left = area.left;
      rowTop = block.bottom;
    }
    const position = { x: left, y: rowTop + rowHeight / 2 };
    block.shapes.push(...createKeyEntry(series, lines, position, style));
    left += width + ENTRY_GAP_EM * fontSize;
    block.bottom = Math.max(block.bottom, rowTop + lines.length * rowHeight);
  }
  return block;
}
