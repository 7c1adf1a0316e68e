import type { Services, Unsubscribe } from '@/shared/services';

export async function startAccountFeatures(_services: Services): Promise<Unsubscribe[]> {
  return [];
}
