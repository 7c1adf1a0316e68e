import { formatMinutes, formatWalkingTime } from '@/shared/format';
import vectors from '@test/route-metrics-vectors.json';

import {
  computeStandardMinutes,
  computeSunsetMs,
  estimateRemainingMinutes,
} from './finishEstimate.service';
import { describeDaylightMargin } from './recordingText.service';

const FIVE_FLAT_KM = { distanceM: 5000, gainM: 0 };
const MINUTE_MS = 60_000;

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

it("returns the local day's sunset after midnight UTC", () => {
  const sunsetMs = computeSunsetMs([-119.56, 37.73], Date.parse('2026-09-19T18:00-07:00'))!;

  expect(Math.abs(sunsetMs - Date.parse('2026-09-19T19:00-07:00'))).toBeLessThan(3 * MINUTE_MS);
});

it('returns no sunset under the midnight sun', () => {
  expect(computeSunsetMs([-156.8, 71.3], Date.parse('2026-06-21T20:00Z'))).toBeNull();
});

it.each([
  [-300, -225, '3 h 45 min of light to spare', false],
  [-300, -20, '20 min of light to spare', true],
  [-300, 5, 'Finishing around sunset', true],
  [-300, 40, 'Finishing 40 min after sunset', true],
  [10, 40, 'The sun has set', true],
])(
  'describes now at %i and the finish at %i minutes from sunset as "%s"',
  (nowMinutes, finishMinutes, text, isWarning) => {
    expect(describeDaylightMargin(nowMinutes * MINUTE_MS, finishMinutes * MINUTE_MS, 0)).toEqual({
      text,
      isWarning,
    });
  },
);
