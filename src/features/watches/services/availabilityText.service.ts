import type { SiteFilter } from '@/features/places';
import type { IconName } from '@/shared/components';
import type { Tone } from '@/shared/design';
import { formatCount, formatPrice, joinDetails } from '@/shared/format';

import type { Availability, SiteAvailability } from '../types';

interface StatusDisplay {
  label: string;
  explanation: string;
  icon: IconName;
  tone: Tone;
}

const STATUS_DISPLAY: Record<Availability['status'], StatusDisplay> = {
  available: {
    label: 'Open',
    explanation: 'Free on every night of your stay.',
    icon: 'calendar-check-outline',
    tone: 'primary',
  },
  full: {
    label: 'Full',
    explanation: 'No reservable site is free on all of these nights.',
    icon: 'calendar-remove-outline',
    tone: 'campground',
  },
  closed: {
    label: 'Closed',
    explanation: 'Sites are closed on at least one of these nights.',
    icon: 'calendar-lock-outline',
    tone: 'secondary',
  },
  not_released: {
    label: 'Not yet bookable',
    explanation: 'Some of these nights haven’t been released.',
    icon: 'calendar-clock-outline',
    tone: 'secondary',
  },
  not_bookable: {
    label: 'Not bookable',
    explanation: 'These nights aren’t offered online. Ask the agency.',
    icon: 'calendar-blank-outline',
    tone: 'secondary',
  },
  no_matching_sites: {
    label: 'No site fits',
    explanation: 'No bookable site is listed as meeting your filters.',
    icon: 'filter-off-outline',
    tone: 'secondary',
  },
  check_failed: {
    label: 'Couldn’t check',
    explanation: 'Tap to try again, or look on the booking page.',
    icon: 'calendar-question-outline',
    tone: 'secondary',
  },
  not_connected: {
    label: 'Live availability isn’t connected',
    explanation: 'Look on the booking page.',
    icon: 'calendar-blank-outline',
    tone: 'secondary',
  },
};

/** Without `availability`, the request has failed. */
export function describeAvailability(
  availability: Availability | undefined,
  siteFilter: SiteFilter,
): StatusDisplay {
  const display = STATUS_DISPLAY[availability?.status ?? 'check_failed'];
  const isFiltered = formatSiteFilter(siteFilter) !== '';
  if (availability?.status === 'available')
    return {
      ...display,
      label: `${formatCount(availability.availableSiteCount, isFiltered ? 'matching site' : 'site')} open`,
    };
  return availability?.status === 'full' && isFiltered
    ? { ...display, label: 'Matching sites full' }
    : display;
}

/** "RV · 30+ ft · Electric hookup"; empty without requirements. */
export function formatSiteFilter(filter: SiteFilter): string {
  const hookupLabels = {
    electric: 'Electric hookup',
    water: 'Water hookup',
    sewer: 'Sewer hookup',
  };
  return joinDetails(
    filter.kind && { tent: 'Tent', rv: 'RV' }[filter.kind],
    filter.minVehicleFt !== undefined && `${filter.minVehicleFt}+ ft`,
    ...(filter.hookups ?? []).map((hookup) => hookupLabels[hookup]),
    filter.shade && 'Shade',
    filter.petsAllowed && 'Pets',
    filter.waterAvailable && 'Water',
  );
}

/** "$38", "$38–$58"; null where the provider has no price. */
export function formatLivePrice(availability: SiteAvailability | undefined): string | null {
  return [...new Set(availability?.priceRangeUsd)].map(formatPrice).join('–') || null;
}
