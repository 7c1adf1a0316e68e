import { expect, test } from '../support/fixtures';

test('with location declined, the map shows the US and search works', async ({ app, map }) => {
  await app.launch('/', { locationPermission: 'denied' });

  const { lon, lat, zoom } = await map.getCamera();
  expect([Math.round(lon), Math.round(lat), zoom < 4]).toEqual([-96, 38, true]);
  await expect.poll(() => map.listFeatures('overview-areas')).toContainEqual({ class: 'nation' });

  await app.searchFor('heron');
  await expect(app.getResultCard('Heron Lake')).toBeVisible();
  await expect(app.getButton('Nearest to map center')).toBeVisible();
});
