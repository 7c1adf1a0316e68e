import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { useConfirm, useToast } from '@/shared/components';
import { playImpactHaptic } from '@/shared/haptics';
import { getUserLocationStore } from '@/shared/location/userLocationStore';
import { useServices } from '@/shared/services';
import type { PlannedRoute } from '@/shared/track';

import { findLocationProblem } from './useLocationProblem';
import { getRecorder } from '../services/recorder.service';

export const ALERT_PERMISSION_QUERY_KEY = ['routeAlertPermission'];

/** Each action explains its own failure to the user, and resolves to whether it succeeded. */
interface RecorderActions {
  startHike(route: PlannedRoute | null): Promise<boolean>;
  pauseHike(): Promise<boolean>;
  resumeHike(): Promise<boolean>;
  /** Pauses and opens the Save screen. */
  stopHike(): Promise<void>;
  followRoute(route: PlannedRoute | null): Promise<boolean>;
}

export function useRecorderActions(): RecorderActions {
  const services = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const recorder = getRecorder(services);

  const reportOutcome = (operation: Promise<void>, message: string): Promise<boolean> =>
    operation.then(
      () => {
        playImpactHaptic();
        return true;
      },
      () => {
        showToast({ message });
        return false;
      },
    );

  const ensureLocation = async (): Promise<boolean> => {
    const store = getUserLocationStore(services);
    await store.getState().requestPermission();
    const problem = findLocationProblem(store.getState());
    if (
      problem &&
      (await confirm({ ...problem, confirmLabel: 'Open Settings', cancelLabel: 'Not now' }))
    )
      await services.location.openSettings();
    return problem === null;
  };

  const requestAlertPermission = async (): Promise<void> => {
    const isGranted = await services.routeAlerts.requestPermission().catch(() => false);
    queryClient.setQueryData(ALERT_PERMISSION_QUERY_KEY, isGranted);
  };

  const pauseHike = (): Promise<boolean> =>
    reportOutcome(recorder.pauseRecording(), 'Paused, but your phone may still be using GPS.');

  return {
    async startHike(route) {
      if (!(await ensureLocation())) return false;
      if (route) await requestAlertPermission();
      return reportOutcome(
        recorder.startRecording(route),
        'Couldn’t start recording. Check that location is on and your phone has free storage.',
      );
    },
    pauseHike,
    resumeHike: async () =>
      (await ensureLocation()) &&
      reportOutcome(
        recorder.resumeRecording(),
        'Couldn’t start GPS. Your hike is kept. Try again.',
      ),
    async stopHike() {
      await pauseHike();
      navigation.navigate('SaveActivity');
    },
    async followRoute(route) {
      if (route) await requestAlertPermission();
      return reportOutcome(recorder.setRoute(route), 'Couldn’t follow this route.');
    },
  };
}
