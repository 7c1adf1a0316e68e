import { useRecordingState } from '../store/recordingStore';
import type { RecordedFix } from '../types';

/** Returns the recording's latest accepted fix, timed by the phone's clock. */
export function useLastFix(): RecordedFix | undefined {
  const fix = useRecordingState(({ track }) => track.recentFixes.at(-1));
  const clockRollbackMs = useRecordingState(({ recording }) => recording?.clockRollbackMs ?? 0);
  return fix && { ...fix, timestampMs: fix.timestampMs - clockRollbackMs };
}
