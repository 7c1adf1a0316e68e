import { useEffect, useEffectEvent } from 'react';

import { useProfile } from '@/features/auth';
import { useUpdatePreferences } from '@/shared/preferences/useUpdatePreferences';

/** Applies the account's units to this phone whenever they change. */
export function useAccountUnits(): void {
  const unitSystem = useProfile()?.units;
  const updatePreferences = useEffectEvent(useUpdatePreferences());
  useEffect(() => {
    if (unitSystem) updatePreferences({ unitSystem });
  }, [unitSystem]);
}
