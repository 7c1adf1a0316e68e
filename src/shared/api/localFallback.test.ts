import { createTestServices } from '@test/createTestServices';

import { getApiClient } from './apiClient';
import { loadWithLocalFallback } from './localFallback';
import { startConnectionMonitor } from '../network/connectionStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  { status: 200, delayMs: 0, localValue: 'local', expected: 'remote' },
  { status: 200, delayMs: 4000, localValue: 'local', expected: 'local' },
  { status: 200, delayMs: 4000, localValue: null, expected: 'remote' },
  { status: 503, delayMs: 0, localValue: 'local', expected: 'local' },
  { status: 503, delayMs: 0, localValue: null, expected: 'error' },
  { status: 400, delayMs: 0, localValue: 'local', expected: 'error' },
])(
  'gives $expected for HTTP $status after $delayMs ms with local value $localValue',
  async ({ status, delayMs, localValue, expected }) => {
    const services = createTestServices();
    await startConnectionMonitor(services);
    services.api
      .onGet()
      .reply(
        () => new Promise((resolve) => setTimeout(() => resolve([status, 'remote']), delayMs)),
      );

    const result = loadWithLocalFallback(
      services,
      async () => (await getApiClient(services).get('/')).data,
      async () => localValue,
    ).catch(() => 'error');
    await jest.advanceTimersByTimeAsync(5000);

    expect(await result).toBe(expected);
  },
);
