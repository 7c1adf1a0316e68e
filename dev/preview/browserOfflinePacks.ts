import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { createStore, del, delMany, get, keys, set, values } from 'idb-keyval';

import { MAP_FONTS } from '@/features/map';
import { listTileUrls } from '@/shared/geo/tiles';
import type { OfflinePackOptions, OfflinePacks, OfflinePackStatus } from '@/shared/services';

import { deviceStore } from './deviceStore';

interface MapResource {
  content: Uint8Array;
  /** The size as transferred, which is about what MapLibre Native stores. */
  compressedBytes: number;
}

interface Pack {
  urls: string[];
  status: OfflinePackStatus;
}

const CONCURRENT_REQUEST_COUNT = 4;
const RETRY_DELAY_MS = 2000;
const resourceStore = createStore('packResources', 'resources');
const packStore = createStore('packs', 'packs');
const controllers = new Map<string, AbortController>();

export async function fetchMapResource(url: string, signal: AbortSignal): Promise<MapResource> {
  const { connectionType, isMapProviderFailing } = deviceStore.getState();
  if (connectionType === 'none' || isMapProviderFailing)
    throw new Error(`Simulated failure of ${url}`);
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`${url} returned HTTP ${response.status}`);
  return {
    content: new Uint8Array(await response.arrayBuffer()),
    compressedBytes: Number(response.headers.get('Content-Length')),
  };
}

export function readPackedResource(url: string): Promise<MapResource | undefined> {
  return get<MapResource>(url, resourceStore);
}

/** Like MapLibre Native, retries a failed request until the pack is paused. */
async function storeResource(url: string, signal: AbortSignal): Promise<MapResource> {
  for (;;) {
    signal.throwIfAborted();
    const storedResource = await readPackedResource(url);
    if (storedResource) return storedResource;
    try {
      await set(url, await fetchMapResource(url, signal), resourceStore);
    } catch {
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}

function listAssetUrls({ glyphs = '', sprite, sources }: StyleSpecification): string[] {
  return [
    ...Object.values(sources).flatMap((source) =>
      source.type === 'geojson' ? String(source.data) : [],
    ),
    ...['.json', '.png', '@2x.json', '@2x.png'].map((suffix) => `${sprite}${suffix}`),
    ...Object.values(MAP_FONTS).flatMap(([font]) =>
      ['0-255', '256-511', '512-767', '8192-8447'].map((range) =>
        glyphs.replace('{fontstack}/{range}', `${font}/${range}`),
      ),
    ),
  ];
}

async function downloadPack(
  { regionId, styleUrl, bounds, maxZoom }: OfflinePackOptions,
  signal: AbortSignal,
): Promise<void> {
  const style: StyleSpecification = JSON.parse(
    new TextDecoder().decode((await storeResource(styleUrl, signal)).content),
  );
  const urls = [styleUrl, ...listAssetUrls(style), ...listTileUrls(style, bounds, maxZoom)];
  let sizeBytes = 0;
  for (let startIndex = 0; startIndex < urls.length; startIndex += CONCURRENT_REQUEST_COUNT) {
    const resources = await Promise.all(
      urls
        .slice(startIndex, startIndex + CONCURRENT_REQUEST_COUNT)
        .map((url) => storeResource(url, signal)),
    );
    signal.throwIfAborted();
    sizeBytes += resources.reduce((sum, { compressedBytes }) => sum + compressedBytes, 0);
    const fraction = (startIndex + resources.length) / urls.length;
    await set(
      regionId,
      { urls, status: { isComplete: fraction === 1, fraction, sizeBytes } } satisfies Pack,
      packStore,
    );
  }
}

/** Stands in for MapLibre's offline packs, storing the real tiles in IndexedDB. */
export const browserOfflinePacks: OfflinePacks = {
  async startPack(options) {
    const { regionId } = options;
    const controller = new AbortController();
    controllers.get(regionId)?.abort();
    controllers.set(regionId, controller);
    if (!(await get(regionId, packStore)))
      await set(
        regionId,
        { urls: [], status: { isComplete: false, fraction: 0, sizeBytes: 0 } } satisfies Pack,
        packStore,
      );
    downloadPack(options, controller.signal).catch((error: unknown) => {
      if (!controller.signal.aborted) throw error;
    });
  },
  pausePack: async (regionId) => controllers.get(regionId)?.abort(),
  async deletePack(regionId) {
    controllers.get(regionId)?.abort();
    await del(regionId, packStore);
    const neededUrls = new Set((await values<Pack>(packStore)).flatMap(({ urls }) => urls));
    await delMany(
      (await keys<string>(resourceStore)).filter((url) => !neededUrls.has(url)),
      resourceStore,
    );
  },
  getPackStatus: async (regionId) => (await get<Pack>(regionId, packStore))?.status ?? null,
  // As on iOS, the renderer's requests cannot be held.
  setNetworkEnabled: () => undefined,
};
