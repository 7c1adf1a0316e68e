import vectors from '@test/route-metrics-vectors.json';

import { formatDistance, formatShortDistance } from '../units';
import { formatByteSize, formatPrice } from './text';
import { formatMinutes, formatWalkingTime } from './time';

it.each(vectors.estimatedTime)(
  'shows $expectedDisplayMinutes minutes for $lengthM m with $gainM m of gain',
  ({ lengthM, gainM, expectedDisplayMinutes }) => {
    expect(formatWalkingTime(Math.round((lengthM * 12) / 1000 + gainM / 10))).toBe(
      formatMinutes(expectedDisplayMinutes),
    );
  },
);

it.each([
  [55, '55 min'],
  [420, '7 h'],
  [170, '2 h 50 min'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});

it.each([
  [22_850, 'imperial', '14.2 mi'],
  [22_860, 'metric', '22.9 km'],
  [4_270_000, 'imperial', '2,653 mi'],
] as const)('formats %i m in %s as %s', (distanceM, unitSystem, expected) => {
  expect(formatDistance(distanceM, unitSystem)).toBe(expected);
});

it.each([
  [80, '260 ft'],
  [800, '0.5 mi'],
])('formats a short distance of %i m as %s', (distanceM, expected) => {
  expect(formatShortDistance(distanceM, 'imperial')).toBe(expected);
});

it.each([
  [0, 'Free'],
  [26, '$26'],
  [7.5, '$7.50'],
])('formats a price of %d as %s', (priceUsd, expected) => {
  expect(formatPrice(priceUsd)).toBe(expected);
});

it.each([
  [340_000, '340 kB'],
  [999_900, '1.0 MB'],
  [216e6, '216 MB'],
  [2e9, '2 GB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatByteSize(sizeBytes)).toBe(expected);
});
