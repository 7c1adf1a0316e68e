import { zipSync } from 'fflate';

import { buildGpxFile } from '@test/trackFactories';

import { expect, test } from '../support/fixtures';
import { HikeDriver } from '../support/HikeDriver';

test('imports 3 GPX files from a zip and lists its corrupt file', async ({ app }) => {
  await app.launch('/activities', { connectionType: 'none' });

  await new HikeDriver(app).importFiles({
    'hikes.zip': zipSync({
      'first.gpx': buildGpxFile(1),
      'corrupt.gpx': buildGpxFile(4).slice(0, 600),
      'second.gpx': buildGpxFile(2),
      'third.gpx': buildGpxFile(3),
    }),
  });

  await expect(app.getText('3 activities added')).toBeVisible();
  await expect(app.getText('corrupt.gpx')).toBeVisible();
  await expect(app.getText('The file is damaged or cut off')).toHaveCount(1);
  await app.getButton('Done').click();
  await expect(app.getButton(/Hike \d/)).toHaveCount(3);
});
