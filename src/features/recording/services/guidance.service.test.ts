import { parseTrackFile } from '@/features/activities/parsers/trackFile.parser';
import type { LonLat } from '@/shared/geo/coordinates';
import { getPosition, getTrackLines } from '@/shared/track';
import { describeWithSourceTracks, readSourceTrack } from '@test/sourceData';
import { evaluateWalk, followLine } from '@test/walkEvaluation';
import { buildLine, offsetPosition, simulateWalk } from '@test/walkFactories';

const ONE_WAY = buildLine('0,0 0,1000');
const OUT_AND_BACK = buildLine('0,0 0,1000 0,0');
const LOOP = buildLine('0,0 0,500 500,500 500,0 0,0');
const FIGURE_EIGHT = buildLine('0,0 400,400 400,0 0,400 0,0');
const LOLLIPOP = buildLine('0,0 0,400 -200,600 200,600 0,400 0,0');
const SWITCHBACKS = Array.from({ length: 9 }, (_, index) =>
  offsetPosition((index % 2) * 120, index * 12),
);

function walkPath(route: LonLat[], path: string) {
  return followLine(route, simulateWalk(buildLine(path), { noiseM: 5 }).map(getPosition));
}

function followOffsets(offsetsM: number[]) {
  return followLine(
    ONE_WAY,
    offsetsM.map((eastM) => offsetPosition(eastM, 500)),
  );
}

describe('isOffRoute', () => {
  it.each([
    ['is false after 2 fixes beyond 50 m', [0, 51, 51], false],
    ['is true after 3 consecutive fixes beyond 50 m', [0, 51, 51, 51], true],
    ['is false if a nearer fix interrupts the 3', [80, 80, 49, 80, 80], false],
    ['is true for a hiker who never reached the route', [900, 900, 900], true],
    ['stays true at 31 m', [80, 80, 80, 31], true],
    ['clears at 29 m', [80, 80, 80, 29], false],
  ])('%s', (_name, offsetsM, expected) => {
    expect(followOffsets(offsetsM).at(-1)!.isOffRoute).toBe(expected);
  });
});

it('raises alertDistanceM only when the distance has doubled', () => {
  const states = followOffsets([60, 60, 60, 100, 125, 10]);

  expect(states.map(({ alertDistanceM }) => alertDistanceM && Math.round(alertDistanceM))).toEqual([
    null,
    null,
    60,
    60,
    125,
    null,
  ]);
});

describe('progress with 5 m noise', () => {
  it.each([
    ['a loop', LOOP],
    ['an out-and-back', OUT_AND_BACK],
    ['a figure eight', FIGURE_EIGHT],
    ['a lollipop', LOLLIPOP],
    ['switchbacks up and down', [...SWITCHBACKS, ...[...SWITCHBACKS].reverse()]],
  ])('stays within 50 m on %s', (_name, line) => {
    expect(evaluateWalk(line, { noiseM: 5 }).maxErrorM).toBeLessThan(50);
  });

  it.each([
    ['joining midway', ONE_WAY, '200,600 0,600 0,700', 700, false],
    ['joining an out-and-back toward its start', OUT_AND_BACK, '0,600 0,400', 1600, false],
    ['turning back early on an out-and-back', OUT_AND_BACK, '0,0 0,400 0,300', 1700, false],
    ['turning back and then continuing', OUT_AND_BACK, '0,0 0,400 0,300 0,500', 500, false],
    ['stepping back 20 m', OUT_AND_BACK, '0,0 0,400 0,380', 380, false],
    ['turning back early on a loop', LOOP, '0,0 0,400 0,300', 1700, true],
    ['walking a one-way route in reverse', ONE_WAY, '0,1000 0,800', 200, true],
    ['walking a loop in reverse', LOOP, '0,0 300,0', 300, true],
    ['rejoining after a detour', OUT_AND_BACK, '0,0 0,200 200,400 0,600', 600, false],
    ['rejoining the return leg', OUT_AND_BACK, '0,0 0,1000 0,800 200,600 0,400', 1600, false],
  ])('is right after %s', (_name, route, path, expectedProgressM, isReversed) => {
    expect(walkPath(route, path).at(-1)!.matcher!.match).toMatchObject({
      progressM: expect.closeTo(expectedProgressM, -2),
      isReversed,
    });
  });

  it('stays on the outbound leg during a 30-minute rest', () => {
    const fixes = simulateWalk(buildLine('0,0 0,400'), { noiseM: 5, durationS: 2200 });
    const progressesM = followLine(OUT_AND_BACK, fixes.map(getPosition)).map(
      ({ matcher }) => matcher!.match.progressM,
    );

    expect(Math.max(...progressesM)).toBeLessThan(450);
  });
});

describe.each([
  ['on the last stretch of a loop', LOOP, '20,0 19,0'],
  ['at the start of a loop', LOOP, '0,0 0,1'],
  ['at the start of an out-and-back', OUT_AND_BACK, '0,0 0,1'],
])('after a 20-minute wait %s', (_name, route, path) => {
  const positions = simulateWalk(buildLine(path), { noiseM: 5, durationS: 1200 }).map(getPosition);

  it('has made no progress', () => {
    const progressesM = followLine(route, positions).map(({ matcher }) => matcher!.match.progressM);

    expect(Math.max(...progressesM)).toBeLessThan(50);
  });

  it('sets isOffRoute on the wrong trail', () => {
    const wrongPositions = simulateWalk(buildLine('0,0 0,-100')).map(getPosition);

    expect(followLine(route, [...positions, ...wrongPositions]).at(-1)!.isOffRoute).toBe(true);
  });
});

describe('hasArrived', () => {
  it.each([
    ['a loop', '0,0 0,500 500,500 500,0 0,0'],
    ['a 200 m out-and-back', '0,0 0,100 0,0'],
    ['a 60 m route', '0,0 0,60'],
  ])('is set at the end of %s', (_name, path) => {
    expect(walkPath(buildLine(path), path).at(-1)!.hasArrived).toBe(true);
  });

  it('is never set by passing the end of a loop on the way to its start', () => {
    expect(walkPath(LOOP, '200,0 0,0 0,300').some(({ hasArrived }) => hasArrived)).toBe(false);
  });
});

describe('isOffRoute after arrival', () => {
  it.each([
    ['is never set on a 200 m walk past the end', ONE_WAY, '0,0 0,1200', false],
    ['is never set on the way back along the route', ONE_WAY, '0,0 0,1100 0,0', false],
    ['is set on a wrong trail from the end', ONE_WAY, '0,0 0,1000 300,1000', true],
    ['is set on a wrong turn on the way back', ONE_WAY, '0,0 0,1000 0,800 80,800', true],
    ['is never set 800 m past the end of a round trip', OUT_AND_BACK, '0,0 0,1000 0,-800', false],
    ['is never set 800 m past the start of a retraced route', ONE_WAY, '0,0 0,1000 0,-800', false],
  ])('%s', (_name, route, path, expected) => {
    expect(walkPath(route, path).some(({ isOffRoute }) => isOffRoute)).toBe(expected);
  });
});

describeWithSourceTracks('on a real loop with shared stretches and 5 m noise', () => {
  const [line] = getTrackLines(
    parseTrackFile('loop.gpx', readSourceTrack('gaia-route-only.gpx'))[0]!.segments,
  );
  const result = evaluateWalk(line!, { noiseM: 5 });

  it('keeps 99% of fixes within 50 m of the true progress', () => {
    expect(result.fractionWithin50M).toBeGreaterThanOrEqual(0.99);
  });

  it('raises no false alarm', () => {
    expect(result.offRouteFixCount).toBe(0);
  });

  it('records the distance within 3%', () => {
    expect(Math.abs(result.distanceError)).toBeLessThan(0.03);
  });
});
