import type { ReactNode } from 'react';

import type { Place } from '@/features/places';
import { Notice } from '@/shared/components';
import { formatRecentDay } from '@/shared/format';

import { useRegionContents } from '../hooks/useRegionContents';
import { type TripSection, useTrip } from '../hooks/useTrip';
import { isRegionUsable } from '../services/downloadRules.service';
import type { OfflineRegion } from '../types';

/** Says what is on the phone, once a download covers the place. */
export function TripReadyNotice({
  place,
  section,
}: {
  place: Place;
  section?: TripSection;
}): ReactNode {
  const { region } = useTrip(place, section);
  return region && isRegionUsable(region) && <ReadyNotice region={region} />;
}

export function ReadyNotice({ region }: { region: OfflineRegion }): ReactNode {
  const { description } = useRegionContents(region);
  return (
    <Notice
      icon="check-circle"
      tone="primary"
      title="Ready for no signal"
      message={`${description}. Saved ${formatRecentDay(region.completedAtMs ?? region.createdAtMs)}.`}
    />
  );
}
