import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { expect, test } from '../support/fixtures';

test.use({ timezoneId: 'America/Denver' });

test('a follower sees the route, check-in and return time until sharing stops', async ({
  app,
  account,
  page,
  browser,
}) => {
  await account.launchSignedIn('/more');
  await app.getButton(/^Follow my hike/).click();
  await app.getButton(/^Choose a route/).click();
  await page.getByLabel('Trail name').fill('Heron Lake');
  await expect(page.getByRole('dialog').getByRole('button', { name: / mi / })).toHaveCount(1);
  await app.getButton(/^Heron Lake/).click();
  await page.getByLabel('Back by date').fill(format(addDays(new Date(), 2), 'yyyy-MM-dd'));
  await page.getByLabel('Back by time').fill('17:45');
  await app.getButton('Start sharing').click();
  const link = await account.readSharedLink();
  await app.getButton('Check in').click();
  await page.getByLabel('Message (optional)').fill('Leaving the trailhead');
  await app.getButton('Send check-in').click();
  await expect(app.getText(/ · Sent$/)).toBeVisible();

  const privateContext = await browser.newContext({ timezoneId: 'America/New_York' });
  const follower = await privateContext.newPage();
  await follower.goto(link);
  await expect(follower.getByRole('region', { name: 'Map' })).toBeVisible();
  await expect(follower.locator('#outline polyline')).toHaveCount(1);
  await expect(follower.getByText('“Leaving the trailhead”')).toBeVisible();
  await expect(follower.getByText(/^Expected back .* 7:45\sPM E[SD]T$/)).toBeVisible();

  await app.getButton('Stop').click();
  await app.getButton('Stop sharing').click();

  await expect(follower.getByRole('heading', { name: 'Sharing ended' })).toBeVisible({
    timeout: 60_000,
  });
  expect(await follower.content()).not.toContain('Leaving the trailhead');
  await privateContext.close();
});
