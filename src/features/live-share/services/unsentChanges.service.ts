import { isOnline } from '@/shared/network/connectionStore';
import type { Services } from '@/shared/services';
import { getSession, readRecords, requestSync } from '@/shared/sync';

/** Ends the sync's backoff if a check-in or a change to a share is queued. */
export async function retryUnsentShareChanges(services: Services): Promise<void> {
  const session = getSession(services);
  if (!session || !isOnline(services)) return;
  const records = [
    ...(await readRecords(services.database, session.userId, 'liveShare')),
    ...(await readRecords(services.database, session.userId, 'checkIn')),
  ];
  if (records.some(({ isPending, rejection }) => isPending && rejection === null))
    requestSync(services);
}
