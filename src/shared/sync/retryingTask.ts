import { computeRetryDelayMs } from '../api/errors';

export interface RetryingTask {
  /** Runs the task now, or once more after the current run. Does nothing during a backoff. */
  requestRun(): void;
  /** Like `requestRun`, but ends a backoff. */
  forceRun(): void;
  stop(): void;
}

/** Wraps `runTask` so that runs never overlap and a failed one is retried with backoff. */
export function createRetryingTask(
  runTask: () => Promise<void>,
  maxRetryDelayMs = Infinity,
): RetryingTask {
  let state: 'idle' | 'running' | 'backingOff' = 'idle';
  let isStopped = false;
  let isRerunRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleSuccess(): void {
    state = 'idle';
    failureCount = 0;
    if (isRerunRequested) startRun();
  }

  function handleFailure(): void {
    state = 'backingOff';
    const delayMs = Math.min(computeRetryDelayMs(failureCount++), maxRetryDelayMs);
    if (!isStopped) retryTimer = setTimeout(startRun, delayMs);
  }

  function startRun(): void {
    isRerunRequested = state === 'running';
    if (isStopped || isRerunRequested) return;
    clearTimeout(retryTimer);
    state = 'running';
    runTask().then(handleSuccess, handleFailure);
  }

  return {
    requestRun() {
      if (state !== 'backingOff') startRun();
    },
    forceRun() {
      failureCount = 0;
      startRun();
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
