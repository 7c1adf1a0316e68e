import { expect, test } from '../support/fixtures';

const MAP_URL_PATTERN = /:\d+\/map\//;

test('provider errors show the backup map until the provider recovers', async ({
  app,
  map,
  page,
}) => {
  await page.route(MAP_URL_PATTERN, (route) => route.fulfill({ status: 503 }));

  await app.launch();

  await expect(app.getButton('Backup map')).toBeVisible();
  await map.jumpTo([-110.5, 42], 5);
  await expect.poll(() => map.listFeatures('overview-borders')).not.toEqual([]);
  await expect.poll(() => map.listFeatures('indexed-pins-dots')).not.toEqual([]);
  const backupCamera = await map.getCamera();

  await page.unroute(MAP_URL_PATTERN);
  await app.getButton('Backup map').click();
  await app.getButton('Try now').click();

  await expect(app.getButton('Backup map')).toBeHidden();
  await expect.poll(() => map.listFeatures('place-pins-dots')).not.toEqual([]);
  expect(await map.getCamera()).toEqual(backupCamera);
});
