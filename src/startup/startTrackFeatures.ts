import type { Services, Unsubscribe } from '@/shared/services';

export async function startTrackFeatures(_services: Services): Promise<Unsubscribe[]> {
  return [];
}
