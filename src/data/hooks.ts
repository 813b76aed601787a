import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import type { Subscribe } from '../domain/emitter';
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

export const CommitSubscriptionContext = createContext<Subscribe | null>(null);

export function useRepository(): Repository {
  const repository = useContext(RepositoryContext);
  if (!repository) throw new Error('useRepository requires a RepositoryContext provider');
  return repository;
}

/** Returns the function that subscribes to commits. A hidden screen receives none. */
export function useCommitSubscription(): Subscribe {
  const { store } = useRepository();
  return useContext(CommitSubscriptionContext) ?? store.subscribe;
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
  const subscribeToCommits = useCommitSubscription();
  const argumentsJson = JSON.stringify(queryArguments);
  const observer = useMemo(() => {
    const stableArguments = JSON.parse(argumentsJson) as Arguments;
    return createQueryObserver(
      repository,
      (reader) => query(reader, ...stableArguments),
      subscribeToCommits,
    );
  }, [repository, query, argumentsJson, subscribeToCommits]);
  return useSyncExternalStore(observer.subscribe, observer.getState);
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
