import type { Page } from '@playwright/test';

import type { LonLat } from '@/shared/geo/coordinates';

/** Reads and taps the most recently mounted map. */
export class MapDriver {
  constructor(private readonly page: Page) {}

  /** Resolves once every mounted map has loaded its tiles and stopped moving. */
  async waitUntilIdle(): Promise<void> {
    await this.page.waitForFunction(
      // An email or a page of the server has no `previewMaps`.
      () => [...(window.previewMaps ?? [])].every((map) => map.loaded() && !map.isMoving()),
      null,
      { polling: 200, timeout: 120_000 },
    );
  }

  private async waitUntilMounted(): Promise<void> {
    await this.page.waitForFunction(() => window.previewMaps.size > 0);
  }

  async getCamera(): Promise<{ lon: number; lat: number; zoom: number; pitch: number }> {
    await this.waitUntilMounted();
    return this.page.evaluate(() => {
      const map = [...window.previewMaps].at(-1)!;
      return {
        lon: map.getCenter().lng,
        lat: map.getCenter().lat,
        zoom: map.getZoom(),
        pitch: map.getPitch(),
      };
    });
  }

  async jumpTo(center: LonLat, zoom: number): Promise<void> {
    await this.waitUntilMounted();
    await this.page.evaluate((camera) => void [...window.previewMaps].at(-1)!.jumpTo(camera), {
      center,
      zoom,
    });
    await this.waitUntilIdle();
  }

  /** Returns the properties of the features that `layerId` draws in view. */
  listFeatures(layerId: string): Promise<Record<string, unknown>[]> {
    return this.page.evaluate((id) => {
      const map = [...window.previewMaps].at(-1);
      return map?.getLayer(id)
        ? map.queryRenderedFeatures({ layers: [id] }).map(({ properties }) => ({ ...properties }))
        : [];
    }, layerId);
  }

  async tapPosition(position: LonLat): Promise<void> {
    const { x, y } = await this.page.evaluate((lonLat) => {
      const map = [...window.previewMaps].at(-1)!;
      const { left, top } = map.getContainer().getBoundingClientRect();
      return { x: left + map.project(lonLat).x, y: top + map.project(lonLat).y };
    }, position);
    await this.page.mouse.click(x, y);
  }

  /** Centers the map on the pin of the place called `name`, which must be in a loaded tile, and taps it. */
  async tapPin(name: string): Promise<void> {
    const handle = await this.page.waitForFunction(
      (pinName) => {
        const pins = [...window.previewMaps]
          .at(-1)
          ?.querySourceFeatures('places', { sourceLayer: 'pins' });
        const geometry = pins?.find(({ properties }) => properties.name === pinName)?.geometry;
        return geometry?.type === 'Point' && geometry.coordinates;
      },
      name,
      { polling: 200 },
    );
    const position = (await handle.jsonValue()) as LonLat;
    await this.jumpTo(position, 15);
    await this.tapPosition(position);
  }
}
