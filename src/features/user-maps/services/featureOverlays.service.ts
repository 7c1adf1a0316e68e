import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature } from 'geojson';

import { createPointFeature, MAP_FONTS } from '@/features/map';
import type { Colors } from '@/shared/design';
import type { Bounds } from '@/shared/geo/coordinates';
import { computeBounds } from '@/shared/geo/measurement';
import type { MapOverlay, OverlaySource } from '@/shared/services';

import type { MapFeature } from '../types';
import { convertToGeometry, listEdges, type ShapeDraft } from './shapeDraft.service';

function convertToGeoJson({ id, mapId, name, geometry }: MapFeature): Feature {
  return { type: 'Feature', geometry, properties: { featureId: id, mapId, name } };
}

function createSource(features: Feature[]): OverlaySource {
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}

export function computeFeatureBounds(features: MapFeature[]): Bounds {
  return computeBounds({ type: 'FeatureCollection', features: features.map(convertToGeoJson) });
}

function buildAreaLayers(source: string, color: string): LayerSpecification[] {
  return [
    {
      id: `${source}-fill`,
      type: 'fill',
      source,
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: { 'fill-color': color, 'fill-opacity': 0.2 },
    },
    {
      id: `${source}-outline`,
      type: 'line',
      source,
      layout: { 'line-join': 'round' },
      paint: { 'line-color': color, 'line-width': 2.5 },
    },
  ];
}

function buildMarkerLayers(
  source: string,
  color: string,
  colors: Colors,
  radiusPx: number,
): LayerSpecification[] {
  const circle: LayerSpecification = {
    id: source,
    type: 'circle',
    source,
    filter: ['==', ['geometry-type'], 'Point'],
  };
  return [
    {
      ...circle,
      id: `${source}-disc`,
      paint: {
        'circle-radius': radiusPx,
        'circle-color': color,
        'circle-stroke-color': colors.surface,
        'circle-stroke-width': 2.5,
      },
    },
    {
      ...circle,
      id: `${source}-center`,
      paint: { 'circle-radius': radiusPx / 3, 'circle-color': colors.surface },
    },
  ];
}

/** Areas under the map's routes, and markers and names above its pins. */
export function buildFeatureOverlays(features: MapFeature[], colors: Colors): MapOverlay[] {
  const geoJson = features.map(convertToGeoJson);
  return [
    {
      id: 'user-areas',
      slot: 'areas',
      isPressable: true,
      source: createSource(geoJson.filter(({ geometry }) => geometry.type === 'Polygon')),
      layers: buildAreaLayers('user-areas', colors.park),
    },
    {
      id: 'user-markers',
      slot: 'markers',
      isPressable: true,
      source: createSource(geoJson),
      layers: [
        ...buildMarkerLayers('user-markers', colors.park, colors, 9),
        {
          id: 'user-markers-name',
          type: 'symbol',
          source: 'user-markers',
          minzoom: 10,
          layout: {
            'text-field': ['get', 'name'],
            'text-font': MAP_FONTS.bold,
            'text-size': 14,
            'text-anchor': 'top',
            'text-offset': [0, 1.1],
          },
          paint: {
            'text-color': colors.park,
            'text-halo-color': colors.surface,
            'text-halo-width': 1.6,
          },
        },
      ],
    },
  ];
}

/** The selected feature, or the shape of the draft. */
export function buildHighlightOverlay(geometry: Feature['geometry'], colors: Colors): MapOverlay {
  const id = 'user-highlight';
  return {
    id,
    slot: 'markers',
    source: createSource([{ type: 'Feature', geometry, properties: {} }]),
    layers: [
      ...buildAreaLayers(id, colors.park),
      ...buildMarkerLayers(id, colors.park, colors, 14),
    ],
  };
}

/** The draft's shape, and for an area a handle on each corner and in the middle of each edge. */
export function buildDraftOverlays(draft: ShapeDraft, colors: Colors): MapOverlay[] {
  const edges = listEdges(draft.positions);
  const shape = buildHighlightOverlay(
    convertToGeometry(draft) ?? { type: 'MultiLineString', coordinates: edges },
    colors,
  );
  if (draft.type === 'Point') return [shape];
  const edgeHandles = edges.map(([from, to], index) =>
    createPointFeature([(from[0] + to[0]) / 2, (from[1] + to[1]) / 2], {
      insertionIndex: index + 1,
    }),
  );
  const cornerHandles = draft.positions.map((position, cornerIndex) =>
    createPointFeature(position, { cornerIndex }),
  );
  const id = 'user-handles';
  return [
    shape,
    {
      id,
      slot: 'position',
      isPressable: true,
      source: createSource([...(edges.length >= 3 ? edgeHandles : []), ...cornerHandles]),
      layers: [
        {
          id,
          type: 'circle',
          source: id,
          paint: {
            'circle-radius': ['case', ['has', 'cornerIndex'], 8, 4],
            'circle-color': [
              'case',
              ['==', ['get', 'cornerIndex'], draft.selectedIndex ?? -1],
              colors.secondary,
              colors.surface,
            ],
            'circle-stroke-color': colors.park,
            'circle-stroke-width': ['case', ['has', 'cornerIndex'], 3, 1.5],
          },
        },
      ],
    },
  ];
}
