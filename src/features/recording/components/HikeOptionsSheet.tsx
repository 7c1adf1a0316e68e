import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, Sheet, useConfirm, useToast } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatClockTime, formatPosition, joinDetails } from '@/shared/format';
import { convertTrackToRoute, getPosition } from '@/shared/track';
import { useUnits } from '@/shared/units';

import { useLastFix } from '../hooks/useLastFix';
import { useRecorderActions } from '../hooks/useRecorderActions';
import { listSegments } from '../services/trackFilter.service';
import { useRecordingState } from '../store/recordingStore';

const BACK_TO_START_NAME = 'Back to start';

/** Back to start, the choice of route, and the last position. */
export function HikeOptionsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { followRoute } = useRecorderActions();
  const { formatDistance, formatHeight } = useUnits();
  const { route, track } = useRecordingState((state) => state);
  const fix = useLastFix();
  const coordinates = fix ? formatPosition(getPosition(fix)) : '';

  const confirmLeavingRoute = async (confirmLabel: string): Promise<boolean> => {
    onClose();
    return (
      !route ||
      confirm({
        title: `Stop following “${route.name}”?`,
        message: 'Your recording continues.',
        confirmLabel,
      })
    );
  };
  const handleBackToStart = async (): Promise<void> => {
    if (!(await confirmLeavingRoute('Head back'))) return;
    const segments = listSegments(track.lastNode).map((points) => points.reverse());
    await followRoute(convertTrackToRoute(BACK_TO_START_NAME, segments.reverse()));
  };
  const handleStopFollowing = async (): Promise<void> => {
    if (await confirmLeavingRoute('Stop following')) await followRoute(null);
  };
  const handleFindTrail = (): void => {
    onClose();
    navigation.navigate('Tabs', { screen: 'Search' });
  };
  const handleCopyPosition = async (): Promise<void> => {
    onClose();
    if (await setStringAsync(coordinates)) showToast({ message: 'Coordinates copied' });
  };

  return (
    <Sheet title="Your hike" onClose={onClose}>
      <View style={styles.rows}>
        {track.stats.distanceM > 0 && route?.name !== BACK_TO_START_NAME && (
          <ListRow
            title={BACK_TO_START_NAME}
            subtitle={`Retrace your track, ${formatDistance(track.stats.distanceM)}`}
            icon="arrow-u-left-top"
            onPress={handleBackToStart}
          />
        )}
        {route ? (
          <ListRow
            title="Stop following"
            subtitle="Keep recording, with no route or alerts"
            icon="map-marker-remove-outline"
            onPress={handleStopFollowing}
          />
        ) : (
          <ListRow
            title="Follow a trail"
            subtitle="See your progress and get off-route alerts"
            icon="map-marker-path"
            onPress={handleFindTrail}
          />
        )}
        {fix && (
          <ListRow
            title={coordinates}
            subtitle={joinDetails(
              `Your position at ${formatClockTime(fix.timestampMs)}`,
              `±${formatHeight(fix.accuracyM)}`,
            )}
            icon="crosshairs-gps"
            tone="secondary"
            actionIcon="content-copy"
            onPress={handleCopyPosition}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.md },
});
