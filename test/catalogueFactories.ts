import type { Place } from '@/features/places';
import type { Schemas } from '@/shared/api';

import { buildPlace } from './placeFactories';

const POINT_PLACE: Partial<Place> = {
  geometry: { type: 'Point', coordinates: [-110, 43] },
  trail: null,
};

/** By default a site about which nothing is known. */
export function buildCampsite(overrides: Partial<Schemas['Campsite']> = {}): Schemas['Campsite'] {
  return {
    id: `site-${overrides.siteCode ?? 'A1'}`,
    siteCode: 'A1',
    loop: '',
    kind: null,
    typeName: '',
    isGroup: false,
    hookups: [],
    absentHookups: [],
    priceUsd: null,
    maxVehicleFt: null,
    bookingUrl: '',
    maxPeople: null,
    shade: null,
    petsAllowed: null,
    waterAvailable: null,
    accessible: null,
    photos: [],
    ...overrides,
  };
}

export function buildCampgroundPlace(overrides: Partial<Schemas['Campground']> = {}): Place {
  return buildPlace({
    ...POINT_PLACE,
    id: 'aspen-flat',
    kind: 'campground',
    name: 'Aspen Flat',
    campground: {
      type: null,
      priceUsd: null,
      siteCount: null,
      bookingUrl: '',
      maxVehicleFt: null,
      checkInTime: '',
      checkOutTime: '',
      feeText: '',
      seasonText: '',
      closureText: '',
      amenities: [],
      photos: [],
      sites: [],
      ...overrides,
    },
  });
}

export function buildParkPlace(overrides: Partial<Schemas['Park']> = {}): Place {
  return buildPlace({
    ...POINT_PLACE,
    id: 'granite-park',
    kind: 'park',
    name: 'Granite Park',
    park: {
      phone: '',
      website: '',
      designation: '',
      areaAcres: null,
      feeText: '',
      hoursText: '',
      alerts: [],
      ...overrides,
    },
  });
}

export function buildWaypoint(
  overrides: Partial<Schemas['LongTrailPoint']> = {},
): Schemas['LongTrailPoint'] {
  return {
    id: `waypoint-${overrides.mileFromStart ?? 0}`,
    category: 'water',
    name: 'Cold Spring',
    note: '',
    isSeasonal: false,
    lon: -110,
    lat: 43,
    mileFromStart: 0,
    offsetM: 0,
    sourceName: 'Test agency',
    sourceUrl: '',
    checkedAt: new Date().toISOString(),
    ...overrides,
  };
}
