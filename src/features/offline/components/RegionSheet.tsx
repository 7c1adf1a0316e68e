import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, Sheet } from '@/shared/components';
import { spacing } from '@/shared/design';

import { useRegionAction } from '../hooks/useRegionAction';
import type { OfflineRegion } from '../types';
import { RegionStatusLine } from './RegionStatusLine';
import { ReadyNotice } from './TripReadyNotice';

/** The main action on a region, by its status. */
export const PRIMARY_ACTIONS = {
  queued: { action: 'pauseRegion', label: 'Pause', icon: 'pause' },
  waiting_network: { action: 'pauseRegion', label: 'Pause', icon: 'pause' },
  downloading: { action: 'pauseRegion', label: 'Pause', icon: 'pause' },
  paused: { action: 'resumeRegion', label: 'Resume', icon: 'play' },
  failed: { action: 'resumeRegion', label: 'Retry', icon: 'refresh' },
  ready: { action: 'updateRegion', label: 'Update', icon: 'update' },
} as const;

/** A region's status and everything that can be done with it. */
export function RegionSheet({
  region,
  onClose,
}: {
  region: OfflineRegion;
  onClose: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const applyAction = useRegionAction(region);
  const { action, label, icon } = PRIMARY_ACTIONS[region.status];
  const isReady = region.status === 'ready';

  const handleOpenContents = (): void => {
    onClose();
    navigation.navigate('Region', { regionId: region.id });
  };

  return (
    <Sheet title={region.name} onClose={onClose}>
      {isReady ? <ReadyNotice region={region} /> : <RegionStatusLine region={region} />}
      <View style={styles.rows}>
        <ListRow icon="map-outline" title="See map and places" onPress={handleOpenContents} />
        <ListRow
          icon={icon}
          tone="secondary"
          title={label}
          subtitle={isReady ? 'Gets the latest places, conditions and hazards' : undefined}
          actionIcon={null}
          onPress={() => applyAction(action)}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title="Delete download"
          actionIcon={null}
          onPress={() => applyAction('deleteRegion')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.md, marginTop: -spacing.sm },
});
