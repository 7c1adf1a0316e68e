import { useMemo } from 'react';

import { buildRouteOverlay } from '@/features/map';
import { type Place, usePlaceFilters } from '@/features/places';
import { useColorScheme } from '@/shared/design';
import { getRouteLines } from '@/shared/geo/measurement';
import type { MapOverlay } from '@/shared/services';
import { useUnits } from '@/shared/units';

import { useIndexedPins } from './useIndexedPins';
import {
  buildPinOverlay,
  buildSelectedPinOverlay,
  type SelectedPin,
} from '../services/pinOverlays.service';

/** Returns the pins, and the selected place's pin and route. */
export function usePlaceOverlays(
  selectedPin: SelectedPin | null,
  selectedPlace: Place | undefined,
): (MapOverlay | null)[] {
  const colorScheme = useColorScheme();
  const { unitSystem } = useUnits();
  const [trailFilters] = usePlaceFilters('trail');
  const indexedPins = useIndexedPins();
  return useMemo(
    () => [
      buildPinOverlay({
        colorScheme,
        unitSystem,
        trailFilters,
        indexedPins,
        selectedPlaceId: selectedPin?.placeId,
      }),
      selectedPin && buildSelectedPinOverlay(selectedPin, unitSystem),
      selectedPlace?.trail ? buildRouteOverlay(getRouteLines(selectedPlace.geometry)) : null,
    ],
    [colorScheme, unitSystem, trailFilters, indexedPins, selectedPin, selectedPlace],
  );
}
