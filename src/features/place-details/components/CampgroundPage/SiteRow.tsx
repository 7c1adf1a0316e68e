import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Place } from '@/features/places';
import { type SiteAvailability, SiteStatusBadge } from '@/features/watches';
import { Icon, Text, Touchable } from '@/shared/components';
import { createThemedStyles, radius, spacing } from '@/shared/design';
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
  const { unitSystem } = useUnits();
  const type = formatSiteType(site);
  const fitsTile = site.siteCode.length <= MAX_TILE_CODE_LENGTH;
  const details = joinDetails(
    !fitsTile && type,
    formatSiteFacts(site, unitSystem),
    formatSitePrice(site, availability),
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('Campsite', { placeId: place.id, siteId: site.id })}
      style={styles.row}
    >
      <View style={styles.tile}>
        {fitsTile ? (
          <Text variant="label" color="campground" maxFontSizeMultiplier={1.2}>
            {site.siteCode}
          </Text>
        ) : (
          <Icon name="tent" color="campground" />
        )}
      </View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong">{fitsTile && type ? type : formatSiteName(site)}</Text>
          <SiteStatusBadge availability={availability} />
        </View>
        {details !== '' && (
          <Text variant="detail" color="textSecondary">
            {details}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flex: 1, marginLeft: spacing.md, marginRight: spacing.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  tile: {
    width: 48,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.campgroundTint,
  },
}));
