const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff. The jitter keeps devices from retrying in step after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Lets pending taps and frames run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `runStep` in successive idle periods until it returns false. Returns a cancel function. */
export function repeatWhileIdle(runStep: () => boolean): () => void {
  function runAndReschedule() {
    if (runStep()) handle = requestIdleCallback(runAndReschedule);
  }
  let handle = requestIdleCallback(runAndReschedule);
  return () => cancelIdleCallback(handle);
}

/**
 * Wraps `task` so that runs never overlap. Calls made during a run share one further run, so each
 * returned promise settles only after a run that started later than its call.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let latestRun: Promise<void> = Promise.resolve();
  let isRunQueued = false;

  function startRun() {
    isRunQueued = false;
    return task();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(startRun, startRun);
    }
    return latestRun;
  };
}

/** Runs `task` once `delayMs` have passed since the last call of `schedule`. */
export function debounceTask(task: () => unknown, delayMs: number) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule() {
      clearTimeout(timer);
      timer = setTimeout(task, delayMs);
    },
    cancel() {
      clearTimeout(timer);
    },
  };
}
