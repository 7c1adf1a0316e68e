import { useMemo } from 'react';

import { useUserLocation } from '@/shared/location/userLocationStore';
import type { MapOverlay } from '@/shared/services';

import { buildUserPositionOverlay } from '../services/overlays.service';

export function useUserPositionOverlay(): MapOverlay | null {
  const fix = useUserLocation((state) => state.fix);
  return useMemo(
    () => fix && buildUserPositionOverlay([fix.lon, fix.lat], fix.accuracyM ?? 0),
    [fix],
  );
}
