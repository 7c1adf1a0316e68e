import { AppState } from 'react-native';

import { canTransferLargeData, isOnline, watchConnection } from '../network/connectionStore';
import type { Services, Unsubscribe } from '../services';
import { deleteUnusedPhotoFiles, listStoredPhotoIds } from './photoFiles.service';
import { readRecords } from './records.repository';
import { refreshRecords } from './records.service';
import type { QueueName } from './resources.config';
import { createRetryingTask, type RetryingTask } from './retryingTask';
import { getSession, getSessionStore } from './sessionStore';
import { getSyncStore } from './syncStore';
import { downloadPhoto, pullNextPage, pushNextEntry } from './transport.service';
import type { Session } from './types';

const PULL_INTERVAL_MS = 45_000;
// Signal on a trail comes in short spells, which a long backoff would miss.
const LIVE_SHARE_MAX_RETRY_DELAY_MS = 20_000;

export async function pullChanges(services: Services, session: Session): Promise<void> {
  try {
    for (let hasMore = true; hasMore && getSession(services) === session;) {
      const page = await pullNextPage(services, session);
      await refreshRecords(services, [...new Set(page.changes.map(({ kind }) => kind))]);
      hasMore = page.hasMore;
    }
  } catch (error) {
    getSyncStore(services).setState({ hasPullFailed: true });
    throw error;
  }
  getSyncStore(services).setState({ hasPullFailed: false, lastPulledAtMs: Date.now() });
}

function canUseQueue(services: Services, session: Session, queue: QueueName): boolean {
  return getSession(services) === session && (queue !== 'photos' || canTransferLargeData(services));
}

async function downloadMissingPhotos(services: Services, session: Session): Promise<void> {
  const storedIds = await listStoredPhotoIds(services);
  const photos = await readRecords(services.database, session.userId, 'photo');
  for (const photo of photos.filter(({ id, isPending }) => !isPending && !storedIds.has(id))) {
    if (!canUseQueue(services, session, 'photos')) return;
    await downloadPhoto(services, session, photo);
    await refreshRecords(services, ['photo']);
  }
}

/** Sends the outbox and pulls changes whenever there is a session and a connection. */
export function startSync(services: Services): Unsubscribe {
  function createSyncTask(
    runTask: (session: Session) => Promise<void>,
    maxRetryDelayMs?: number,
  ): RetryingTask {
    return createRetryingTask(async () => {
      const session = getSession(services);
      if (session && isOnline(services)) await runTask(session);
    }, maxRetryDelayMs);
  }

  async function pushQueue(session: Session, queue: QueueName): Promise<void> {
    while (canUseQueue(services, session, queue)) {
      const entry = await pushNextEntry(services, session, queue);
      if (!entry) return;
      await refreshRecords(services, [entry.kind]);
      getSyncStore(services).setState({ lastSentEntry: entry });
      // Photos wait for the creation of their review or marker.
      if (entry.operation === 'create') photoTask.requestRun();
    }
  }

  const photoTask = createSyncTask(async (session) => {
    await pushQueue(session, 'photos');
    await downloadMissingPhotos(services, session);
  });
  const pullTask = createSyncTask(async (session) => {
    await pullChanges(services, session);
    photoTask.requestRun();
  });
  const tasks = [
    createSyncTask((session) => pushQueue(session, 'liveShare'), LIVE_SHARE_MAX_RETRY_DELAY_MS),
    createSyncTask((session) => pushQueue(session, 'edits')),
    photoTask,
    pullTask,
  ];
  const runAllTasks = (): void => tasks.forEach((task) => task.forceRun());

  const pullTimer = setInterval(() => {
    if (AppState.currentState !== 'background') pullTask.requestRun();
  }, PULL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') runAllTasks();
  });
  const stopCallbacks = [
    watchConnection(services, runAllTasks),
    getSessionStore(services).subscribe(runAllTasks),
    getSyncStore(services).subscribe((state, previous) => {
      if (state.requestCount !== previous.requestCount) runAllTasks();
    }),
    () => clearInterval(pullTimer),
    () => appStateSubscription.remove(),
    ...tasks.map((task) => task.stop),
  ];
  runAllTasks();
  // These are drafts of a form that was open when the app last exited. The next launch retries.
  deleteUnusedPhotoFiles(services).catch(() => undefined);
  return () => stopCallbacks.forEach((stop) => stop());
}
