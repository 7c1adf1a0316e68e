import type { LonLat } from '../geo/coordinates';

export interface TrackPoint {
  lon: number;
  lat: number;
  /** Meters. */
  ele: number | null;
  /** Epoch milliseconds. */
  t: number | null;
}

/** Consecutive points. The gap between two segments adds no distance, gain or time. */
export type TrackSegment = TrackPoint[];

export interface RouteWaypoint {
  name: string;
  description: string;
  /** A symbol name that Garmin devices know. */
  symbol: string;
  position: LonLat;
  distanceAlongM: number;
}

/** A trail, a section of one or an activity, as a line to follow or send to a device. */
export interface PlannedRoute {
  name: string;
  trailId: string | null;
  /** In walking order, each with at least 2 positions. */
  lines: LonLat[][];
  lengthM: number;
  /** Where `lines` are simplified: [vertex index across all lines, true distance in meters]. */
  distanceAnchors?: number[][];
  gainM: number | null;
  /** Elevations in meters, evenly spaced from start to end. Empty when unknown. */
  profile: number[];
  waypoints: RouteWaypoint[];
}

export interface RouteSection {
  startM: number;
  endM: number;
}
