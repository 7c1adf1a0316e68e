import { isAxiosError } from 'axios';

import { downloadPlacePage } from '@/features/places';
import { readJsonValue, writeJsonValue } from '@/shared/database';
import { canTransferLargeData } from '@/shared/network/connectionStore';
import type { Services, Unsubscribe } from '@/shared/services';
import { createRetryingTask, getSession, getSyncStore, readRecords } from '@/shared/sync';

const STORAGE_KEY = 'downloadedBookmarks';

/** Stores the page of each new or changed bookmark, so that it opens without signal. */
async function downloadBookmarkedPlaces(services: Services): Promise<void> {
  const { database } = services;
  const session = getSession(services);
  if (!session) return;
  const bookmarks = await readRecords(database, session.userId, 'bookmark');
  const versionsByPlaceId =
    (await readJsonValue<Record<string, string>>(database, STORAGE_KEY)) ?? {};
  for (const { id, updatedAt } of bookmarks.filter(({ isPending }) => !isPending)) {
    if (versionsByPlaceId[id] === updatedAt || !canTransferLargeData(services)) continue;
    await downloadPlacePage(services, id).catch((error: unknown) => {
      if (!isAxiosError(error) || error.response?.status !== 404) throw error;
    });
    versionsByPlaceId[id] = updatedAt;
    await writeJsonValue(database, STORAGE_KEY, versionsByPlaceId);
  }
}

export function startBookmarkDownloads(services: Services): Unsubscribe {
  const task = createRetryingTask(() => downloadBookmarkedPlaces(services));
  // The store changes after every push and pull.
  const unsubscribe = getSyncStore(services).subscribe(task.requestRun);
  return () => {
    unsubscribe();
    task.stop();
  };
}
