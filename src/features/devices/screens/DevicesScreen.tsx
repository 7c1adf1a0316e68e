import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import {
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  Text,
  useConfirm,
  useToast,
} from '@/shared/components';
import { type GpsDevice, useServices } from '@/shared/services';

import { DeviceListStatus } from '../components/DeviceListStatus';
import { DeviceRow } from '../components/DeviceRow';
import { QueuedCourses } from '../components/QueuedCourses';
import { useDevices } from '../hooks/useDevices';
import { refreshDevices } from '../services/courseDelivery.service';
import { deleteCoursesForDevice } from '../services/courseQueue.repository';

/** The user's GPS devices and the courses queued for them. */
export function DevicesScreen(): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { data: devices = [] } = useDevices();
  const { mutate: removeDevice } = useMutation({
    async mutationFn({ id, name }: GpsDevice) {
      const isConfirmed = await confirm({
        title: `Remove ${name}?`,
        message: 'Courses waiting for it won’t be sent. Those already on the device stay there.',
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await services.deviceSync.removeDevice(id);
      await deleteCoursesForDevice(services.database, id);
    },
    onSettled: () => refreshDevices(services),
    onError: () => showToast({ message: 'Couldn’t remove this device. Try again.' }),
  });

  return (
    <Screen title="GPS devices">
      <DeviceListStatus />
      {devices.length > 0 && (
        <>
          <ListGroup>
            {devices.map((device) => (
              <DeviceRow
                key={device.id}
                device={device}
                trailing={
                  <IconButton
                    icon="trash-can-outline"
                    color="textSecondary"
                    label={`Remove ${device.name}`}
                    onPress={() => removeDevice(device)}
                  />
                }
              />
            ))}
            <ListRow
              title="Add a device"
              icon="plus"
              onPress={() => navigation.navigate('AddDevice')}
            />
          </ListGroup>
          <Text variant="detail" color="textSecondary">
            To send a course, open a trail or an activity and choose Send route.
          </Text>
        </>
      )}
      <QueuedCourses />
    </Screen>
  );
}
