import { readFileSync } from 'node:fs';

import { expect, test } from '../support/fixtures';
import { HikeDriver } from '../support/HikeDriver';

test('saves points from each of 10 minutes with the screen locked', async ({ app, page }) => {
  const hike = new HikeDriver(app);
  await app.launch('/record');
  await hike.startHike();

  const lockedAtMs = await page.evaluate(() => Date.now());
  await hike.setWalk({ isScreenLocked: true });
  await hike.advanceWalk(600);
  await hike.setWalk({ isScreenLocked: false });

  await app.getButton('Stop').click();
  await page.getByLabel('Name', { exact: true }).fill('Pocket hike');
  await app.getButton('Save').click();
  await expect(page.getByRole('heading', { name: 'Pocket hike' })).toBeVisible();
  await expect(app.getText('0.4 mi').first()).toBeVisible();

  const download = page.waitForEvent('download');
  await app.getButton('Export as GPX').click();
  const times = readFileSync(await (await download).path(), 'utf8').match(/(?<=<time>)[^<]+/g)!;
  const minuteIndexes = times.map((time) => Math.floor((Date.parse(time) - lockedAtMs) / 60_000));
  expect(minuteIndexes).toEqual(expect.arrayContaining([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]));
});
