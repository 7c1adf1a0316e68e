import fc from 'fast-check';

import { convertToRecordedFix, measureRecordedStats } from '@test/walkEvaluation';
import { buildLine, buildWindingLine, simulateWalk } from '@test/walkFactories';

import { FixLog } from './fixLog.service';
import { listSegments } from './trackFilter.service';

const STRAIGHT_LINE = buildLine('0,0 0,600');
const SEEDS = [1, 2, 3];
const REST = { noiseM: 5, speedMps: 0, durationS: 600 };

it.each(SEEDS)('measures a winding walk with 5 m noise within 3% (seed %i)', (seed) => {
  const fixes = simulateWalk(buildWindingLine(150), { noiseM: 5, seed });

  expect(
    Math.abs(measureRecordedStats(fixes).distanceM / fixes.at(-1)!.trueDistanceM - 1),
  ).toBeLessThan(0.03);
});

it.each(SEEDS)('adds no distance or gain in 10 minutes at rest (seed %i)', (seed) => {
  expect(measureRecordedStats(simulateWalk(STRAIGHT_LINE, { ...REST, seed }))).toMatchObject({
    distanceM: 0,
    gainM: 0,
  });
});

it.each(SEEDS)('ignores slow drift while the reported speed is 0 (seed %i)', (seed) => {
  const fixes = simulateWalk(STRAIGHT_LINE, { ...REST, driftTimeS: 60, seed });

  expect(measureRecordedStats(fixes.map((fix) => ({ ...fix, speedMps: 0 }))).distanceM).toBe(0);
});

it.each([1, 2, 3, 4, 5, 6])(
  'ignores slow drift at rest with no reported speed (seed %i)',
  (seed) => {
    const fixes = simulateWalk(STRAIGHT_LINE, { ...REST, driftTimeS: 60, seed });

    expect(measureRecordedStats(fixes).distanceM).toBe(0);
  },
);

it('adds under 50 m of gain in a flat half hour with 5 m of altitude drift', () => {
  const fixes = simulateWalk(buildLine('0,0 0,2160'), { noiseM: 5, driftTimeS: 60 });

  expect(measureRecordedStats(fixes).gainM).toBeLessThan(50);
});

it('still measures a walk on a phone that always reports a speed of 0', () => {
  const fixes = simulateWalk(STRAIGHT_LINE).map((fix) => ({ ...fix, speedMps: 0 }));

  expect(measureRecordedStats(fixes).distanceM).toBeGreaterThan(570);
});

it.each([0, 100])('drops a fix 1 km away at index %i', (outlierIndex) => {
  const fixes = simulateWalk(STRAIGHT_LINE);
  fixes[outlierIndex]!.lat += 0.009;

  expect(measureRecordedStats(fixes).distanceM).toBeCloseTo(590, -2);
});

it('does not bridge a loss of signal longer than 2 minutes', () => {
  const fixes = simulateWalk(STRAIGHT_LINE).filter(
    ({ trueDistanceM }) => trueDistanceM < 200 || trueDistanceM > 400,
  );

  expect(measureRecordedStats(fixes).distanceM).toBeCloseTo(390, -2);
});

it('builds the same track from shuffled and repeated batches', () => {
  const fixes = simulateWalk(STRAIGHT_LINE, { noiseM: 5, durationS: 319 }).map(
    convertToRecordedFix,
  );
  const batches = Array.from({ length: 10 }, (_, index) =>
    fixes.slice(index * 32, (index + 1) * 32),
  );
  const buildSegments = (arrivals: typeof batches) => {
    const fixLog = new FixLog();
    arrivals.forEach((batch) => fixLog.addFixes(batch));
    return listSegments(fixLog.track.lastNode);
  };
  const expectedSegments = buildSegments([fixes]);
  const repeatedBatches = [...batches, ...batches.map((batch) => [...batch].reverse())];

  fc.assert(
    fc.property(
      fc.shuffledSubarray(repeatedBatches, { minLength: repeatedBatches.length }),
      (arrivals) => {
        expect(buildSegments(arrivals)).toEqual(expectedSegments);
      },
    ),
    { seed: 4, numRuns: 6 },
  );
});
