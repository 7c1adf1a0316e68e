import { act } from '@testing-library/react-native';
import type { AxiosRequestConfig } from 'axios';

import { type Change, type Mutation, RESOURCES, type Session } from '@/shared/sync';

import { createTestServices, type TestServices } from './createTestServices';

export const SESSION: Session = { token: 'token', userId: 'robin', email: 'robin@example.com' };
const createdAt = '2027-01-01T00:00:00Z';

export function buildMapCreation(id = 'trip'): Mutation {
  return {
    kind: 'userMap',
    id,
    operation: 'create',
    fields: { name: 'Trip', isShown: true, createdAt },
  };
}

export function buildMarkerCreation(id = 'spring'): Mutation {
  const geometry = { type: 'Point' as const, coordinates: [-110, 43] };
  return {
    kind: 'mapFeature',
    id,
    operation: 'create',
    fields: { mapId: 'trip', geometry, name: 'Spring', note: '', createdAt },
  };
}

export function buildPhotoCreation(id = 'view'): Mutation {
  return {
    kind: 'photo',
    id,
    operation: 'create',
    fields: { featureId: 'spring', imagePath: '', createdAt },
  };
}

/** Makes `api` confirm each write by echoing it, unless `server.overrideReply` returns a reply. */
export function mockRecordServer({ api }: TestServices) {
  const records = new Map<string, object>();
  const server = {
    confirmedRequests: [] as string[],
    changes: [] as Change[],
    overrideReply: (_request: AxiosRequestConfig): [number, object?] | Promise<never> | undefined =>
      undefined,
  };
  api.onGet('/changes/').reply(() => [200, { changes: server.changes, cursor: 0, hasMore: false }]);
  for (const [kind, { path }] of Object.entries(RESOURCES)) {
    api.onAny(new RegExp(`^/${path}/`)).reply((request) => {
      const { url = '', method, data } = request;
      const reply = server.overrideReply(request);
      if (reply) return reply;
      const fields = typeof data === 'string' ? JSON.parse(data) : request.params;
      records.set(url, { ...records.get(url), ...fields, url: 'https://tarnway.test/follow/1/' });
      const version = server.confirmedRequests.push(`${method} ${url}`);
      return [
        200,
        {
          kind,
          id: url.split('/')[2],
          version,
          record: method === 'delete' ? null : records.get(url),
        },
      ];
    });
  }
  return server;
}

export async function createSignedInServices() {
  const services = createTestServices();
  await services.secureStore.writeItem('session', JSON.stringify(SESSION));
  return { services, server: mockRecordServer(services) };
}

export function setOnline({ network }: TestServices, isOnline: boolean) {
  return act(async () => network.setConnectionType(isOnline ? 'wifi' : 'none'));
}
