import type { Place, Trail } from '@/features/places';
import type { LonLat } from '@/shared/geo/coordinates';
import { getRouteLines } from '@/shared/geo/measurement';
import { formatSectionRange, type RouteSection, sliceRoute } from '@/shared/track';
import { DISTANCE_UNITS, formatDistance, type UnitSystem } from '@/shared/units';

import type { TimelineEntry } from './timeline.service';

export type SectionInput = Record<'start' | 'end', string>;

export interface SelectedSection {
  range: RouteSection;
  label: string;
  lines: LonLat[][];
  /** The long trail with the geometry, length, gain and profile of `range` alone. */
  place: Place & { trail: Trail };
}

/** Returns undefined if the trail has been shortened past `range` since that was stored. */
export function sliceSection(
  place: Place,
  range: RouteSection,
  unitSystem: UnitSystem,
): SelectedSection | undefined {
  const { id, name, geometry, trail } = place;
  if (!trail || range.startM >= trail.lengthM) return undefined;
  const { lines, lengthM, distanceAnchors, gainM, profile } = sliceRoute(
    { ...trail, name, trailId: id, lines: getRouteLines(geometry), waypoints: [] },
    range,
  );
  return {
    range,
    label: formatSectionRange(range, unitSystem),
    lines,
    place: {
      ...place,
      geometry: { type: 'MultiLineString', coordinates: lines },
      trail: { ...trail, lengthM, distanceAnchors, gainM, profile },
    },
  };
}

/** A comma groups thousands before 3 digits, and is otherwise a decimal keypad's separator. */
function parseMarker(text: string): number {
  const normalizedText = text
    .trim()
    .replace(/,(\d{3})\b/, '$1')
    .replace(',', '.');
  return /^\d*\.?\d+$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

export function parseSection(
  input: SectionInput,
  lengthM: number,
  unitSystem: UnitSystem,
): { range: RouteSection } | { errors: Partial<SectionInput> } {
  const { meters } = DISTANCE_UNITS[unitSystem];
  const [startM, endM] = [parseMarker(input.start) * meters, parseMarker(input.end) * meters];
  const lengthError = `The trail is ${formatDistance(lengthM, unitSystem)} long.`;
  if (Number.isNaN(startM)) return { errors: { start: 'Enter a number, such as 12.5.' } };
  if (Number.isNaN(endM)) return { errors: { end: 'Enter a number, such as 48.' } };
  if (startM >= lengthM) return { errors: { start: lengthError } };
  // The length is shown rounded, so an end that rounds to it is accepted.
  if (endM > lengthM + meters / 2) return { errors: { end: lengthError } };
  if (endM <= startM)
    return { errors: { end: 'Put the higher number here. You can walk it either way.' } };
  return { range: { startM, endM: Math.min(endM, lengthM) } };
}

export function overlapsSection(entry: TimelineEntry, { startM, endM }: RouteSection): boolean {
  const entryEndM = entry.distanceM + (entry.type === 'noWaterData' ? entry.lengthM : 0);
  return entryEndM >= startM && entry.distanceM <= endM;
}
