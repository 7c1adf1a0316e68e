import type { SiteFilter } from '@/features/places';
import { buildCampsite } from '@test/catalogueFactories';

import { formatVehicleLength, selectSites } from './campsites.service';
import type { Campsite } from '../types';

describe.each<[SiteFilter, Partial<Campsite>, Partial<Campsite>]>([
  [{ kind: 'tent' }, { kind: 'both' }, { kind: 'rv' }],
  [{ kind: 'rv' }, { kind: 'rv' }, { kind: 'tent' }],
  [
    { hookups: ['electric', 'water'] },
    { hookups: ['electric', 'water', 'sewer'] },
    { hookups: ['electric'] },
  ],
  [{ minVehicleFt: 30 }, { maxVehicleFt: 30 }, { maxVehicleFt: 29 }],
  [{ shade: true }, { shade: 'partial' }, { shade: 'none' }],
  [{ petsAllowed: true }, { petsAllowed: true }, { petsAllowed: false }],
  [{ waterAvailable: true }, { waterAvailable: true }, { waterAvailable: false }],
])('filter %j', (filter, matchingFacts, otherFacts) => {
  it('keeps only the site that meets it', () => {
    const expectedSite = buildCampsite(matchingFacts);

    expect(selectSites([expectedSite, buildCampsite(otherFacts)], filter)).toEqual([expectedSite]);
  });

  it('hides a site where the fact is unknown', () => {
    expect(selectSites([buildCampsite()], filter)).toEqual([]);
  });
});

it('orders site codes by their numbers', () => {
  const sites = ['A10', 'B1', 'A2'].map((siteCode) => buildCampsite({ siteCode }));

  expect(selectSites(sites, {}).map(({ siteCode }) => siteCode)).toEqual(['A2', 'A10', 'B1']);
});

it('rounds a metric vehicle limit down', () => {
  expect(formatVehicleLength(35, 'metric')).toBe('10.6 m');
});
