import { type ChartStyle, createText } from './chartStyle';
import {
  ASCENT_EM,
  CENTER_HEIGHT_EM,
  LINE_HEIGHT_EM,
  measureText,
  measureWidestText,
} from './measureText';
import type { Block } from './plotArea';
import type { TextRun } from './richText';
import { measureWidestWord, wrapText } from './wrapText';

/** A label centered on `x`, with `width` available to it. */
export type CategoryLabel = { run: TextRun; x: number; width: number };

/** A smaller font is preferable to labels so close that they read as one phrase. */
const LABEL_GAPS_EM = { preferred: 0.5, min: 0.2 };
const MAX_LINE_COUNT = 3;
const REDUCED_FONT_SCALE = 0.88;
const MAX_ROTATED_LENGTH_EM = 16;

/** A word is never split, so the returned extent may exceed the label's `width`. */
function wrapLabel({ run, x, width }: CategoryLabel, gapEm: number, style: ChartStyle) {
  const gap = gapEm * style.fontSize;
  const maxWidth = Math.max(width - gap, measureWidestWord(run, style));
  const lines = wrapText([run], { maxWidth }, style);
  const halfWidth = (measureWidestText(lines, style) + gap) / 2;
  return { lines, x, left: x - halfWidth, right: x + halfWidth, maxRight: x + width / 2 };
}

/**
 * A long word may use the space beside a short neighbor. Returns `null` if two labels touch, or if
 * one crosses an edge or needs more than `MAX_LINE_COUNT` lines.
 */
function layoutHorizontal(
  labels: CategoryLabel[],
  top: number,
  gapEm: number,
  style: ChartStyle,
): Block | null {
  const { fontSize } = style;
  const wrappedLabels = labels.map((label) => wrapLabel(label, gapEm, style));
  const canFit = wrappedLabels.every(
    ({ left, right, maxRight }, index) =>
      left >= 0 && right <= (wrappedLabels[index + 1]?.left ?? maxRight),
  );
  const lineCount = Math.max(...wrappedLabels.map(({ lines }) => lines.length));
  if (!canFit || lineCount > MAX_LINE_COUNT) return null;
  const shapes = wrappedLabels.flatMap(({ lines, x }) =>
    lines.map((line, index) => {
      const y = top + (ASCENT_EM + index * LINE_HEIGHT_EM) * fontSize;
      return createText(line, { x, y }, style);
    }),
  );
  return { shapes, bottom: top + lineCount * LINE_HEIGHT_EM * fontSize };
}

/** Returns `null` if a label is too long, touches its neighbor or crosses the left edge. */
function layoutDiagonal(labels: CategoryLabel[], top: number, style: ChartStyle): Block | null {
  const { fontSize } = style;
  const canFit = labels.every(({ run, x, width }) => {
    const maxLength = Math.min(MAX_ROTATED_LENGTH_EM * fontSize, (x - fontSize / 3) * Math.SQRT2);
    const lineSpacing = width * Math.SQRT1_2;
    return lineSpacing >= LINE_HEIGHT_EM * fontSize && measureText([run], style) <= maxLength;
  });
  if (!canFit) return null;
  const shapes = labels.map(({ run, x }) => {
    const position = { x: x + CENTER_HEIGHT_EM * fontSize, y: top + fontSize / 2 };
    return createText([run], { ...position, anchor: 'end', rotationDegrees: -45 }, style);
  });
  const length = measureWidestText(
    shapes.map(({ text }) => text),
    style,
  );
  return { shapes, bottom: top + length * Math.SQRT1_2 + ASCENT_EM * fontSize };
}

function layoutVertical(labels: CategoryLabel[], top: number, style: ChartStyle): Block {
  const lineHeight = LINE_HEIGHT_EM * style.fontSize;
  const maxWidth = MAX_ROTATED_LENGTH_EM * style.fontSize;
  const shapes = labels.flatMap(({ run, x, width }) => {
    // Half a line stays empty, so that adjacent labels do not read as one paragraph.
    const maxLineCount = Math.floor(width / lineHeight - 0.5);
    const lines = wrapText([run], { maxWidth, maxLineCount }, style);
    const firstX = x + CENTER_HEIGHT_EM * style.fontSize - ((lines.length - 1) * lineHeight) / 2;
    return lines.map((line, index) => {
      const position = { x: firstX + index * lineHeight, y: top };
      return createText(line, { ...position, anchor: 'end', rotationDegrees: -90 }, style);
    });
  });
  const length = measureWidestText(
    shapes.map(({ text }) => text),
    style,
  );
  return { shapes, bottom: top + length };
}

/** Lays out one row of labels in the most legible way that has no collision. */
export function layoutCategoryLabels(
  labels: CategoryLabel[],
  top: number,
  style: ChartStyle,
): Block {
  const reducedStyle = { ...style, fontSize: style.fontSize * REDUCED_FONT_SCALE };
  return (
    layoutHorizontal(labels, top, LABEL_GAPS_EM.preferred, style) ??
    layoutHorizontal(labels, top, LABEL_GAPS_EM.min, reducedStyle) ??
    layoutDiagonal(labels, top, style) ??
    layoutVertical(labels, top, reducedStyle)
  );
}
