import { isAxiosError, isCancel } from 'axios';

import type { components } from './schema.generated';

const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Whether the same request may succeed later: no response, a timeout, 429 or a 5xx. */
export function isTransientError(error: unknown): boolean {
  if (isCancel(error) || !isAxiosError(error)) return false;
  const status = error.response?.status;
  return status === undefined || status === 408 || status === 429 || status >= 500;
}

/** Exponential backoff from 1 s, with jitter so that clients do not retry together. */
export function computeRetryDelayMs(failureCount: number): number {
  return Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.75 + Math.random() / 4);
}

/** Returns text for the user: the server's own message for a 4xx. */
export function describeError(error: unknown): string {
  if (!isAxiosError<Partial<components['schemas']['Error']> | null>(error))
    return 'Something went wrong. Please try again.';
  if (!error.response) return 'Can’t reach Tarnway. Check your connection and try again.';
  const { status, data } = error.response;
  return (status < 500 && data?.detail) || 'Tarnway is having trouble. Try again in a moment.';
}
