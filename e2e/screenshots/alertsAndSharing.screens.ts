import { expect, test } from '../support/fixtures';
import { SHOWCASE } from '../support/showcase';

test('cancellation alerts', async ({
  app,
  account,
  page,
  stack,
  saveScreenshot,
  runManagementCommand,
  setUpstreamState,
}) => {
  runManagementCommand('poll_watches');
  await account.launchSignedIn('/alerts');
  await app.getText('No alerts yet').waitFor();
  await saveScreenshot('alerts-empty');
  await app.launch(`/places/${await account.findPlaceId(SHOWCASE[stack.dataset].campground)}`);
  await app.getButton(/^Full /).waitFor();
  await saveScreenshot('campground-full');
  await app.getButton(/^Full /).click();
  await saveScreenshot('campground-nights');
  await app.getButton(/^Show sites/).click();
  await app.getButton('Notify me').click();
  await saveScreenshot('alert-form');
  await app.getButton('Set alert').click();
  await app.getButton('View').click();
  await app.getText(/^Active$/).waitFor();

  await setUpstreamState('www.recreation.gov', { hasCancellation: true });
  runManagementCommand('poll_watches');
  await setUpstreamState('www.recreation.gov', { statusCode: 404 });
  runManagementCommand('poll_watches');
  await app.launch('/alerts');
  await app.getText('Notified, still active').waitFor();
  await saveScreenshot('alerts');

  await page.goto('about:blank');
  await page.setContent((await account.listEmails(/opened up/))[0]!.html);
  await saveScreenshot('email-alert');
  await page.getByRole('link', { name: 'Stop this alert' }).click();
  await page.getByRole('button', { name: 'Stop alert' }).waitFor();
  await saveScreenshot('alert-stop-page');
  await page.getByRole('button', { name: 'Stop alert' }).click();
  await expect(page.getByRole('heading', { name: 'Alert stopped' })).toBeVisible();
});

test('Follow my hike', async ({ app, account, page, stack, saveScreenshot }) => {
  const { hike: trail } = SHOWCASE[stack.dataset];
  const session = await account.createSession();
  await account.writeRecord(session, 'PUT', `bookmarks/${await account.findPlaceId(trail)}`);
  await account.launchSignedIn('/follow-my-hike', session);
  await app.getButton(/^Choose a route/).click();
  await saveScreenshot('live-share-routes');
  await app
    .getButton(new RegExp(`^${trail}`))
    .first()
    .click();
  await saveScreenshot('live-share-form');
  await page.getByRole('radio', { name: 'inReach' }).click();
  await page.getByLabel('MapShare name').fill('robin-hikes');
  await app.scrollToHeading('Satellite messenger');
  await saveScreenshot('live-share-messenger');
  await app.setDevice({ connectionType: 'none' });
  await app.getButton('Start sharing').click();
  await app.getButton('Check in').click();
  await page.getByRole('checkbox', { name: 'All good' }).click();
  await saveScreenshot('live-share-check-in');
  await app.getButton('Send check-in').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await saveScreenshot('live-share-offline');
  await app.setDevice({ connectionType: 'wifi' });
  await app
    .getText(/ · Sent$/)
    .first()
    .waitFor();
  await saveScreenshot('live-share-active');
  await page.goto(await account.readSharedLink());
  await page.locator('.has-map').waitFor();
  await saveScreenshot('follower');
});

test('follower page', async ({
  account,
  page,
  stack,
  saveScreenshot,
  runManagementCommand,
  setUpstreamState,
}) => {
  const computePastTime = (minutesAgo: number) => new Date(Date.now() - minutesAgo * 60_000);
  const session = await account.createSession();
  const title = SHOWCASE[stack.dataset].hike;
  const placeId = await account.findPlaceId(title);
  const { geometry } = await (await account.fetchAs(session, `/api/v1/places/${placeId}/`)).json();
  const positions: number[][] = geometry.coordinates;
  const startShare = (shareId: string, fields: object = {}) =>
    account.writeRecord(session, 'PUT', `live-shares/${shareId}`, {
      title,
      placeId,
      plannedRoute: null,
      messengerKind: null,
      messengerFeedId: null,
      stoppedAt: null,
      createdAt: computePastTime(800),
      expectedReturn: computePastTime(161),
      ...fields,
    });

  const { url } = await startShare('overdue');
  for (const [message, minutesAgo, fraction] of [
    ['On the summit', 480, 0.5],
    ['Heading down, slower than planned', 289, 0.72],
  ] as const) {
    const point = {
      type: 'Point',
      coordinates: positions[Math.floor(positions.length * fraction)],
    };
    await account.writeRecord(session, 'PUT', `check-ins/${minutesAgo}`, {
      shareId: 'overdue',
      message,
      point,
      accuracyM: 5,
      locatedAt: null,
      at: computePastTime(minutesAgo),
    });
  }
  await page.goto(url);
  await page.locator('.has-map').waitFor();
  await saveScreenshot('follower-overdue');
  await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
  await saveScreenshot('follower-overdue-details');
  await page.emulateMedia({ media: 'print' });
  await page.getByRole('banner').scrollIntoViewIfNeeded();
  await saveScreenshot('follower-print');
  await page.emulateMedia({ media: 'screen' });

  await setUpstreamState('share.garmin.com', { isInEmergency: true, position: positions[20] });
  const emergencyShare = await startShare('emergency', {
    messengerKind: 'inreach',
    messengerFeedId: session.userId,
  });
  runManagementCommand('poll_messengers');
  await page.goto(emergencyShare.url);
  await page.locator('.has-map').waitFor();
  await saveScreenshot('follower-sos');
  await account.writeRecord(session, 'PATCH', 'live-shares/emergency', { stoppedAt: new Date() });
  await page.reload();
  await saveScreenshot('follower-ended');
});
