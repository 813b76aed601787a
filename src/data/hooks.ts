import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import type { Repository } from './repository';
import type { LocalValueKey, LocalValues } from './storage/localValues';
import { createQueryObserver, type QueryState } from './storage/queryObserver';
import type { RecordReader } from './storage/recordReader';

type QueryArgument = string | number | boolean | null | object;
type Query<Arguments extends QueryArgument[], Value> = (
  reader: RecordReader,
  ...queryArguments: Arguments
) => Value;

export const RepositoryContext = createContext<Repository | null>(null);

/** False inside a hidden screen, whose queries then wait until it is shown again. */
export const QueriesActiveContext = createContext(true);

export function useRepository(): Repository {
  const repository = useContext(RepositoryContext);
  if (!repository) throw new Error('useRepository requires a RepositoryContext provider');
  return repository;
}

function skipSubscription(): () => void {
  return () => {};
}

/**
 * Returns the live value of `query`, loading the scopes that it reads. `query` must keep its
 * identity between renders. `queryArguments` must be JSON values and are compared by content.
 */
export function useQuery<Arguments extends QueryArgument[], Value>(
  query: Query<Arguments, Value>,
  ...queryArguments: Arguments
): QueryState<Value> {
  const repository = useRepository();
  const isActive = useContext(QueriesActiveContext);
  const argumentsJson = JSON.stringify(queryArguments);
  const observer = useMemo(() => {
    const stableArguments = JSON.parse(argumentsJson) as Arguments;
    return createQueryObserver(repository, (reader) => query(reader, ...stableArguments));
  }, [repository, query, argumentsJson]);
  return useSyncExternalStore(isActive ? observer.subscribe : skipSubscription, observer.getState);
}

/** Like `useQuery`, for a `query` that reads only the catalog and therefore never loads. */
export function useCatalogQuery<Arguments extends QueryArgument[], Value>(
  query: Query<Arguments, Value>,
  ...queryArguments: Arguments
): Value {
  const state = useQuery(query, ...queryArguments);
  if (state.status !== 'ready') throw new Error(`${query.name} reads a scope outside the catalog`);
  return state.value;
}

export function useLocalValue<Key extends LocalValueKey>(key: Key): LocalValues[Key] {
  const { store } = useRepository();
  return useSyncExternalStore(store.subscribe, () => store.getLocalValue(key));
}
