import { type FactSource, type Place, summarizePlace, type Trail } from '@/features/places';
import type { Schemas } from '@/shared/api';
import type { LocationFix } from '@/shared/services';

export function buildTrail(overrides: Partial<Trail> = {}): Trail {
  return {
    routeType: 'one_way',
    isRouteCalculated: false,
    trailheadName: '',
    lengthM: 2224,
    gainM: 200,
    estMinutes: 47,
    difficulty: 'easy',
    dogsAllowed: null,
    accessible: null,
    profile: Array.from({ length: 41 }, (_, index) => 2000 + index * 5),
    permitText: '',
    permitUrl: '',
    seasonText: '',
    conditionsText: '',
    ...overrides,
  };
}

/** By default a trail that runs 2,224 m due north. */
export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: 'granite-ridge',
    kind: 'trail',
    name: 'Granite Ridge',
    areaName: 'Test Park',
    parkId: null,
    description: '',
    geometry: {
      type: 'LineString',
      coordinates: [
        [-110, 43],
        [-110, 43.02],
      ],
    },
    lon: -110,
    lat: 43,
    agencyName: 'Test agency',
    agencyUrl: 'https://agency.example/',
    agencyPhone: '',
    stateCode: 'WY',
    photoUrl: '',
    photoCredit: '',
    picture: { width: 900, height: 680, credit: '', projection: null },
    updatedAt: '2027-01-01T00:00:00Z',
    removedAt: null,
    sources: [],
    trail: buildTrail(),
    campground: null,
    park: null,
    longTrail: null,
    ...overrides,
  };
}

export function buildFactSource(overrides: Partial<FactSource> = {}): FactSource {
  return {
    field: 'geometry',
    sourceName: 'Test agency',
    sourceUrl: '',
    method: '',
    checkedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildSearchPage(
  places: Place[],
  overrides: Partial<Schemas['SearchPage']> = {},
): Schemas['SearchPage'] {
  return {
    results: places.map(summarizePlace),
    nextCursor: null,
    correctedQuery: null,
    ...overrides,
  };
}

export function buildLocationFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    lon: -110,
    lat: 43,
    altitudeM: 2000,
    accuracyM: 5,
    altitudeAccuracyM: 5,
    speedMps: null,
    timestampMs: Date.now(),
    ...overrides,
  };
}
