import { compareByCreationTime, useRecords } from '@/shared/sync';

import type { LiveShare } from '../types';

/** Returns the newest share that has not been stopped, on this phone or another. */
export function useActiveShare(): LiveShare | undefined {
  return useRecords('liveShare')
    .data?.filter(({ stoppedAt }) => stoppedAt === null)
    .sort(compareByCreationTime)
    .at(-1);
}

/** Whether a share that was stopped on this phone is still visible to its followers. */
export function useHasUnsentStop(): boolean {
  const shares = useRecords('liveShare').data ?? [];
  return shares.some(
    ({ stoppedAt, isPending, url }) => stoppedAt !== null && isPending && url !== '',
  );
}
