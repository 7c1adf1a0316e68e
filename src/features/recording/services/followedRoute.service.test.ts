import { measureLines } from '@/shared/track';
import { buildLine, buildPlannedRoute } from '@test/walkFactories';

import { computeFollowProgress, prepareRoute } from './followedRoute.service';

const LINE = buildLine('0,0 0,1000');
const STEADY_CLIMB = prepareRoute(
  buildPlannedRoute(LINE, {
    gainM: 200,
    profile: Array.from({ length: 21 }, (_, index) => index * 10),
  }),
);

it.each([
  [0, false, 200],
  [250, false, 150],
  [1000, false, 0],
  [250, true, 0],
])('at %i m with isReversed %s leaves %i m of climb', (progressM, isReversed, expectedClimbM) => {
  expect(
    computeFollowProgress(STEADY_CLIMB, { progressM, isReversed }).remainingClimbM,
  ).toBeCloseTo(expectedClimbM);
});

it('slices the index inside an edge', () => {
  expect(measureLines(STEADY_CLIMB.index.sliceEdges(700, 1300)).lengthM).toBeCloseTo(300, 0);
});

it('reports an unknown remaining climb without a profile', () => {
  expect(computeFollowProgress(prepareRoute(buildPlannedRoute(LINE))).remainingClimbM).toBeNull();
});
