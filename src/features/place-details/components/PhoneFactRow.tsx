import type { ReactNode } from 'react';

import { FactRow, findFactSource, type Place } from '@/features/places';
import { TextLink } from '@/shared/components';

import { buildPhoneUrl } from '../services/contactLinks.service';

/** The agency's phone number, with a link that dials it. */
export function PhoneFactRow({ place }: { place: Place }): ReactNode {
  const { agencyPhone } = place;
  return (
    <FactRow
      icon="phone-outline"
      title="Phone"
      tone={place.kind}
      value={agencyPhone}
      source={findFactSource(place, 'agencyPhone')}
      accessory={
        agencyPhone !== '' && (
          <TextLink label="Call" icon="phone" url={buildPhoneUrl(agencyPhone)} />
        )
      }
    />
  );
}
