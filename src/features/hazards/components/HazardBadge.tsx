import type { ReactNode } from 'react';

import { Badge } from '@/shared/components';
import { useCurrentTime } from '@/shared/hooks';

import { HAZARD_DISPLAY } from '../hazards.config';
import { usePlaceHazards } from '../hooks/usePlaceHazards';
import { listActiveFindings } from '../services/hazardText.service';
import type { HazardKind } from '../types';

/** The badge on the card of a place that a hazard covers. */
export function HazardBadge({ kind }: { kind: HazardKind | undefined }): ReactNode {
  return kind && <Badge {...HAZARD_DISPLAY[kind]} />;
}

/** The badge of a single card, which loads the place's report itself. */
export function PlaceHazardBadge({ placeId }: { placeId: string }): ReactNode {
  const findings = listActiveFindings(usePlaceHazards(placeId).data, useCurrentTime());
  return <HazardBadge kind={findings.find(({ distanceM }) => distanceM === 0)?.hazard.kind} />;
}
