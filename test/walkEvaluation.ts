import { FixLog } from '@/features/recording/services/fixLog.service';
import { advanceGuidance, INITIAL_GUIDANCE } from '@/features/recording/services/guidance.service';
import { buildRouteIndex } from '@/features/recording/services/routeIndex.service';
import type { RecordedFix } from '@/features/recording/types';
import type { LonLat } from '@/shared/geo/coordinates';
import type { LocationFix } from '@/shared/services';
import { getAccumulatedStats, getPosition } from '@/shared/track';

import { simulateWalk, type WalkOptions } from './walkFactories';

export function convertToRecordedFix({
  timestampMs,
  lon,
  lat,
  altitudeM,
  accuracyM,
  speedMps,
}: LocationFix): RecordedFix {
  return { timestampMs, intervalIndex: 0, lon, lat, altitudeM, accuracyM: accuracyM!, speedMps };
}

export function measureRecordedStats(fixes: LocationFix[]) {
  const fixLog = new FixLog();
  fixLog.addFixes(fixes.map(convertToRecordedFix));
  return getAccumulatedStats(fixLog.track.stats);
}

/** Returns the guidance after each of `positions`. */
export function followLine(line: LonLat[], positions: LonLat[]) {
  const index = buildRouteIndex([line]);
  let guidance = INITIAL_GUIDANCE;
  return positions.map((position) => (guidance = advanceGuidance(guidance, index, position)));
}

/** Walks all of `line` while following it, and compares the results with the truth. */
export function evaluateWalk(line: LonLat[], options: WalkOptions) {
  const fixes = simulateWalk(line, options);
  const states = followLine(line, fixes.map(getPosition));
  const errorsM = states.map(({ matcher }, index) =>
    Math.abs(matcher!.match.progressM - fixes[index]!.trueDistanceM),
  );
  return {
    fractionWithin50M: errorsM.filter((errorM) => errorM <= 50).length / fixes.length,
    maxErrorM: errorsM.reduce((maxM, errorM) => Math.max(maxM, errorM)),
    offRouteFixCount: states.filter(({ isOffRoute }) => isOffRoute).length,
    distanceError: measureRecordedStats(fixes).distanceM / fixes.at(-1)!.trueDistanceM - 1,
  };
}
