import { expect, test } from '../support/fixtures';

test.beforeEach(({ app }) => app.launch('/search'));

test('a camper narrows a campground to the sites that fit and opens one', async ({ app, page }) => {
  await app.openPlace('Larkspur Meadow Campground', 'Campgrounds');
  await page.getByRole('checkbox', { name: 'RV', exact: true }).click();
  await app.getButton('Length').click();
  await page.getByRole('checkbox', { name: '35 ft' }).click();
  await page.getByRole('checkbox', { name: 'Sewer hookup' }).click();
  await app.getButton('Done').click();
  await expect(app.getText('2 matches')).toBeVisible();

  await app.getButton(/^A05/).click();

  await expect(page.getByRole('heading', { name: 'Site A05' })).toBeVisible();
  await expect(page.getByTestId('site-fact-Sewer hookup')).toContainText('Yes');
});

test("a park's page shows its alerts and leads to a campground", async ({ app, page }) => {
  await app.openPlace('Larkspur Basin Park', 'Parks');
  await expect(app.getText('Bears are active near the lakes')).toBeVisible();

  await app.getButton(/^Lakeshore Campground/).click();

  await expect(page.getByRole('heading', { name: 'Lakeshore Campground' })).toBeVisible();
});

test("a park's name finds its campgrounds", async ({ app }) => {
  await app.searchFor('Larkspur Basin', 'Campgrounds');

  await expect(app.getResultCard('Aspen Creek Campground')).toBeVisible();
  await expect(app.getResultCard('Willow Flat')).toBeHidden();
});

test("a long trail's timeline is filtered by category", async ({ app, page }) => {
  await app.openPlace('Larkspur Highline Trail', 'Long trails');
  await app.getButton('Show all on the map').click();

  await page.getByRole('checkbox', { name: /^Ranger stations/ }).click();

  await expect(app.getText('Frost Lake Patrol Cabin')).toBeVisible();
  await expect(app.getText(/^Next water in/)).toHaveCount(0);
});

test('a range thumb dragged past the other stops one step short of it', async ({ app }) => {
  await app.getButton('Filters').click();

  await app.dragSlider('length', 'max', -132);
  await app.dragSlider('length', 'min', 300);

  await expect(app.getText('14–15 mi')).toBeVisible();
});

test('the maximum thumb can be dragged away from the minimum', async ({ app }) => {
  await app.getButton('Filters').click();
  await app.dragSlider('length', 'max', -330);

  await app.dragSlider('length', 'max', 119);

  await expect(app.getText('Up to 10 mi')).toBeVisible();
});
