import { useCurrentTime } from '@/shared/hooks';
import { getAccumulatedStats } from '@/shared/track';

import { computeElapsedS } from '../services/recordingRules.service';
import { useRecordingState } from '../store/recordingStore';

export interface LiveStats {
  nowMs: number;
  elapsedS: number;
  distanceM: number;
  gainM: number | null;
}

/** Returns the figures of the hike in progress, updated every second. */
export function useLiveStats(): LiveStats {
  const nowMs = useCurrentTime(1000);
  const recording = useRecordingState((state) => state.recording);
  const { distanceM, gainM } = getAccumulatedStats(useRecordingState(({ track }) => track.stats));
  return { nowMs, elapsedS: recording ? computeElapsedS(recording, nowMs) : 0, distanceM, gainM };
}
