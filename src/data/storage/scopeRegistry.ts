import { CATALOG_SCOPE_ID } from '../records/scopes';

/** In characters. About 40 full 384-well plates with their results. */
export const MAX_UNUSED_JSON_LENGTH = 6_000_000;

/** Tracks which scopes are in memory, and which of them a subscribed query reads. */
export function createScopeRegistry() {
  /** Ordered from the least to the most recently used. */
  const jsonLengthsByScopeId = new Map<string, number>();
  const retainedIdSets = new Set<ReadonlySet<string>>([new Set([CATALOG_SCOPE_ID])]);

  /** Prevents eviction until the returned function is called. `scopeIds` may change meanwhile. */
  function retainScopes(scopeIds: ReadonlySet<string>): () => void {
    retainedIdSets.add(scopeIds);
    return () => retainedIdSets.delete(scopeIds);
  }

  /** Removes the least recently used scopes above `MAX_UNUSED_JSON_LENGTH` and returns their ids. */
  function evictScopes(): string[] {
    const retainedIds = new Set([...retainedIdSets].flatMap((scopeIds) => [...scopeIds]));
    const evictedIds = [];
    let unusedJsonLength = 0;
    for (const [scopeId, jsonLength] of [...jsonLengthsByScopeId].reverse()) {
      if (retainedIds.has(scopeId)) {
        jsonLengthsByScopeId.delete(scopeId);
        jsonLengthsByScopeId.set(scopeId, jsonLength);
      } else {
        unusedJsonLength += jsonLength;
        if (unusedJsonLength > MAX_UNUSED_JSON_LENGTH) evictedIds.push(scopeId);
      }
    }
    for (const scopeId of evictedIds) jsonLengthsByScopeId.delete(scopeId);
    return evictedIds;
  }

  return {
    retainScopes,
    evictScopes,
    addScope: (scopeId: string, jsonLength: number) =>
      jsonLengthsByScopeId.set(scopeId, jsonLength),
    isScopeLoaded: (scopeId: string) => jsonLengthsByScopeId.has(scopeId),
  };
}
