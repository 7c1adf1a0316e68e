// A route may pass a position several times, in both directions. This is an online Viterbi
// search: it keeps a hypothesis for every pass and direction, and charges each for how badly it
// explains the hiker's movement. Costs are in meters.
import type { LonLat } from '@/shared/geo/coordinates';
import { measureDistanceM } from '@/shared/geo/measurement';

import type { RouteCandidate } from './routeIndex.service';

// Costs accumulate once per step rather than per fix, so that noise at rest is no evidence.
const STEP_M = 15;
// Travel is measured in strides that neither noise nor a walk around the parking lot can make.
const MAX_STRIDE_M = 100;
const MIN_STRIDES_PER_ROUTE = 10;
// Noise inflates the distance moved, so advancing less than it costs little.
const SHORTFALL_COST_PER_M = 0.5;
// With these costs, turning back is recognized within 50 m.
const BACKTRACK_COST_PER_M = 2;
const JUMP_COST = 80;
const DIRECTION_CHANGE_COST = 10;
// Among jumps, the shorter is preferred.
const JUMP_COST_PER_ROUTE_LENGTH = 10;
const REVERSE_COST_PER_STEP = 2;
const FREE_OFFSET_M = 4;
// The hiker is assumed to start near the beginning and to walk forward.
const INITIAL_COST_PER_ROUTE_LENGTH = 200;
const INITIAL_REVERSE_COST = 150;
const MAX_HYPOTHESIS_COUNT = 16;

export interface RouteMatch {
  /** Measured in the direction of travel: from the route's end if `isReversed`. */
  progressM: number;
  isReversed: boolean;
}

interface Hypothesis extends RouteMatch {
  cost: number;
}

export interface MatcherState {
  /** The best match for the latest position. */
  match: RouteMatch;
  /** The hypotheses at `stepPosition`, best first. */
  hypotheses: Hypothesis[];
  stepPosition: LonLat;
  stridePosition: LonLat;
  /** The sum of the strides up to `stridePosition`. */
  traveledM: number;
}

function computeTransitionCost(
  from: RouteMatch,
  to: RouteMatch,
  movedM: number,
  lengthM: number,
): number {
  const advanceM = to.progressM - from.progressM;
  const mismatchM = Math.max(
    advanceM - movedM,
    (movedM - advanceM) * SHORTFALL_COST_PER_M,
    -advanceM * BACKTRACK_COST_PER_M,
  );
  const jumpCost = JUMP_COST + (JUMP_COST_PER_ROUTE_LENGTH * mismatchM) / lengthM;
  return from.isReversed === to.isReversed
    ? Math.min(mismatchM, jumpCost)
    : jumpCost + DIRECTION_CHANGE_COST;
}

function advanceTravel(
  state: MatcherState | null,
  position: LonLat,
  strideM: number,
): Pick<MatcherState, 'stridePosition' | 'traveledM'> {
  const { stridePosition, traveledM } = state ?? { stridePosition: position, traveledM: 0 };
  const movedM = measureDistanceM(stridePosition, position);
  return movedM < strideM
    ? { stridePosition, traveledM }
    : { stridePosition: position, traveledM: traveledM + movedM };
}

/** Returns the state after the hiker has moved to `position`, which has `candidates`. */
export function matchPosition(
  state: MatcherState | null,
  position: LonLat,
  candidates: RouteCandidate[],
  lengthM: number,
): MatcherState | null {
  const movedM = state ? measureDistanceM(state.stepPosition, position) : 0;
  const strideM = Math.min(lengthM / MIN_STRIDES_PER_ROUTE, MAX_STRIDE_M);
  const travel = advanceTravel(state, position, strideM);
  // A hiker who has not set out is not finishing, however long the wait beside a loop's end.
  const maxProgressM = travel.traveledM === 0 ? lengthM - 2 * strideM : Infinity;
  const computePathCost = (match: RouteMatch): number => {
    if (!state)
      return (
        (INITIAL_COST_PER_ROUTE_LENGTH * match.progressM) / lengthM +
        (match.isReversed ? INITIAL_REVERSE_COST : 0)
      );
    const costs = state.hypotheses.map(
      (from) => from.cost + computeTransitionCost(from, match, movedM, lengthM),
    );
    return Math.min(...costs) + (match.isReversed ? REVERSE_COST_PER_STEP : 0);
  };

  const hypotheses = candidates
    .flatMap(({ distanceAlongM, offsetM }) =>
      [
        { progressM: distanceAlongM, isReversed: false },
        { progressM: lengthM - distanceAlongM, isReversed: true },
      ].map((match) => ({
        ...match,
        cost: computePathCost(match) + Math.max(offsetM - FREE_OFFSET_M, 0),
      })),
    )
    .filter(({ progressM }) => progressM <= maxProgressM)
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_HYPOTHESIS_COUNT);
  const [match] = hypotheses;
  if (!match) return state;
  if (state && movedM < STEP_M) return { ...state, ...travel, match };
  return { ...travel, match, hypotheses, stepPosition: position };
}
