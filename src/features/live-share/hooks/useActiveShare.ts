import { compareByCreationTime, useRecords } from '@/shared/sync';

import type { LiveShare } from '../types';

/** Returns the newest share that has not been stopped, on this phone or another. */
export function useActiveShare(): LiveShare | undefined {
  return useRecords('liveShare')
    .data?.filter(({ stoppedAt }) => stoppedAt === null)
    .sort(compareByCreationTime)
    .at(-1);
}
