import { getMapHealthStore } from '@/features/map';
import { loadPlace } from '@/features/places';
import { startConnectionMonitor } from '@/shared/network/connectionStore';
import { updatePreferences } from '@/shared/preferences/preferencesStore';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { buildPlace } from '@test/placeFactories';

import type { RegionRequest } from '../types';
import { getDownloadQueue, RETRY_DELAY_MS } from './DownloadQueue';
import { isRegionUsable, MAX_REGION_BYTES } from './downloadRules.service';
import { startDownloads } from './offlineStartup.service';
import { MAX_STALLED_POLL_COUNT, PACK_POLL_INTERVAL_MS } from './packStep.service';

const place = buildPlace();
const request: RegionRequest = {
  name: 'Ridge',
  placeId: null,
  bounds: [-110.001, 43, -110, 43.001],
  maxZoom: 14,
  includesTerrain: false,
  estimatedBytes: 0,
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advancePolls(pollCount = 2) {
  return jest.advanceTimersByTimeAsync(pollCount * PACK_POLL_INTERVAL_MS);
}

async function launchQueue(previousServices?: TestServices) {
  const services = createTestServices(previousServices);
  services.api.onGet('/offline/manifest/').reply(200, { placeIds: [place.id] });
  services.api.onGet('/offline/places/').reply(200, [
    {
      place,
      indexEntry: null,
      hazards: { findings: [], feeds: [] },
      heroPicture: '',
      squarePicture: '',
    },
  ]);
  await startConnectionMonitor(services);
  await startDownloads(services);
  const queue = getDownloadQueue(services);
  const getRegion = () => queue.store.getState().regions[0]!;
  const addRegion = async (overrides: Partial<RegionRequest> = {}) => {
    await queue.addRegion({ ...request, ...overrides });
    await advancePolls();
  };
  const holdPacks = () =>
    Object.assign(services.offlinePacks.statusAfterStart, { isComplete: false, fraction: 0.5 });
  return { services, queue, getRegion, addRegion, holdPacks };
}

function loadPlaceOffline(services: TestServices) {
  services.network.setConnectionType('none');
  return loadPlace(services, place.id).catch(() => null);
}

it('makes the places of a ready region readable offline', async () => {
  const { services, addRegion } = await launchQueue();

  await addRegion();

  expect(await loadPlaceOffline(services)).toEqual(place);
});

it('fails a region whose tiles arrived but whose places did not', async () => {
  const { services, getRegion, addRegion } = await launchQueue();
  services.api.onGet('/offline/places/').reply(200, []);

  await addRegion();

  expect(getRegion().status).toBe('failed');
});

it.each(['none', 'other'] as const)(
  'waits for the network on connection type %s',
  async (connectionType) => {
    const { services, getRegion, addRegion } = await launchQueue();
    services.network.setConnectionType(connectionType);

    await addRegion();

    expect(getRegion().status).toBe('waiting_network');
  },
);

it('starts a waiting region when cellular returns', async () => {
  const { services, getRegion, addRegion } = await launchQueue();
  services.network.setConnectionType('none');
  await addRegion();

  services.network.setConnectionType('cellular');
  await advancePolls();

  expect(getRegion().status).toBe('ready');
});

it('holds a running download when the connection is marked as limited', async () => {
  const { services, getRegion, addRegion, holdPacks } = await launchQueue();
  holdPacks();
  await addRegion();

  await updatePreferences(services, { isConnectionLimited: true });
  await advancePolls();

  expect(getRegion().status).toBe('waiting_network');
  expect(services.offlinePacks.pausePack).toHaveBeenCalledWith(getRegion().id);
});

it('fails a download that makes no progress', async () => {
  const { getRegion, addRegion, holdPacks } = await launchQueue();
  holdPacks();
  await addRegion();

  await advancePolls(MAX_STALLED_POLL_COUNT);

  expect(getRegion()).toMatchObject({
    status: 'failed',
    failureMessage: expect.stringContaining('stalled'),
  });
});

it('retries a stalled download after RETRY_DELAY_MS', async () => {
  const { services, getRegion, addRegion, holdPacks } = await launchQueue();
  holdPacks();
  await addRegion();
  await advancePolls(MAX_STALLED_POLL_COUNT);
  services.offlinePacks.statusAfterStart.isComplete = true;

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(getRegion().status).toBe('ready');
});

it('retries a stalled download after a restart', async () => {
  const { services, addRegion, holdPacks } = await launchQueue();
  holdPacks();
  await addRegion();
  await advancePolls(MAX_STALLED_POLL_COUNT);
  jest.clearAllTimers();
  services.offlinePacks.statusAfterStart.isComplete = true;

  const { getRegion } = await launchQueue(services);
  await advancePolls();

  expect(getRegion().status).toBe('ready');
});

it('does not retry a download that the server refused', async () => {
  const { services, addRegion } = await launchQueue();
  services.api.onGet('/offline/places/').reply(400);
  await addRegion();

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(services.offlinePacks.startPack).toHaveBeenCalledTimes(1);
});

it('cancels the retry of a download that the user has since paused', async () => {
  const { queue, getRegion, addRegion, holdPacks } = await launchQueue();
  holdPacks();
  await addRegion();
  await advancePolls(MAX_STALLED_POLL_COUNT);

  await queue.pauseRegion(getRegion().id);
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(getRegion().status).toBe('paused');
});

it('resumes an interrupted download after a restart', async () => {
  const { services, addRegion, holdPacks } = await launchQueue();
  holdPacks();
  await addRegion();
  jest.clearAllTimers();
  services.offlinePacks.statusAfterStart.isComplete = true;

  const { getRegion } = await launchQueue(services);
  await advancePolls();

  expect(getRegion().status).toBe('ready');
});

it('keeps a paused download paused after a restart', async () => {
  const { services, queue, getRegion, addRegion, holdPacks } = await launchQueue();
  holdPacks();
  await addRegion();
  await Promise.all([queue.pauseRegion(getRegion().id), advancePolls()]);

  const restarted = await launchQueue(services);
  await advancePolls();

  expect(restarted.getRegion().status).toBe('paused');
});

it('no longer calls a region ready once its pack is gone', async () => {
  const { services, addRegion } = await launchQueue();
  await addRegion();
  services.offlinePacks.statuses.clear();

  const { getRegion } = await launchQueue(services);
  await advancePolls();

  expect(getRegion().status).toBe('failed');
});

it.each([
  [1, null],
  [2, place],
])(
  'keeps a place after deleting one of %i regions only if another holds it',
  async (regionCount, expectedPlace) => {
    const { services, queue, getRegion, addRegion } = await launchQueue();
    for (let index = 0; index < regionCount; index++) await addRegion();

    await queue.deleteRegion(getRegion().id);

    expect(await loadPlaceOffline(services)).toEqual(expectedPlace);
  },
);

it('keeps the stored places when an update fails', async () => {
  const { services, queue, getRegion, addRegion } = await launchQueue();
  await addRegion();
  services.api.onGet('/offline/places/').reply(400);

  await queue.updateRegion(getRegion().id);
  await advancePolls();

  expect(await loadPlaceOffline(services)).toEqual(place);
});

it('fetches no 3D tile that another region has stored', async () => {
  const { services, addRegion } = await launchQueue();
  services.api.onGet(/\/map\/tiles\//).reply(200, new ArrayBuffer(4));
  await addRegion({ includesTerrain: true });
  services.api.resetHistory();

  await addRegion({ includesTerrain: true });

  expect(services.api.history.get.map(({ url }) => url)).toEqual([
    '/offline/manifest/',
    '/offline/places/',
  ]);
});

it('keeps a region usable when its update fails', async () => {
  const { services, queue, getRegion, addRegion } = await launchQueue();
  await addRegion();
  services.api.onGet('/offline/places/').reply(400);

  await queue.updateRegion(getRegion().id);
  await advancePolls();

  expect([getRegion().status, isRegionUsable(getRegion())]).toEqual(['failed', true]);
});

it('keeps the backup map off an unfinished region that has tiles', async () => {
  const { services, addRegion } = await launchQueue();
  services.api.onGet('/offline/places/').reply(400);

  await addRegion();

  expect(getMapHealthStore(services).getState().downloadedBounds).toEqual([request.bounds]);
});

it('applies the size limit to the sum of all parts', async () => {
  const { services, getRegion, addRegion } = await launchQueue();
  services.offlinePacks.statusAfterStart.sizeBytes = MAX_REGION_BYTES;

  await addRegion();

  expect(getRegion().failureMessage).toContain('over 2 GB');
});
