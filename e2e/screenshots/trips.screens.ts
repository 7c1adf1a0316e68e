import { expect, test } from '../support/fixtures';
import { HikeDriver } from '../support/HikeDriver';
import { SHOWCASE } from '../support/showcase';

test('a long-trail section planned around water and sent to a watch', async ({
  app,
  page,
  stack,
  saveScreenshot,
}) => {
  await app.launch('/search');
  await app.openPlace(SHOWCASE[stack.dataset].longTrail, 'Long trails');
  await app.getButton(/^Plan a section/).click();
  await page.getByLabel('From mile').fill('2');
  await page.getByLabel('To mile').fill('1');
  await app.getButton('Use this section').click();
  await saveScreenshot('section-form');

  await page.getByLabel('To mile').fill('18');
  await app.getButton('Use this section').click();
  await app.getText(/water sources listed/).waitFor();
  await saveScreenshot('section');
  await app.getButton('Expand map').click();
  await app.getButton('Show 3D map').waitFor();
  await saveScreenshot('section-map');
  await app.getButton('Back').click();

  await app.getButton('Send route').click();
  await app.getButton('Send course').click();
  await app
    .getText(/^Sent /)
    .first()
    .waitFor();
  await saveScreenshot('section-sent');
});

test('a weekend with a 30 ft RV and a dog', async ({ app, page, stack, saveScreenshot }) => {
  await app.launch('/search');
  await app.openPlace(SHOWCASE[stack.dataset].campground, 'Campgrounds');
  await page.getByRole('checkbox', { name: 'RV', exact: true }).click();
  await page.getByRole('checkbox', { name: /^Pets/ }).click();
  await app.getButton('Length').click();
  await page.getByRole('checkbox', { name: '30 ft' }).click();
  await app.getButton('Done').click();
  await app.getText(/\d+ match/).waitFor();
  await app.scrollToHeading('Sites');
  await saveScreenshot('rv-with-dog');
});

test('a hike with no signal and someone following from home', async ({
  app,
  account,
  page,
  stack,
  request,
  saveScreenshot,
}) => {
  const hike = new HikeDriver(app);
  await account.launchSignedIn('/search');
  await app.openPlace(SHOWCASE[stack.dataset].hike);
  await app.getButton('Download').click();
  await app.getButton(/^Download about/).click();
  await app.getText('Ready for no signal').waitFor({ timeout: 200_000 });
  await app.getButton('Follow').click();
  await hike.startHike();
  await app.getButton('Share hike').click();
  await app.getButton('Start sharing').click();
  const link = await account.readSharedLink();
  await app.getButton('Back').click();

  await app.setAirplaneMode(true);
  await hike.advanceWalk(1800, 5);
  await app.getButton('Check in').click();
  await page.getByLabel('Message (optional)').fill('Making good time');
  await app.getButton(/check-in$/).click();
  await app.getButton('Check in · 1 unsent').waitFor();
  await saveScreenshot('hike-without-signal');

  await app.setAirplaneMode(false);
  await expect.poll(async () => (await request.get(link)).text()).toContain('Making good time');
});
