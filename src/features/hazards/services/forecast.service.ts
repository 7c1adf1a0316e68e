import type { IconName } from '@/shared/components';
import type { UnitSystem } from '@/shared/units';

import type { Forecast } from '../types';

type IconPatterns = [RegExp, IconName][];

const ADVERSE_WEATHER_ICONS: IconPatterns = [
  [/thunder|t-storm/i, 'weather-lightning-rainy'],
  [/snow|sleet|freezing|blizzard/i, 'weather-snowy'],
  [/rain|shower|drizzle/i, 'weather-rainy'],
  [/fog|smoke|haze|dust/i, 'weather-fog'],
];
const SKY_ICONS: IconPatterns = [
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

function findIcon(patterns: IconPatterns, summary = ''): IconName | undefined {
  return patterns.find(([pattern]) => pattern.test(summary))?.[1];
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
      // Adverse weather counts by day or night; the sky is that of the first period.
      icon:
        findIcon(ADVERSE_WEATHER_ICONS, summary) ??
        findIcon(SKY_ICONS, dayPeriods[0]?.summary) ??
        'weather-cloudy',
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
