import type { ReactNode } from 'react';

import { FACT_ROW_INSET, FactRow, findFactSource, type Place } from '@/features/places';
import { ListGroup, Section } from '@/shared/components';
import { formatCount, joinDetails } from '@/shared/format';
import { useUnits } from '@/shared/units';

import type { Park } from '../../types';
import { AboutSection } from '../AboutSection';
import { ExpandableText } from '../ExpandableText';
import { LocationSection } from '../LocationSection';
import { NearbyPlaces } from '../NearbyPlaces';
import { PhoneFactRow } from '../PhoneFactRow';
import { PlacePage } from '../PlacePage';
import { ParkActions } from './ParkActions';
import { ParkAlerts } from './ParkAlerts';

const HECTARES_PER_ACRE = 0.404686;

/** The page of a national or state park. */
export function ParkPage({ place, park }: { place: Place; park: Park }): ReactNode {
  const { unitSystem } = useUnits();
  const { designation, alerts, hoursText, feeText, areaAcres } = park;
  return (
    <PlacePage
      place={place}
      subtitle={joinDetails(place.agencyName || designation, place.stateCode)}
      summary={<ParkActions place={place} park={park} />}
    >
      <ParkAlerts alerts={alerts} source={findFactSource(place, 'alerts')} />
      <AboutSection place={place} />
      <NearbyPlaces title="Trails nearby" kind="trail" origin={place} />
      <NearbyPlaces title="Campgrounds nearby" kind="campground" origin={place} />
      <Section title="Plan your visit">
        <ListGroup dividerInset={FACT_ROW_INSET}>
          <FactRow
            icon="clock-outline"
            title="Hours"
            tone="park"
            value={hoursText && <ExpandableText text={hoursText} />}
            source={findFactSource(place, 'hoursText')}
          />
          <FactRow
            icon="cash"
            title="Entrance fees"
            tone="park"
            value={feeText}
            source={findFactSource(place, 'feeText')}
          />
          <PhoneFactRow place={place} />
          {areaAcres !== null && (
            <FactRow
              icon="texture-box"
              title="Size"
              tone="park"
              value={
                unitSystem === 'imperial'
                  ? formatCount(areaAcres, 'acre')
                  : formatCount(Math.ceil(areaAcres * HECTARES_PER_ACRE), 'hectare')
              }
              source={findFactSource(place, 'areaAcres')}
            />
          )}
        </ListGroup>
      </Section>
      <LocationSection place={place} />
    </PlacePage>
  );
}
