export type TextRun = {
  text: string;
  isItalic?: boolean;
  isBold?: boolean;
  script?: 'superscript' | 'subscript';
};

export type RichText = TextRun[];

/** Matches n, p, t, q and F where they are statistical symbols: `n = 4`, `F(1, 12)`, `t-test`. */
const SYMBOL_PATTERN = /\b([nptqF])(?= [=<≥]|\(|-test|-value|$)/;

export function createItalicRun(text: string): TextRun {
  return { text, isItalic: true };
}

/** Concatenates `parts`. Statistical symbols in a string part become italic. */
export function createRichText(...parts: (string | TextRun | RichText)[]): RichText {
  return parts.flatMap((part) => {
    if (typeof part !== 'string') return part;
    return part
      .split(SYMBOL_PATTERN)
      .map((text, index) => (index % 2 === 1 ? createItalicRun(text) : { text }))
      .filter(({ text }) => text !== '');
  });
}

export function joinRichTexts(texts: RichText[], separator: string): RichText {
  return texts.flatMap((text, index) => (index === 0 ? text : [{ text: separator }, ...text]));
}

export function getPlainText(text: RichText): string {
  return text.map((run) => run.text).join('');
}
