import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { findFactSource, type Place, SourceCaption } from '@/features/places';
import { useSiteAvailability } from '@/features/watches';
import { Button, ListGroup, Section, Text } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatCount } from '@/shared/format';

import { NoMatchingSites } from './NoMatchingSites';
import { SiteFilterChips } from './SiteFilterChips';
import { SITE_ROW_INSET, SiteRow } from './SiteRow';
import { useSelectedSites } from '../../hooks/useSelectedSites';

const PREVIEW_SITE_COUNT = 5;

/** The site filters and the first matching sites. */
export function SitesSection({ place }: { place: Place }): ReactNode {
  const navigation = useNavigation();
  const sites = useSelectedSites(place);
  const availabilityBySite = useSiteAvailability(place);
  return (
    <Section
      title="Sites"
      accessory={
        sites.length !== place.campground?.sites.length && (
          <Text variant="detail" color="textSecondary" aria-live="polite">
            {formatCount(sites.length, 'match', 'matches')}
          </Text>
        )
      }
    >
      <SiteFilterChips placeId={place.id} style={styles.chips} />
      {sites.length === 0 ? (
        <NoMatchingSites placeId={place.id} />
      ) : (
        <ListGroup dividerInset={SITE_ROW_INSET}>
          {sites.slice(0, PREVIEW_SITE_COUNT).map((site) => (
            <SiteRow
              key={site.id}
              place={place}
              site={site}
              availability={availabilityBySite.get(site.id)}
            />
          ))}
        </ListGroup>
      )}
      {sites.length > PREVIEW_SITE_COUNT && (
        <Button
          label={`Show all ${formatCount(sites.length, 'site')}`}
          emphasis="outlined"
          isCompact
          onPress={() => navigation.navigate('Campsites', { placeId: place.id })}
        />
      )}
      <SourceCaption source={findFactSource(place, 'sites')} />
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -spacing.lg, marginTop: -spacing.xs },
});
