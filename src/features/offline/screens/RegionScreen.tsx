import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapCanvas } from '@/features/map';
import { KIND_DISPLAY } from '@/features/places';
import { ListRow, Screen, Text } from '@/shared/components';
import { colorsByScheme, createThemedStyles, spacing } from '@/shared/design';
import type { Bounds } from '@/shared/geo/coordinates';
import type { MapOverlay } from '@/shared/services';

import { useRegionContents } from '../hooks/useRegionContents';
import { useRegions } from '../hooks/useRegions';
import type { OfflineRegion } from '../types';

function buildOutlineOverlay([west, south, east, north]: Bounds): MapOverlay {
  const id = 'region-outline';
  const coordinates = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {
    id,
    slot: 'markers',
    source: { type: 'geojson', data: { type: 'LineString', coordinates } },
    layers: [
      {
        id,
        type: 'line',
        source: id,
        paint: { 'line-color': colorsByScheme.light.secondary, 'line-width': 3 },
      },
    ],
  };
}

/** The outline and the stored places of one region. */
export function RegionScreen({ route }: StaticScreenProps<{ regionId: string }>): ReactNode {
  const region = useRegions().find(({ id }) => id === route.params.regionId);
  return (
    <Screen title={region?.name ?? 'Deleted download'} isScrollable={false}>
      {region && <RegionContents region={region} />}
    </Screen>
  );
}

function RegionContents({ region }: { region: OfflineRegion }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { places, description } = useRegionContents(region);
  const overlays = useMemo(() => [buildOutlineOverlay(region.bounds)], [region.bounds]);
  return (
    <>
      <MapCanvas initialView={{ bounds: region.bounds }} overlays={overlays} />
      <View style={styles.list}>
        <FlashList
          data={places}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={
            <Text variant="detail" color="textSecondary" style={styles.description}>
              {description}
            </Text>
          }
          renderItem={({ item: { id, name, kind } }) => (
            <ListRow
              icon={KIND_DISPLAY[kind].icon}
              tone={kind}
              title={name}
              onPress={() => navigation.navigate('Place', { placeId: id })}
            />
          )}
          contentContainerStyle={{ paddingBottom: useSafeAreaInsets().bottom }}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1, paddingHorizontal: spacing.xs, backgroundColor: colors.surface },
  description: { paddingHorizontal: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xs },
}));
