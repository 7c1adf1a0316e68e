import { computeDaylight, describeDaylightMargin } from './daylight.service';

const MINUTE_MS = 60_000;
const DAYLIGHT = { sunriseMs: -720 * MINUTE_MS, sunsetMs: 0 };

it("returns the local day's sunset after midnight UTC", () => {
  const { sunsetMs } = computeDaylight([-119.56, 37.73], Date.parse('2026-09-19T18:00-07:00'))!;

  expect(Math.abs(sunsetMs - Date.parse('2026-09-19T19:00-07:00'))).toBeLessThan(3 * MINUTE_MS);
});

it('returns null under the midnight sun', () => {
  expect(computeDaylight([-156.8, 71.3], Date.parse('2026-06-21T20:00Z'))).toBeNull();
});

it.each([
  [-900, -780, 'Finishing before sunrise', true],
  [-300, -225, '3 h 45 min of light to spare', false],
  [-300, -20, '20 min of light to spare', true],
  [-300, 5, 'Finishing around sunset', true],
  [-300, 40, 'Finishing 40 min after sunset', true],
  [10, 40, 'The sun has set', true],
])(
  'describes now at %i and the finish at %i minutes from sunset as "%s"',
  (nowMinutes, finishMinutes, text, isWarning) => {
    expect(
      describeDaylightMargin(nowMinutes * MINUTE_MS, finishMinutes * MINUTE_MS, DAYLIGHT),
    ).toEqual({ text, isWarning });
  },
);
