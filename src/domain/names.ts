import type { Result } from './result';

export const MAX_NAME_LENGTH = 80;
const PADDED_NUMBER_LENGTH = 20;

export type NameError = { code: 'emptyName' } | { code: 'nameTooLong'; maxLength: number };
export type DuplicateNameError = { code: 'duplicateName'; name: string };

/** Returns the key by which gene, sample, group and source names match: `D1` equals `d1 `. */
export function getNameKey(name: string): string {
  // Upper-casing first folds `ß` to `ss` and final sigma to sigma.
  return name.normalize('NFKC').trim().toUpperCase().toLowerCase();
}

export function areNamesEqual(first: string, second: string): boolean {
  return first === second || getNameKey(first) === getNameKey(second);
}

/** Returns the first spelling of each non-blank name, in input order. */
export function listDistinctNames(names: Iterable<string>): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of new Set(names)) {
    const key = getNameKey(name);
    if (key !== '' && !namesByKey.has(key)) namesByKey.set(key, name.trim());
  }
  return [...namesByKey.values()];
}

/** Zero-pads digit runs and decomposes accents, so that code-unit order is natural order. */
function getSortKey(name: string): string {
  return getNameKey(name)
    .normalize('NFD')
    .replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0'));
}

/** Returns a copy of `items` in natural name order: S2 before S10. */
export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: getSortKey(getName(item)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

/** Trims `text` and checks that it has 1 to `MAX_NAME_LENGTH` code points. */
export function validateName(text: string): Result<string, NameError> {
  const name = text.trim();
  if (name === '') return { ok: false, error: { code: 'emptyName' } };
  if ([...name].length > MAX_NAME_LENGTH) {
    return { ok: false, error: { code: 'nameTooLong', maxLength: MAX_NAME_LENGTH } };
  }
  return { ok: true, value: name };
}

/** Like `validateName`, and also rejects a name whose key is in `usedKeys`. */
export function validateUniqueName(
  text: string,
  usedKeys: ReadonlySet<string>,
): Result<string, NameError | DuplicateNameError> {
  const name = validateName(text);
  if (!name.ok || !usedKeys.has(getNameKey(name.value))) return name;
  return { ok: false, error: { code: 'duplicateName', name: name.value } };
}

export function collectNameKeys(items: readonly { name: string }[]): Set<string> {
  return new Set(items.map((item) => getNameKey(item.name)));
}

/** Returns `prefix` followed by the lowest positive integer that gives an unused name. */
export function createNumberedName(prefix: string, existingNames: readonly string[]): string {
  const existingKeys = new Set(existingNames.map(getNameKey));
  let number = 1;
  while (existingKeys.has(getNameKey(`${prefix} ${number}`))) number += 1;
  return `${prefix} ${number}`;
}

/** Joins names for a sentence: `A`, `A and B`, `A, B and C`. */
export function formatNameList(names: readonly string[]): string {
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

/** Returns `name` if its key is not in `usedKeys`, and otherwise `name (2)`, `name (3)` and so on. */
export function createUniqueName(name: string, usedKeys: ReadonlySet<string>): string {
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? '' : ` (${number})`;
    const candidate = [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
    if (!usedKeys.has(getNameKey(candidate))) return candidate;
  }
}

/** Like `createUniqueName`, and also adds the key of the returned name to `usedKeys`. */
export function reserveUniqueName(name: string, usedKeys: Set<string>): string {
  const uniqueName = createUniqueName(name, usedKeys);
  usedKeys.add(getNameKey(uniqueName));
  return uniqueName;
}
