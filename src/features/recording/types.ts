import type { ActivityText } from '@/features/activities';
import type { RouteSection } from '@/shared/track';

/** A period between a start or resume and a pause. */
interface RecordingInterval {
  startMs: number;
  /** Null while recording. */
  endMs: number | null;
}

/** The hike in progress, from its start until it is saved or discarded. */
export interface Recording {
  intervals: RecordingInterval[];
  activityDraft: ActivityText;
  followTrailId: string | null;
  /** When fixes stopped because the process ended. Null once the user has responded. */
  interruptedAtMs: number | null;
  /** Fix time minus phone time. */
  clockOffsetMs: number;
  /** How far the phone's clock has been set back. Intervals and fixes are ahead of it by this. */
  clockRollbackMs: number;
}

/** A location fix that passed validation. */
export interface RecordedFix {
  timestampMs: number;
  intervalIndex: number;
  lon: number;
  lat: number;
  altitudeM: number | null;
  accuracyM: number;
  speedMps: number | null;
}

/** The caption beside the progress bar. */
export interface Remark {
  text: string;
  isWarning: boolean;
}

export type RouteReference = { placeId: string; section?: RouteSection } | { activityId: string };
