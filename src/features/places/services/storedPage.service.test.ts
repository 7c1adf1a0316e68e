import { buildPlace } from '@test/placeFactories';

import type { Place } from '../types';
import { parsePage, serializePage } from './storedPage.service';

const LINE = [
  [-119.55781, 37.73283],
  [-119.5578, 37.73299],
  [179.99999, -14.25001],
];
const GEOMETRIES: Place['geometry'][] = [
  { type: 'Point', coordinates: [-119.55781, 37.73283] },
  { type: 'LineString', coordinates: LINE },
  { type: 'MultiLineString', coordinates: [LINE, LINE.slice(1)] },
];

it.each(GEOMETRIES)('restores a $type exactly', (geometry) => {
  const page = buildPlace({ geometry });

  expect(parsePage(serializePage(page))).toEqual(page);
});

it('reads a page whose route is stored as GeoJSON', () => {
  const page = buildPlace({ geometry: { type: 'LineString', coordinates: LINE } });

  expect(parsePage(JSON.stringify(page))).toEqual(page);
});
