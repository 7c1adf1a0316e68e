import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlacePicture } from '@/features/places';
import { IconButton, Landscape, Text, Touchable } from '@/shared/components';
import { radius, spacing } from '@/shared/design';
import { useServices } from '@/shared/services';

import { useRegionAction } from '../hooks/useRegionAction';
import { findCoverPlaceId } from '../services/region.repository';
import type { OfflineRegion } from '../types';
import { PRIMARY_ACTIONS } from './RegionSheet';
import { RegionStatusLine } from './RegionStatusLine';

/** A region with its thumbnail, status and main action. */
export function RegionRow({
  region,
  onOpen,
}: {
  region: OfflineRegion;
  onOpen: () => void;
}): ReactNode {
  const { database } = useServices();
  const applyAction = useRegionAction(region);
  const { data: coverPlaceId } = useQuery({
    queryKey: ['regionCover', region.id, region.completedAtMs],
    queryFn: () => findCoverPlaceId(database, region),
  });
  const { action, label, icon } = PRIMARY_ACTIONS[region.status];
  return (
    <View style={styles.row}>
      <Touchable onPress={onOpen} style={styles.content}>
        <View style={styles.picture}>
          {coverPlaceId ? (
            <PlacePicture
              place={{ id: coverPlaceId, kind: 'trail', photoUrl: '', photoCredit: '' }}
              layout="square"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Landscape subject="forest" />
          )}
        </View>
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {region.name}
          </Text>
          <RegionStatusLine region={region} />
        </View>
      </Touchable>
      {region.status === 'ready' ? (
        <IconButton icon="dots-vertical" label={`Options for ${region.name}`} onPress={onOpen} />
      ) : (
        <IconButton
          icon={icon}
          label={`${label} ${region.name}`}
          onPress={() => applyAction(action)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  picture: { width: 64, height: 64, borderRadius: radius.md, overflow: 'hidden' },
  text: { flex: 1, gap: 1 },
});
