import fc from 'fast-check';

import { listActivities, readActivity } from '@/features/activities/services/activity.repository';
import { createDatabase, MIGRATIONS, type SqlConnection } from '@/shared/database';
import { updatePreferences } from '@/shared/preferences/preferencesStore';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { openNodeSqliteConnection } from '@test/nodeSqliteConnection';
import {
  deliverFixes,
  FIXES,
  getState,
  HOUR_MS,
  relaunchApp,
  ROUTE,
  setTime,
  startRecording,
  walkPath,
} from '@test/recorderSupport';
import { START_TIME_MS } from '@test/trackFactories';

import { getRecorder } from './recorder.service';
import { readFixPage } from './recording.repository';
import { computeElapsedS, isRecording } from './recordingRules.service';
import { saveRecording } from './saveRecording.service';

const DRAFT = { name: 'Ridge walk', notes: '' };

const failWrites = ({ database }: TestServices) =>
  jest.spyOn(database, 'runTransaction').mockRejectedValue(new Error('database or disk is full'));

describe('background location', () => {
  it.each(['pauseRecording', 'discardRecording'] as const)('ends with %s', async (action) => {
    const services = await startRecording();
    await getRecorder(services)[action]();

    expect(await services.backgroundLocation.isRunning()).toBe(false);
  });

  it('runs again after resumeRecording', async () => {
    const services = await startRecording();
    await getRecorder(services).pauseRecording();
    await getRecorder(services).resumeRecording();

    expect(await services.backgroundLocation.isRunning()).toBe(true);
  });

  it('ends when a batch arrives with no recording', async () => {
    const services = createTestServices();
    await services.backgroundLocation.startUpdates();
    await deliverFixes(services, FIXES);

    expect(await services.backgroundLocation.isRunning()).toBe(false);
  });

  it('ends if the recording cannot be created', async () => {
    const services = createTestServices();
    failWrites(services);

    await expect(startRecording(null, services)).rejects.toThrow('disk is full');
    expect(await services.backgroundLocation.isRunning()).toBe(false);
  });
});

describe('addFixes', () => {
  it.each([
    ['from before the start', { timestampMs: START_TIME_MS - 1 }],
    ['from the future', { timestampMs: START_TIME_MS + HOUR_MS }],
    ['at 0,0', { lon: 0, lat: 0 }],
    ['with a NaN latitude', { lat: NaN }],
    ['with an accuracy of 51 m', { accuracyM: 51 }],
  ])('drops a fix %s', async (_name, overrides) => {
    const services = await startRecording();
    await getRecorder(services).addFixes([{ ...FIXES[0]!, ...overrides }, FIXES[1]!]);

    expect(await readFixPage(services.database, 0)).toMatchObject([
      { timestampMs: FIXES[1]!.timestampMs },
    ]);
  });

  it('stores the part of a late batch that precedes the pause', async () => {
    const services = await startRecording();
    setTime(FIXES[9]!.timestampMs);
    await getRecorder(services).pauseRecording();
    await deliverFixes(services, FIXES);

    expect(await readFixPage(services.database, 0)).toHaveLength(10);
  });

  it('sets hasWriteFailed while the disk is full', async () => {
    const services = await startRecording();
    failWrites(services);
    await deliverFixes(services, FIXES);

    expect(getState(services).hasWriteFailed).toBe(true);
  });

  it('stores the fixes of a failed write with the next batch', async () => {
    const services = await startRecording();
    const failure = failWrites(services);
    await deliverFixes(services, FIXES.slice(0, -1));
    failure.mockRestore();
    await deliverFixes(services, FIXES.slice(-1));

    expect(await readFixPage(services.database, 0)).toHaveLength(FIXES.length);
  });
});

describe('saveRecording', () => {
  it('leaves a pause out of the distance and duration', async () => {
    const services = await startRecording();
    await deliverFixes(services, FIXES.slice(0, 51));
    await getRecorder(services).pauseRecording();
    setTime(FIXES[140]!.timestampMs);
    await getRecorder(services).resumeRecording();
    await deliverFixes(services, FIXES.slice(140, 191));

    expect(
      await readActivity(services.database, await saveRecording(services, DRAFT)),
    ).toMatchObject({ durationS: 100, distanceM: expect.closeTo(110, -2) });
  });

  it('saves the hike if the location task cannot be stopped', async () => {
    const services = await startRecording();
    await deliverFixes(services, FIXES);
    jest.spyOn(services.backgroundLocation, 'stopUpdates').mockRejectedValue(new Error('no task'));
    await saveRecording(services, DRAFT);

    expect(await listActivities(services.database)).toMatchObject([DRAFT]);
  });

  it('keeps the recording if the activity cannot be stored', async () => {
    const services = await startRecording();
    await deliverFixes(services, FIXES);
    await services.database.execute('DROP TABLE activity_tracks');

    await expect(saveRecording(services, DRAFT)).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
    expect(await readFixPage(services.database, 0)).toHaveLength(FIXES.length);
  });
});

describe('after the process has ended', () => {
  let previousServices: TestServices;
  beforeEach(async () => {
    previousServices = await startRecording();
    await deliverFixes(previousServices, FIXES.slice(0, 101));
  });

  it('continues without a prompt if the task kept running', async () => {
    expect(getState(await relaunchApp(previousServices)).recording).toEqual(
      getState(previousServices).recording,
    );
  });

  it('sets interruptedAtMs to the last fix if the task has stopped', async () => {
    await previousServices.backgroundLocation.stopUpdates();

    expect(getState(await relaunchApp(previousServices)).recording!.interruptedAtMs).toBe(
      FIXES[100]!.timestampMs,
    );
  });

  it('leaves the hours with a flat battery off the timer', async () => {
    setTime(START_TIME_MS + 9 * HOUR_MS);

    expect(
      computeElapsedS(getState(await relaunchApp(previousServices)).recording!, Date.now()),
    ).toBe(100);
  });

  it('stores fixes from before the interruption that arrive after the launch', async () => {
    setTime(START_TIME_MS + HOUR_MS);
    const services = await relaunchApp(previousServices);
    await getRecorder(services).addFixes([...FIXES.slice(101), ...walkPath('0,900 0,950')]);

    expect(await readFixPage(services.database, 0)).toHaveLength(FIXES.length);
  });

  it('keeps recording if the system restarts the task with the app closed', async () => {
    setTime(START_TIME_MS + HOUR_MS);
    const services = createTestServices(previousServices);
    const fixes = walkPath('0,900 0,950');
    await deliverFixes(services, fixes);

    expect(isRecording(getState(services).recording)).toBe(true);
    expect(await readFixPage(services.database, START_TIME_MS + HOUR_MS)).toHaveLength(
      fixes.length,
    );
  });
});

describe('following', () => {
  it('alerts once, in the stored units, from a process that never showed a screen', async () => {
    const previousServices = await startRecording(ROUTE);
    await updatePreferences(previousServices, { unitSystem: 'metric' });
    const services = createTestServices(previousServices);
    for (const fix of walkPath('0,100 80,100')) await deliverFixes(services, [fix]);

    expect(services.routeAlerts.showAlert.mock.calls).toEqual([
      [{ title: 'Off route', body: 'Route is 50 m west' }],
    ]);
  });

  it('stores the fixes while an alert is still pending', async () => {
    const services = await startRecording(ROUTE);
    services.routeAlerts.showAlert.mockReturnValue(new Promise(() => undefined));
    const fixes = walkPath('0,100 80,100');
    await deliverFixes(services, fixes);

    expect(await readFixPage(services.database, 0)).toHaveLength(fixes.length);
  });

  it('dismisses the alert back on the route', async () => {
    const services = await startRecording(ROUTE);
    await deliverFixes(services, walkPath('0,100 80,100'));
    await deliverFixes(services, walkPath('80,100 0,100'));

    expect(services.routeAlerts.dismissAlert).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a muted alert', async () => {
    const services = await startRecording(ROUTE);
    await deliverFixes(services, walkPath('0,100 80,100'));
    await getRecorder(services).setAlertsMuted(true);
    await deliverFixes(services, walkPath('80,100 400,100'));

    expect(services.routeAlerts.showAlert).toHaveBeenCalledTimes(1);
  });

  it('stays on the return leg across a restart', async () => {
    const previousServices = await startRecording(ROUTE);
    await deliverFixes(previousServices, walkPath('0,800 0,1000 0,700'));
    const services = await relaunchApp(previousServices);
    await deliverFixes(services, walkPath('0,700 0,698'));

    expect(getState(services).guidance.matcher!.match.progressM).toBeCloseTo(1300, -1);
  });
});

describe('killed before a random SQL statement, repeatedly', () => {
  /** Services whose process dies after `statementCount` statements; `killed` then resolves. */
  function launchProcess(connection: SqlConnection, fakes: TestServices, statementCount: number) {
    let remainingCount = statementCount;
    let reportKill: (value: 'killed') => void;
    const killed = new Promise<'killed'>((resolve) => (reportKill = resolve));
    const runStatement = async <Result>(run: () => Promise<Result>) => {
      if (remainingCount-- > 0) return run();
      // SQLite discards an open transaction of a process that has died.
      await connection.executeScript('ROLLBACK').catch(() => undefined);
      reportKill('killed');
      return new Promise<never>(() => undefined);
    };
    const killableConnection: SqlConnection = {
      execute: (sql, parameters) => runStatement(() => connection.execute(sql, parameters)),
      executeScript: (sql) => runStatement(() => connection.executeScript(sql)),
    };
    const database = createDatabase(async () => killableConnection, MIGRATIONS);
    return { services: createTestServices({ ...fakes, database }), killed };
  }

  /** Records and saves FIXES. As on a phone, a batch whose handler did not finish is sent again. */
  async function recordWithKills(statementCounts: number[], batchSize: number) {
    const connection = await openNodeSqliteConnection();
    const { services: fakes } = launchProcess(connection, createTestServices(), Infinity);
    await startRecording(ROUTE, fakes);
    let storedCount = 0;
    for (const statementCount of [...statementCounts, Infinity]) {
      const { services, killed } = launchProcess(connection, fakes, statementCount);
      const finishHike = async () => {
        await getRecorder(services).restoreRecording();
        while (storedCount < FIXES.length) {
          const batch = FIXES.slice(storedCount, storedCount + batchSize);
          await deliverFixes(services, batch);
          storedCount += batch.length;
        }
        await saveRecording(services, DRAFT);
      };
      if ((await Promise.race([finishHike(), killed])) !== 'killed') break;
      expect((await readFixPage(connection, 0)).length).toBeGreaterThanOrEqual(storedCount);
    }
    const activities = await listActivities(connection);
    return Promise.all(
      activities.map(async ({ id }) => (await readActivity(connection, id))!.segments),
    );
  }

  it('loses no stored fix and saves the same track exactly once', async () => {
    const expectedTracks = await recordWithKills([], FIXES.length);
    const statementCounts = fc.array(fc.integer({ min: 0, max: 35 }), {
      minLength: 5,
      maxLength: 40,
      size: 'max',
    });

    expect(expectedTracks).toHaveLength(1);
    await fc.assert(
      fc.asyncProperty(
        statementCounts,
        fc.integer({ min: 1, max: 25 }),
        async (counts, batchSize) => {
          expect(await recordWithKills(counts, batchSize)).toEqual(expectedTracks);
        },
      ),
      { seed: 7, numRuns: 40 },
    );
  });
});
