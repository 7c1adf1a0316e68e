import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { expect, test } from '../support/fixtures';

const CAMPGROUND_NAME = 'Larkspur Meadow Campground';

test('a watch on a full campground is active, and a vacancy sends one email', async ({
  app,
  account,
  page,
  runManagementCommand,
  setUpstreamState,
}) => {
  const arrival = addDays(new Date(), 70);
  runManagementCommand('poll_watches');
  await app.launch(`/places/${await account.findPlaceId(CAMPGROUND_NAME)}`);
  await expect(app.getButton(/^Full /)).toBeVisible();

  await app.getButton('Notify me').click();
  await account.completeSignIn();
  await page.getByLabel('Arrive date').fill(format(arrival, 'yyyy-MM-dd'));
  await app.getButton('Set alert').click();
  await app.getButton('View').click();
  await expect(app.getText(/^Active$/)).toBeVisible();
  expect(await account.listEmails(/opened up/)).toEqual([]);

  await setUpstreamState('www.recreation.gov', { hasCancellation: true });
  runManagementCommand('poll_watches');
  runManagementCommand('poll_watches');

  await expect
    .poll(() => account.listEmails(/opened up/))
    .toMatchObject([
      {
        subject: `3 sites opened up at ${CAMPGROUND_NAME}`,
        text: expect.stringContaining(`Site A01: ${format(arrival, 'EEE, MMM d')}`),
      },
    ]);
  await app.launch('/alerts');
  await expect(app.getText('Notified, still active')).toBeVisible();
  await expect(app.getText(`3 sites opened up at ${CAMPGROUND_NAME}`)).toBeVisible();
});
