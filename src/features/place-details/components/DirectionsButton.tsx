import type { ReactNode } from 'react';

import type { Place } from '@/features/places';
import { Button, type ButtonProps } from '@/shared/components';
import { useOpenUrl } from '@/shared/hooks';

import { buildDirectionsUrl } from '../services/contactLinks.service';

interface DirectionsButtonProps extends Pick<ButtonProps, 'emphasis' | 'isCompact' | 'style'> {
  place: Pick<Place, 'lat' | 'lon'>;
}

/** Opens the phone's maps app at the place's arrival point. */
export function DirectionsButton({ place, ...buttonProps }: DirectionsButtonProps): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <Button
      label="Directions"
      icon="directions"
      emphasis="tonal"
      onPress={() => openUrl(buildDirectionsUrl(place))}
      {...buttonProps}
    />
  );
}
