import {
  NetworkManager,
  OfflineManager,
  type OfflinePack,
  type OfflinePackStatus,
} from '@maplibre/maplibre-react-native';
import { Platform } from 'react-native';

import type { OfflinePackOptions } from '@/shared/services';

import { offlinePacks } from './offlinePacks';

jest.mock('@maplibre/maplibre-react-native', () => ({
  NetworkManager: { setConnected: jest.fn() },
  OfflineManager: {
    getPacks: jest.fn(),
    createPack: jest.fn(),
    deletePack: jest.fn(),
    addListener: jest.fn(),
    removeListener: jest.fn(),
    setTileCountLimit: jest.fn(),
  },
}));

const options: OfflinePackOptions = {
  regionId: 'region',
  styleUrl: 'https://tarnway.test/style.json',
  bounds: [1, 2, 3, 4],
  maxZoom: 14,
};

function mockStoredPack(status: Partial<OfflinePackStatus> | null = null) {
  const pack = {
    id: 'pack',
    metadata: { regionId: 'region' },
    resume: jest.fn(),
    pause: jest.fn(),
    status: async () => status,
  };
  jest.mocked(OfflineManager.getPacks).mockResolvedValue([pack as unknown as OfflinePack]);
  return pack;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(OfflineManager.getPacks).mockResolvedValue([]);
});

it('creates a pack with both zooms set', async () => {
  await offlinePacks.startPack(options);

  expect(jest.mocked(OfflineManager.createPack).mock.calls[0]?.[0]).toEqual({
    mapStyle: options.styleUrl,
    bounds: [1, 2, 3, 4],
    minZoom: 0,
    maxZoom: 14,
    metadata: { regionId: 'region' },
  });
});

it('resumes an existing pack instead of creating another', async () => {
  const pack = mockStoredPack();

  await offlinePacks.startPack(options);

  expect(pack.resume).toHaveBeenCalled();
  expect(OfflineManager.createPack).not.toHaveBeenCalled();
});

it('leaves the pack active after an error event, which the library retries', async () => {
  await offlinePacks.startPack(options);
  const pack = mockStoredPack();

  jest
    .mocked(OfflineManager.createPack)
    .mock.calls[0]?.[2](pack as unknown as OfflinePack, { id: 'pack', message: 'HTTP 503' });

  expect(pack.pause).not.toHaveBeenCalled();
});

it.each([
  [{ state: 'inactive', percentage: 40, completedTileCount: 4 }, false, 0.4],
  [{ state: 'active', percentage: 100, completedTileCount: 9 }, false, 1],
  [{ state: 'complete', percentage: 100, completedTileCount: 9 }, true, 1],
  [{ state: 'complete', percentage: NaN, completedTileCount: 0 }, false, 0],
] as const)('reads status %j', async (status, isComplete, fraction) => {
  mockStoredPack({ ...status, completedResourceSize: 7 });

  expect(await offlinePacks.getPackStatus('region')).toEqual({
    isComplete,
    fraction,
    sizeBytes: 7,
  });
});

it('attaches no listener when it reads a status, which on Android would resume the pack', async () => {
  mockStoredPack({ state: 'inactive' });

  await offlinePacks.getPackStatus('region');

  expect(OfflineManager.addListener).not.toHaveBeenCalled();
});

it('reports no status for a pack that the native side does not know', async () => {
  mockStoredPack(null);

  expect(await offlinePacks.getPackStatus('region')).toBeNull();
});

it("deletes by the library's own pack id", async () => {
  mockStoredPack();

  await offlinePacks.deletePack('region');

  expect(OfflineManager.deletePack).toHaveBeenCalledWith('pack');
});

it('holds map requests on Android only', () => {
  offlinePacks.setNetworkEnabled(false);

  expect(jest.mocked(NetworkManager.setConnected).mock.calls).toEqual(
    Platform.OS === 'android' ? [[false]] : [],
  );
});
