export type UnitSystem = 'metric' | 'imperial';

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;

export interface MeasureUnit {
  symbol: string;
  name: string;
  pluralName: string;
  meters: number;
}

export const DISTANCE_UNITS: Record<UnitSystem, MeasureUnit> = {
  imperial: { symbol: 'mi', name: 'mile', pluralName: 'miles', meters: METERS_PER_MILE },
  metric: { symbol: 'km', name: 'kilometer', pluralName: 'kilometers', meters: 1000 },
};
export const HEIGHT_UNITS: Record<UnitSystem, MeasureUnit> = {
  imperial: { symbol: 'ft', name: 'foot', pluralName: 'feet', meters: METERS_PER_FOOT },
  metric: { symbol: 'm', name: 'meter', pluralName: 'meters', meters: 1 },
};

const wholeNumberFormat = new Intl.NumberFormat('en-US');

export function formatWholeNumber(value: number): string {
  // Adding 0 turns -0 into 0.
  return wholeNumberFormat.format(Math.round(value) + 0);
}

/** "14.2 mi", "2,653 mi" */
export function formatDistance(distanceM: number, unitSystem: UnitSystem): string {
  const { symbol, meters } = DISTANCE_UNITS[unitSystem];
  const value = distanceM / meters;
  return `${value < 99.95 ? value.toFixed(1) : formatWholeNumber(value)} ${symbol}`;
}

/** "4,913 ft" */
export function formatHeight(heightM: number, unitSystem: UnitSystem): string {
  const { symbol, meters } = HEIGHT_UNITS[unitSystem];
  return `${formatWholeNumber(heightM / meters)} ${symbol}`;
}

/** "260 ft" below 1,000 feet or meters, otherwise "1.2 mi". */
export function formatShortDistance(distanceM: number, unitSystem: UnitSystem): string {
  const { symbol, meters } = HEIGHT_UNITS[unitSystem];
  const value = Math.round(distanceM / meters / 10) * 10;
  return value < 1000 ? `${value} ${symbol}` : formatDistance(distanceM, unitSystem);
}
