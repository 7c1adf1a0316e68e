import { execFileSync, spawnSync } from 'node:child_process';

import { parseTrackFile } from '@/features/activities/parsers/trackFile.parser';
import { getPosition } from '@/shared/track';
import { buildRouteWaypoint, encodeText } from '@test/trackFactories';
import { followLine } from '@test/walkEvaluation';
import { buildLine, buildPlannedRoute, buildWindingLine, simulateWalk } from '@test/walkFactories';

import { buildCourse, countRouteGaps, type Course } from './course.service';
import { selectVertices } from './simplification.service';

const LINE = buildWindingLine(600);
const ROUTE = buildPlannedRoute(LINE, {
  name: 'Ridge <&> Crête',
  profile: [1000, 1600],
  waypoints: [buildRouteWaypoint()],
});
const hasGpsBabel = !spawnSync('gpsbabel', ['-V']).error;

function readPoints({ gpx }: Course) {
  return parseTrackFile(gpx.fileName, encodeText(gpx.content))[0]!.segments[0]!;
}

it.each([
  [250, 250],
  [1000, 600],
])('writes, for a limit of %i, %i of 600 points', (maxPointCount, expectedCount) => {
  expect(readPoints(buildCourse(ROUTE, maxPointCount))).toHaveLength(expectedCount);
});

it('keeps both ends, a corner and the turnaround of an out-and-back', () => {
  const positions = simulateWalk(buildLine('0,0 0,500 300,500 0,500 0,0'), {
    speedMps: 10,
    durationS: 160,
  }).map(getPosition);

  expect(selectVertices(positions, 5).indexes).toEqual([0, 50, 80, 110, 160]);
});

it('reports how far the route strays from the course', () => {
  const course = buildCourse(ROUTE, 30);
  const distancesM = followLine(readPoints(course).map(getPosition), LINE).map(
    ({ deviation }) => deviation!.distanceM,
  );

  expect(course.maxDeviationM).toBeCloseTo(Math.max(...distancesM), 0);
});

it.each([
  [
    [1000, 1600],
    [1000, 1600],
  ],
  [[], [null, null]],
])('takes the elevations from the profile %j', (profile, expectedElevationsM) => {
  expect(readPoints(buildCourse({ ...ROUTE, profile }, 2)).map(({ ele }) => ele)).toEqual(
    expectedElevationsM,
  );
});

it('counts only gaps wider than 50 m', () => {
  expect(
    countRouteGaps({ ...ROUTE, lines: ['0,0 0,100', '0,110 0,200', '0,300 0,400'].map(buildLine) }),
  ).toBe(1);
});

(hasGpsBabel ? it : it.skip)('is read by GPSBabel (skipped where it is not installed)', () => {
  const output = execFileSync('gpsbabel', ['-i', 'gpx', '-f', '-', '-o', 'geojson', '-F', '-'], {
    input: buildCourse(ROUTE, 250).gpx.content,
    encoding: 'utf8',
  });

  expect(JSON.parse(output).features).toMatchObject([
    { properties: { name: 'Cold Spring' }, geometry: { coordinates: [-110, 43] } },
    {
      properties: { name: ROUTE.name },
      geometry: { coordinates: Array(250).fill(Array(3).fill(expect.any(Number))) },
    },
  ]);
});
