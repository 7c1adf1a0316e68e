import { containsBounds } from '@/shared/geo/coordinates';
import { buildParkPlace } from '@test/catalogueFactories';
import { buildPlace } from '@test/placeFactories';

import { checkDownloadSize, computeTripBounds } from './downloadRules.service';

it.each([
  [2e9, 3e9, 'fits'],
  [2e9 + 1, 9e9, 'tooLarge'],
  [1e8, 6e8, 'fits'],
  [1e8, 6e8 - 1, 'lowStorage'],
  [1e8, 9e7, 'noStorage'],
])('judges %i bytes with %i free as %s', (sizeBytes, freeBytes, expectedVerdict) => {
  expect(checkDownloadSize(sizeBytes, freeBytes)).toBe(expectedVerdict);
});

it("covers a campground far from its park's point", () => {
  const campground = buildPlace({
    kind: 'campground',
    geometry: { type: 'Point', coordinates: [-111, 44] },
  });
  const park = buildParkPlace({ memberEnvelope: campground.geometry });

  expect(containsBounds(computeTripBounds(park), computeTripBounds(campground))).toBe(true);
});
