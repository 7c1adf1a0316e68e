import { test } from '../support/fixtures';
import { SHOWCASE } from '../support/showcase';

test.beforeEach(({ app }) => app.launch('/search'));

test('campground and campsite', async ({ app, page, stack, saveScreenshot }) => {
  await app.openPlace(SHOWCASE[stack.dataset].campground, 'Campgrounds');
  await saveScreenshot('campground');
  await app.scrollToHeading('Before you go');
  await saveScreenshot('campground-facts');
  await app.scrollToHeading('Sites');
  await app.getButton('Length').click();
  await page.getByRole('checkbox', { name: '30 ft' }).click();
  await saveScreenshot('campground-vehicle');
  await app.getButton('Done').click();
  await saveScreenshot('campground-sites');
  await app.getButton(/^Show all \d+ sites/).click();
  await saveScreenshot('campsite-list');
  await app
    .getButton(/Tent or RV/)
    .first()
    .click();
  await saveScreenshot('campsite');
});

test('dispersed site', async ({ app, stack, saveScreenshot }) => {
  await app.openPlace(SHOWCASE[stack.dataset].dispersedCampground, 'Campgrounds');
  await saveScreenshot('campground-dispersed');
});

test('park', async ({ app, stack, saveScreenshot }) => {
  await app.openPlace(SHOWCASE[stack.dataset].park, 'Parks');
  await saveScreenshot('park');
  await app.scrollToHeading('Campgrounds nearby');
  await saveScreenshot('park-facts');
});

test('long trail', async ({ app, page, stack, saveScreenshot }) => {
  await app.openPlace(SHOWCASE[stack.dataset].longTrail, 'Long trails');
  await saveScreenshot('long-trail');
  await app.scrollToHeading('Along the trail');
  await saveScreenshot('long-trail-waypoints');
  await page.getByRole('checkbox', { name: /^Water/ }).click();
  await app
    .getButton(/Next water in/)
    .nth(1)
    .click();
  await saveScreenshot('long-trail-timeline');
});
