import { Mutex } from 'async-mutex';

import { getQueryClient } from '@/shared/api';
import { getToastStore } from '@/shared/components';
import { watchConnection } from '@/shared/network/connectionStore';
import {
  type GpsDevice,
  type HandoverMethod,
  scopeToServices,
  type Services,
  type Unsubscribe,
} from '@/shared/services';
import type { PlannedRoute } from '@/shared/track';

import { DEVICES_QUERY_KEY } from '../devices.config';
import { buildCourse, type Course } from './course.service';
import {
  deleteIdenticalCourse,
  deleteQueuedCourse,
  enqueueCourse,
  listQueuedCourses,
  markCourseFailed,
} from './courseQueue.repository';

// Covers a service that recovers while the connection stays up.
const RETRY_INTERVAL_MS = 5 * 60_000;

export type SendOutcome = { device: GpsDevice; course: Course } & (
  { status: 'sent' | 'handed_over' } | { status: 'queued'; queuedCourseId: number }
);

const getQueueMutex = scopeToServices(() => new Mutex());

export function refreshDevices(services: Services): Promise<void> {
  return getQueryClient(services).invalidateQueries({ queryKey: [DEVICES_QUERY_KEY] });
}

/** Builds the course for `device` and sends it, or queues it if the sync service is unreachable. */
export async function sendRoute(
  services: Services,
  route: PlannedRoute,
  device: GpsDevice,
  method?: HandoverMethod,
): Promise<SendOutcome> {
  const course = buildCourse(route, device.maxPointCount);
  const status = await services.deviceSync.sendCourse(device, course.gpx, method);
  if (status !== 'unreachable') {
    await deleteIdenticalCourse(services.database, device.id, course.gpx);
    await refreshDevices(services);
    return { device, course, status };
  }
  const queuedCourseId = await services.database.runTransaction((transaction) =>
    enqueueCourse(transaction, device.id, route.name, course.gpx),
  );
  await refreshDevices(services);
  return { device, course, status: 'queued', queuedCourseId };
}

/** Tries each queued course once, oldest first. */
export function sendQueuedCourses(services: Services): Promise<void> {
  const { database, deviceSync } = services;
  return getQueueMutex(services).runExclusive(async () => {
    for (const { id, deviceId, routeName, hasFailed, gpx } of await listQueuedCourses(database)) {
      const device = (await deviceSync.listDevices()).find(
        (candidate) => candidate.id === deviceId,
      );
      if (hasFailed || !device) continue;
      const status = await deviceSync.sendCourse(device, gpx).catch(() => 'failed' as const);
      if (status === 'unreachable') continue;
      if (status === 'failed') await markCourseFailed(database, id);
      else await deleteQueuedCourse(database, id);
      const verb = { sent: 'Sent', handed_over: 'Handed', failed: 'Couldn’t send' }[status];
      getToastStore(services)
        .getState()
        .showToast({ message: `${verb} ${routeName} to ${device.name}` });
      await refreshDevices(services);
    }
  });
}

/** Retries the queue now, whenever the connection changes, and at intervals. */
export function startCourseQueue(services: Services): Unsubscribe {
  const retryQueue = (): void =>
    void sendQueuedCourses(services).catch((error: unknown) =>
      console.warn('sendQueuedCourses failed', error),
    );
  retryQueue();
  const timer = setInterval(retryQueue, RETRY_INTERVAL_MS);
  const stopWatchingConnection = watchConnection(services, retryQueue);
  return () => {
    clearInterval(timer);
    stopWatchingConnection();
  };
}
