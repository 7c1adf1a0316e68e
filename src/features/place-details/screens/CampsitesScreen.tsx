import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { findFactSource, type Place, SourceCaption } from '@/features/places';
import { AvailabilityStrip, useSiteAvailability } from '@/features/watches';
import { Screen, Text } from '@/shared/components';
import { createThemedStyles, spacing } from '@/shared/design';
import { formatCount } from '@/shared/format';

import { NoMatchingSites } from '../components/CampgroundPage/NoMatchingSites';
import { SiteFilterChips } from '../components/CampgroundPage/SiteFilterChips';
import { SITE_ROW_INSET, SiteRow } from '../components/CampgroundPage/SiteRow';
import { PlaceLoader } from '../components/PlaceLoader';
import { useSelectedSites } from '../hooks/useSelectedSites';
import { useSiteFilter } from '../store/siteFilterStore';

/** Every site of a campground, with the filters. */
export function CampsitesScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactNode {
  return (
    <PlaceLoader placeId={route.params.placeId}>
      {(place) => <CampsiteList place={place} />}
    </PlaceLoader>
  );
}

function CampsiteList({ place }: { place: Place }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sites = useSelectedSites(place);
  const [siteFilter] = useSiteFilter(place.id);
  const availabilityBySite = useSiteAvailability(place);
  return (
    <Screen title={place.name} isScrollable={false}>
      <SiteFilterChips placeId={place.id} style={styles.chips} />
      <FlashList
        data={sites}
        extraData={availabilityBySite}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        ListHeaderComponent={
          <>
            <AvailabilityStrip place={place} siteFilter={siteFilter} />
            <View style={styles.header}>
              <Text variant="bodyStrong" aria-live="polite">
                {sites.length} of {formatCount(place.campground?.sites.length ?? 0, 'site')}
              </Text>
              <SourceCaption source={findFactSource(place, 'sites')} />
            </View>
          </>
        }
        ListEmptyComponent={
          <View style={styles.header}>
            <NoMatchingSites placeId={place.id} />
          </View>
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            <SiteRow place={place} site={item} availability={availabilityBySite.get(item.id)} />
            <Divider style={styles.divider} />
          </View>
        )}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: { marginBottom: spacing.xs },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { paddingHorizontal: spacing.xs, backgroundColor: colors.surface },
  divider: { marginLeft: SITE_ROW_INSET },
}));
