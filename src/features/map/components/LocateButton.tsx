import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { IconButton, useToast } from '@/shared/components';
import type { LonLat } from '@/shared/geo/coordinates';
import { getUserLocationStore, useUserLocation } from '@/shared/location/userLocationStore';
import { useServices } from '@/shared/services';

import { useRequestLocation } from '../hooks/useRequestLocation';

/** Asks for location if needed, then reports the position once there is a fix. */
export function LocateButton({ onLocate }: { onLocate: (position: LonLat) => void }): ReactNode {
  const store = getUserLocationStore(useServices());
  const hasFix = useUserLocation(({ fix }) => fix !== null);
  const requestLocation = useRequestLocation();
  const showToast = useToast();
  const [isWaitingForFix, setIsWaitingForFix] = useState(false);

  const reportPosition = (): void => {
    const { fix } = store.getState();
    setIsWaitingForFix(fix === null);
    if (fix) onLocate([fix.lon, fix.lat]);
  };
  const handleLocationChange = useEffectEvent(reportPosition);
  useEffect(
    () => (isWaitingForFix ? store.subscribe(() => handleLocationChange()) : undefined),
    [isWaitingForFix, store],
  );

  const handlePress = async (): Promise<void> => {
    if (!hasFix && !(await requestLocation())) return;
    if (!store.getState().fix) showToast({ message: 'Finding your location…' });
    reportPosition();
  };

  return (
    <IconButton
      icon={hasFix ? 'crosshairs-gps' : 'crosshairs'}
      color={hasFix ? 'secondary' : 'text'}
      label="Show my location"
      appearance="floating"
      onPress={handlePress}
    />
  );
}
