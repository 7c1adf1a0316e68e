const SMOOTHING_RADIUS = 2;
const REVERSAL_THRESHOLD_M = 3;

interface ClimbState {
  gainM: number;
  isClimbing: boolean;
  /** The highest elevation of the current climb, or the lowest since the previous one. */
  extremeM: number;
}

/** The gain of a growing series, in constant space. */
export interface GainAccumulator {
  /** Covers all but the last SMOOTHING_RADIUS elevations, whose smoothed values can still change. */
  climb: ClimbState;
  recentElevationsM: number[];
}

const INITIAL_CLIMB: ClimbState = { gainM: 0, isClimbing: false, extremeM: Infinity };
export const EMPTY_GAIN_ACCUMULATOR: GainAccumulator = {
  climb: INITIAL_CLIMB,
  recentElevationsM: [],
};

/** The centered mean of 5 elevations; the window shrinks symmetrically at the ends. */
function smoothElevation(elevationsM: number[], index: number): number {
  const radius = Math.min(index, elevationsM.length - 1 - index, SMOOTHING_RADIUS);
  let sumM = 0;
  for (let offset = -radius; offset <= radius; offset++) sumM += elevationsM[index + offset] ?? 0;
  return sumM / (2 * radius + 1);
}

function advanceClimb(climb: ClimbState, elevationM: number): ClimbState {
  const changeM = elevationM - climb.extremeM;
  if (changeM >= (climb.isClimbing ? 0 : REVERSAL_THRESHOLD_M))
    return { gainM: climb.gainM + changeM, isClimbing: true, extremeM: elevationM };
  if (-changeM >= (climb.isClimbing ? REVERSAL_THRESHOLD_M : 0))
    return { gainM: climb.gainM, isClimbing: false, extremeM: elevationM };
  return climb;
}

export function addElevation(accumulator: GainAccumulator, elevationM: number): GainAccumulator {
  const recentElevationsM = [
    ...accumulator.recentElevationsM.slice(-2 * SMOOTHING_RADIUS),
    elevationM,
  ];
  const finalIndex = recentElevationsM.length - 1 - SMOOTHING_RADIUS;
  const climb =
    finalIndex < 0
      ? accumulator.climb
      : advanceClimb(accumulator.climb, smoothElevation(recentElevationsM, finalIndex));
  return { climb, recentElevationsM };
}

export function getAccumulatedGainM({ climb, recentElevationsM }: GainAccumulator): number {
  return recentElevationsM
    .map((_, index) => smoothElevation(recentElevationsM, index))
    .slice(-SMOOTHING_RADIUS)
    .reduce(advanceClimb, climb).gainM;
}

/** Returns the gain from the start to each elevation; the last value is the gain of the series. */
export function computeCumulativeGainsM(elevationsM: number[]): number[] {
  let climb = INITIAL_CLIMB;
  return elevationsM.map((_, index) => {
    climb = advanceClimb(climb, smoothElevation(elevationsM, index));
    return climb.gainM;
  });
}
