import { useState } from 'react';

import { useHomeCamera, useRequestLocation } from '@/features/map';
import { type LonLat, roundSearchCoordinate } from '@/shared/geo/coordinates';
import { measureDistanceM } from '@/shared/geo/measurement';
import { useUserLocation } from '@/shared/location/userLocationStore';

// A map moved further than this from the user is taken as planning for somewhere else.
const MAX_NEAR_USER_DISTANCE_M = 2000;

export interface SearchOrigin {
  /** Undefined only if the map has never been shown and there is no fix. */
  position: LonLat | undefined;
  isUser: boolean;
  toggleOrigin: () => Promise<void>;
}

/** Returns the point that results are sorted from: the user or the map center. */
export function useSearchOrigin(): SearchOrigin {
  const [chosenOrigin, setChosenOrigin] = useState<'user' | 'map'>();
  const requestLocation = useRequestLocation();
  const center = useHomeCamera()?.center;
  const lon = useUserLocation(({ fix }) => fix && roundSearchCoordinate(fix.lon));
  const lat = useUserLocation(({ fix }) => fix && roundSearchCoordinate(fix.lat));

  const userPosition: LonLat | undefined = lon === null || lat === null ? undefined : [lon, lat];
  const mapCenter: LonLat | undefined = center && [
    roundSearchCoordinate(center[0]),
    roundSearchCoordinate(center[1]),
  ];
  const isMapElsewhere =
    userPosition &&
    mapCenter &&
    measureDistanceM(userPosition, mapCenter) > MAX_NEAR_USER_DISTANCE_M;
  const isUser =
    userPosition !== undefined && (chosenOrigin ? chosenOrigin === 'user' : !isMapElsewhere);

  return {
    position: isUser ? userPosition : mapCenter,
    isUser,
    async toggleOrigin() {
      if (isUser) setChosenOrigin('map');
      else if (await requestLocation()) setChosenOrigin('user');
    },
  };
}
