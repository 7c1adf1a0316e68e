import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';

import { createPointFeature, interpolateByZoom, MAP_FONTS, matchProperty } from '@/features/map';
import type { PlaceFilters } from '@/features/places';
import { colorsByScheme, type ColorScheme, fixedColors } from '@/shared/design';
import type { LonLat } from '@/shared/geo/coordinates';
import type { MapOverlay } from '@/shared/services';
import { DISTANCE_UNITS, type UnitSystem } from '@/shared/units';

export interface SelectedPin {
  placeId: string;
  point: LonLat;
  properties: Record<string, unknown>;
}

interface PinOptions {
  colorScheme: ColorScheme;
  unitSystem: UnitSystem;
  trailFilters: PlaceFilters;
  selectedPlaceId: string | undefined;
  /** Replaces the style's place tiles. */
  indexedPins: FeatureCollection | null;
}

/** The conditions of `filters` on a pin's properties. An absent property meets none. */
function buildTrailConditions(filters: PlaceFilters): ExpressionSpecification[] {
  const ranges = [
    ['lengthM', '>=', filters.minLengthM],
    ['lengthM', '<=', filters.maxLengthM],
    ['gainM', '>=', filters.minGainM],
    ['gainM', '<=', filters.maxGainM],
  ] as const;
  const conditions: ExpressionSpecification[] = [];
  for (const [property, operator, limit] of ranges) {
    if (limit !== undefined)
      conditions.push(['has', property], [operator, ['get', property], limit]);
  }
  if (filters.difficulty) conditions.push(matchProperty('difficulty', filters.difficulty));
  if (filters.dogsAllowed) conditions.push(['==', ['get', 'dogsAllowed'], true]);
  if (filters.accessible) conditions.push(['==', ['get', 'accessible'], true]);
  return conditions;
}

function buildPinLayout(
  iconPrefix: string,
  unitSystem: UnitSystem,
): SymbolLayerSpecification['layout'] {
  const { symbol, meters } = DISTANCE_UNITS[unitSystem];
  const tenths: ExpressionSpecification = ['round', ['/', ['get', 'lengthM'], meters / 10]];
  const length: ExpressionSpecification = [
    'concat',
    ['to-string', ['floor', ['/', tenths, 10]]],
    '.',
    ['to-string', ['%', tenths, 10]],
    ` ${symbol}`,
  ];
  const price: ExpressionSpecification = [
    'case',
    ['!', ['has', 'priceUsd']],
    'Camp',
    ['==', ['get', 'priceUsd'], 0],
    'Free',
    ['concat', '$', ['to-string', ['ceil', ['get', 'priceUsd']]]],
  ];
  return {
    'icon-image': ['concat', iconPrefix, ['get', 'kind']],
    'icon-text-fit': 'width',
    // The offsets put the pill's pointer on the place and center the text in the pill.
    'icon-offset': [0, 4],
    'text-offset': [1.15, -1.6],
    'text-anchor': 'left',
    'text-field': ['match', ['get', 'kind'], 'trail', length, 'campground', price, ['get', 'name']],
    'text-font': MAP_FONTS.bold,
    'text-size': 14,
    'text-max-width': 40,
  };
}

/** Every matching place as a dot, with a labeled pill on those that have room. */
export function buildPinOverlay({
  colorScheme,
  unitSystem,
  trailFilters,
  selectedPlaceId,
  indexedPins,
}: PinOptions): MapOverlay {
  const colors = colorsByScheme[colorScheme];
  const filter: ExpressionSpecification = [
    'all',
    ['!=', ['get', 'id'], selectedPlaceId ?? ''],
    [
      'any',
      ['!=', ['get', 'kind'], 'trail'],
      ['all', ['has', 'lengthM'], ...buildTrailConditions(trailFilters)],
    ],
  ];
  const id = indexedPins ? 'indexed-pins' : 'place-pins';
  const pins = indexedPins
    ? { source: id, filter }
    : { source: 'places', 'source-layer': 'pins', filter };
  return {
    id,
    source: indexedPins ? { type: 'geojson', data: indexedPins } : undefined,
    slot: 'pins',
    isPressable: true,
    layers: [
      {
        ...pins,
        id: `${id}-dots`,
        type: 'circle',
        paint: {
          'circle-radius': interpolateByZoom([3, 2.5], [11, 4.5]),
          'circle-color': [
            'match',
            ['get', 'kind'],
            'campground',
            colors.campground,
            'park',
            colors.park,
            'longtrail',
            colors.longtrail,
            colors.trail,
          ],
          'circle-stroke-color': colors.surface,
          'circle-stroke-width': interpolateByZoom([3, 1], [11, 1.5]),
        },
      },
      {
        ...pins,
        id: `${id}-pills`,
        type: 'symbol',
        minzoom: 5,
        layout: {
          ...buildPinLayout(`pin-${colorScheme}-`, unitSystem),
          'icon-padding': 10,
          // Pills would cover the selected route.
          visibility: selectedPlaceId ? 'none' : 'visible',
          'symbol-sort-key': ['get', 'minZoom'],
        },
        paint: { 'text-color': colors.text },
      },
    ],
  };
}

export function buildSelectedPinOverlay(
  { point, properties }: SelectedPin,
  unitSystem: UnitSystem,
): MapOverlay {
  const id = 'selected-pin';
  return {
    id,
    slot: 'markers',
    isPressable: true,
    source: { type: 'geojson', data: createPointFeature(point, properties) },
    layers: [
      {
        id,
        type: 'symbol',
        source: id,
        layout: {
          ...buildPinLayout('pin-selected-', unitSystem),
          'icon-allow-overlap': true,
          'text-allow-overlap': true,
        },
        paint: { 'text-color': fixedColors.white },
      },
    ],
  };
}
