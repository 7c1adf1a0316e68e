import type { ReactNode } from 'react';

import { IconButton, ListGroup, ListRow, Section, useToast } from '@/shared/components';
import { joinDetails } from '@/shared/format';
import { useServices } from '@/shared/services';

import { useDevices, useQueuedCourses } from '../hooks/useDevices';
import { refreshDevices } from '../services/courseDelivery.service';
import { deleteQueuedCourse } from '../services/courseQueue.repository';

/** The courses that have not been sent yet, if any. */
export function QueuedCourses(): ReactNode {
  const services = useServices();
  const showToast = useToast();
  const { data: devices } = useDevices();
  const courses = useQueuedCourses();
  if (courses.length === 0) return null;

  const handleRemove = (courseId: number): void =>
    void deleteQueuedCourse(services.database, courseId).then(
      () => refreshDevices(services),
      () => showToast({ message: 'Couldn’t remove this course. Try again.' }),
    );
  return (
    <Section title="Not sent yet">
      <ListGroup>
        {courses.map(({ id, deviceId, routeName, hasFailed }) => (
          <ListRow
            key={id}
            title={routeName}
            subtitle={joinDetails(
              devices?.find((device) => device.id === deviceId)?.name,
              hasFailed ? 'Refused. Send it again' : 'Waiting for a connection',
            )}
            icon={hasFailed ? 'alert-circle-outline' : 'clock-outline'}
            tone={hasFailed ? 'caution' : 'secondary'}
            trailing={
              <IconButton
                icon="close"
                label={`Don’t send ${routeName}`}
                onPress={() => handleRemove(id)}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
