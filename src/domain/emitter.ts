/** Adds `listener` and returns the function that removes it. */
export type Subscribe = (listener: () => void) => () => void;

export function createEmitter(): { subscribe: Subscribe; notifyListeners: () => void } {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners() {
      for (const listener of listeners) listener();
    },
  };
}
