import type { ComponentProps, ReactNode } from 'react';

import { Badge } from '@/shared/components';

import type { SiteAvailability } from '../types';

const BADGES: Record<SiteAvailability['status'], ComponentProps<typeof Badge>> = {
  available: { label: 'Open', tone: 'primary' },
  partly_booked: { label: 'Some nights', tone: 'secondary' },
  booked: { label: 'Booked' },
  closed: { label: 'Closed' },
  not_released: { label: 'Not released' },
  not_bookable: { label: 'Not bookable' },
};

/** A site's status for the chosen nights. Absent while it is unknown. */
export function SiteStatusBadge({
  availability,
}: {
  availability: SiteAvailability | undefined;
}): ReactNode {
  return availability && <Badge {...BADGES[availability.status]} />;
}
