import { startSession } from '@/features/auth';
import { startBookmarkDownloads } from '@/features/bookmarks';
import type { Services, Unsubscribe } from '@/shared/services';
import { startSync } from '@/shared/sync';

export async function startAccountFeatures(services: Services): Promise<Unsubscribe[]> {
  return [await startSession(services), startSync(services), startBookmarkDownloads(services)];
}
