import { type ChartStyle, createText } from './chartStyle';
import { createMarkers } from './markers';
import { CENTER_HEIGHT_EM, measureWidestText } from './measureText';
import type { Block, PlotArea } from './plotArea';
import type { Series } from './series';
import { wrapText } from './wrapText';

const TOP_MARGIN_EM = 0.4;
const ROW_HEIGHT_EM = 1.35;
const MARKER_WIDTH_EM = 1.2;
const ENTRY_GAP_EM = 1;
const MAX_LINE_COUNT = 3;

/** Lays out each series' marker and name from left to right, wrapping within the plot's width. */
export function layoutSeriesKey(
  seriesList: Series[],
  top: number,
  area: PlotArea,
  style: ChartStyle,
): Block {
  const { fontSize } = style;
  const rowHeight = ROW_HEIGHT_EM * fontSize;
  const markerWidth = MARKER_WIDTH_EM * fontSize;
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
    const center = { x: left + markerWidth / 3, y: rowTop + rowHeight / 2 };
    block.shapes.push(createMarkers(series, [center], style));
    for (const [index, line] of lines.entries()) {
      const y = center.y + CENTER_HEIGHT_EM * fontSize + index * rowHeight;
      block.shapes.push(createText(line, { x: left + markerWidth, y, anchor: 'start' }, style));
    }
    left += width + ENTRY_GAP_EM * fontSize;
    block.bottom = Math.max(block.bottom, rowTop + lines.length * rowHeight);
  }
  return block;
}
