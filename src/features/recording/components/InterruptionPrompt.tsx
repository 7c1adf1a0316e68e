import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatTimer } from '@/features/activities';
import { Button, Sheet, StatRow, Text } from '@/shared/components';
import { formatDayAndTime } from '@/shared/format';
import { useServices } from '@/shared/services';
import { useUnits } from '@/shared/units';

import { useLiveStats } from '../hooks/useLiveStats';
import { useRecorderActions } from '../hooks/useRecorderActions';
import { getRecorder } from '../services/recorder.service';
import { useRecordingState } from '../store/recordingStore';

/** After a kill, a reboot or a flat battery, offers to resume or save the hike. */
export function InterruptionPrompt(): ReactNode {
  const interruptedAtMs = useRecordingState(({ recording }) => recording?.interruptedAtMs);
  return interruptedAtMs ? <InterruptionSheet interruptedAtMs={interruptedAtMs} /> : null;
}

function InterruptionSheet({ interruptedAtMs }: { interruptedAtMs: number }): ReactNode {
  const recorder = getRecorder(useServices());
  const navigation = useNavigation();
  const { resumeHike, stopHike } = useRecorderActions();
  const { formatDistance, formatHeight } = useUnits();
  const { elapsedS, distanceM, gainM } = useLiveStats();
  const handleResume = async (): Promise<void> => {
    if (await resumeHike()) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Record' }));
  };
  return (
    <Sheet
      title="Pick up your hike?"
      onClose={() => void recorder.dismissInterruption()}
      footer={
        <>
          <Button
            label="Finish and save"
            emphasis="outlined"
            onPress={stopHike}
            style={styles.action}
          />
          <Button label="Resume hike" onPress={handleResume} style={styles.action} />
        </>
      }
    >
      <Text color="textSecondary">
        Recording was interrupted on {formatDayAndTime(interruptedAtMs)}. Everything up to then is
        still here.
      </Text>
      <StatRow
        stats={[
          { label: 'Time', value: formatTimer(elapsedS) },
          { label: 'Distance', value: formatDistance(distanceM) },
          { label: 'Gain', value: gainM === null ? '–' : formatHeight(gainM) },
        ]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
