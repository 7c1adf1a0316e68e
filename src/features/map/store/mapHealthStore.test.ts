import { startConnectionMonitor } from '@/shared/network/connectionStore';
import { createTestServices } from '@test/createTestServices';

import {
  getMapHealthStore,
  PRIMARY_RETRY_INTERVAL_MS,
  startPrimaryMapRetry,
} from './mapHealthStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startMapHealth() {
  const services = createTestServices();
  await startConnectionMonitor(services);
  startPrimaryMapRetry(services);
  return { services, getState: getMapHealthStore(services).getState };
}

it.each([
  [2, 0, false],
  [3, 5000, true],
  [3, 5001, false],
])(
  'treats %i tile failures %i ms apart as a provider failure: %s',
  async (failureCount, intervalMs, expected) => {
    const { getState } = await startMapHealth();

    for (let index = 0; index < failureCount; index++) {
      getState().reportLoadError('tile');
      jest.advanceTimersByTime(intervalMs);
    }

    expect(getState().isPrimaryFailing).toBe(expected);
  },
);

it('ignores failures while there is no signal', async () => {
  const { services, getState } = await startMapHealth();
  services.network.setConnectionType('none');

  getState().reportLoadError('style');

  expect(getState().isPrimaryFailing).toBe(false);
});

it.each([
  [204, false],
  [503, true],
])('retries after 5 minutes, and with HTTP %i is still failing: %s', async (status, expected) => {
  const { services, getState } = await startMapHealth();
  services.api.onHead().reply(status);
  getState().reportLoadError('style');

  await jest.advanceTimersByTimeAsync(PRIMARY_RETRY_INTERVAL_MS + 1);

  expect(getState().isPrimaryFailing).toBe(expected);
});
