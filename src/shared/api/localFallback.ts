import { isOnline } from '../network/connectionStore';
import type { Services } from '../services';
import { isTransientError } from './errors';

const SLOW_RESPONSE_MS = 3000;

/**
 * Resolves to the server's value, or to the phone's when the server is unreachable or slow.
 * If the phone has none (`readLocal` resolves to null), the request runs to its own end.
 */
export async function loadWithLocalFallback<Value>(
  services: Services,
  fetchRemote: () => Promise<Value>,
  readLocal: () => Promise<Value | null>,
): Promise<Value> {
  if (!isOnline(services)) return (await readLocal()) ?? fetchRemote();

  const request = fetchRemote();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const shouldUseLocal = await Promise.race([
    request.then(() => false, isTransientError),
    new Promise<boolean>((resolve) => (timer = setTimeout(() => resolve(true), SLOW_RESPONSE_MS))),
  ]);
  clearTimeout(timer);
  if (!shouldUseLocal) return request;
  // The response still wins if it arrives while the read waits for the database.
  const localValue = readLocal().then((value) => value ?? request);
  return Promise.race([localValue, request.catch(() => localValue)]);
}
