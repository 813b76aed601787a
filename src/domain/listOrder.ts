import type { CalendarDate } from './dates';
import { sortByName } from './names';

export type SortMode = 'date' | 'name' | 'manual';

type Sortable = { id: string; name: string; date: CalendarDate; createdAt: number };

function compareNewestFirst(first: Sortable, second: Sortable): number {
  if (first.date === second.date) return second.createdAt - first.createdAt;
  return first.date < second.date ? 1 : -1;
}

/** In manual order, entries that `manualIds` does not list yet come first, newest on top. */
export function sortEntries<Entry extends Sortable>(
  entries: readonly Entry[],
  sortMode: SortMode,
  manualIds: readonly string[],
): Entry[] {
  const newestFirst = [...entries].sort(compareNewestFirst);
  if (sortMode === 'date') return newestFirst;
  if (sortMode === 'name') return sortByName(newestFirst, (entry) => entry.name);
  const indexesById = new Map(manualIds.map((id, index) => [id, index]));
  const getIndex = (entry: Entry) => indexesById.get(entry.id) ?? -1;
  return newestFirst.sort((first, second) => getIndex(first) - getIndex(second));
}

/** Rearranges the members of `reorderedIds` within `allIds`. All other ids keep their index. */
export function applyPartialOrder(
  allIds: readonly string[],
  reorderedIds: readonly string[],
): string[] {
  const knownIds = new Set(allIds);
  const queuedIds = reorderedIds.filter((id) => knownIds.has(id));
  const movedIds = new Set(queuedIds);
  return allIds.map((id) => (movedIds.has(id) ? (queuedIds.shift() ?? id) : id));
}
