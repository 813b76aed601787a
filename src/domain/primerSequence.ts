/** Whitespace, hyphens and the end labels of `5′-ACG T-3′`. */
const DECORATION_PATTERN = /[\s-]|[35]['’′]/g;
/** Bases are the IUPAC codes and I for inosine. */
const INVALID_BASE_PATTERN = /[^ACGTURYSWKMBDHVNI]/u;

/** Returns the bases of a typed or pasted sequence in upper case. */
export function normaliseSequence(text: string): string {
  return text.replace(DECORATION_PATTERN, '').toUpperCase();
}

export function findInvalidBase(text: string): string | null {
  return INVALID_BASE_PATTERN.exec(normaliseSequence(text))?.[0] ?? null;
}
