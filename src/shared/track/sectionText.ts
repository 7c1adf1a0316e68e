import type { RouteSection } from './types';
import { DISTANCE_UNITS, type UnitSystem } from '../units/units';

/** Returns a distance in miles or kilometers as it would be typed: "12" or "48.5". */
export function formatMarker(distanceM: number, unitSystem: UnitSystem): string {
  return String(Number((distanceM / DISTANCE_UNITS[unitSystem].meters).toFixed(1)));
}

/** "mi 12–48.5" */
export function formatSectionRange({ startM, endM }: RouteSection, unitSystem: UnitSystem): string {
  return `${DISTANCE_UNITS[unitSystem].symbol} ${formatMarker(startM, unitSystem)}–${formatMarker(endM, unitSystem)}`;
}
