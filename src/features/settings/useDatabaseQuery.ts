import { useEffect, useState } from 'react';
import { useCommitSubscription, useRepository } from '../../data/hooks';
import type { Repository, StorageResult } from '../../data/repository';
import type { QueryState } from '../../data/storage/queryObserver';
import { useServices } from '../../services/Services';

/** Like `useQuery`, for a `query` that reads SQLite itself. It runs again after each commit. */
export function useDatabaseQuery<Value>(
  query: (repository: Repository, nowMs: number) => StorageResult<Value>,
): QueryState<Value> {
  const repository = useRepository();
  const { clock } = useServices();
  const subscribeToCommits = useCommitSubscription();
  const [state, setState] = useState<QueryState<Value>>({ status: 'loading' });

  useEffect(() => {
    function runQuery(): void {
      void query(repository, clock.getTimeMs()).then((result) => {
        if (result.ok) setState({ status: 'ready', value: result.value });
        else setState({ status: 'error', error: result.error, retry: runQuery });
      });
    }

    runQuery();
    return subscribeToCommits(runQuery);
  }, [repository, clock, query, subscribeToCommits]);

  return state;
}
