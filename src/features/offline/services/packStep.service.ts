import type { Services } from '@/shared/services';

import type { OfflineRegion, StepOptions } from '../types';
import { DownloadError } from './DownloadError';

export const PACK_POLL_INTERVAL_MS = 500;
// Polls are counted instead of time, which also passes while the app is suspended.
export const MAX_STALLED_POLL_COUNT = 120;

/** Downloads the region's map tiles. MapLibre retries errors forever, so a stall is the failure. */
export async function downloadPack(
  { offlinePacks, serverUrl }: Services,
  { id, bounds, maxZoom }: OfflineRegion,
  { signal, onProgress }: StepOptions,
): Promise<void> {
  // The light and dark styles share every resource, and the app builds both documents itself.
  await offlinePacks.startPack({
    regionId: id,
    styleUrl: `${serverUrl}/map/styles/light.json`,
    bounds,
    maxZoom,
  });
  try {
    let previousFraction = 0;
    let stalledPollCount = 0;
    while (!signal.aborted) {
      const status = await offlinePacks.getPackStatus(id);
      if (!status) throw new DownloadError('incomplete');
      onProgress(status);
      if (status.isComplete) return;
      stalledPollCount = status.fraction === previousFraction ? stalledPollCount + 1 : 0;
      previousFraction = status.fraction;
      if (stalledPollCount > MAX_STALLED_POLL_COUNT) throw new DownloadError('stalled');
      await new Promise((resolve) => setTimeout(resolve, PACK_POLL_INTERVAL_MS));
    }
    throw new DownloadError('incomplete');
  } finally {
    await offlinePacks.pausePack(id);
  }
}
