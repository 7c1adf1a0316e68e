import { buildRouteWaypoint, buildSegment } from '@test/trackFactories';
import { buildLine, buildPlannedRoute } from '@test/walkFactories';

import { convertTrackToRoute, measureLines, sliceRoute } from './plannedRoute';
import { measureDistanceM } from '../geo/measurement';

describe('sliceRoute', () => {
  const route = buildPlannedRoute(buildLine('0,0 0,500 500,500'), {
    profile: Array.from({ length: 21 }, (_, index) => 1000 + index * 10),
    waypoints: [100, 400].map((distanceAlongM) => buildRouteWaypoint({ distanceAlongM })),
  });
  const section = sliceRoute(route, { startM: 250, endM: 750 });

  it('cuts a simplified line by its distanceAnchors', () => {
    const distanceAnchors = [
      [0, 0],
      [1, 1500],
      [2, 2000],
    ];
    const simplifiedRoute = { ...route, lengthM: 2000, distanceAnchors };

    const { lines } = sliceRoute(simplifiedRoute, { startM: 1500, endM: 2000 });

    expect(lines).toEqual([route.lines[0]!.slice(1)]);
  });

  it('cuts the line inside its edges', () => {
    const expectedLine = buildLine('0,250 0,500 250,500');

    expect(
      section.lines[0]!.map((position, index) =>
        Math.round(measureDistanceM(position, expectedLine[index]!)),
      ),
    ).toEqual([0, 0, 0]);
  });

  it('recomputes the gain', () => {
    expect(section.gainM).toBeCloseTo(100, 1);
  });

  it('keeps only the waypoints in the section', () => {
    expect(section.waypoints).toMatchObject([{ distanceAlongM: 150 }]);
  });

  it('does not bridge a gap', () => {
    const lines = [buildLine('0,0 0,500'), buildLine('0,900 0,1400')];

    expect(
      measureLines(sliceRoute({ ...route, lines }, { startM: 400, endM: 600 }).lines).lengthM,
    ).toBeCloseTo(200, 0);
  });

  it('rejects a section beyond the end', () => {
    expect(() => sliceRoute(route, { startM: 2000, endM: 3000 })).toThrow('section must overlap');
  });
});

describe('convertTrackToRoute', () => {
  it('interpolates the profile across a missing elevation', () => {
    const points = buildSegment(3).map((point, index) =>
      index === 1 ? { ...point, ele: null } : point,
    );
    const { profile } = convertTrackToRoute('Hike', [points]);

    expect(profile).toEqual(
      profile.map((_, index) => expect.closeTo(2000 + (10 * index) / (profile.length - 1))),
    );
    expect(profile.length).toBeGreaterThan(2);
  });

  it('gives no profile if most points lack an elevation', () => {
    const points = buildSegment(5).map((point, index) =>
      index > 0 ? { ...point, ele: null } : point,
    );

    expect(convertTrackToRoute('Hike', [points]).profile).toEqual([]);
  });
});
