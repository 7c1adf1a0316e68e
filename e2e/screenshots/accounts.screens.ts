import { createEmailAddress } from '../support/AccountDriver';
import { expect, test } from '../support/fixtures';
import { SHOWCASE } from '../support/showcase';

const REVIEWS = [
  [
    'Maya R.',
    5,
    'Started at sunrise and had the top to ourselves. Bring more water than you think you need.',
  ],
  ['Theo', 4, 'Steep switchbacks in full sun for the last mile.'],
  ['', 3, ''],
  ['Alexandria Montgomery-Featherstone', 5, 'Worth every step.'],
] as const;

test('signed out and sign-in', async ({ app, account, page, saveScreenshot }) => {
  await app.launch('/saved');
  await saveScreenshot('saved-guest');
  await app.getButton(/^My maps/).click();
  await saveScreenshot('my-maps-guest');
  await app.getButton('Sign in').click();
  await expect(app.getButton('Email me a code')).toBeInViewport();
  await page.getByLabel('Email', { exact: true }).fill('robin@');
  await app.getButton('Email me a code').click();
  await page.getByRole('alert').waitFor();
  await saveScreenshot('sign-in-email');
  await page.getByLabel('Email', { exact: true }).fill(account.email);
  const code = await account.receiveCode(() => app.getButton('Email me a code').click());
  await page.getByLabel('6-digit code').fill(code === '123456' ? '654321' : '123456');
  await app.getText('That code is wrong').waitFor();
  await saveScreenshot('sign-in-code');
  await page.getByLabel('6-digit code').fill(code);
  await expect(page.getByRole('dialog')).toBeHidden();
  await saveScreenshot('my-maps-empty');
  await page.goto('about:blank');
  await page.setContent((await account.listEmails(/code$/))[0]!.html);
  await saveScreenshot('email-sign-in');
});

test('Saved and More', async ({ app, account, page, stack, saveScreenshot }) => {
  const session = await account.createSession();
  const { hike, campground, longTrail } = SHOWCASE[stack.dataset];
  for (const name of [longTrail, campground, hike])
    await account.writeRecord(session, 'PUT', `bookmarks/${await account.findPlaceId(name)}`);
  await account.launchSignedIn('/saved', session);
  await app.getText('Synced just now').waitFor();
  await saveScreenshot('saved');
  await app.getButton('See all 3').click();
  await saveScreenshot('bookmarks');
  await app.getButton('Back').click();
  await app.openTab('More');
  await saveScreenshot('more');
  await app.scrollToHeading('About');
  await saveScreenshot('more-about');
  await app.getButton(/^Data sources/).click();
  await app.scrollToHeading('Live conditions');
  await expect(app.getText('Checking…')).toHaveCount(0);
  await saveScreenshot('data-sources');
  await app.getButton('Back').click();
  await app.getButton(/^Privacy/).click();
  await saveScreenshot('privacy');
  await app.getButton('Back').click();
  await app.getButton(/^Tarnway hiker/).click();
  await app.setAirplaneMode(true);
  await app.getButton(/^Display name/).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Robin');
  await app.getButton('Save').click();
  await app.getText('1 change will sync').waitFor();
  await saveScreenshot('account');
  await app.getButton('Sign out').click();
  await saveScreenshot('account-sign-out');
});

test('reviews', async ({ app, account, page, stack, saveScreenshot }) => {
  const { hike: trailName, campground: campgroundName } = SHOWCASE[stack.dataset];
  const placeId = await account.findPlaceId(trailName);
  const pictures = [
    await account.loadPicture(trailName),
    await account.loadPicture(campgroundName),
  ];
  const sessions = [await account.createSession()];
  for (const [index, [displayName, rating, text]] of REVIEWS.entries()) {
    const session = await account.createSession(createEmailAddress());
    const createdAt = new Date(Date.now() - (index + 1) * 86_400_000);
    await account.writeRecord(session, 'PATCH', 'profiles/me', { displayName });
    await account.writeRecord(session, 'PUT', `reviews/${placeId}`, { rating, text, createdAt });
    if (index < pictures.length)
      await account.writeRecord(session, 'PUT', 'photos/view', pictures[index], {
        reviewId: placeId,
      });
    sessions.push(session);
  }
  await account.launchSignedIn(`/places/${placeId}`, sessions[0]);
  await app.getButton('Add review').last().click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page
    .getByRole('textbox')
    .fill('Snow on the last switchbacks, but the creek crossing is easy.');
  await account.addPhoto(pictures[0]!);
  await app.getButton('Remove photo 1').waitFor();
  await saveScreenshot('review-form');
  await app.getButton('Post review').click();
  await app.getButton(/^Photo 3 of/).waitFor();
  await app.scrollToHeading('Reviews and photos');
  await saveScreenshot('reviews');
  await app.getButton(/^Photo 3 of/).click();
  await saveScreenshot('photo-viewer');
  await app.getButton('Close photos').click();
  await app.getButton('See all reviews').click();
  await app.getButton('Report the review by Maya R.').first().click();
  await saveScreenshot('review-report');
  for (const session of sessions)
    await account.fetchAs(session, '/api/v1/account/', { method: 'DELETE' });
});

test('My maps', async ({ app, account, map, page, stack, saveScreenshot }) => {
  const { lon, lat } = stack.startPosition;
  const session = await account.createSession();
  await account.writeRecord(session, 'PUT', 'user-maps/trip', {
    name: 'Summer trip',
    isShown: true,
  });
  await account.writeRecord(session, 'PUT', 'user-maps/ideas', {
    name: 'Fall color ideas',
    isShown: false,
  });
  await account.launchSignedIn('/my-maps', session);
  await app.getButton(/^Summer trip/).click();
  await app.getButton('Draw area').waitFor();
  await map.waitUntilIdle();
  await map.jumpTo([lon, lat], 13);
  await saveScreenshot('my-map-new');
  await app.getButton('Draw area').click();
  for (const [lonOffset, latOffset] of [
    [-9, 10],
    [1, 12],
    [2, 6],
    [-8, 4],
  ] as const)
    await map.tapPosition([lon + lonOffset / 1000, lat + latOffset / 1000]);
  await saveScreenshot('my-map-drawing');
  await app.getButton('Done').click();
  await page.getByLabel('Name', { exact: true }).fill('Wildflowers');
  await app.getButton('Save').click();
  await app.getButton('Deselect area').click();
  await app.getButton('Add marker').click();
  await map.tapPosition([lon + 0.007, lat + 0.007]);
  await app.setDevice({ connectionType: 'none' });
  await app.getButton('Done').click();
  await expect(app.getButton('Save')).toBeInViewport();
  await page.getByLabel('Name', { exact: true }).fill('Cold spring');
  await page.getByLabel('Note').fill('Running well in late August. Filter first.');
  await account.addPhoto(await account.loadPicture(SHOWCASE[stack.dataset].campground));
  await app.getButton('Remove photo 1').waitFor();
  await saveScreenshot('my-map-details');
  await app.getButton('Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await saveScreenshot('my-map-marker');
  await app.getButton('Show list').click();
  await app.getButton('Map settings').click();
  await saveScreenshot('my-map-settings');
  await app.getButton('Close').click();
  await app.getButton('Back').click();
  await saveScreenshot('my-maps');

  await account.writeRecord(session, 'DELETE', 'user-maps/trip');
  await app.setDevice({ connectionType: 'wifi' });
  await app.getButton('View').click();
  await app.getButton('Try again').waitFor();
  await saveScreenshot('sync-rejected');
});
