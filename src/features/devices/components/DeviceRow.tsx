import type { ReactNode } from 'react';

import { ListRow } from '@/shared/components';
import { formatCount, joinDetails } from '@/shared/format';
import type { GpsDevice } from '@/shared/services';

import { DEVICE_KIND_PROFILES } from '../devices.config';

/** A device with its kind and point limit. */
export function DeviceRow({
  device,
  trailing,
}: {
  device: GpsDevice;
  trailing: ReactNode;
}): ReactNode {
  const { label, icon } = DEVICE_KIND_PROFILES[device.kind];
  return (
    <ListRow
      title={device.name}
      subtitle={joinDetails(
        label !== device.name && label,
        `Up to ${formatCount(device.maxPointCount, 'point')}`,
      )}
      icon={icon}
      tone="secondary"
      trailing={trailing}
    />
  );
}
