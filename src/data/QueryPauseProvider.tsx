import { type ReactNode, useLayoutEffect, useState } from 'react';
import { createEmitter } from '../domain/emitter';
import { CommitSubscriptionContext, useRepository } from './hooks';

type QueryPauseProviderProps = { isPaused: boolean; children: ReactNode };

/**
 * While `isPaused`, queries in `children` ignore commits; afterwards they check for changes once.
 * The context value is constant, so a change of `isPaused` re-renders no component by itself.
 */
export function QueryPauseProvider({ isPaused, children }: QueryPauseProviderProps) {
  const { store } = useRepository();
  const [emitter] = useState(createEmitter);

  useLayoutEffect(() => {
    if (isPaused) return;
    emitter.notifyListeners();
    return store.subscribe(emitter.notifyListeners);
  }, [store, emitter, isPaused]);

  return (
    <CommitSubscriptionContext value={emitter.subscribe}>{children}</CommitSubscriptionContext>
  );
}
