import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActivityStats,
  type ActivityText,
  ActivityTextFields,
  SAVE_FAILURE_MESSAGE,
  TrackMap,
  validateActivityName,
} from '@/features/activities';
import { useLiveShareReminder } from '@/features/live-share';
import { Button, Card, EmptyState, Screen, useConfirm, useToast } from '@/shared/components';
import { playSuccessHaptic } from '@/shared/haptics';
import { useServices } from '@/shared/services';
import { getTrackLines } from '@/shared/track';

import { useRecorderActions } from '../hooks/useRecorderActions';
import { getRecorder } from '../services/recorder.service';
import { computeRecordingStats } from '../services/recordingRules.service';
import { saveRecording } from '../services/saveRecording.service';
import { listSegments } from '../services/trackFilter.service';
import { getRecordingStore } from '../store/recordingStore';

/** Saves, resumes or discards the stopped hike. Its text is stored as it is typed. */
export function SaveActivityScreen(): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { resumeHike } = useRecorderActions();
  const remindOfLiveShare = useLiveShareReminder();
  const recorder = getRecorder(services);
  // A snapshot, because the store is emptied while this screen is still visible.
  const [{ lines, stats, initialDraft }] = useState(() => {
    const { track, recording } = getRecordingStore(services).getState();
    const segments = listSegments(track.lastNode);
    return {
      lines: getTrackLines(segments),
      stats: recording && computeRecordingStats(recording, segments),
      initialDraft: recording?.activityDraft ?? { name: '', notes: '' },
    };
  });
  const [draft, setDraft] = useState(initialDraft);

  const save = useMutation({
    mutationFn: () => saveRecording(services, draft),
    onSuccess(activityId) {
      playSuccessHaptic();
      navigation.dispatch(StackActions.replace('Activity', { activityId }));
      remindOfLiveShare();
    },
    onError: () => showToast({ message: SAVE_FAILURE_MESSAGE }),
  });
  const discard = useMutation({
    mutationFn: () => recorder.discardRecording(),
    onSuccess() {
      navigation.goBack();
      remindOfLiveShare();
    },
    onError: () => showToast({ message: 'Couldn’t discard this hike. Try again.' }),
  });
  const handleDraftChange = (newDraft: ActivityText): void => {
    setDraft(newDraft);
    void recorder.setActivityDraft(newDraft);
  };
  const handleResume = async (): Promise<void> => {
    if (await resumeHike()) navigation.goBack();
  };
  const handleDiscard = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Discard this hike?',
      message: 'Its track will be deleted. This can’t be undone.',
      confirmLabel: 'Discard hike',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) discard.mutate();
  };

  if (!stats || lines.length === 0)
    return (
      <Screen title="Save hike">
        <EmptyState
          icon="shoe-print"
          title="Nothing to save yet"
          message="Tarnway hasn’t recorded any distance. Resume under open sky, or discard this hike."
        >
          <Button label="Resume" icon="play" onPress={handleResume} />
          <Button label="Discard" emphasis="danger" onPress={handleDiscard} />
        </EmptyState>
      </Screen>
    );
  return (
    <Screen
      title="Save hike"
      headerActions={
        <Button label="Resume" icon="play" emphasis="text" isCompact onPress={handleResume} />
      }
      footer={
        <>
          <Button
            label="Discard"
            emphasis="danger"
            isDisabled={save.isPending}
            onPress={handleDiscard}
          />
          <Button
            label="Save"
            icon="check"
            isDisabled={validateActivityName(draft.name) !== null}
            isLoading={save.isPending}
            onPress={() => save.mutate()}
            style={styles.save}
          />
        </>
      }
    >
      <Card hasPadding={false}>
        <View style={styles.map}>
          <TrackMap lines={lines} />
        </View>
        <ActivityStats stats={stats} />
      </Card>
      <ActivityTextFields text={draft} onChange={handleDraftChange} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, pointerEvents: 'none' },
  save: { flexGrow: 1 },
});
