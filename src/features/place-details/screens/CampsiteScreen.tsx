import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import {
  findFactSource,
  formatArea,
  type Place,
  PlacePicture,
  SourceCaption,
} from '@/features/places';
import {
  AvailabilityStrip,
  formatLivePrice,
  SiteStatusBadge,
  useSiteAvailability,
} from '@/features/watches';
import { Card, EmptyState, ListRow, Screen, Section, StatRow } from '@/shared/components';
import { radius, spacing } from '@/shared/design';
import { useUnits } from '@/shared/units';

import { AgencyPhotos } from '../components/AgencyPhotos';
import { BookingBar } from '../components/CampgroundPage/BookingBar';
import { CampsiteFacts } from '../components/CampgroundPage/CampsiteFacts';
import { PlaceLoader } from '../components/PlaceLoader';
import {
  formatSiteName,
  formatSitePrice,
  formatVehicleLength,
} from '../services/campsites.service';

/** One campsite with every field, its price and credited photos. */
export function CampsiteScreen({
  route,
}: StaticScreenProps<{ placeId: string; siteId: string }>): ReactNode {
  const { placeId, siteId } = route.params;
  return (
    <PlaceLoader placeId={placeId}>
      {(place) => <CampsitePage place={place} siteId={siteId} />}
    </PlaceLoader>
  );
}

function formatLoop(loop: string): string {
  return loop === '' || /loop|area/i.test(loop) ? loop : `Loop: ${loop}`;
}

function CampsitePage({ place, siteId }: { place: Place; siteId: string }): ReactNode {
  const { unitSystem } = useUnits();
  const availability = useSiteAvailability(place).get(siteId);
  const { campground } = place;
  const site = campground?.sites.find(({ id }) => id === siteId);
  if (!campground || !site) {
    return (
      <Screen title={place.name}>
        <EmptyState
          subject="tent"
          title="This site isn’t listed"
          message="Go back to choose another site."
        />
      </Screen>
    );
  }

  const { priceUsd, maxVehicleFt, maxPeople } = site;
  const priceSource =
    priceUsd === null || formatLivePrice(availability)
      ? undefined
      : findFactSource(place, 'sitePriceUsd');
  return (
    <Screen
      title={formatSiteName(site)}
      headerActions={
        <View style={styles.status}>
          <SiteStatusBadge availability={availability} />
        </View>
      }
      footer={<BookingBar place={place} campground={campground} site={site} />}
    >
      <Card hasPadding={false}>
        <ListRow
          title={place.name}
          subtitle={formatLoop(site.loop) || formatArea(place)}
          leading={<PlacePicture place={place} layout="square" style={styles.thumbnail} />}
        />
        <Divider />
        <View style={styles.stats}>
          <StatRow
            stats={[
              { label: 'Nightly fee', value: formatSitePrice(site, availability) },
              {
                label: 'Longest vehicle',
                value: maxVehicleFt === null ? null : formatVehicleLength(maxVehicleFt, unitSystem),
              },
              { label: 'Max people', value: maxPeople === null ? null : String(maxPeople) },
            ]}
          />
        </View>
        <AvailabilityStrip place={place} siteFilter={{}} />
      </Card>
      <AgencyPhotos title="Photos of this site" photos={site.photos} />
      <Section title="Site details">
        <CampsiteFacts site={site} />
        <SourceCaption source={findFactSource(place, 'sites')} />
        <SourceCaption source={priceSource && { ...priceSource, method: 'Fee' }} />
      </Section>
      {site.photos.length === 0 && (
        <AgencyPhotos title="Around the campground" photos={campground.photos} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { marginRight: spacing.md },
  thumbnail: { width: 64, height: 64, borderRadius: radius.md },
  stats: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
