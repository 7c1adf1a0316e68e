import { containsPosition, CONTIGUOUS_US_BOUNDS } from '@/shared/geo/coordinates';

import { expect, test } from '../support/fixtures';

test('with location declined, the map shows the US and search works', async ({ app, map }) => {
  await app.launch('/', { locationPermission: 'denied' });

  const { lon, lat, zoom } = await map.getCamera();
  expect(containsPosition(CONTIGUOUS_US_BOUNDS, [lon, lat])).toBe(true);
  expect(zoom).toBeLessThan(4);
  await expect.poll(() => map.listFeatures('overview-areas')).toContainEqual({ class: 'nation' });

  await app.searchFor('heron');
  await expect(app.getResultCard('Heron Lake')).toBeVisible();
  await expect(app.getButton('Nearest to map center')).toBeVisible();
});
