import { useRef, useState } from 'react';

/** Tracks an `action` that returns a promise and ignores a second call until it settles. */
export function usePendingAction(action: () => unknown) {
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isPendingRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, runAction };
}
