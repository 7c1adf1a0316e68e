const MINUTES_PER_KM = 12;
const CLIMB_M_PER_MINUTE = 10;
// The standard pace counts as this many observed minutes, which steadies the first estimates.
const PRIOR_MINUTES = 15;
// A night in camp or a shuttle ride with the timer running is not the hiker's pace.
const MIN_PACE_RATIO = 0.4;
const MAX_PACE_RATIO = 3;

interface Effort {
  distanceM: number;
  gainM: number | null;
}

export function computeStandardMinutes({ distanceM, gainM }: Effort): number {
  return (distanceM / 1000) * MINUTES_PER_KM + (gainM ?? 0) / CLIMB_M_PER_MINUTE;
}

/** Scales the standard time for `remaining` by how long `completed` took, breaks included. */
export function estimateRemainingMinutes(
  remaining: Effort,
  completed: Effort,
  elapsedS: number,
): number {
  // An unknown climb ahead is taken to resemble the climb so far, rather than to be flat.
  const completedMinutes = computeStandardMinutes(
    remaining.gainM === null ? { ...completed, gainM: null } : completed,
  );
  const paceRatio = (elapsedS / 60 + PRIOR_MINUTES) / (completedMinutes + PRIOR_MINUTES);
  return (
    computeStandardMinutes(remaining) *
    Math.min(Math.max(paceRatio, MIN_PACE_RATIO), MAX_PACE_RATIO)
  );
}
