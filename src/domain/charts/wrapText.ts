import { groupBy } from '../collections';
import { type Font, measureCharacter, measureText, measureWidestText } from './measureText';
import type { RichText, TextRun } from './richText';

type Glyph = { character: string; run: TextRun; width: number };

/** A line can break before a CJK character or any space but the no-break space. */
const BREAK_PATTERN = /[^\S\u00a0]|(?=[\u2e80-\ud7af])/;
const ELLIPSIS: TextRun = { text: '…' };

function listGlyphs(text: RichText, font: Font): Glyph[] {
  return text.flatMap((sourceRun) => {
    // `joinGlyphs` groups by identity, and `text` may hold one run object twice.
    const run = { ...sourceRun };
    return [...run.text].map((character) => ({
      character,
      run,
      width: measureCharacter(character, run, font),
    }));
  });
}

function joinGlyphs(glyphs: Glyph[]): RichText {
  return [...groupBy(glyphs, ({ run }) => run)].map(([run, runGlyphs]) => ({
    ...run,
    text: runGlyphs.map(({ character }) => character).join(''),
  }));
}

function countFittingGlyphs(glyphs: Glyph[], maxWidth: number): number {
  let width = 0;
  let glyphCount = 0;
  for (const glyph of glyphs) {
    width += glyph.width;
    if (width > maxWidth) break;
    glyphCount += 1;
  }
  return glyphCount;
}

/** A word that is wider than `maxWidth` is split. */
function findBreakIndex(glyphs: Glyph[], maxWidth: number): number {
  const fittingCount = countFittingGlyphs(glyphs, maxWidth);
  for (let index = fittingCount; index > 0; index -= 1) {
    const glyph = glyphs[index];
    if (!glyph || BREAK_PATTERN.test(glyph.character)) return index;
  }
  return Math.max(fittingCount, 1);
}

/** Removes the middle, because long names often differ only at the end. */
function truncateGlyphs(glyphs: Glyph[], maxWidth: number, font: Font): RichText {
  if (countFittingGlyphs(glyphs, maxWidth) === glyphs.length) return joinGlyphs(glyphs);
  const halfWidth = (maxWidth - measureText([ELLIPSIS], font)) / 2;
  const headCount = countFittingGlyphs(glyphs, halfWidth);
  const tailCount = countFittingGlyphs([...glyphs].reverse(), halfWidth);
  return [
    ...joinGlyphs(glyphs.slice(0, headCount)),
    ELLIPSIS,
    ...joinGlyphs(glyphs.slice(glyphs.length - tailCount)),
  ];
}

/** Breaks `text` into lines no wider than `maxWidth`. Line `maxLineCount` is truncated to fit. */
export function wrapText(
  text: RichText,
  { maxWidth, maxLineCount = Infinity }: { maxWidth: number; maxLineCount?: number },
  font: Font,
): RichText[] {
  if (measureText(text, font) <= maxWidth) return [text];
  const lines: RichText[] = [];
  let glyphs = listGlyphs(text, font);
  while (glyphs.length > 0) {
    if (lines.length + 1 >= maxLineCount) return [...lines, truncateGlyphs(glyphs, maxWidth, font)];
    const breakIndex = findBreakIndex(glyphs, maxWidth);
    lines.push(joinGlyphs(glyphs.slice(0, breakIndex)));
    glyphs = glyphs.slice(glyphs[breakIndex]?.character === ' ' ? breakIndex + 1 : breakIndex);
  }
  return lines;
}

/** Returns the smallest `maxWidth` at which `wrapText` splits no word of `run`. */
export function measureWidestWord(run: TextRun, font: Font): number {
  const words = run.text.split(BREAK_PATTERN).map((text) => [{ ...run, text }]);
  return measureWidestText(words, font);
}
