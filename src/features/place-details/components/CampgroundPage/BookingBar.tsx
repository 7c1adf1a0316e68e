import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLowestPrice, type Place } from '@/features/places';
import { NotifyButton, useIsCampgroundFull, useSiteAvailability } from '@/features/watches';
import { Button, Text } from '@/shared/components';
import { useOpenUrl } from '@/shared/hooks';

import { formatSitePrice } from '../../services/campsites.service';
import { useSiteFilter } from '../../store/siteFilterStore';
import type { Campground, Campsite } from '../../types';
import { DirectionsButton } from '../DirectionsButton';

interface BookingBarProps {
  place: Place;
  campground: Campground;
  /** Set on the page of one site. */
  site?: Campsite;
}

function describeLowestPrice(priceUsd: number | null, isSitePage: boolean): [string, string] {
  if (priceUsd === null) return ['Fee not listed', 'Ask the agency'];
  if (priceUsd === 0) return ['Free', 'No nightly fee'];
  return [formatLowestPrice(priceUsd), isSitePage ? 'at this campground' : 'a night'];
}

/** The price and the main action: Book, Notify me when full, or else Directions. */
export function BookingBar({ place, campground, site }: BookingBarProps): ReactNode {
  const openUrl = useOpenUrl();
  const [siteFilter] = useSiteFilter(place.id);
  const isFull = useIsCampgroundFull(place, siteFilter);
  const availabilityBySite = useSiteAvailability(place);
  const sitePrice = site && formatSitePrice(site, availabilityBySite.get(site.id));
  const [title, caption] = sitePrice
    ? [sitePrice, 'a night']
    : describeLowestPrice(campground.priceUsd, site !== undefined);
  const bookingUrl = site?.bookingUrl || campground.bookingUrl;

  const renderAction = (): ReactNode => {
    if (isFull) return <NotifyButton place={place} siteFilter={siteFilter} style={styles.action} />;
    if (!bookingUrl)
      return <DirectionsButton place={place} emphasis="filled" style={styles.action} />;
    return (
      <Button
        label="Book"
        icon="open-in-new"
        onPress={() => openUrl(bookingUrl)}
        style={styles.action}
      />
    );
  };

  return (
    <>
      <View accessible style={styles.price}>
        <Text variant="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {isFull ? 'Get an email if a site opens' : caption}
        </Text>
      </View>
      {renderAction()}
    </>
  );
}

const styles = StyleSheet.create({
  price: { flexGrow: 3, flexBasis: 115 },
  action: { flexGrow: 1, minWidth: 145 },
});
