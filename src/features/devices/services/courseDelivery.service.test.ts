import { waitFor } from '@testing-library/react-native';

import { createHandoverDeviceSync } from '@/platform/handoverDeviceSync';
import { startConnectionMonitor } from '@/shared/network/connectionStore';
import { GPX_FILE_TYPE } from '@/shared/track';
import { createTestServices } from '@test/createTestServices';
import { PAIRED_DEVICE } from '@test/fakeDeviceSync';
import { buildLine, buildPlannedRoute } from '@test/walkFactories';

import { sendQueuedCourses, sendRoute, startCourseQueue } from './courseDelivery.service';
import { listQueuedCourses } from './courseQueue.repository';

const ROUTE = buildPlannedRoute(buildLine('0,0 0,1000'));
const ADDED_DEVICE = { ...PAIRED_DEVICE, id: 'added-by-user' };
const COURSE_PATH = 'cache/courses/Granite-Ridge.gpx';

function createOfflineServices() {
  const services = createTestServices();
  services.network.setConnectionType('none');
  return services;
}

async function queueCourse() {
  const services = createOfflineServices();
  await sendRoute(services, ROUTE, PAIRED_DEVICE);
  return services;
}

it('hands a course to the share sheet with no connection', async () => {
  const services = createOfflineServices();

  expect(await sendRoute(services, ROUTE, ADDED_DEVICE)).toMatchObject({ status: 'handed_over' });
  expect(services.shareSheet.shareFile).toHaveBeenCalledWith(COURSE_PATH, GPX_FILE_TYPE);
});

it('opens the course with another app for the open_with method', async () => {
  const services = createOfflineServices();
  const openWith = jest.fn();
  services.deviceSync = createHandoverDeviceSync(services, openWith);
  await sendRoute(services, ROUTE, ADDED_DEVICE, 'open_with');

  expect(openWith).toHaveBeenCalledWith(COURSE_PATH);
});

it('queues the same course once', async () => {
  const services = await queueCourse();
  await sendRoute(services, ROUTE, PAIRED_DEVICE);

  expect(await listQueuedCourses(services.database)).toHaveLength(1);
});

it('removes a queued course once it is sent directly', async () => {
  const services = await queueCourse();
  services.network.setConnectionType('wifi');
  await sendRoute(services, ROUTE, PAIRED_DEVICE);

  expect(await listQueuedCourses(services.database)).toEqual([]);
});

it('sends a queued course on reconnect after a restart', async () => {
  const services = createTestServices(await queueCourse());
  await startConnectionMonitor(services);
  const stopQueue = startCourseQueue(services);
  await sendQueuedCourses(services);
  services.network.setConnectionType('cellular');

  await waitFor(() => expect(services.onCourseReceived).toHaveBeenCalledTimes(1)).finally(
    stopQueue,
  );
});

it('sends a course once when retries overlap', async () => {
  const services = await queueCourse();
  services.network.setConnectionType('wifi');
  await Promise.all([sendQueuedCourses(services), sendQueuedCourses(services)]);

  expect(services.onCourseReceived).toHaveBeenCalledTimes(1);
});

it('marks a course that the service refuses as failed', async () => {
  const services = await queueCourse();
  jest
    .spyOn(services.deviceSync, 'sendCourse')
    .mockRejectedValue(new Error('course limit reached'));
  await sendQueuedCourses(services);

  expect(await listQueuedCourses(services.database)).toMatchObject([{ hasFailed: true }]);
});
