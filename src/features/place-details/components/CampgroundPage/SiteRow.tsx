import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Place } from '@/features/places';
import { type SiteAvailability, SiteStatusBadge } from '@/features/watches';
import { Icon, ListRow, Text } from '@/shared/components';
import { createThemedStyles, radius } from '@/shared/design';
import { joinDetails } from '@/shared/format';
import { useUnits } from '@/shared/units';

import {
  formatSiteFacts,
  formatSiteName,
  formatSitePrice,
  formatSiteType,
} from '../../services/campsites.service';
import type { Campsite } from '../../types';

export const SITE_ROW_INSET = 72;
const MAX_TILE_CODE_LENGTH = 4;

interface SiteRowProps {
  place: Place;
  site: Campsite;
  availability: SiteAvailability | undefined;
}

/** One site in a list, which opens its page. */
export function SiteRow({ place, site, availability }: SiteRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const facts = joinDetails(
    formatSiteFacts(site, useUnits().unitSystem),
    formatSitePrice(site, availability),
  );
  const type = formatSiteType(site);
  const fitsTile = site.siteCode.length <= MAX_TILE_CODE_LENGTH;
  return (
    <ListRow
      title={fitsTile && type ? type : formatSiteName(site)}
      subtitle={fitsTile ? facts : joinDetails(type, facts)}
      leading={
        <View style={styles.tile}>
          {fitsTile ? (
            <Text variant="label" color="campground" maxFontSizeMultiplier={1.2}>
              {site.siteCode}
            </Text>
          ) : (
            <Icon name="tent" color="campground" />
          )}
        </View>
      }
      trailing={<SiteStatusBadge availability={availability} />}
      onPress={() => navigation.navigate('Campsite', { placeId: place.id, siteId: site.id })}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 48,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.campgroundTint,
  },
}));
