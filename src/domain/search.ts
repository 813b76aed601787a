import { getNameKey } from './names';

type TextSegment = { text: string; isMatch: boolean };

/** Splits `searchText` into words, folded like names. */
export function parseSearchTerms(searchText: string): string[] {
  return getNameKey(searchText)
    .split(/\s+/)
    .filter((term) => term !== '');
}

/** Returns the indexes of the `characters` that are inside an occurrence of a term. */
function findMatchedIndexes(
  characters: readonly string[],
  searchTerms: readonly string[],
): Set<number> {
  // Folding can change a character's length, so each code unit maps to its character index.
  const foldedCharacters = characters.map((character) => getNameKey(character) || ' ');
  const characterIndexes = foldedCharacters.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  );
  const foldedText = foldedCharacters.join('');

  const matchedIndexes = new Set<number>();
  for (const term of searchTerms) {
    for (
      let start = foldedText.indexOf(term);
      start !== -1;
      start = foldedText.indexOf(term, start + 1)
    ) {
      for (const index of characterIndexes.slice(start, start + term.length))
        matchedIndexes.add(index);
    }
  }
  return matchedIndexes;
}

/** Splits `text` into alternating segments that are inside and outside an occurrence of a term. */
export function splitAtMatches(text: string, searchTerms: readonly string[]): TextSegment[] {
  const characters = [...text.normalize('NFC')];
  const matchedIndexes = findMatchedIndexes(characters, searchTerms);
  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const isMatch = matchedIndexes.has(index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}
