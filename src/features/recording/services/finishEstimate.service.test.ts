import { formatMinutes, formatWalkingTime } from '@/shared/format';
import vectors from '@test/route-metrics-vectors.json';

import { computeStandardMinutes, estimateRemainingMinutes } from './finishEstimate.service';

const FIVE_FLAT_KM = { distanceM: 5000, gainM: 0 };

it.each(vectors.estimatedTime)(
  'shows $expectedDisplayMinutes minutes for $lengthM m and $gainM m of gain',
  ({ lengthM, gainM, expectedDisplayMinutes }) => {
    expect(formatWalkingTime(computeStandardMinutes({ distanceM: lengthM, gainM }))).toBe(
      formatMinutes(expectedDisplayMinutes),
    );
  },
);

it('uses the standard pace at the start', () => {
  expect(estimateRemainingMinutes(FIVE_FLAT_KM, { distanceM: 0, gainM: null }, 0)).toBe(60);
});

it('approaches the pace of a hiker who takes twice the standard time', () => {
  expect(estimateRemainingMinutes(FIVE_FLAT_KM, FIVE_FLAT_KM, 7200)).toBe(108);
});

it('does not assume that an unknown climb ahead is flat', () => {
  expect(
    estimateRemainingMinutes(
      { distanceM: 5000, gainM: null },
      { distanceM: 5000, gainM: 600 },
      7200,
    ),
  ).toBe(108);
});
