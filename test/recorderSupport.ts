import { getRecorder } from '@/features/recording/services/recorder.service';
import { getRecordingStore } from '@/features/recording/store/recordingStore';
import type { LocationFix } from '@/shared/services';
import type { PlannedRoute } from '@/shared/track';

import { createTestServices, type TestServices } from './createTestServices';
import { START_TIME_MS } from './trackFactories';
import { buildLine, buildPlannedRoute, simulateWalk } from './walkFactories';

export const HOUR_MS = 3_600_000;
export const ROUTE = buildPlannedRoute(buildLine('0,0 0,1000 0,0'));
export const FIXES = simulateWalk(buildLine('0,0 0,240'), { startMs: START_TIME_MS });

export const getState = (services: TestServices) => getRecordingStore(services).getState();
export const setTime = (timeMs: number) => jest.spyOn(Date, 'now').mockReturnValue(timeMs);
export const walkPath = (path: string) =>
  simulateWalk(buildLine(path), { startMs: Date.now() + 1000 });

export async function startRecording(
  route: PlannedRoute | null = null,
  services = createTestServices(),
) {
  setTime(START_TIME_MS);
  await getRecorder(services).startRecording(route);
  return services;
}

export function deliverFixes(services: TestServices, fixes: LocationFix[]) {
  setTime(fixes.at(-1)!.timestampMs);
  return getRecorder(services).addFixes(fixes);
}

export async function relaunchApp(previousServices: TestServices) {
  const services = createTestServices(previousServices);
  await getRecorder(services).restoreRecording();
  return services;
}
