/** Characters that XML 1.0 forbids even as a character reference. */
const INVALID_CHARACTER_PATTERN = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Escapes `text` for the content or an attribute value of an SVG or HTML element. */
export function escapeMarkup(text: string): string {
  return text
    .replace(INVALID_CHARACTER_PATTERN, '')
    .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
