import type { OfflinePackOptions, OfflinePacks, OfflinePackStatus } from '@/shared/services';

/** A pack takes `statusAfterStart` as soon as it is started. */
export function createFakeOfflinePacks() {
  const statuses = new Map<string, OfflinePackStatus>();
  const statusAfterStart: OfflinePackStatus = {
    isComplete: true,
    fraction: 1,
    sizeBytes: 1_000_000,
  };
  return {
    statuses,
    statusAfterStart,
    ...({
      startPack: jest.fn(
        async ({ regionId }: OfflinePackOptions) =>
          void statuses.set(regionId, { ...statusAfterStart }),
      ),
      pausePack: jest.fn(async () => undefined),
      deletePack: async (regionId) => void statuses.delete(regionId),
      getPackStatus: async (regionId) => statuses.get(regionId) ?? null,
      setNetworkEnabled: jest.fn(),
    } satisfies OfflinePacks),
  };
}
