import type { LonLat } from '@/shared/geo/coordinates';

import type { FeatureGeometry, MapFeature, ShapeType } from '../types';
import { MAX_CORNER_COUNT } from '../userMaps.config';

/** A marker being placed or an area being drawn. */
export interface ShapeDraft {
  type: ShapeType;
  /** Null for a new feature. */
  featureId: string | null;
  /** One position for a marker; an area's corners without the closing one. */
  positions: LonLat[];
  /** The corner that the next tap moves. */
  selectedIndex: number | null;
  undoStack: LonLat[][];
}

export function createShapeDraft(type: ShapeType, positions: LonLat[] = []): ShapeDraft {
  return { type, featureId: null, positions, selectedIndex: null, undoStack: [] };
}

export function convertToDraft({ id, geometry }: MapFeature): ShapeDraft {
  const positions =
    geometry.type === 'Point' ? [geometry.coordinates] : geometry.coordinates[0]?.slice(0, -1);
  return { ...createShapeDraft(geometry.type, positions as LonLat[]), featureId: id };
}

export function hasEdits(draft: ShapeDraft): boolean {
  return draft.undoStack.length > 0;
}

function replacePositions(draft: ShapeDraft, positions: LonLat[]): ShapeDraft {
  return {
    ...draft,
    positions,
    selectedIndex: null,
    undoStack: [...draft.undoStack, draft.positions],
  };
}

/** Moves the marker or the selected corner to `position`, or else adds a corner there. */
export function placePosition(draft: ShapeDraft, position: LonLat): ShapeDraft {
  if (draft.type === 'Point') return replacePositions(draft, [position]);
  if (draft.selectedIndex === null) return insertCorner(draft, draft.positions.length, position);
  return replacePositions(
    draft,
    draft.positions.map((corner, index) => (index === draft.selectedIndex ? position : corner)),
  );
}

export function insertCorner(draft: ShapeDraft, index: number, position: LonLat): ShapeDraft {
  const { positions } = draft;
  return replacePositions(draft, [
    ...positions.slice(0, index),
    position,
    ...positions.slice(index),
  ]);
}

export function toggleCornerSelection(draft: ShapeDraft, index: number): ShapeDraft {
  return { ...draft, selectedIndex: index === draft.selectedIndex ? null : index };
}

export function removeSelectedCorner(draft: ShapeDraft): ShapeDraft {
  return replacePositions(
    draft,
    draft.positions.filter((_corner, index) => index !== draft.selectedIndex),
  );
}

export function undoLastEdit(draft: ShapeDraft): ShapeDraft {
  const positions = draft.undoStack.at(-1) ?? draft.positions;
  return { ...draft, positions, selectedIndex: null, undoStack: draft.undoStack.slice(0, -1) };
}

type Edge = [from: LonLat, to: LonLat];

export function listEdges(corners: LonLat[]): Edge[] {
  return corners.map((corner, index) => [corner, corners[index + 1] ?? corners[0] ?? corner]);
}

function straddlesLine(edge: Edge, [[fromX, fromY], [toX, toY]]: Edge): boolean {
  const computeSide = ([x, y]: LonLat): number =>
    (toX - fromX) * (y - fromY) - (toY - fromY) * (x - fromX);
  return computeSide(edge[0]) * computeSide(edge[1]) < 0;
}

/** Returns why the area cannot be saved however many corners follow, for the user, or null. */
export function findDraftProblem({ positions }: ShapeDraft): string | null {
  if (positions.length > MAX_CORNER_COUNT)
    return `An area can have up to ${MAX_CORNER_COUNT} corners.`;
  const edges = listEdges(positions);
  const hasCrossing = edges.some((edge, index) =>
    edges
      .slice(index + 2)
      .some((other) => straddlesLine(edge, other) && straddlesLine(other, edge)),
  );
  return hasCrossing ? 'Edges can’t cross. Move a corner, or undo.' : null;
}

/** Returns null while the draft is incomplete or has a problem. */
export function convertToGeometry(draft: ShapeDraft): FeatureGeometry | null {
  const [first] = draft.positions;
  if (!first) return null;
  if (draft.type === 'Point') return { type: 'Point', coordinates: first };
  if (draft.positions.length < 3 || findDraftProblem(draft)) return null;
  return { type: 'Polygon', coordinates: [[...draft.positions, first]] };
}
