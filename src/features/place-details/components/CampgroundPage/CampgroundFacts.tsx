import type { ReactNode } from 'react';

import {
  type CampgroundType,
  FACT_ROW_INSET,
  FactRow,
  findFactSource,
  formatLowestPrice,
  type Place,
} from '@/features/places';
import { type IconName, ListGroup, Section, TextLink } from '@/shared/components';
import { formatCount } from '@/shared/format';
import { useUnits } from '@/shared/units';

import { formatVehicleLength } from '../../services/campsites.service';
import type { Campground } from '../../types';
import { ExpandableText } from '../ExpandableText';
import { PhoneFactRow } from '../PhoneFactRow';

const BOOKING_TEXTS: Record<CampgroundType, string> = {
  reservable: 'Takes reservations.',
  first_come: 'First come, first served.',
  dispersed: 'Dispersed camping. Check road conditions and local rules before you go.',
};

interface CampgroundFactsProps {
  place: Place;
  campground: Campground;
}

function formatNightlyFee(priceUsd: number | null): string {
  if (priceUsd === null) return '';
  return priceUsd === 0 ? 'Free' : `${formatLowestPrice(priceUsd)} a night`;
}

/** Booking, fees, season and the quick facts, each with its source. */
export function CampgroundFacts({ place, campground }: CampgroundFactsProps): ReactNode {
  const { unitSystem } = useUnits();
  const { type, priceUsd, feeText, seasonText, siteCount, maxVehicleFt } = campground;
  const { checkInTime, checkOutTime } = campground;

  const renderFact = (
    icon: IconName,
    title: string,
    field: keyof Campground,
    text: string,
  ): ReactNode => (
    <FactRow
      icon={icon}
      title={title}
      tone="campground"
      value={text && <ExpandableText text={text} />}
      source={findFactSource(place, field)}
    />
  );

  return (
    <Section
      title="Before you go"
      accessory={
        place.agencyUrl !== '' && <TextLink label="Agency website" url={place.agencyUrl} />
      }
    >
      <ListGroup dividerInset={FACT_ROW_INSET}>
        {renderFact('calendar-check-outline', 'Booking', 'type', type ? BOOKING_TEXTS[type] : '')}
        {renderFact('cash', 'Nightly fee', 'priceUsd', formatNightlyFee(priceUsd))}
        {feeText !== '' &&
          priceUsd !== 0 &&
          renderFact('receipt-text-outline', 'Fee details', 'feeText', feeText)}
        {renderFact('calendar-month-outline', 'Season', 'seasonText', seasonText)}
        {checkInTime !== '' &&
          renderFact(
            'clock-outline',
            'Check-in',
            'checkInTime',
            checkOutTime ? `${checkInTime}\nCheck out by ${checkOutTime}` : checkInTime,
          )}
        {siteCount !== null &&
          renderFact('tent', 'Size', 'siteCount', formatCount(siteCount, 'site'))}
        {maxVehicleFt !== null &&
          renderFact(
            'rv-truck',
            'Longest RV',
            'maxVehicleFt',
            formatVehicleLength(maxVehicleFt, unitSystem),
          )}
        <PhoneFactRow place={place} />
      </ListGroup>
    </Section>
  );
}
