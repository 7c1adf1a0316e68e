import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { ColorScheme } from '@/shared/design/tokens';
import { MAX_MAP_ZOOM, OVERLAY_SLOTS } from '@/shared/services/mapRenderer';

import { buildOverviewLayers, buildOverviewTownLayer } from './overviewLayers';
import { MAP_PALETTES } from './palette.config';
import { buildSlotLayer, buildStyleBase } from './topoStyle';

/** The low-detail US map, drawn entirely from the files under `assetUrl`. */
export function buildBackupStyle(assetUrl: string, colorScheme: ColorScheme): StyleSpecification {
  const palette = MAP_PALETTES[colorScheme];
  return {
    ...buildStyleBase(assetUrl),
    name: `Tarnway backup ${colorScheme}`,
    layers: [
      ...buildOverviewLayers(palette),
      buildOverviewTownLayer(palette, MAX_MAP_ZOOM),
      ...OVERLAY_SLOTS.map(buildSlotLayer),
    ],
  };
}
