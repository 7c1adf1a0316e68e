import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useIsOnline } from '@/shared/network/connectionStore';
import { useServices } from '@/shared/services';

import { getPictureUrl, type PictureLayout } from '../services/place.service';
import { readPlaceDocument } from '../services/placeDocument.repository';

/** Returns the relief picture's URL, or its downloaded copy when offline or after a load error. */
export function useReliefSource(
  placeId: string,
  layout: PictureLayout,
): { source: string; hasFailed: boolean; onError: () => void } {
  const services = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const name = layout === 'square' ? 'squarePicture' : 'heroPicture';
  const { data: storedPicture } = useQuery({
    queryKey: ['storedPicture', placeId, name],
    queryFn: () => readPlaceDocument(services.database, placeId, name),
    enabled: !useIsOnline() || hasFailed,
    staleTime: 0,
  });
  return {
    source: storedPicture
      ? `data:image/webp;base64,${storedPicture}`
      : getPictureUrl(services, placeId, layout),
    hasFailed,
    onError: () => setHasFailed(true),
  };
}
