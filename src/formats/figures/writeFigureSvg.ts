import { utf8fromString } from '@exodus/bytes/utf8.js';
import { FIGURE_FONT_FAMILY } from '../../domain/charts/chartStyle';
import type { FigurePage } from '../../domain/charts/layoutFigure';
import {
  formatPoint,
  formatTextTransform,
  listTextSpans,
  roundCoordinate,
  type Shape,
  type ShapeGroup,
  type TextShape,
} from '../../domain/charts/shapes';
import { escapeMarkup } from '../escapeMarkup';

type Attributes = Record<string, string | number | undefined>;

/** Names in `attributes` are in camel case. `content` must already be escaped. */
function formatElement(name: string, attributes: Attributes, content = ''): string {
  const attributeTexts = Object.entries(attributes).map(([key, value]) => {
    if (value === undefined) return '';
    const attributeName = key.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    return ` ${attributeName}="${typeof value === 'number' ? roundCoordinate(value) : value}"`;
  });
  return `<${name}${attributeTexts.join('')}>${content}</${name}>`;
}

function formatText(shape: TextShape): string {
  const spans = listTextSpans(shape).map(({ text, isItalic, isBold, script, fontSize, dy }) => {
    const attributes = {
      fontStyle: isItalic ? 'italic' : undefined,
      fontWeight: isBold ? 'bold' : undefined,
      fontSize: script ? fontSize : undefined,
      dy: dy === 0 ? undefined : dy,
    };
    const isPlain = Object.values(attributes).every((value) => value === undefined);
    return isPlain ? escapeMarkup(text) : formatElement('tspan', attributes, escapeMarkup(text));
  });
  const { x, y, fontSize, color: fill, anchor: textAnchor } = shape;
  const transform = formatTextTransform(shape);
  return formatElement('text', { x, y, fontSize, fill, textAnchor, transform }, spans.join(''));
}

function formatShape(shape: Shape): string {
  if (shape.kind === 'text') return formatText(shape);
  return formatElement('path', { class: shape.role, d: shape.pathData, ...shape.paint });
}

function formatGroup({ x, y, shapes }: ShapeGroup): string {
  const content = ['', ...shapes.map(formatShape), ''].join('\n');
  return formatElement('g', { transform: `translate(${formatPoint(x, y)})` }, content);
}

/** Writes `page` at its printed size. Text stays text, so that a drawing program can edit it. */
export function writeFigureSvg(page: FigurePage): Uint8Array {
  const { width, height, widthMm, heightMm } = page;
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<svg xmlns="http://www.w3.org/2000/svg" width="${widthMm}mm" height="${roundCoordinate(heightMm)}mm" viewBox="0 0 ${formatPoint(width, height)}" font-family="${FIGURE_FONT_FAMILY}" xml:space="preserve">`,
    formatElement('rect', { width, height, fill: page.backgroundColor ?? 'none' }),
    ...page.groups.map(formatGroup),
    '</svg>',
  ];
  return utf8fromString(lines.join('\n'));
}
