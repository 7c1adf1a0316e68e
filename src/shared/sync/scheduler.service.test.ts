import { signOut, startSession } from '@/features/auth';
import {
  buildMapCreation,
  buildMarkerCreation,
  buildPhotoCreation,
  createSignedInServices,
  mockRecordServer,
  SESSION,
} from '@test/accountFactories';
import { createTestServices, type TestServices } from '@test/createTestServices';

import {
  discardRejectedEntry,
  getSession,
  getSessionStore,
  type Mutation,
  readRecords,
  type RecordKind,
  requestSync,
  saveMutations,
  startSync,
} from '.';
import { selectEntries } from './outbox.repository';
import { getPhotoPath, registerPhotoFile } from './photoFiles.service';
import { startConnectionMonitor } from '../network/connectionStore';
import { updatePreferences } from '../preferences/preferencesStore';

const STOP_SHARING: Mutation = {
  kind: 'liveShare',
  id: 'hike',
  operation: 'update',
  fields: { stoppedAt: '2027-01-01T00:00:00Z' },
};
const REFUSAL: [number, object] = [
  400,
  { detail: 'name: Too long.', fieldErrors: { name: 'Too long.' } },
];

let services: TestServices;
let server: ReturnType<typeof mockRecordServer>;
let stopCallbacks: (() => void)[];

const advanceTime = (durationMs = 100) => jest.advanceTimersByTimeAsync(durationMs);
const listRecords = (kind: RecordKind, accountId = SESSION.userId) =>
  readRecords(services.database, accountId, kind);
const listEntries = () => selectEntries(services.database, SESSION.userId);
const stopApp = () => stopCallbacks.forEach((stop) => stop());

async function startApp() {
  stopCallbacks = [
    await startConnectionMonitor(services),
    await startSession(services),
    startSync(services),
  ];
  await advanceTime();
}

async function saveAndSync(...mutations: Mutation[]) {
  await saveMutations(services, ...mutations);
  await advanceTime();
}

async function saveMarkerWithPhoto() {
  await services.files.writeFile(getPhotoPath('view'), 'jpeg');
  await registerPhotoFile(services, 'view');
  await saveAndSync(buildMapCreation(), buildMarkerCreation(), buildPhotoCreation());
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ services, server } = await createSignedInServices());
  await startApp();
});
afterEach(() => {
  stopApp();
  jest.useRealTimers();
});

it('shows an offline change as pending', async () => {
  services.network.setConnectionType('none');

  await saveAndSync(buildMapCreation());

  expect(await listRecords('userMap')).toMatchObject([{ name: 'Trip', isPending: true }]);
});

it('sends queued changes after a restart, parents first', async () => {
  services.network.setConnectionType('none');
  await saveMarkerWithPhoto();
  stopApp();

  services = createTestServices(services);
  server = mockRecordServer(services);
  services.network.setConnectionType('wifi');
  await startApp();

  expect(server.confirmedRequests).toEqual([
    'put /user-maps/trip/',
    'put /map-features/spring/',
    'put /photos/view/',
  ]);
});

it.each([429, 500, 503])('retries a %i later with the same mutationId', async (status) => {
  server.overrideReply = () => [status];
  await saveAndSync(buildMapCreation());
  expect(services.api.history.put).toHaveLength(1);

  server.overrideReply = () => undefined;
  await advanceTime(1000);

  const [first, second] = services.api.history.put.map(({ params }) => params.mutationId);
  expect(second).toBe(first);
  expect(await listEntries()).toEqual([]);
});

it('drains the queue on a link that takes 20 s a request', async () => {
  server.overrideReply = ({ timeout = 0 }) => (timeout < 20_000 ? [408] : undefined);

  await saveAndSync(STOP_SHARING);

  expect(await listEntries()).toEqual([]);
});

it.each([400, 500])('sends other records while one gets a %i', async (status) => {
  server.overrideReply = ({ url }) => (url === '/user-maps/trip/' ? [status] : undefined);

  await saveAndSync(buildMapCreation(), buildMarkerCreation(), buildMapCreation('other'));
  await advanceTime(1000);

  expect(server.confirmedRequests).toEqual(['put /user-maps/other/']);
});

describe('after a 4xx', () => {
  beforeEach(async () => {
    server.overrideReply = ({ data }) => (data.includes('Trip') ? REFUSAL : undefined);
    await saveAndSync(buildMapCreation(), buildMarkerCreation());
  });

  it('keeps the content with the message of the server', async () => {
    expect(await listRecords('userMap')).toMatchObject([{ name: 'Trip', rejection: 'Too long.' }]);
  });

  it('sends the record and its children once it is corrected', async () => {
    await saveAndSync({ kind: 'userMap', id: 'trip', operation: 'update', fields: { name: 'T' } });

    expect(await listRecords('userMap')).toMatchObject([{ name: 'T', isPending: false }]);
    expect(server.confirmedRequests).toContain('put /map-features/spring/');
  });

  it('discards the children with the record', async () => {
    await discardRejectedEntry(services, (await listEntries())[0]!);

    expect(await listEntries()).toEqual([]);
  });

  it('sends a stop that follows a rejected update', async () => {
    await saveAndSync(
      { kind: 'liveShare', id: 'hike', operation: 'update', fields: { title: 'Trip' } },
      STOP_SHARING,
    );

    expect(server.confirmedRequests).toEqual(['patch /live-shares/hike/']);
  });
});

it('keeps the deletion of a review when its replacement is discarded', async () => {
  const target = { kind: 'review', id: 'ridge' } as const;
  const fields = { rating: 5, text: '', isHidden: false, createdAt: '2027-01-01T00:00:00Z' };
  server.overrideReply = () => REFUSAL;
  await saveAndSync({ ...target, operation: 'delete' }, { ...target, operation: 'create', fields });

  await discardRejectedEntry(services, (await listEntries())[1]!);

  expect(await listEntries()).toMatchObject([{ operation: 'delete' }]);
});

it('does not delay a live share behind a stalled upload', async () => {
  server.overrideReply = ({ url }) =>
    url === '/photos/view/' ? new Promise(() => undefined) : undefined;
  await saveMarkerWithPhoto();

  await saveAndSync(STOP_SHARING);

  expect(server.confirmedRequests).toContain('patch /live-shares/hike/');
});

it('holds only photos on a limited connection', async () => {
  await updatePreferences(services, { isConnectionLimited: true });

  await saveMarkerWithPhoto();
  await saveAndSync(STOP_SHARING);

  expect(await listEntries()).toMatchObject([{ kind: 'photo' }]);
});

it('never uploads a photo whose marker was deleted offline', async () => {
  services.network.setConnectionType('none');
  await saveMarkerWithPhoto();
  await saveAndSync({ kind: 'mapFeature', id: 'spring', operation: 'delete' });

  services.network.setConnectionType('wifi');
  await advanceTime();

  expect(server.confirmedRequests).toEqual([
    'put /user-maps/trip/',
    'delete /map-features/spring/',
  ]);
});

it('deletes the file of a photo that another phone deleted', async () => {
  await saveMarkerWithPhoto();
  expect(services.files.contents.size).toBe(1);

  server.changes = [{ kind: 'photo', id: 'view', version: 99, record: null }];
  await advanceTime(60_000);

  expect(services.files.contents.size).toBe(0);
});

it('downloads a photo that another phone added', async () => {
  const record = { featureId: 'spring', imagePath: '/file/', createdAt: '' };
  server.changes = [{ kind: 'photo', id: 'view', version: 1, record }];
  services.api.onGet('/file/').reply(200, Uint8Array.of(7).buffer);

  await advanceTime(60_000);

  expect(await services.files.readFile(getPhotoPath('view'))).toEqual(Uint8Array.of(7));
});

it('ignores a pulled change that is older than a confirmed one', async () => {
  await saveAndSync(buildMapCreation());

  server.changes = [{ kind: 'userMap', id: 'trip', version: 0, record: null }];
  requestSync(services);
  await advanceTime();

  expect(await listRecords('userMap')).toHaveLength(1);
});

describe('after a 401', () => {
  beforeEach(async () => {
    server.overrideReply = ({ headers }) =>
      headers?.Authorization === 'Bearer token' ? [401] : undefined;
    await saveAndSync(buildMapCreation());
  });

  it('clears the session', async () => {
    expect([getSession(services), await services.secureStore.readItem('session')]).toEqual([
      null,
      null,
    ]);
  });

  it('sends queued changes when the same account signs in', async () => {
    getSessionStore(services).setState({ session: { ...SESSION, token: 'new' } });
    await advanceTime();

    expect(server.confirmedRequests).toEqual(['put /user-maps/trip/']);
  });

  it('neither shows nor sends them for another account', async () => {
    getSessionStore(services).setState({ session: { ...SESSION, token: 'new', userId: 'sam' } });
    await advanceTime(5000);

    expect([await listRecords('userMap', 'sam'), server.confirmedRequests]).toEqual([[], []]);
  });
});

it('keeps only unsent changes on sign-out', async () => {
  await saveMarkerWithPhoto();
  services.network.setConnectionType('none');
  await saveAndSync(buildMapCreation('unsent'));

  await signOut(services, SESSION);

  expect(await listRecords('userMap')).toMatchObject([{ id: 'unsent' }]);
  expect(services.files.contents.size).toBe(0);
});
