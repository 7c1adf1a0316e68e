import type { APIRequestContext } from '@playwright/test';
import { zipSync } from 'fflate';

import type { Place } from '@/features/places';
import { getRouteLines } from '@/shared/geo/measurement';
import { interpolateElevation, writeGpx } from '@/shared/track';
import {
  buildFitFile,
  buildGpxFile,
  buildSegment,
  encodeText,
  START_TIME_MS,
} from '@test/trackFactories';
import { simulateWalk } from '@test/walkFactories';

import type { Stack } from '../../dev/stack/stack.config';
import { expect, test } from '../support/fixtures';
import { HikeDriver } from '../support/HikeDriver';

const DAY_MS = 86_400_000;
const START_OF_HIKE_MS = Date.parse('1970-01-01T07:00-08:00');
const TRAIL_QUERIES = { real: 'Half Dome', demo: 'Mount Juniper' };

test.use({ timezoneId: 'America/Los_Angeles' });

async function findTrails(request: APIRequestContext, stack: Stack, q: string, count: number) {
  const url = `http://127.0.0.1:${stack.ports.api}/api/v1/places/`;
  const response = await request.get(url, { params: { q, kind: 'trail', ...stack.startPosition } });
  const results: { id: string }[] = (await response.json()).results;
  return Promise.all(
    results
      .slice(0, count)
      .map(async ({ id }): Promise<Place> => (await request.get(`${url}${id}/`)).json()),
  );
}

function buildHikeFile({ name, geometry, trail }: Place, ageDays: number) {
  const { profile, lengthM } = trail!;
  const points = simulateWalk(getRouteLines(geometry).flat(), {
    speedMps: 0.9,
    startMs: START_TIME_MS - ageDays * DAY_MS,
  })
    .filter((_, index) => index % 10 === 0)
    .map(({ lon, lat, timestampMs, trueDistanceM }) => ({
      lon,
      lat,
      ele: interpolateElevation(profile, trueDistanceM / lengthM),
      t: timestampMs,
    }));
  return encodeText(writeGpx({ name, segments: [points] }));
}

test('record', async ({ app, page, saveScreenshot }) => {
  const hike = new HikeDriver(app);
  await app.launch('/record', { locationPermission: 'denied' });
  await saveScreenshot('record-denied');
  await app.setDevice({ locationPermission: 'granted' });
  await expect(app.getText('Good GPS')).toBeVisible();
  await saveScreenshot('record-idle');
  await hike.startHike();
  await app.getButton('Stop').click();
  await expect(app.getText('Nothing to save yet')).toBeVisible();
  await saveScreenshot('record-save-empty');
  await app.getButton('Resume').click();
  await expect(app.getButton('Pause')).toBeVisible();
  await hike.advanceWalk(900);
  await hike.setWalk({ speedFactor: 1, isResting: true });
  await expect(page.getByRole('timer')).toHaveText(/^0:1/);
  await saveScreenshot('record-active');
  await app.getButton('Pause').click();
  await expect(app.getText('Paused')).toBeVisible();
  await saveScreenshot('record-paused');
});

test('follow', async ({ app, page, request, stack, saveScreenshot }) => {
  const hike = new HikeDriver(app);
  const [trail] = await findTrails(request, stack, TRAIL_QUERIES[stack.dataset], 1);
  await app.launch(`/follow?placeId=${trail!.id}`);
  await expect(app.getButton('Map layers')).toBeVisible();
  await saveScreenshot('follow-overview');
  await hike.setWalk({ clockOffsetMs: DAY_MS - ((Date.now() - START_OF_HIKE_MS) % DAY_MS) });
  await hike.startHike();
  await hike.advanceWalk(3900);
  await hike.setWalk({ speedFactor: 1, isResting: true });
  await expect(app.getButton('Share')).toBeHidden();
  await expect(page.getByRole('timer')).toHaveText(/^1:/);
  await saveScreenshot('follow-active');
  await app.getButton(/to go/).click();
  await saveScreenshot('follow-profile');
  await app.getButton(/to go/).click();
  await hike.setWalk({ isOffRoute: true, isResting: false, speedFactor: 0 });
  await hike.advanceWalk(90);
  await saveScreenshot('follow-off-route');
  await app.getButton('Hike options').click();
  await expect(app.getText('Your position at')).toBeInViewport();
  await saveScreenshot('follow-options');
  await app.getButton('Close').click();
  await app.getButton('Minimize').click();
  await saveScreenshot('follow-return-bar');

  await hike.setWalk({ isLocationTaskRunning: false });
  await app.launch('/');
  await expect(app.getButton('Resume hike')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('record-interrupted');
  await app.getButton('Finish and save').click();
  await expect(app.getButton('Save')).toBeVisible();
  await saveScreenshot('record-save');
});

test('activities', async ({ app, page, request, stack, saveScreenshot }) => {
  const hike = new HikeDriver(app);
  const files = (await findTrails(request, stack, '', 6)).map((trail, index) =>
    buildHikeFile(trail, index * 6),
  );
  await app.launch('/activities');
  await expect(app.getText('No hikes yet')).toBeVisible();
  await saveScreenshot('activities-empty');
  await hike.importFiles({
    'export.zip': zipSync(
      Object.fromEntries(files.map((file, index) => [`hike-${index + 1}.gpx`, file])),
    ),
    'hike-1 copy.gpx': files[0]!,
    'treadmill.fit': buildFitFile([buildSegment(9)], { hasPositions: false }),
  });
  await expect(app.getButton('Done')).toBeVisible();
  await saveScreenshot('activities-import-summary');
  await app.getButton('Done').click();
  await expect(app.getText('Traveled')).toBeVisible();
  await saveScreenshot('activities-list');
  await app.getButton(/Sep 12/).click();
  await app.getButton('Edit name and notes').click();
  await page
    .getByLabel('Notes', { exact: true })
    .fill('Dry trail all the way. Start early for shade.');
  await saveScreenshot('activity-edit');
  await app.getButton('Save').click();
  await expect(app.getButton('Open map')).toBeVisible();
  await saveScreenshot('activity');
  await app.getButton('Delete activity').scrollIntoViewIfNeeded();
  await saveScreenshot('activity-actions');
  await app.getButton('Open map').click();
  await saveScreenshot('activity-map');

  await app.launch('/activities');
  await hike.importFiles({
    'many.zip': zipSync(
      Object.fromEntries(
        Array.from({ length: 500 }, (_, index) => [
          `hike-${index}.gpx`,
          buildGpxFile(-index, 'Hike', 300),
        ]),
      ),
    ),
  });
  await expect(app.getText(/^Importing \d\d/)).toBeVisible();
  await saveScreenshot('activities-import-progress');
});

test('send route', async ({ app, page, request, stack, saveScreenshot }) => {
  const [trail] = await findTrails(request, stack, TRAIL_QUERIES[stack.dataset], 1);
  await app.launch(`/send-route?placeId=${trail!.id}`);
  await app.getButton('Add a device').click();
  await page.getByRole('radio', { name: 'Satellite messenger' }).click();
  await saveScreenshot('devices-add');
  await app.getButton('Add device').click();
  await expect(app.getText('Up to 250 points')).toBeVisible();
  await saveScreenshot('send-route');
  await app.getButton('Send course').click();
  await expect(app.getButton('Done')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('send-route-handed-over');
  await app.getButton('Close').click();
  await app.setDevice({ connectionType: 'none' });
  await page.getByRole('radio', { name: 'Demo watch' }).click();
  await app.getButton('Send course').click();
  await expect(app.getButton('Done')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('send-route-queued');
  await app.getButton('Close').click();
  await app.getButton('Manage devices').click();
  await saveScreenshot('devices');
});
