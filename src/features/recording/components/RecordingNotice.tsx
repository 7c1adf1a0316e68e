import { useQuery } from '@tanstack/react-query';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Notice, useConfirm } from '@/shared/components';
import { shadows, spacing } from '@/shared/design';
import { useServices } from '@/shared/services';

import { useLocationProblem } from '../hooks/useLocationProblem';
import { ALERT_PERMISSION_QUERY_KEY } from '../hooks/useRecorderActions';
import { useRecordingState } from '../store/recordingStore';

const LOW_STORAGE_BYTES = 50e6;
const STORAGE_CHECK_INTERVAL_MS = 60_000;

function useMostUrgentNotice(): ComponentProps<typeof Notice> | null {
  const { files, location, routeAlerts } = useServices();
  const confirm = useConfirm();
  const locationProblem = useLocationProblem();
  const hasWriteFailed = useRecordingState((state) => state.hasWriteFailed);
  const isFollowing = useRecordingState(({ route }) => route !== null);
  const [isAlertNoticeDismissed, setIsAlertNoticeDismissed] = useState(false);
  const { data: diskSpace } = useQuery({
    queryKey: ['recordingDiskSpace'],
    queryFn: () => files.getDiskSpace(),
    staleTime: 0,
    refetchInterval: STORAGE_CHECK_INTERVAL_MS,
  });
  const { data: canAlert = true } = useQuery({
    queryKey: ALERT_PERMISSION_QUERY_KEY,
    queryFn: () => routeAlerts.hasPermission(),
    staleTime: 0,
    enabled: isFollowing,
  });

  const handleAlertNoticePress = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Notifications are off',
      message:
        'Without them, Tarnway can warn you that you’re off route only while it’s on screen.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Hike without them',
    });
    if (isConfirmed) await location.openSettings();
    else setIsAlertNoticeDismissed(true);
  };

  if (locationProblem)
    return {
      ...locationProblem,
      icon: 'map-marker-off-outline',
      onPress: () => void location.openSettings(),
    };
  if (hasWriteFailed)
    return {
      icon: 'harddisk-remove',
      tone: 'danger',
      title: 'Can’t store your hike',
      message:
        'Free up some storage, and don’t close Tarnway. It’s still recording and will catch up.',
    };
  if (diskSpace && diskSpace.freeBytes < LOW_STORAGE_BYTES)
    return {
      icon: 'harddisk',
      title: 'Your phone is almost full',
      message: 'Delete a video or a map you don’t need so your hike can be stored.',
    };
  if (isFollowing && !canAlert && !isAlertNoticeDismissed)
    return {
      icon: 'bell-off-outline',
      title: 'No off-route alerts in your pocket',
      onPress: handleAlertNoticePress,
    };
  return null;
}

/** The most urgent thing that threatens the recording, with its remedy. */
export function RecordingNotice(): ReactNode {
  const notice = useMostUrgentNotice();
  return notice && <Notice tone="caution" {...notice} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.md, ...shadows.floating },
});
