import { memoize } from '../memoize';
import type { RichText, TextRun } from './richText';

export type Typeface = 'inter' | 'helvetica';
export type Font = { typeface: Typeface; fontSize: number };

export const ASCENT_EM = 0.8;
export const LINE_HEIGHT_EM = 1.2;
/** The distance from the baseline to the visual center of a line. */
export const CENTER_HEIGHT_EM = 0.35;
export const SCRIPT_SCALE = 0.72;

/** Advance widths in em, rounded up. Helvetica and Arial have the same metrics. */
const CHARACTERS_BY_WIDTH_EM: Record<Typeface, Record<number, string>> = {
  inter: {
    0.28: 'ijl I’',
    0.32: "!',.:;·",
    0.4: 'tfr()/[]|',
    0.5: '1-_–',
    0.58: 'skxz7JLacvy',
    0.62: 'Fe25Ebdghnopquµβ',
    0.68: '034689BPRSTZ+<=>−×±α',
    0.78: 'KYAVXΔCDGHNUOQ',
    0.92: 'wmM…',
  },
  helvetica: {
    0.24: "ijl’'",
    0.28: ' \u00a0!,./:;I[]ft·|',
    0.34: '()-r',
    0.5: 'Jcksvxyz',
    0.56: '0123456789L_abdeghnopqu–±',
    0.62: 'µαβ+<=>−×FTZ',
    0.68: 'ABEKPSVXYΔ',
    0.78: 'CDHNRUwGOQ',
    0.84: 'Mm',
  },
};
const UNLISTED_LOWER_CASE_WIDTH_EM = 0.8;
const FULL_WIDTH_EM = 1.02;
const EMOJI_WIDTH_EM = 1.4;
const BOLD_WIDTH_FACTOR = 1.1;
/** Covers a substituted font, such as Roboto for Helvetica on Android. */
const SAFETY_FACTOR = 1.02;

const getWidthTable = memoize((typeface: Typeface) => {
  const entries = Object.entries(CHARACTERS_BY_WIDTH_EM[typeface]);
  return new Map(
    entries.flatMap(([widthEm, characters]) =>
      [...characters].map((character) => [character, Number(widthEm)] as const),
    ),
  );
});

function estimateWidthEm(character: string): number {
  if (character.length > 1) return EMOJI_WIDTH_EM;
  return character === character.toUpperCase() ? FULL_WIDTH_EM : UNLISTED_LOWER_CASE_WIDTH_EM;
}

/** `character` is one code point, formatted like `run`. */
export function measureCharacter(character: string, run: TextRun, font: Font): number {
  const widthEm = getWidthTable(font.typeface).get(character) ?? estimateWidthEm(character);
  const scale = (run.isBold ? BOLD_WIDTH_FACTOR : 1) * (run.script ? SCRIPT_SCALE : 1);
  return widthEm * scale * SAFETY_FACTOR * font.fontSize;
}

/** Returns an upper estimate of the width of one line, in the unit of `font.fontSize`. */
export function measureText(text: RichText, font: Font): number {
  let width = 0;
  for (const run of text) {
    for (const character of run.text) width += measureCharacter(character, run, font);
  }
  return width;
}

export function measureWidestText(texts: RichText[], font: Font): number {
  return Math.max(0, ...texts.map((text) => measureText(text, font)));
}
