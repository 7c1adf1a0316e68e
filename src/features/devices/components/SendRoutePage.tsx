import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Sheet,
  Text,
  TextLink,
  Touchable,
  useToast,
} from '@/shared/components';
import { type GpsDevice, type HandoverMethod, useServices } from '@/shared/services';
import type { PlannedRoute } from '@/shared/track';

import { CoursePreview } from './CoursePreview';
import { DeviceListStatus } from './DeviceListStatus';
import { DeviceRow } from './DeviceRow';
import { QueuedCourses } from './QueuedCourses';
import { SendResult } from './SendResult';
import { useDevices, useQueuedCourses } from '../hooks/useDevices';
import { sendRoute } from '../services/courseDelivery.service';

/** Chooses a device and sends `route` to it. */
export function SendRoutePage({ route }: { route: PlannedRoute }): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const { data: devices = [] } = useDevices();
  const queuedCourses = useQueuedCourses();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedDevice = devices.find(({ id }) => id === selectedId) ?? devices.at(-1);
  const {
    data: outcome,
    mutate,
    reset,
    isPending,
  } = useMutation({
    mutationFn: ({ device, method }: { device: GpsDevice; method?: HandoverMethod }) =>
      sendRoute(services, route, device, method),
    onError: (_error, { method }) =>
      showToast({
        message:
          method === 'open_with'
            ? 'Couldn’t open the course. Check that your device’s app is installed.'
            : 'Couldn’t send the course. Try again.',
      }),
  });
  const isOutcomeCurrent =
    outcome?.status !== 'queued' || queuedCourses.some(({ id }) => id === outcome.queuedCourseId);

  return (
    <Screen
      title="Send route"
      footer={
        selectedDevice && (
          <Button
            label="Send course"
            icon="watch-export"
            isLoading={isPending}
            onPress={() => mutate({ device: selectedDevice })}
            style={styles.action}
          />
        )
      }
    >
      <CoursePreview route={route} />
      <QueuedCourses />
      <DeviceListStatus />
      {selectedDevice && (
        <Section
          title="Send to"
          accessory={
            <TextLink label="Manage devices" onPress={() => navigation.navigate('Devices')} />
          }
        >
          <ListGroup>
            {devices.map((device) => {
              const isSelected = device === selectedDevice;
              return (
                <Touchable
                  key={device.id}
                  role="radio"
                  aria-checked={isSelected}
                  onPress={() => setSelectedId(device.id)}
                >
                  <DeviceRow
                    device={device}
                    trailing={
                      <Icon
                        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                        color={isSelected ? 'secondary' : 'textSecondary'}
                      />
                    }
                  />
                </Touchable>
              );
            })}
            <ListRow
              title="Add a device"
              icon="plus"
              onPress={() => navigation.navigate('AddDevice')}
            />
          </ListGroup>
          <Text variant="detail" color="textSecondary">
            The course is built on this phone and needs no signal. Your device’s app may need one.
          </Text>
        </Section>
      )}
      {outcome && isOutcomeCurrent && (
        <Sheet
          title={route.name}
          onClose={reset}
          footer={<Button label="Done" onPress={navigation.goBack} style={styles.action} />}
        >
          <SendResult outcome={outcome} />
          {outcome.status === 'handed_over' && services.deviceSync.canOpenWith && (
            <Button
              label="App not listed? Open with…"
              emphasis="outlined"
              onPress={() => mutate({ device: outcome.device, method: 'open_with' })}
            />
          )}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
