import { type RefObject, useEffect, useRef } from 'react';

import { type MapCanvasHandle, useMapConfig } from '@/features/map';
import { getUserLocationStore, useUserLocation } from '@/shared/location/userLocationStore';
import { useServices } from '@/shared/services';

export const USER_POSITION_ZOOM = 12;
const APPROXIMATE_LOCATION_ZOOM = 8;
// A restored camera below this zoom is still the default view of the whole country.
const MAX_COUNTRY_ZOOM = 4;

/** While `isEnabled`, centers the map once on the first fix, or until then on the IP location. */
export function useAutomaticCentering(
  mapRef: RefObject<MapCanvasHandle | null>,
  isEnabled: boolean,
): void {
  const services = useServices();
  const hasFix = useUserLocation(({ fix }) => fix !== null);
  const { approximateLocation } = useMapConfig();
  const hasCenteredOnFix = useRef(false);

  useEffect(() => {
    const map = mapRef.current;
    if (!isEnabled || !map || hasCenteredOnFix.current) return;
    const { fix } = getUserLocationStore(services).getState();
    if (fix) {
      hasCenteredOnFix.current = true;
      map.moveCamera({ center: [fix.lon, fix.lat], zoom: USER_POSITION_ZOOM }, 0);
    } else if (approximateLocation && map.getCamera().zoom < MAX_COUNTRY_ZOOM) {
      map.moveCamera(
        {
          center: [approximateLocation.lon, approximateLocation.lat],
          zoom: APPROXIMATE_LOCATION_ZOOM,
        },
        0,
      );
    }
  }, [mapRef, services, isEnabled, hasFix, approximateLocation]);
}
