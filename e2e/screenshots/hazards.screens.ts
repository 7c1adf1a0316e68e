import type { LonLat } from '@/shared/geo/coordinates';

import { expect, test } from '../support/fixtures';
import { SHOWCASE } from '../support/showcase';

test('overlays', async ({ app, map, page, stack, saveScreenshot }) => {
  await app.launch();
  await app.getButton('Map layers').click();
  for (const name of ['Radar', 'Weather alerts', 'Wildfires'])
    await page.getByRole('switch', { name }).click();
  await expect(app.getText(/Updated/)).toHaveCount(3);
  await saveScreenshot('layers');
  await app.getButton('Close').click();

  await (stack.dataset === 'real'
    ? map.jumpTo([-114.5, 37], 4.6)
    : map.jumpTo([-109.61, 43.04], 10));
  await expect.poll(() => map.listFeatures('wildfire-areas-dots')).not.toEqual([]);
  await saveScreenshot('map-hazards');

  const hazardPosition: LonLat = stack.dataset === 'real' ? [-114.2, 35.9] : [-109.535, 43.015];
  await map.jumpTo(hazardPosition, 12);
  await map.tapPosition(hazardPosition);
  await page.getByRole('link', { name: 'Agency website' }).first().waitFor();
  await saveScreenshot('map-hazard-details');
});

test('hazards of a place', async ({ app, stack, saveScreenshot }) => {
  await app.launch('/search');
  await app.openPlace(SHOWCASE[stack.dataset].hike);
  await app
    .getButton(/Couldn’t check|ago|just now/)
    .first()
    .click();
  await app.getText('What was checked').waitFor();
  await saveScreenshot('place-hazards');
});
