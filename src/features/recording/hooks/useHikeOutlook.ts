import { formatMinutes } from '@/shared/format';
import { getPosition } from '@/shared/track';

import type { LiveStats } from './useLiveStats';
import { computeDaylight, describeDaylightMargin } from '../services/daylight.service';
import { estimateRemainingMinutes } from '../services/finishEstimate.service';
import { computeFollowProgress, type FollowProgress } from '../services/followedRoute.service';
import { useRecordingState } from '../store/recordingStore';
import type { Remark } from '../types';

// Beyond this the hike includes a night, and a clock time would mislead.
const MAX_SAME_DAY_MINUTES = 16 * 60;
const FINISH_TIME_STEP_MS = 5 * 60_000;

interface HikeOutlook {
  /** Null without a route. */
  progress: FollowProgress | null;
  finishMs: number | null;
  sunsetMs: number | null;
  remark: Remark | null;
}

/** Returns what lies ahead of the hiker: the rest of the route and the daylight for it. */
export function useHikeOutlook(stats: LiveStats): HikeOutlook {
  const { route, guidance, track } = useRecordingState((state) => state);
  const fix = track.recentFixes.at(-1);
  const daylight = fix ? computeDaylight(getPosition(fix), stats.nowMs) : null;
  const progress = route && computeFollowProgress(route, guidance.matcher?.match);
  const outlook = { progress, sunsetMs: daylight?.sunsetMs ?? null, finishMs: null, remark: null };
  if (!progress || !guidance.matcher) return outlook;
  if (guidance.hasArrived && guidance.isOffRoute) return outlook;
  if (guidance.hasArrived)
    return { ...outlook, remark: { text: 'You’ve reached the end', isWarning: false } };

  const remaining = { distanceM: progress.remainingDistanceM, gainM: progress.remainingClimbM };
  const minutes = estimateRemainingMinutes(remaining, stats, stats.elapsedS);
  if (minutes > MAX_SAME_DAY_MINUTES)
    return {
      ...outlook,
      remark: {
        text: `About ${formatMinutes(Math.round(minutes / 60) * 60)} of walking`,
        isWarning: false,
      },
    };
  const finishMs =
    Math.ceil((stats.nowMs + minutes * 60_000) / FINISH_TIME_STEP_MS) * FINISH_TIME_STEP_MS;
  const remark = daylight && describeDaylightMargin(stats.nowMs, finishMs, daylight);
  // Without the climb, the estimate can be hours short, so it must not promise daylight.
  if (remaining.gainM === null && !remark?.isWarning)
    return {
      ...outlook,
      finishMs,
      remark: { text: 'Climb unknown: allow longer', isWarning: true },
    };
  return { ...outlook, finishMs, remark };
}
