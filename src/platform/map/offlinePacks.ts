import { NetworkManager, OfflineManager, type OfflinePack } from '@maplibre/maplibre-react-native';
import { Platform } from 'react-native';

import type { OfflinePacks } from '@/shared/services';

// Regions are limited by size, so the library's default of 6,000 tiles must not apply.
const TILE_COUNT_LIMIT = 2_000_000;
// Status is polled, because on Android attaching a listener resumes a paused pack.
const ignoreEvent = (): void => undefined;

async function findPack(regionId: string): Promise<OfflinePack | undefined> {
  return (await OfflineManager.getPacks()).find(({ metadata }) => metadata.regionId === regionId);
}

export const offlinePacks: OfflinePacks = {
  async startPack({ regionId, styleUrl, bounds, maxZoom }) {
    OfflineManager.setTileCountLimit(TILE_COUNT_LIMIT);
    const pack = await findPack(regionId);
    if (pack) return pack.resume();
    await OfflineManager.createPack(
      { mapStyle: styleUrl, bounds, minZoom: 0, maxZoom, metadata: { regionId } },
      ignoreEvent,
      ignoreEvent,
    );
  },
  pausePack: async (regionId) => (await findPack(regionId))?.pause(),
  async deletePack(regionId) {
    const pack = await findPack(regionId);
    if (!pack) return;
    OfflineManager.removeListener(pack.id);
    await OfflineManager.deletePack(pack.id);
  },
  async getPackStatus(regionId) {
    const status = await (await findPack(regionId))?.status();
    if (!status) return null;
    return {
      // Android calls a pack complete when completed >= required, which 0 of 0 also is.
      isComplete: status.state === 'complete' && status.completedTileCount > 0,
      fraction: status.percentage / 100 || 0,
      sizeBytes: status.completedResourceSize,
    };
  },
  setNetworkEnabled(isEnabled) {
    if (Platform.OS === 'android') NetworkManager.setConnected(isEnabled);
  },
};
