import { METERS_PER_MILE } from '@/shared/units';
import { buildWaypoint } from '@test/catalogueFactories';

import { buildTimeline, filterTimeline, findRouteGaps } from './timeline.service';

const LENGTH_M = 10 * METERS_PER_MILE;
const WAYPOINTS = [
  buildWaypoint({ mileFromStart: 1 }),
  buildWaypoint({ mileFromStart: 2, category: 'resupply' }),
  buildWaypoint({ mileFromStart: 4, isSeasonal: true }),
];

it('measures from each water source to the next, past other waypoints', () => {
  const [firstEntry] = buildTimeline(WAYPOINTS, [], LENGTH_M);

  expect(firstEntry).toMatchObject({
    nextWater: { distanceM: expect.closeTo(3 * METERS_PER_MILE), isSeasonal: true },
  });
});

it('flags a distance to water that crosses a gap', () => {
  const [firstEntry] = buildTimeline(
    WAYPOINTS,
    [{ type: 'gap', distanceM: 5000, lengthM: 900 }],
    LENGTH_M,
  );

  expect(firstEntry).toMatchObject({ nextWater: { crossesGap: true } });
});

it('reports a long stretch after the last water source as missing data', () => {
  const timeline = buildTimeline(WAYPOINTS, [], 104 * METERS_PER_MILE);

  expect(timeline.at(-1)).toMatchObject({
    type: 'noWaterData',
    lengthM: expect.closeTo(100 * METERS_PER_MILE),
  });
});

it('reports the whole trail as missing data when it lists no water', () => {
  expect(filterTimeline(buildTimeline([], [], LENGTH_M), ['water'])).toEqual([
    { type: 'noWaterData', distanceM: 0, lengthM: LENGTH_M },
  ]);
});

it("scales a gap's position to the trail's true length", () => {
  const gaps = findRouteGaps(
    [
      [
        [0, 0],
        [0, 0.01],
      ],
      [
        [0, 0.02],
        [0, 0.05],
      ],
    ],
    8000,
  );

  expect(gaps).toEqual([
    { type: 'gap', distanceM: expect.closeTo(2000), lengthM: expect.closeTo(1112, 0) },
  ]);
});
