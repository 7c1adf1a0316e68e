import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type GpsDevice, useServices } from '@/shared/services';

import { DEVICES_QUERY_KEY } from '../devices.config';
import { listQueuedCourses, type QueuedCourse } from '../services/courseQueue.repository';

export function useDevices(): UseQueryResult<GpsDevice[]> {
  const { deviceSync } = useServices();
  return useQuery({
    queryKey: [DEVICES_QUERY_KEY, 'list'],
    queryFn: () => deviceSync.listDevices(),
  });
}

export function useQueuedCourses(): QueuedCourse[] {
  const { database } = useServices();
  const { data } = useQuery({
    queryKey: [DEVICES_QUERY_KEY, 'queue'],
    queryFn: () => listQueuedCourses(database),
  });
  return data ?? [];
}
