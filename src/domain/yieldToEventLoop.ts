/** Resolves in a later task, so that pending renders and touch events are processed first. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
