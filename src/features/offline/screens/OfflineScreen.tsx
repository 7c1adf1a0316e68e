import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, ListGroup, Notice, Screen, Section } from '@/shared/components';
import { usePreference } from '@/shared/preferences/preferencesStore';

import { RegionRow } from '../components/RegionRow';
import { RegionSheet } from '../components/RegionSheet';
import { StorageCard } from '../components/StorageCard';
import { sumRegionBytes, useRegions } from '../hooks/useRegions';

const ROW_TEXT_INSET = 88;

/** The downloaded regions and those on their way. */
export function OfflineScreen(): ReactNode {
  const navigation = useNavigation();
  const regions = useRegions();
  const isConnectionLimited = usePreference('isConnectionLimited');
  const [openRegionId, setOpenRegionId] = useState<string | null>(null);
  const openRegion = regions.find(({ id }) => id === openRegionId);
  const groups = {
    'In progress': regions.filter(({ status }) => status !== 'ready'),
    'On this phone': regions.filter(({ status }) => status === 'ready'),
  };

  return (
    <Screen
      title="Offline"
      footer={
        <Button
          label="Add region"
          icon="plus"
          onPress={() => navigation.navigate('AddRegion')}
          style={styles.addButton}
        />
      }
    >
      {isConnectionLimited && (
        <Notice
          icon="satellite-variant"
          title="Limited connection is on"
          message="Downloads wait until you turn it off under More."
        />
      )}
      {regions.length === 0 ? (
        <EmptyState
          title="Nothing downloaded yet"
          message="Tap Download on a trail or campground, or add a whole region, to use it with no signal."
          icon="tray-arrow-down"
        />
      ) : (
        <StorageCard downloadedBytes={sumRegionBytes(regions)} />
      )}
      {Object.entries(groups).map(
        ([title, groupRegions]) =>
          groupRegions.length > 0 && (
            <Section key={title} title={title}>
              <ListGroup dividerInset={ROW_TEXT_INSET}>
                {groupRegions.map((region) => (
                  <RegionRow
                    key={region.id}
                    region={region}
                    onOpen={() => setOpenRegionId(region.id)}
                  />
                ))}
              </ListGroup>
            </Section>
          ),
      )}
      {openRegion && <RegionSheet region={openRegion} onClose={() => setOpenRegionId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButton: { flex: 1 },
});
