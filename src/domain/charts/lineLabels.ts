import { clampValue } from '../clampValue';
import type { ChartStyle } from './chartStyle';
import { measureWidestText } from './measureText';
import type { Panel } from './panel';
import type { PlotArea } from './plotArea';
import { createKeyEntry, KEY_MARKER_WIDTH_EM, KEY_ROW_HEIGHT_EM } from './seriesKey';
import type { Shape } from './shapes';
import type { PanelFrame } from './valueAxis';

const LEFT_MARGIN_EM = 0.3;
/** Longer names go into a key below the plot. */
const MAX_WIDTH_FRACTION = 0.26;

/** Returns the series that have a value at the last time point, highest value first. */
function listLineEnds({ columns }: Panel) {
  const lastTimeHours = columns.at(-1)?.condition.timeHours;
  return columns
    .filter(({ condition }) => condition.timeHours === lastTimeHours)
    .flatMap(({ series, mean }) => (mean === null ? [] : [{ series, mean }]))
    .sort((first, second) => second.mean - first.mean);
}

/** Returns the width to reserve right of the plot, or 0 unless every line can have a label there. */
export function measureLineLabels(panel: Panel, frame: PanelFrame, style: ChartStyle): number {
  const { keySeries } = panel;
  if (panel.plotType !== 'time' || keySeries.length === 0) return 0;
  const names = keySeries.map(({ name }) => [name]);
  const width =
    measureWidestText(names, style) + (LEFT_MARGIN_EM + KEY_MARKER_WIDTH_EM) * style.fontSize;
  const height = keySeries.length * KEY_ROW_HEIGHT_EM * style.fontSize;
  const canFit = width <= MAX_WIDTH_FRACTION * frame.width && height <= frame.plotHeight;
  return canFit && listLineEnds(panel).length === keySeries.length ? width : 0;
}

/** Names each line at the height of its end. Labels that would overlap move apart in order. */
export function layoutLineLabels(panel: Panel, area: PlotArea, style: ChartStyle): Shape[] {
  const rowHeight = KEY_ROW_HEIGHT_EM * style.fontSize;
  const lineEnds = listLineEnds(panel);
  const x = area.right + LEFT_MARGIN_EM * style.fontSize;
  const shapes: Shape[] = [];
  let minY = 0;
  for (const [index, { series, mean }] of lineEnds.entries()) {
    const maxY = area.bottom - (lineEnds.length - 1 - index) * rowHeight;
    const y = clampValue(area.getY(mean), minY, maxY);
    shapes.push(...createKeyEntry(series, [[series.name]], { x, y }, style));
    minY = y + rowHeight;
  }
  return shapes;
}
