import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/features/places';
import { Button, Text } from '@/shared/components';
import { formatPrice } from '@/shared/format';
import { useOpenUrl } from '@/shared/hooks/useOpenUrl';

import type { Campground, Campsite } from '../../types';
import { DirectionsButton } from '../DirectionsButton';

interface BookingBarProps {
  place: Place;
  campground: Campground;
  /** Set on the page of one site. */
  site?: Campsite;
}

function describePrice(campground: Campground, site?: Campsite): [title: string, caption: string] {
  if (site?.priceUsd) return [formatPrice(site.priceUsd), 'a night'];
  if (campground.priceUsd === null) return ['Fee not listed', 'Ask the agency'];
  if (campground.priceUsd === 0) return ['Free', 'No nightly fee'];
  return [`From ${formatPrice(campground.priceUsd)}`, site ? 'at this campground' : 'a night'];
}

/** The price and the main action: Book, or Directions where there is nothing to book. */
export function BookingBar({ place, campground, site }: BookingBarProps): ReactNode {
  const openUrl = useOpenUrl();
  const [title, caption] = describePrice(campground, site);
  const bookingUrl = site?.bookingUrl || campground.bookingUrl;
  return (
    <>
      <View accessible style={styles.part}>
        <Text variant="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      </View>
      {bookingUrl ? (
        <Button
          label="Book"
          icon="open-in-new"
          onPress={() => openUrl(bookingUrl)}
          style={styles.part}
        />
      ) : (
        <DirectionsButton place={place} emphasis="filled" style={styles.part} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  part: { flexGrow: 1 },
});
