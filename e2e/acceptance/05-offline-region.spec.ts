import { expect, test } from '../support/fixtures';
import { HikeDriver } from '../support/HikeDriver';

test('a downloaded region works after a restart in airplane mode', async ({ app, map, page }) => {
  await app.launch();
  await expect.poll(async () => (await map.getCamera()).zoom).toBeGreaterThan(10);
  await app.openTab('Saved');
  await app.getButton(/^Offline/).click();
  await app.getButton('Add region').click();
  await app.getButton(/^Download about/).waitFor();
  await map.jumpTo([-109.6, 43.05], 13);
  await app.getButton(/^Download about/).click();
  await expect(app.getText('Ready offline')).toBeVisible({ timeout: 120_000 });

  await app.setAirplaneMode(true);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await app.launch();
    for (const layerId of ['contours', 'trails', 'lakes', 'place-pins-pills']) {
      await expect
        .poll(() => map.listFeatures(layerId), `${layerId} in ${colorScheme}`)
        .not.toEqual([]);
    }
    await app.openPlace('Heron Lake');
    await expect(app.getText('Dogs allowed')).toBeVisible();
  }

  await app.getButton('Follow').click();
  const hike = new HikeDriver(app);
  await hike.startHike();
  await hike.advanceWalk(300);
  await expect(app.getText('On route')).toBeVisible();
});
