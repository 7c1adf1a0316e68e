import { buildCheckIn } from '@/features/live-share/services/checkIn.service';
import { getRecorder } from '@/features/recording';
import { readFixPage } from '@/features/recording/services/recording.repository';
import { getSessionStore, saveMutations } from '@/shared/sync';
import { createSignedInServices, mockRecordServer, SESSION } from '@test/accountFactories';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { buildLine, simulateWalk } from '@test/walkFactories';

import { acquireSync } from './acquireSync';
import { createLocationTaskHandler } from './locationTask';

const CHECK_IN_REQUEST = 'put /check-ins/summit/';

let services: TestServices;
let server: ReturnType<typeof mockRecordServer>;
let handleFixes: ReturnType<typeof createLocationTaskHandler>;

/** Delivers a fix every second. As in Android's background, no delayed timer fires. */
async function deliverFixes(durationS: number) {
  const options = { startMs: Date.now() + 1000, durationS: durationS - 1, speedMps: 0 };
  for (const fix of simulateWalk(buildLine('0,0 0,1'), options)) {
    jest.setSystemTime(fix.timestampMs);
    await handleFixes([fix]);
    await jest.advanceTimersByTimeAsync(0);
  }
}

// A process with no app mounted, after one that started a recording and queued a check-in.
beforeEach(async () => {
  jest.useFakeTimers();
  const { services: previousServices } = await createSignedInServices();
  getSessionStore(previousServices).setState({ session: SESSION });
  await getRecorder(previousServices).startRecording(null);
  await saveMutations(previousServices, {
    kind: 'checkIn',
    id: 'summit',
    operation: 'create',
    fields: buildCheckIn('hike', 'At the top', null),
  });
  services = createTestServices(previousServices);
  server = mockRecordServer(services);
  handleFixes = createLocationTaskHandler(services);
});

it('sends a queued check-in when the signal returns', async () => {
  services.network.setConnectionType('none');
  await deliverFixes(5);
  services.network.setConnectionType('cellular');
  await deliverFixes(1);

  expect(server.confirmedRequests).toEqual([CHECK_IN_REQUEST]);
});

it('retries a failed check-in after 30 s without a timer', async () => {
  server.overrideReply = () => [408];
  await deliverFixes(1);
  server.overrideReply = () => undefined;
  await deliverFixes(30);

  expect(server.confirmedRequests).toEqual([CHECK_IN_REQUEST]);
});

it('sends a queued check-in after the app has unmounted', async () => {
  services.network.setConnectionType('none');
  const releaseSync = await acquireSync(services);
  await deliverFixes(1);
  releaseSync();
  services.network.setConnectionType('cellular');
  await deliverFixes(1);

  expect(server.confirmedRequests).toEqual([CHECK_IN_REQUEST]);
});

it('makes no request once the check-in is sent', async () => {
  await deliverFixes(1);
  services.api.resetHistory();
  await deliverFixes(90);

  expect(services.api.history).toHaveLength(0);
});

describe("while the mounted app's request is stalled", () => {
  beforeEach(async () => {
    server.overrideReply = () => new Promise(() => undefined);
    await acquireSync(services);
    await deliverFixes(90);
  });

  it('stores every fix', async () => {
    expect(await readFixPage(services.database, 0)).toHaveLength(90);
  });

  it('starts no second request for the check-in', () => {
    expect(services.api.history.put).toHaveLength(1);
  });
});
