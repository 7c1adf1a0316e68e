import type { LonLat } from '@/shared/geo/coordinates';

import { describeGeometry } from './featureText.service';
import {
  convertToGeometry,
  createShapeDraft,
  findDraftProblem,
  placePosition,
  removeSelectedCorner,
  toggleCornerSelection,
  undoLastEdit,
} from './shapeDraft.service';

function drawArea(...corners: LonLat[]) {
  return corners.reduce(placePosition, createShapeDraft('Polygon'));
}

function drawSquare(sideDeg = 1) {
  return drawArea([0, 0], [sideDeg, 0], [sideDeg, sideDeg], [0, sideDeg]);
}

it('moves a marker to the tapped position', () => {
  const draft = placePosition(createShapeDraft('Point', [[0, 0]]), [1, 2]);

  expect(convertToGeometry(draft)).toEqual({ type: 'Point', coordinates: [1, 2] });
});

it('has no geometry below 3 corners', () => {
  expect(convertToGeometry(drawArea([0, 0], [1, 0]))).toBeNull();
});

it('moves the selected corner instead of adding one', () => {
  const { positions } = placePosition(toggleCornerSelection(drawSquare(), 2), [2, 2]);

  expect([positions.length, positions[2]]).toEqual([4, [2, 2]]);
});

it('undoes the removal of a corner', () => {
  const triangle = removeSelectedCorner(toggleCornerSelection(drawSquare(), 1));
  expect(triangle.positions).toHaveLength(3);

  expect(undoLastEdit(triangle)).toEqual(drawSquare());
});

it('refuses crossing edges', () => {
  expect(findDraftProblem(drawArea([0, 0], [1, 1], [1, 0], [0, 1]))).toMatch('can’t cross');
});

it.each([
  [0.0002, 'imperial', '5,324 sq ft'],
  [0.002, 'imperial', '12.2 acres'],
  [0.02, 'imperial', '1.9 sq mi'],
  [0.002, 'metric', '4.9 ha'],
] as const)('describes a square of %d degrees in %s units as %s', (sideDeg, units, expected) => {
  expect(describeGeometry(convertToGeometry(drawSquare(sideDeg))!, units)).toBe(expected);
});
