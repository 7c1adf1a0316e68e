import type { TrackSegment, TrackStats } from '@/shared/track';

type TrackFormat = 'gpx' | 'tcx' | 'fit';

export interface ActivityText {
  name: string;
  notes: string;
}

export interface NewActivity extends ActivityText, TrackStats {
  source: 'recorded' | TrackFormat;
  trailId: string | null;
  /** Whether the track was salvaged from a damaged file. */
  isPartial: boolean;
  createdAtMs: number;
  segments: TrackSegment[];
}

export interface ActivitySummary extends Omit<NewActivity, 'segments'> {
  id: string;
  /** SVG path data in a 100 by 100 box. */
  thumbnail: string;
}

export interface Activity extends ActivitySummary {
  segments: TrackSegment[];
}

export interface ActivityTotals {
  count: number;
  distanceM: number;
  gainM: number;
  durationS: number;
}

export interface ParsedTrack extends ActivityText {
  format: TrackFormat;
  /** A route or course. Its times, if any, come from a planner rather than from a hike. */
  isPlanned: boolean;
  isPartial: boolean;
  segments: TrackSegment[];
}

export interface ImportResult {
  fileName: string;
  status: 'imported' | 'partial' | 'duplicate' | 'failed';
  activityCount: number;
  /** Text for the user; empty unless the file failed. */
  reason: string;
}
