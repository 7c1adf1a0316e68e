import { type ActivityText, insertActivity, refreshActivities } from '@/features/activities';
import type { Services } from '@/shared/services';

import { getRecorder } from './recorder.service';
import { computeRecordingStats } from './recordingRules.service';

/** Turns the recording into an activity and returns its id. */
export async function saveRecording(services: Services, draft: ActivityText): Promise<string> {
  const activityId = await getRecorder(services).finishRecording(
    (transaction, recording, segments) =>
      insertActivity(transaction, {
        ...draft,
        source: 'recorded',
        trailId: recording.followTrailId,
        isPartial: false,
        createdAtMs: Date.now(),
        segments,
        ...computeRecordingStats(recording, segments),
      }),
  );
  void refreshActivities(services);
  return activityId;
}
