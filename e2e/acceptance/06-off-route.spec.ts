import { expect, test } from '../support/fixtures';
import { HikeDriver } from '../support/HikeDriver';

// Long enough to walk 80 m, so that the next fix is the first one at the new position.
const DETOUR_DURATION_S = 80;

test('shows the off-route banner after 3 fixes 80 m away, and clears it on return', async ({
  app,
}) => {
  const hike = new HikeDriver(app);
  await app.launch('/follow?placeId=heron-lake-f207165df3');
  await hike.startHike();
  await hike.advanceWalk(600);
  await expect(app.getText('On route')).toBeVisible();

  await hike.setWalk({ isOffRoute: true });
  await hike.advanceWalk(DETOUR_DURATION_S, DETOUR_DURATION_S);
  await hike.advanceWalk(1);
  await expect(app.getText('Good GPS')).toBeVisible();
  await expect(app.getText('Off route')).toBeHidden();
  await hike.advanceWalk(1);
  await expect(app.getText('Off route')).toBeVisible();
  await expect(app.getText(/^Route is 260 ft \w+$/)).toBeVisible();
  expect((await hike.getWalk()).notificationText).toMatch(/^Off route: Route is 260 ft/);

  await hike.setWalk({ isOffRoute: false });
  await hike.advanceWalk(DETOUR_DURATION_S);
  await expect(app.getText('On route')).toBeVisible();
  await expect(app.getText('Off route')).toBeHidden();
});
