import { expect, test } from '../support/fixtures';
import { SHOWCASE } from '../support/showcase';

test('map', async ({ app, map, page, stack, saveScreenshot }) => {
  const { hike } = SHOWCASE[stack.dataset];
  await app.launch();
  await expect.poll(() => map.listFeatures('place-pins-dots')).not.toEqual([]);
  await saveScreenshot('map');

  await map.tapPin(hike);
  await app.getText(hike).waitFor();
  await saveScreenshot('map-selected');

  await app.getButton('Show 3D map').click();
  await expect.poll(() => map.listFeatures('route-line'), { timeout: 90_000 }).not.toEqual([]);
  await saveScreenshot('map-3d');
  await app.getButton('Show 2D map').click();

  await app.getButton('Filters').click();
  await app.dragSlider('length', 'max', -120);
  await page.getByRole('checkbox', { name: 'Easy' }).click();
  await page.getByRole('checkbox', { name: 'Moderate' }).click();
  await app.getButton(/^Show \d+ trails/).waitFor();
  await saveScreenshot('filters');
});

test('map without location', async ({ app, map, saveScreenshot }) => {
  await app.launch('/', { locationPermission: 'denied' });
  await expect.poll(() => map.listFeatures('overview-areas')).not.toEqual([]);
  await app.getButton('Show my location').click();
  await saveScreenshot('map-location-declined');
});

test('search and trail', async ({ app, map, page, stack, saveScreenshot }) => {
  const { hike, queryText, campground } = SHOWCASE[stack.dataset];
  await app.launch('/search');
  await app.searchFor(queryText);
  await saveScreenshot('search');
  await app.searchFor(campground);
  await app.getButton(/^See \d+ campground/).waitFor();
  await saveScreenshot('search-empty');

  await app.openPlace(hike);
  await page
    .getByRole('slider', { name: 'Elevation profile' })
    .click({ position: { x: 130, y: 20 } });
  await page
    .getByRole('heading', { name: hike })
    .evaluate((heading) => heading.scrollIntoView(false));
  await saveScreenshot('trail');
  await app.scrollToHeading('Elevation');
  await saveScreenshot('trail-elevation');
  await app.scrollToHeading('Before you go');
  await saveScreenshot('trail-facts');
  await app.scrollToHeading('Trailhead forecast');
  await saveScreenshot('trail-forecast');

  await app.getButton('Expand map').click();
  await app.getButton('Show 3D map').waitFor();
  await saveScreenshot('trail-map');
  await app.getButton('Back').click();
  await app.getButton('View in 3D').click();
  await expect.poll(async () => (await map.getCamera()).pitch).toBeGreaterThan(0);
  await saveScreenshot('trail-3d');
});

test('search while loading and after a failure', async ({ app, page, saveScreenshot }) => {
  await page.route('**/api/v1/**', () => undefined);
  await app.launch('/search');
  await saveScreenshot('search-loading', { isLoadingState: true });
  await page.route('**/api/v1/**', (route) => route.abort());
  await app.launch('/search');
  await app.getText('Couldn’t search').waitFor();
  await saveScreenshot('search-error');
  await app.launch('/places/unavailable', { connectionType: 'none' });
  await app.getButton('Try again').waitFor();
  await saveScreenshot('place-error');
});
