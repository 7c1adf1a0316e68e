import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { readPlaceDocument } from '@/features/places';
import { Badge } from '@/shared/components';
import { useServices } from '@/shared/services';

import { useRegions } from '../hooks/useRegions';
import {
  computeTripBounds,
  findTripRegion,
  isRegionUsable,
} from '../services/downloadRules.service';
import { isPlaceInRegion } from '../services/region.repository';

/** Marks a card whose place is in a download, which can hold its page without its whole map. */
export function DownloadBadge({ placeId }: { placeId: string }): ReactNode {
  const { database } = useServices();
  const regions = useRegions().filter(isRegionUsable);
  const { data: tripBounds } = useQuery({
    queryKey: ['downloadedTripBounds', placeId, regions.map(({ completedAtMs }) => completedAtMs)],
    queryFn: async () => {
      if (!(await isPlaceInRegion(database, placeId))) return null;
      const place = await readPlaceDocument(database, placeId, 'page');
      return place && computeTripBounds(place);
    },
    enabled: regions.length > 0,
  });

  if (!tripBounds) return null;
  return findTripRegion(regions, placeId, tripBounds) ? (
    <Badge label="Downloaded" icon="check-circle" tone="primary" />
  ) : (
    <Badge label="Page saved, map incomplete" icon="file-check-outline" tone="secondary" />
  );
}
