import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPace, formatTimer } from '@/features/activities';
import { Button, Icon, StatRow, Text } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatClockTime } from '@/shared/format';
import { useUnits } from '@/shared/units';

import { FollowStatus } from './FollowStatus';
import { PanelText } from './PanelText';
import { useHikeOutlook } from '../../hooks/useHikeOutlook';
import { useLiveStats } from '../../hooks/useLiveStats';
import { useRecorderActions } from '../../hooks/useRecorderActions';
import { isRecording } from '../../services/recordingRules.service';
import { useRecordingState } from '../../store/recordingStore';

/** The timer, figures, progress and controls of the hike in progress. */
export function RecordPanel(): ReactNode {
  const { pauseHike, resumeHike, stopHike } = useRecorderActions();
  const { unitSystem, formatDistance, formatHeight } = useUnits();
  const isPaused = useRecordingState(({ recording }) => !isRecording(recording));
  const stats = useLiveStats();
  const { progress, finishMs, sunsetMs, remark } = useHikeOutlook(stats);
  const remainingClimbM = progress?.remainingClimbM ?? null;
  const gain = stats.gainM === null ? '–' : formatHeight(stats.gainM);

  return (
    <>
      <View style={styles.timerRow}>
        <Text
          role="timer"
          variant="timer"
          color={isPaused ? 'textSecondary' : 'text'}
          isTabular
          maxFontSizeMultiplier={1}
        >
          {formatTimer(stats.elapsedS)}
        </Text>
        <View style={styles.times}>
          {finishMs !== null && (
            <PanelText>
              Est. finish{' '}
              <PanelText variant="label" color="text">
                {formatClockTime(finishMs)}
              </PanelText>
            </PanelText>
          )}
          {sunsetMs !== null && (
            <View style={styles.sunset}>
              <Icon name="weather-sunset-down" size={16} color="textSecondary" />
              <PanelText>Sunset {formatClockTime(sunsetMs)}</PanelText>
            </View>
          )}
        </View>
      </View>
      <StatRow
        stats={[
          { label: 'Distance', value: formatDistance(stats.distanceM) },
          remainingClimbM === null
            ? { label: 'Gain', value: gain }
            : { label: 'Climb left', value: formatHeight(remainingClimbM) },
          { label: 'Pace', value: formatPace(stats.elapsedS, stats.distanceM, unitSystem) },
        ]}
      />
      {progress && <FollowStatus progress={progress} remark={remark} gainM={stats.gainM} />}
      <View style={styles.buttons}>
        {isPaused ? (
          <Button label="Resume" icon="play" onPress={resumeHike} style={styles.mainButton} />
        ) : (
          <Button label="Pause" icon="pause" onPress={pauseHike} style={styles.mainButton} />
        )}
        <Button label="Stop" icon="stop" emphasis="outlined" onPress={stopHike} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  timerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginVertical: -spacing.xs,
  },
  // Beside the timer the two times stack; on a narrow screen they share a line under it.
  times: {
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  sunset: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainButton: { flexGrow: 1 },
});
