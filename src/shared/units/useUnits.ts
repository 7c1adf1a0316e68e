import { useMemo } from 'react';

import { formatDistance, formatHeight, formatShortDistance, type UnitSystem } from './units';
import { usePreference } from '../preferences/preferencesStore';

export interface Units {
  unitSystem: UnitSystem;
  formatDistance: (distanceM: number) => string;
  formatHeight: (heightM: number) => string;
  formatShortDistance: (distanceM: number) => string;
}

/** Returns formatters bound to the user's units setting. */
export function useUnits(): Units {
  const unitSystem = usePreference('unitSystem');
  return useMemo(
    () => ({
      unitSystem,
      formatDistance: (distanceM) => formatDistance(distanceM, unitSystem),
      formatHeight: (heightM) => formatHeight(heightM, unitSystem),
      formatShortDistance: (distanceM) => formatShortDistance(distanceM, unitSystem),
    }),
    [unitSystem],
  );
}
