import { useConfirm, useToast } from '@/shared/components';
import { useServices } from '@/shared/services';

import { getDownloadQueue } from '../services/DownloadQueue';
import type { OfflineRegion } from '../types';

type RegionAction = 'pauseRegion' | 'resumeRegion' | 'updateRegion' | 'deleteRegion';

/** Returns a function that applies an action to `region`, asking first before a deletion. */
export function useRegionAction(region: OfflineRegion): (action: RegionAction) => Promise<void> {
  const queue = getDownloadQueue(useServices());
  const confirm = useConfirm();
  const showToast = useToast();
  const confirmDeletion = (): Promise<boolean> =>
    confirm({
      title: `Delete ${region.name}?`,
      message: 'Its map will need a connection again. Your hikes and bookmarks stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });

  return async (action) => {
    if (action === 'deleteRegion' && !(await confirmDeletion())) return;
    await queue[action](region.id).catch(() =>
      showToast({ message: 'Couldn’t change this download. Please try again.' }),
    );
  };
}
