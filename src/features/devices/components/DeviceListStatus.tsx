import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, EmptyState, ErrorState, Skeleton } from '@/shared/components';

import { useDevices } from '../hooks/useDevices';

/** The loading, error and empty states of the device list; nothing once there are devices. */
export function DeviceListStatus(): ReactNode {
  const navigation = useNavigation();
  const { data: devices, error, refetch } = useDevices();
  if (!devices)
    return error ? (
      <ErrorState title="Couldn’t load your devices" error={error} onRetry={refetch} />
    ) : (
      <Skeleton height={120} />
    );
  if (devices.length > 0) return null;
  return (
    <EmptyState
      icon="watch"
      title="No devices yet"
      message="Add your watch, bike computer, satellite messenger or handheld, and Tarnway builds courses that fit it."
    >
      <Button label="Add a device" icon="plus" onPress={() => navigation.navigate('AddDevice')} />
    </EmptyState>
  );
}
