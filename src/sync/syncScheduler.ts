import type { Random } from '../services/Random';

const INITIAL_RETRY_DELAY_MS = 2000;
/** The longest retry delay, and the interval at which an idle device checks on its peer. */
const MAX_DELAY_MS = 60_000;

/**
 * Calls `attemptSync` one call at a time: when requested, with exponential backoff after it has
 * resolved with false, and periodically after a success. `attemptSync` must not reject.
 */
export function createSyncScheduler(attemptSync: () => Promise<boolean>, random: Random) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = true;
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;

  function getNextDelayMs(): number {
    const retryDelayMs = INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1);
    const delayMs = failureCount === 0 ? MAX_DELAY_MS : Math.min(retryDelayMs, MAX_DELAY_MS);
    // Jitter separates two devices whose attempts have collided.
    const [randomByte = 0] = random.getRandomBytes(1);
    return delayMs * (0.5 + randomByte / 512);
  }

  function startTimer(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => void runAttempt(), delayMs);
  }

  async function runAttempt(): Promise<void> {
    isRequested = false;
    isRunning = true;
    failureCount = (await attemptSync()) ? 0 : failureCount + 1;
    isRunning = false;
    if (!isStopped) startTimer(isRequested ? 0 : getNextDelayMs());
  }

  /** Requests an attempt after `delayMs`. A further request never postpones an earlier one. */
  function requestSync(delayMs = 0): void {
    const isAlreadyDue = isRequested && delayMs > 0;
    isStopped = false;
    isRequested = true;
    if (!isRunning && !isAlreadyDue) startTimer(delayMs);
  }

  function stop(): void {
    clearTimeout(timer);
    isStopped = true;
    isRequested = false;
    failureCount = 0;
  }

  return { requestSync, stop };
}
