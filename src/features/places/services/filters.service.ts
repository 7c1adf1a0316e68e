import { formatWholeNumber, type MeasureUnit } from '@/shared/units';

import type { PlaceFilters } from '../types';

export function countActiveFilters(filters: PlaceFilters): number {
  const { minLengthM, maxLengthM, minGainM, maxGainM, ...otherFilters } = filters;
  const values = [minLengthM ?? maxLengthM, minGainM ?? maxGainM, ...Object.values(otherFilters)];
  return values.filter((value) => value !== undefined).length;
}

/** Adds or removes `option`. An empty selection is undefined, which means no filter. */
export function toggleOption<Option>(
  selection: Option[] | undefined,
  option: Option,
): Option[] | undefined {
  const options = selection?.includes(option)
    ? selection.filter((item) => item !== option)
    : [...(selection ?? []), option];
  return options.length > 0 ? options : undefined;
}

/** "1–15 mi", "Up to 5,000 ft", "3+ mi"; null for an open range. */
export function formatRange(
  minM: number | undefined,
  maxM: number | undefined,
  { symbol, meters }: MeasureUnit,
): string | null {
  const [min, max] = [minM, maxM].map((valueM) =>
    valueM === undefined ? null : formatWholeNumber(valueM / meters),
  );
  if (min && max) return `${min}–${max} ${symbol}`;
  if (max) return `Up to ${max} ${symbol}`;
  return min ? `${min}+ ${symbol}` : null;
}
