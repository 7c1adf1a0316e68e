import type { IconName } from '@/shared/components';
import type { UnitSystem } from '@/shared/units';

import type { Forecast } from '../types';

// The first pattern that matches the forecast's summary wins.
const ICON_PATTERNS: [RegExp, IconName][] = [
  [/thunder|t-storm/i, 'weather-lightning-rainy'],
  [/snow|sleet|freezing|blizzard/i, 'weather-snowy'],
  [/rain|shower|drizzle/i, 'weather-rainy'],
  [/fog|smoke|haze|dust/i, 'weather-fog'],
  [/partly/i, 'weather-partly-cloudy'],
  [/sunny/i, 'weather-sunny'],
  [/clear/i, 'weather-night'],
];

export interface ForecastDay {
  date: string;
  summary: string;
  icon: IconName;
  highF: number | null;
  lowF: number | null;
  precipitationPercent: number | null;
}

/** Joins each day with the night after it, leaving out periods that have ended. */
export function groupForecastByDay({ periods }: Forecast, nowMs: number): ForecastDay[] {
  const remainingPeriods = periods.filter(({ endsAt }) => Date.parse(endsAt) > nowMs);
  return [...new Set(remainingPeriods.map(({ date }) => date))].map((date) => {
    const dayPeriods = remainingPeriods.filter((period) => period.date === date);
    const summary = dayPeriods.map((period) => period.summary).join(', then ');
    const percents = dayPeriods.flatMap(({ precipitationPercent }) => precipitationPercent ?? []);
    return {
      date,
      summary,
      icon: ICON_PATTERNS.find(([pattern]) => pattern.test(summary))?.[1] ?? 'weather-cloudy',
      highF: dayPeriods.find(({ isDaytime }) => isDaytime)?.temperatureF ?? null,
      lowF: dayPeriods.find(({ isDaytime }) => !isDaytime)?.temperatureF ?? null,
      precipitationPercent: percents.length > 0 ? Math.max(...percents) : null,
    };
  });
}

export function formatTemperature(temperatureF: number | null, unitSystem: UnitSystem): string {
  if (temperatureF === null) return '–';
  return `${Math.round(unitSystem === 'metric' ? (temperatureF - 32) / 1.8 : temperatureF)}°`;
}
