import { createDatabase, MIGRATIONS } from '@/shared/database';
import { openNodeSqliteConnection } from '@test/nodeSqliteConnection';
import { buildActivity, buildSegment } from '@test/trackFactories';

import {
  deleteActivity,
  insertActivity,
  readActivityTotals,
  readLastHike,
} from './activity.repository';

async function createHikeAndPlannedRoute() {
  const database = createDatabase(openNodeSqliteConnection, MIGRATIONS);
  const hikeId = await insertActivity(database, buildActivity());
  await insertActivity(
    database,
    buildActivity({ segments: [buildSegment(5, { t: null })], createdAtMs: Date.now() }),
  );
  return { database, hikeId };
}

it('leaves the distance of a planned route out of the totals', async () => {
  const { database } = await createHikeAndPlannedRoute();

  expect(await readActivityTotals(database)).toEqual({
    count: 2,
    distanceM: expect.closeTo(1000, 0),
    gainM: 50,
    durationS: 600,
  });
});

it('subtracts a deleted hike from the totals', async () => {
  const { database, hikeId } = await createHikeAndPlannedRoute();
  await deleteActivity(database, hikeId);

  expect(await readActivityTotals(database)).toEqual({
    count: 1,
    distanceM: 0,
    gainM: 0,
    durationS: 0,
  });
});

it('does not take a planned route for the last hike', async () => {
  const { database, hikeId } = await createHikeAndPlannedRoute();

  expect(await readLastHike(database)).toMatchObject({ id: hikeId });
});
