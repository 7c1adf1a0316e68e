import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { FeatureCollection } from 'geojson';

import { createPointFeature, useHomeCamera, useIsBackupMap } from '@/features/map';
import { searchPlaceIndex } from '@/shared/placeIndex';
import { useServices } from '@/shared/services';

const PIN_COUNT = 200;
const NO_PINS: FeatureCollection = { type: 'FeatureCollection', features: [] };

/** The backup map has no place tiles, so its pins come from the phone's index. Otherwise null. */
export function useIndexedPins(): FeatureCollection | null {
  const { placeIndex } = useServices();
  const camera = useHomeCamera();
  const isBackupMap = useIsBackupMap(camera);
  const { data } = useQuery({
    queryKey: ['indexedPins', isBackupMap && camera?.center],
    enabled: isBackupMap,
    placeholderData: keepPreviousData,
    queryFn: async (): Promise<FeatureCollection> => {
      const { results } = await searchPlaceIndex(
        placeIndex,
        { lon: camera?.center[0], lat: camera?.center[1] },
        PIN_COUNT,
      );
      // As in a vector tile, an unknown fact is an absent property.
      const features = results.map((place) =>
        createPointFeature([place.lon, place.lat], {
          ...Object.fromEntries(Object.entries(place).filter(([, value]) => value !== null)),
          minZoom: 0,
        }),
      );
      return { type: 'FeatureCollection', features };
    },
  });
  return isBackupMap ? (data ?? NO_PINS) : null;
}
