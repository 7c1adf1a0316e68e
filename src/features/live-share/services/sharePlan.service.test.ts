import type { LonLat } from '@/shared/geo/coordinates';

import {
  buildRouteGeometry,
  findFeedIdProblem,
  findReturnTimeProblem,
  suggestReturnTime,
} from './sharePlan.service';

const ROUTE = { name: 'Ridge', placeId: null, lines: [], lengthM: null, estMinutes: 130 };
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
  expect(buildRouteGeometry(ROUTE)).toBeNull();
});

describe('a long track', () => {
  const line = Array.from({ length: 20_001 }, (_, index): LonLat => [
    index / 1e5,
    Math.sin(index / 50) / 1000,
  ]);
  const [positions] = buildRouteGeometry({ ...ROUTE, lines: [line] })!.coordinates;

  it('is reduced to at most 2,000 positions', () => {
    expect(positions!.length).toBeLessThanOrEqual(2000);
  });

  it('keeps its end', () => {
    expect(positions!.at(-1)![0]).toBe(0.2);
  });
});
