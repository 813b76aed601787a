export const SOURCE_HINT =
  'Give samples the same name only if they come from the same donor, animal or culture.';

const MAX_LISTED_COUNT = 4;

/** Joins `texts` with commas. A long list keeps its first items and its last. */
export function formatAbridgedList(texts: readonly string[]): string {
  if (texts.length <= MAX_LISTED_COUNT) return texts.join(', ');
  return `${texts.slice(0, MAX_LISTED_COUNT - 2).join(', ')} … ${texts.at(-1)}`;
}
