import { getRecorder, getRecordingStore } from '@/features/recording';
import {
  type FollowedRoute,
  prepareRoute,
} from '@/features/recording/services/followedRoute.service';
import type { LonLat } from '@/shared/geo/coordinates';
import { createPositionLookup, measureDistanceM } from '@/shared/geo/measurement';
import type { LocationFix, Services } from '@/shared/services';
import { interpolateElevation, convertTrackToRoute, getPosition } from '@/shared/track';
import { offsetPosition } from '@test/walkFactories';

import { deviceStore } from './deviceStore';
import { previewConfig } from './previewConfig';
import { type WalkState, walkStore } from './walkStore';

const WALKING_SPEED_MPS = 1.1;
const DETOUR_DISTANCE_M = 80;
const DEFAULT_LOOP_RADIUS_M = 400;

declare global {
  interface Window {
    /** For the e2e tests. */
    simulatedWalk: {
      store: typeof walkStore;
      advanceWalk(durationS: number, fixIntervalS: number): Promise<void>;
    };
  }
}

/** A winding loop from the preview's start position, for a recording that follows no route. */
function buildDefaultPath(): FollowedRoute {
  const points = Array.from({ length: 201 }, (_, index) => {
    const angle = (2 * Math.PI * index) / 200;
    const radiusM = DEFAULT_LOOP_RADIUS_M + 70 * Math.sin(3 * angle) + 22 * Math.sin(11 * angle);
    const [lon, lat] = offsetPosition(
      radiusM * Math.sin(angle),
      DEFAULT_LOOP_RADIUS_M - radiusM * Math.cos(angle),
      getPosition(previewConfig.startPosition),
    );
    return { lon, lat, ele: 1300 - 70 * Math.cos(angle), t: null };
  });
  return prepareRoute(convertTrackToRoute('Default path', [points]));
}

/** Returns the point at DETOUR_DISTANCE_M from `origin` that is furthest from all of `path`. */
function findDetourTarget(path: FollowedRoute, origin: LonLat): LonLat {
  const getOffsetM = (position: LonLat): number =>
    path.index.findCandidates(position)[0]?.offsetM ?? 0;
  return Array.from({ length: 16 }, (_, index) => (Math.PI * index) / 8)
    .map((angle) =>
      offsetPosition(
        DETOUR_DISTANCE_M * Math.sin(angle),
        DETOUR_DISTANCE_M * Math.cos(angle),
        origin,
      ),
    )
    .reduce((best, position) => (getOffsetM(position) > getOffsetM(best) ? position : best));
}

/** Moves the hiker for `durationS`, which ends now, and returns the fixes of that time. */
function walkPath(path: FollowedRoute, durationS: number, fixIntervalS: number): LocationFix[] {
  const { isResting, isOffRoute } = walkStore.getState();
  let { distanceAlongM, detourPosition } = walkStore.getState();
  const findPosition = createPositionLookup(path.lines);
  const speedMps = isResting ? 0 : WALKING_SPEED_MPS;
  const stepM = speedMps * fixIntervalS;
  const startMs = Date.now() - durationS * 1000;
  const fixes: LocationFix[] = [];

  for (let elapsedS = fixIntervalS; elapsedS <= durationS; elapsedS += fixIntervalS) {
    if (!isOffRoute && !detourPosition) distanceAlongM += stepM;
    const pathPosition = findPosition(distanceAlongM);
    if (!pathPosition) break;
    const target = isOffRoute ? findDetourTarget(path, pathPosition) : pathPosition;
    const position =
      createPositionLookup([[detourPosition ?? pathPosition, target]])(stepM) ?? target;
    detourPosition = measureDistanceM(position, pathPosition) > 0 ? position : null;
    fixes.push({
      lon: position[0],
      lat: position[1],
      altitudeM:
        path.profile.length > 0
          ? interpolateElevation(path.profile, distanceAlongM / path.index.lengthM)
          : null,
      accuracyM: 5,
      altitudeAccuracyM: 5,
      speedMps,
      timestampMs: startMs + elapsedS * 1000,
    });
  }
  walkStore.setState({ distanceAlongM, detourPosition });
  return fixes;
}

/** Hides the app and moves `AppState` to the background, as locking a phone does. */
function applyScreenLock({ isScreenLocked }: WalkState, previous: WalkState): void {
  if (isScreenLocked === previous.isScreenLocked) return;
  const phone = document.querySelector('main');
  if (phone) {
    phone.inert = isScreenLocked;
    phone.style.filter = isScreenLocked ? 'brightness(0)' : '';
  }
  Object.defineProperty(document, 'visibilityState', {
    configurable: true,
    value: isScreenLocked ? 'hidden' : 'visible',
  });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Stands in for the location task: feeds the recorder while background updates are running. */
export function startSimulatedWalk(services: Services): void {
  const recordingStore = getRecordingStore(services);
  const defaultPath = buildDefaultPath();
  // The recorder rejects impossible speeds, so a faster walk needs a faster clock.
  const getRealTimeMs = Date.now;
  Date.now = () => getRealTimeMs() + walkStore.getState().clockOffsetMs;

  async function advanceWalk(
    durationS: number,
    fixIntervalS: number,
    realDurationS = 0,
  ): Promise<void> {
    const { clockOffsetMs, isLocationTaskRunning, isScreenLocked } = walkStore.getState();
    const { recording, route } = recordingStore.getState();
    if (!recording || !isLocationTaskRunning || durationS === 0) return;
    walkStore.setState({ clockOffsetMs: clockOffsetMs + (durationS - realDurationS) * 1000 });
    const fixes = walkPath(route ?? defaultPath, durationS, fixIntervalS);
    await getRecorder(services).addFixes(fixes);
    if (!isScreenLocked) deviceStore.setState({ position: fixes.at(-1) });
  }

  // The first state is the restored one, which continues the stored walk.
  let hasLoaded = false;
  recordingStore.subscribe(({ recording, route }, previous) => {
    if (!recording || (hasLoaded && route !== previous.route))
      walkStore.setState({ distanceAlongM: 0, detourPosition: null });
    if (!recording && previous.recording)
      walkStore.setState({ clockOffsetMs: 0, isOffRoute: false });
    hasLoaded = true;
  });
  walkStore.subscribe(applyScreenLock);
  const scheduleTick = (): void =>
    void setTimeout(
      () => advanceWalk(walkStore.getState().speedFactor, 1, 1).finally(scheduleTick),
      1000,
    );
  scheduleTick();
  window.simulatedWalk = { store: walkStore, advanceWalk };
}
