import { useMemo } from 'react';

import { useColors } from '@/shared/design';
import type { MapOverlay } from '@/shared/services';
import { useRecords } from '@/shared/sync';

import { buildFeatureOverlays } from '../services/featureOverlays.service';

/** Returns the overlays of the personal maps that are switched on for the Map tab. */
export function useShownUserMapOverlays(): MapOverlay[] {
  const colors = useColors();
  const maps = useRecords('userMap').data;
  const features = useRecords('mapFeature').data;
  return useMemo(() => {
    const shownIds = new Set(maps?.filter(({ isShown }) => isShown).map(({ id }) => id));
    const shownFeatures = features?.filter(({ mapId }) => shownIds.has(mapId)) ?? [];
    return shownFeatures.length > 0 ? buildFeatureOverlays(shownFeatures, colors) : [];
  }, [maps, features, colors]);
}
