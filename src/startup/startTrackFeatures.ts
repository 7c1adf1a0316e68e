import { startCourseQueue } from '@/features/devices';
import { getRecorder } from '@/features/recording';
import type { Services, Unsubscribe } from '@/shared/services';

export async function startTrackFeatures(services: Services): Promise<Unsubscribe[]> {
  await getRecorder(services).restoreRecording();
  return [startCourseQueue(services)];
}
