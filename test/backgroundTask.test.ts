// The real entry point, location adapter and task handler, with no React tree mounted.
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { readActivity } from '@/features/activities';
import { getRecorder } from '@/features/recording';
import { saveRecording } from '@/features/recording/services/saveRecording.service';
import { backgroundLocation } from '@/platform/backgroundLocation';
import { createPhoneServices } from '@/platform/createPhoneServices';

import { createTestServices } from './createTestServices';
import { START_TIME_MS } from './trackFactories';
import { buildLine, simulateWalk } from './walkFactories';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  startLocationUpdatesAsync: jest.fn(),
}));
jest.mock('@/App', () => ({}));
jest.mock('@/platform/createPhoneServices', () => ({ createPhoneServices: jest.fn() }));

const foregroundServices = createTestServices();
jest.mocked(createPhoneServices).mockReturnValue(createTestServices(foregroundServices));
jest.requireActual('../index');
const [taskName, runTask] = jest.mocked(defineTask).mock.calls[0]!;

it('saves the points of 10 minutes with the screen locked', async () => {
  jest.useFakeTimers({ now: START_TIME_MS });
  await getRecorder(foregroundServices).startRecording(null);

  for (const { lon, lat, timestampMs } of simulateWalk(buildLine('0,0 0,720'))) {
    jest.setSystemTime(timestampMs);
    const coords = {
      longitude: lon,
      latitude: lat,
      altitude: 2000,
      accuracy: 5,
      altitudeAccuracy: 4,
      heading: 0,
      speed: 1.2,
    };
    await runTask({
      data: { locations: [{ coords, timestamp: timestampMs + 0.25 }] },
      error: null,
      executionInfo: { eventId: '', taskName },
    });
  }

  const services = createTestServices(foregroundServices);
  const activity = await readActivity(
    services.database,
    await saveRecording(services, { name: 'Hike', notes: '' }),
  );
  const minuteIndexes = activity!.segments
    .flat()
    .map(({ t }) => Math.floor((t! - START_TIME_MS) / 60_000));
  expect([...new Set(minuteIndexes)]).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

it('starts the defined task with a foreground service and without automatic pauses', async () => {
  await backgroundLocation.startUpdates();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
    }),
  );
});
