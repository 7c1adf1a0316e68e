import MockAdapter from 'axios-mock-adapter';

import { getApiClient, getQueryClient } from '@/shared/api';

import { createFakeAccountServices } from './accountServices';
import { createFakeCoreServices } from './coreServices';
import { createFakeTrackServices } from './trackServices';

function createFakeServices() {
  const core = createFakeCoreServices();
  return { ...core, ...createFakeTrackServices(core), ...createFakeAccountServices() };
}

export type TestServices = ReturnType<typeof createFakeServices> & { api: MockAdapter };

/**
 * Returns fakes on a real SQLite database, with `api` mocking the server (404 by default).
 * Passing earlier services simulates a restart: storage and fakes stay, in-memory state is new.
 */
export function createTestServices(fakes = createFakeServices()): TestServices {
  const services = { ...fakes };
  const queryClient = getQueryClient(services);
  const { queries, mutations } = queryClient.getDefaultOptions();
  // An infinite gcTime starts no timer that would keep jest running.
  queryClient.setDefaultOptions({
    queries: { ...queries, retryDelay: 0, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  return Object.assign(services, { api: new MockAdapter(getApiClient(services)) });
}
