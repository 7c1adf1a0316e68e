import type {
  RasterDEMSourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { TERRAIN_RESOURCE_ORIGIN } from '@/shared/services/mapServices';

import { MAP_PALETTES } from './palette.config';
import { buildTopoStyle, type TopoStyleOptions } from './topoStyle';

/** Zoom 14 would double the size of a 3D download for detail that a tilted view hardly shows. */
export const MAX_TERRAIN_SOURCE_ZOOM = 13;

/** The topo style on raised terrain. */
export function buildTerrainStyle(
  options: Omit<TopoStyleOptions, 'serverUrl'>,
): StyleSpecification {
  const style = buildTopoStyle({ ...options, serverUrl: TERRAIN_RESOURCE_ORIGIN });
  const { sky, horizon } = MAP_PALETTES[options.colorScheme];
  for (const source of Object.values(style.sources)) {
    if (source.type === 'vector') source.maxzoom = MAX_TERRAIN_SOURCE_ZOOM;
  }
  for (const layer of style.layers) {
    // Contours crowd together on steep faces.
    if (layer.type === 'line' && layer.source === 'contours')
      layer.paint = { ...layer.paint, 'line-opacity': 0.5 };
    if (layer.type === 'hillshade')
      layer.paint = {
        ...layer.paint,
        'hillshade-exaggeration': 0.85,
        'hillshade-illumination-direction': 285,
      };
  }
  return {
    ...style,
    // The mesh needs a source of its own, or it lowers the hillshade's resolution.
    sources: {
      ...style.sources,
      mesh: { ...(style.sources.terrain as RasterDEMSourceSpecification) },
    },
    layers: style.layers.filter(({ id }) => id !== 'contour-labels'),
    terrain: { source: 'mesh', exaggeration: 1.1 },
    sky: {
      'sky-color': sky,
      'horizon-color': horizon,
      'fog-color': horizon,
      'fog-ground-blend': 0.7,
    },
  };
}
