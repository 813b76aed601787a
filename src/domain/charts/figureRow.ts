import { findCompletedTest } from '../results/resultDesign';
import { formatPrimaryPValue } from '../results/resultText';
import { createText, FIGURE_STYLE } from './chartStyle';
import { layoutPanel, type PanelLayout } from './layoutPanel';
import { LINE_HEIGHT_EM } from './measureText';
import type { ChartInput, Panel } from './panel';
import type { Block } from './plotArea';
import { createRichText } from './richText';
import type { ShapeGroup } from './shapes';
import { wrapText } from './wrapText';

/** A horizontal strip of a figure, with its top left corner at the origin. */
export type FigureRow = { groups: ShapeGroup[]; height: number };

export const PANEL_GAP_PT = 10;
const PLOT_HEIGHT_PT = 124;
const LETTER_FONT_SIZE_PT = 10;
const TITLE_FONT_SIZE_PT = 8.5;
const MAX_TITLE_LINE_COUNT = 4;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** Formats as `a` to `z`, then `aa`, `ab` and so on. */
function formatPanelLetter(index: number): string {
  const prefix =
    index < LETTERS.length ? '' : formatPanelLetter(Math.floor(index / LETTERS.length) - 1);
  return prefix + LETTERS.charAt(index % LETTERS.length);
}

/** The p-value of a t-test is on its bracket. That of an ANOVA goes under the title. */
function layoutHeading(input: ChartInput, panel: Panel, layout: PanelLayout): Block {
  const headings = [{ text: [panel.title], fontSize: TITLE_FONT_SIZE_PT }];
  if (panel.gene && findCompletedTest(input.result)?.anova && panel.significance.label !== 'none') {
    const text = createRichText(formatPrimaryPValue(panel.gene));
    headings.push({ text, fontSize: FIGURE_STYLE.fontSize });
  }
  const limits = {
    maxWidth: layout.plotRight - layout.plotLeft,
    maxLineCount: MAX_TITLE_LINE_COUNT,
  };
  const x = (layout.plotLeft + layout.plotRight) / 2;
  const block: Block = { shapes: [], bottom: 0 };
  for (const { text, fontSize } of headings) {
    const style = { ...FIGURE_STYLE, fontSize };
    for (const line of wrapText(text, limits, style)) {
      block.shapes.push(createText(line, { x, y: block.bottom + fontSize }, style));
      block.bottom += LINE_HEIGHT_EM * fontSize;
    }
    block.bottom += fontSize / 4;
  }
  return block;
}

/** `firstPanelIndex` numbers the panels within the whole figure. `null` omits their letters. */
export function layoutFigureRow(
  input: ChartInput,
  panels: Panel[],
  { panelWidth, firstPanelIndex }: { panelWidth: number; firstPanelIndex: number | null },
): FigureRow {
  const frame = { width: panelWidth, plotHeight: PLOT_HEIGHT_PT, hasValueTitle: true };
  const cells = panels.map((panel, index) => {
    const layout = layoutPanel(panel, frame, FIGURE_STYLE);
    const heading = layoutHeading(input, panel, layout);
    if (firstPanelIndex !== null) {
      const letter = { text: formatPanelLetter(firstPanelIndex + index), isBold: true };
      const style = { ...FIGURE_STYLE, fontSize: LETTER_FONT_SIZE_PT };
      heading.shapes.push(
        createText([letter], { x: 0, y: TITLE_FONT_SIZE_PT, anchor: 'start' }, style),
      );
    }
    return { layout, heading, x: index * (panelWidth + PANEL_GAP_PT) };
  });
  const plotTop =
    Math.max(...cells.map(({ layout, heading }) => heading.bottom - layout.top)) +
    FIGURE_STYLE.fontSize / 2;
  return {
    groups: cells.flatMap(({ layout, heading, x }) => [
      { x, y: 0, shapes: heading.shapes },
      { x, y: plotTop, shapes: layout.shapes },
    ]),
    height: plotTop + Math.max(...cells.map(({ layout }) => layout.bottom)),
  };
}
