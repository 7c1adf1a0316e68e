import { computeRetryDelayMs, isTransientError } from '@/shared/api';

const MAX_RETRY_COUNT = 3;

/** Sends a request again, with backoff, after a timeout or a 5xx. */
export async function retryRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  for (let failureCount = 0; ; failureCount++) {
    try {
      return await sendRequest();
    } catch (error) {
      if (failureCount >= MAX_RETRY_COUNT || !isTransientError(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, computeRetryDelayMs(failureCount)));
    }
  }
}
