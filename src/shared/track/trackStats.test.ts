import vectors from '@test/route-metrics-vectors.json';
import { buildSegment } from '@test/trackFactories';

import { computeCumulativeGainsM } from './elevationGain';
import { computeTrackStats } from './trackStats';

describe.each(vectors.elevationGain)('gain of $name', ({ elevationsM, expectedGainM }) => {
  it('is the last cumulative gain of a profile', () => {
    expect(computeCumulativeGainsM(elevationsM).at(-1) ?? 0).toBeCloseTo(expectedGainM);
  });

  it('is the same when accumulated point by point', () => {
    const segment = elevationsM.map((ele, index) => ({
      lon: -110,
      lat: 43 + index / 1e4,
      ele,
      t: null,
    }));

    expect(computeTrackStats([segment]).gainM ?? 0).toBeCloseTo(expectedGainM);
  });
});

it('adds no distance, gain or time between segments', () => {
  const points = buildSegment(30);

  expect(computeTrackStats([points.slice(0, 6), points.slice(24)])).toMatchObject({
    distanceM: expect.closeTo(1000, 0),
    gainM: expect.closeTo(50),
    durationS: 600,
  });
});

it('counts a rest in the duration but not in the moving time', () => {
  const points = buildSegment(3).map((point, index) => ({
    ...point,
    t: [0, 60_000, 3_660_000][index]!,
  }));

  expect(computeTrackStats([points])).toMatchObject({ durationS: 3660, movingTimeS: 60 });
});

it('reports null rather than 0 without elevations or times', () => {
  expect(computeTrackStats([buildSegment(3, { ele: null, t: null })])).toMatchObject({
    gainM: null,
    durationS: null,
    startedAtMs: null,
  });
});

it('reports no gain if most points have no elevation', () => {
  expect(computeTrackStats([buildSegment(2), buildSegment(9, { ele: null })]).gainM).toBeNull();
});
