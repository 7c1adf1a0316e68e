import type { LonLat } from '@/shared/geo/coordinates';

import {
  buildPlannedRoute,
  findFeedIdProblem,
  findReturnTimeProblem,
  suggestReturnTime,
} from './sharePlan.service';

const ROUTE = { name: 'Ridge', placeId: null, lines: [], estMinutes: 130 };
const NOW = new Date(2027, 5, 18, 8);

it('suggests the walking time plus an hour, rounded up', () => {
  expect(suggestReturnTime(ROUTE, NOW.getTime())).toEqual(new Date(2027, 5, 18, 11, 30));
});

it('refuses a return time that has passed', () => {
  expect(findReturnTimeProblem(NOW, NOW.getTime())).toMatch('hasn’t passed');
});

it('refuses a URL as a feed id', () => {
  expect(findFeedIdProblem('https://share.garmin.com/robin')).toMatch('link');
});

it('sends no geometry for the whole route of a place', () => {
  expect(buildPlannedRoute(ROUTE)).toBeNull();
});

it('reduces a long track to at most 2,000 positions and keeps its end', () => {
  const line = Array.from({ length: 20_001 }, (_, index): LonLat => [
    index / 1e5,
    Math.sin(index / 50) / 1000,
  ]);

  const [positions] = buildPlannedRoute({ ...ROUTE, lines: [line] })!.coordinates;

  expect(positions!.length).toBeLessThanOrEqual(2000);
  expect(positions!.at(-1)![0]).toBe(0.2);
});
