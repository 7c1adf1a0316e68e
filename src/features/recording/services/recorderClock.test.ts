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
import { computeElapsedS } from './recordingRules.service';

describe.each([
  ['an hour slow', HOUR_MS],
  ['5 minutes slow', 300_000],
  ['an hour fast', -HOUR_MS],
])("with the phone's clock %s", (_name, offsetMs) => {
  const satelliteFixes = FIXES.map((fix) => ({ ...fix, timestampMs: fix.timestampMs + offsetMs }));
  const expectedFixes = FIXES.slice(5).map(({ timestampMs }) => ({ timestampMs }));

  async function recordSatelliteFixes() {
    const services = await startRecording();
    for (const fix of satelliteFixes) {
      setTime(fix.timestampMs - offsetMs);
      await getRecorder(services).addFixes([fix]);
    }
    return services;
  }

  it('stores each fix after the first 5 s, in phone time', async () => {
    const services = await recordSatelliteFixes();

    expect(await readFixPage(services.database, 0)).toMatchObject(expectedFixes);
  });

  it('stores the first fix after a relaunch', async () => {
    const services = await relaunchApp(await recordSatelliteFixes());
    const timestampMs = Date.now() + 1000;
    await getRecorder(services).addFixes([
      { ...FIXES.at(-1)!, timestampMs: timestampMs + offsetMs },
    ]);

    expect((await readFixPage(services.database, 0)).at(-1)).toMatchObject({ timestampMs });
  });

  it('ignores a repeated batch', async () => {
    const services = await recordSatelliteFixes();
    await getRecorder(services).addFixes(satelliteFixes.slice(20, 40));

    expect(await readFixPage(services.database, 0)).toMatchObject(expectedFixes);
  });
});

describe.each([
  ['the phone', -HOUR_MS],
  ['satellite', 0],
])("with the phone's clock set back an hour, and fixes timed by %s", (_name, fixShiftMs) => {
  async function walkAfterRollback(path: string) {
    const services = await startRecording(ROUTE);
    await deliverFixes(services, FIXES);
    for (const fix of walkPath(path)) {
      setTime(fix.timestampMs - HOUR_MS);
      await getRecorder(services).addFixes([{ ...fix, timestampMs: fix.timestampMs + fixShiftMs }]);
    }
    return services;
  }

  it('continues the stored track', async () => {
    const services = await relaunchApp(await walkAfterRollback('0,240 0,480'));

    expect(getState(services).track.stats.distanceM).toBeCloseTo(470, -1.5);
  });

  it('keeps the timer running', async () => {
    const services = await walkAfterRollback('0,240 0,480');

    expect(computeElapsedS(getState(services).recording!, Date.now())).toBeCloseTo(400, -1);
  });

  it('still alerts off route', async () => {
    const services = await walkAfterRollback('0,240 80,240');

    expect(services.routeAlerts.showAlert).toHaveBeenCalledTimes(1);
  });
});

it("returns to the phone's time once a reset clock is corrected", async () => {
  const services = await startRecording();
  await deliverFixes(services, FIXES.slice(0, 100));
  setTime(0);
  const relaunchedServices = await relaunchApp(services);

  await deliverFixes(relaunchedServices, FIXES.slice(100));

  expect((await readFixPage(services.database, 0)).at(-1)?.timestampMs).toBe(Date.now());
});

it('keeps every fix of a batch that spans more time than the clock was set back', async () => {
  const services = await startRecording();
  const shiftedFixes = FIXES.map((fix) => ({ ...fix, timestampMs: fix.timestampMs - 120_000 }));
  await deliverFixes(services, FIXES.slice(0, 40));
  await deliverFixes(services, shiftedFixes.slice(39, 40));

  await deliverFixes(services, shiftedFixes.slice(40));

  expect(await readFixPage(services.database, 0)).toHaveLength(FIXES.length);
});

it("resumes on the phone's time if the clock was corrected during a pause", async () => {
  const services = await startRecording();
  setTime(START_TIME_MS - HOUR_MS);
  await getRecorder(services).pauseRecording();
  setTime(START_TIME_MS + 5000);

  await getRecorder(services).resumeRecording();

  expect(getState(services).recording?.intervals.at(-1)?.startMs).toBe(Date.now());
});
