import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { ColorScheme } from '@/shared/design/tokens';
import type { OverlaySlot } from '@/shared/services/mapRenderer';

import { buildLabelLayers, MIN_BASEMAP_TOWN_ZOOM } from './labelLayers';
import { buildLandLayers } from './landLayers';
import { buildOverviewLayers, buildOverviewTownLayer } from './overviewLayers';
import { MAP_PALETTES } from './palette.config';
import { buildRoadLayers } from './roadLayers';

export interface TopoStyleOptions {
  serverUrl: string;
  /** Where the overview, glyphs and sprites are; by default on the server. */
  assetUrl?: string;
  colorScheme: ColorScheme;
  hasContours?: boolean;
  hasHillshade?: boolean;
}

/** An invisible layer that overlays are inserted before, so their order is independent of timing. */
export function buildSlotLayer(slot: OverlaySlot): LayerSpecification {
  return { id: slot, type: 'background', layout: { visibility: 'none' } };
}

export function buildStyleBase(assetUrl: string): Omit<StyleSpecification, 'layers'> {
  return {
    version: 8,
    glyphs: `${assetUrl}/glyphs/{fontstack}/{range}.pbf`,
    sprite: `${assetUrl}/sprites/sprite`,
    sources: { overview: { type: 'geojson', data: `${assetUrl}/overview.json`, maxzoom: 9 } },
  };
}

/**
 * The app draws this style, and the server serves a built copy for offline packs and web pages.
 * Offline packs are keyed by URL, so changing a URL here orphans every download.
 */
export function buildTopoStyle({
  serverUrl,
  assetUrl = `${serverUrl}/map`,
  colorScheme,
  hasContours = true,
  hasHillshade = true,
}: TopoStyleOptions): StyleSpecification {
  const palette = MAP_PALETTES[colorScheme];
  const buildTileUrls = (tileset: string): string[] => [
    `${serverUrl}/map/tiles/${tileset}/{z}/{x}/{y}`,
  ];
  const layers = [
    ...buildOverviewLayers(palette),
    ...buildLandLayers(palette),
    ...buildRoadLayers(palette),
    buildSlotLayer('areas'),
    buildSlotLayer('routes'),
    buildSlotLayer('tracks'),
    ...buildLabelLayers(palette),
    buildOverviewTownLayer(palette, MIN_BASEMAP_TOWN_ZOOM),
    buildSlotLayer('pins'),
    buildSlotLayer('markers'),
    buildSlotLayer('position'),
  ];
  const base = buildStyleBase(assetUrl);
  return {
    ...base,
    name: `Tarnway ${colorScheme}`,
    sources: {
      ...base.sources,
      basemap: { type: 'vector', tiles: buildTileUrls('basemap'), minzoom: 0, maxzoom: 14 },
      contours: { type: 'vector', tiles: buildTileUrls('contours'), minzoom: 10, maxzoom: 14 },
      places: { type: 'vector', tiles: buildTileUrls('places'), minzoom: 0, maxzoom: 13 },
      terrain: {
        type: 'raster-dem',
        tiles: buildTileUrls('terrain'),
        encoding: 'terrarium',
        // The tiles are 512 px; declaring 256 draws them at twice the density.
        tileSize: 256,
        minzoom: 7,
        maxzoom: 12,
      },
    },
    layers: layers
      .filter((layer) => hasContours || !('source' in layer && layer.source === 'contours'))
      .filter((layer) => hasHillshade || layer.type !== 'hillshade'),
  };
}
