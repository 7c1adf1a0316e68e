import type { MapPress } from '@/shared/services';

import {
  insertCorner,
  placePosition,
  type ShapeDraft,
  toggleCornerSelection,
} from './shapeDraft.service';

/** A tap on a corner selects it, on an edge's handle splits the edge, and elsewhere places a point. */
export function applyPressToDraft(draft: ShapeDraft, { position, features }: MapPress): ShapeDraft {
  for (const { properties, point } of features) {
    const { cornerIndex, insertionIndex } = properties;
    if (typeof cornerIndex === 'number') return toggleCornerSelection(draft, cornerIndex);
    if (typeof insertionIndex === 'number' && point)
      return toggleCornerSelection(insertCorner(draft, insertionIndex, point), insertionIndex);
  }
  return placePosition(draft, position);
}

/** Returns the params of the `UserMap` screen for the marker or area under a press, if any. */
export function findPressedUserFeature({
  features,
}: MapPress): { mapId: string; featureId: string } | undefined {
  const properties = features.find((feature) => 'featureId' in feature.properties)?.properties;
  return properties && { mapId: String(properties.mapId), featureId: String(properties.featureId) };
}
