import type { ReactNode } from 'react';

import { Touchable, useConfirm, useToast } from '@/shared/components';
import { spacing } from '@/shared/design';
import { useServices } from '@/shared/services';

import { MapNote } from './MapNote';
import { getMapHealthStore } from '../store/mapHealthStore';

/** Says that the backup map is showing, and on a tap explains it and offers a retry. */
export function BackupMapChip(): ReactNode {
  const store = getMapHealthStore(useServices());
  const confirm = useConfirm();
  const showToast = useToast();

  const handlePress = async (): Promise<void> => {
    const shouldRetry = await confirm({
      title: 'The topo map isn’t loading',
      message:
        'The backup map shows only towns, borders and large waters. Tarnway tries the topo map again every 5 minutes, and your downloads still work.',
      confirmLabel: 'Try now',
      cancelLabel: 'Close',
    });
    if (!shouldRetry) return;
    await store.getState().retryPrimary();
    if (store.getState().isPrimaryFailing)
      showToast({ message: 'The topo map is still unavailable.' });
  };

  return (
    <Touchable hitSlop={spacing.sm} onPress={handlePress}>
      <MapNote icon="map-clock-outline" label="Backup map" color="secondary" />
    </Touchable>
  );
}
