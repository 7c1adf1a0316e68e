import { useQuery } from '@tanstack/react-query';

import { KIND_DISPLAY, PLACE_KINDS } from '@/features/places';
import { formatCount } from '@/shared/format';
import { useServices } from '@/shared/services';

import { MAX_ZOOM_BY_DETAIL } from '../services/downloadRules.service';
import { listRegionPlaces, type RegionPlace } from '../services/region.repository';
import type { OfflineRegion } from '../types';

/** Returns a region's stored places, and a line such as "Topo map, 14 trails, 1 park". */
export function useRegionContents(region: OfflineRegion): {
  places: RegionPlace[];
  description: string;
} {
  const { database } = useServices();
  const { data: places = [] } = useQuery({
    queryKey: ['regionPlaces', region.id, region.completedAtMs],
    queryFn: () => listRegionPlaces(database, region.id),
  });
  const placeCounts = PLACE_KINDS.flatMap((kind) => {
    const count = places.filter((place) => place.kind === kind).length;
    return count > 0 ? formatCount(count, KIND_DISPLAY[kind].noun) : [];
  });
  const mapText = region.maxZoom === MAX_ZOOM_BY_DETAIL.standard ? 'Topo map' : 'Overview map';
  return {
    places,
    description: [mapText, ...(region.includesTerrain ? ['3D terrain'] : []), ...placeCounts].join(
      ', ',
    ),
  };
}
