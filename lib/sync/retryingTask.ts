const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface RetryingTask {
  /** Runs the task now, or once more after the run in flight. */
  trigger(): Promise<void>;
  stop(): void;
}

/** Keeps at most one run of `runTask` in flight, and logs and retries a failed one with exponential back-off. */
export function createRetryingTask(runTask: () => Promise<void>): RetryingTask {
  let isRunning = false;
  let isRerunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function trigger(): Promise<void> {
    isRerunRequested = isRunning;
    if (isRunning || isStopped) return;
    clearTimeout(retryTimer);
    isRunning = true;
    try {
      await runTask();
      failureCount = 0;
    } catch (error) {
      const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
      failureCount += 1;
      console.warn(`Attempt ${failureCount} of a retrying task failed`, error);
      if (!isStopped) retryTimer = setTimeout(trigger, delayMs);
    }
    isRunning = false;
    if (isRerunRequested) await trigger();
  }

  return {
    trigger,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
