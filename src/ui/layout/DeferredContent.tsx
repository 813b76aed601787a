import { type ReactNode, useDeferredValue } from 'react';

/** False in the render that mounts a component, and true from a background render after it. */
export function useIsAfterFirstRender(): boolean {
  return useDeferredValue(true, false);
}

/** Mounts `children` after the rest of the screen has appeared. Content below it then moves down. */
export function DeferredContent({ children }: { children: ReactNode }) {
  return useIsAfterFirstRender() ? children : null;
}
