import type { Forecast } from '../types';
import { groupForecastByDay } from './forecast.service';

it.each([
  ['Mostly Cloudy', 'Mostly Clear', 'weather-cloudy'],
  ['Sunny', 'Partly Cloudy', 'weather-sunny'],
  ['Sunny', 'Chance Thunderstorms', 'weather-lightning-rainy'],
])('gives a day of %s and a night of %s the icon %s', (daySummary, nightSummary, expectedIcon) => {
  const periods = [daySummary, nightSummary].map((summary, index) => ({
    date: '2027-01-08',
    endsAt: '2027-01-09T06:00:00Z',
    isDaytime: index === 0,
    summary,
  }));

  expect(groupForecastByDay({ periods } as Forecast, 0)[0]?.icon).toBe(expectedIcon);
});
