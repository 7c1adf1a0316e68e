import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/shared/services';

import { getPictureUrl, type PictureLayout } from '../services/place.service';
import { readPlaceDocument } from '../services/placeDocument.repository';

/** Returns the downloaded relief picture, which a dead signal cannot delay, or else its URL. */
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
