import axios from 'axios';
import { AppState } from 'react-native';

import { REQUEST_TIMEOUT_MS, type Schemas } from '@/shared/api';
import { readJsonValue, writeJsonValue } from '@/shared/database';
import type { CoreServices, Notifier, NotifierMessage } from '@/shared/services';
import { buildAuthorizationHeader } from '@/shared/sync/sessionStore';

const POLL_INTERVAL_MS = 60_000;
const STORAGE_KEY = 'deliveredNoticeIds';

/** A notifier without a push vendor: it asks the server while the app is in the foreground. */
export function createPollingNotifier({ serverUrl, database }: CoreServices): Notifier {
  const listeners = new Set<(message: NotifierMessage) => void>();

  async function deliverNewNotices(sessionToken: string, signal: AbortSignal): Promise<void> {
    const { data: notices } = await axios.get<Schemas['Notice'][]>(`${serverUrl}/api/v1/notices/`, {
      headers: buildAuthorizationHeader(sessionToken),
      timeout: REQUEST_TIMEOUT_MS,
      signal,
    });
    const deliveredIds = (await readJsonValue<number[]>(database, STORAGE_KEY)) ?? [];
    const newNotices = notices.filter(({ id }) => !deliveredIds.includes(id));
    if (newNotices.length === 0) return;
    for (const { text, placeId } of newNotices)
      listeners.forEach((listener) => listener({ text, path: `/places/${placeId}` }));
    await writeJsonValue(
      database,
      STORAGE_KEY,
      notices.map(({ id }) => id),
    );
  }

  return {
    register(sessionToken) {
      const controller = new AbortController();
      const pollServer = (): void => {
        if (AppState.currentState === 'background') return;
        // A failed poll loses nothing, because the next one asks for the same notices.
        deliverNewNotices(sessionToken, controller.signal).catch(() => undefined);
      };
      const timer = setInterval(pollServer, POLL_INTERVAL_MS);
      pollServer();
      return () => {
        clearInterval(timer);
        controller.abort();
      };
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
