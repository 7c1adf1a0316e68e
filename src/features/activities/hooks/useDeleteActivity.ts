import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useToast } from '@/shared/components';
import { useServices } from '@/shared/services';

import { refreshActivities } from './useActivities';
import { deleteActivity, insertActivity } from '../services/activity.repository';
import type { Activity } from '../types';

/** Returns a function that deletes `activity`, closes its screen and offers Undo. */
export function useDeleteActivity(activity: Activity): () => void {
  const services = useServices();
  const navigation = useNavigation();
  const showToast = useToast();

  const restoreActivity = (): void =>
    void services.database
      .runTransaction((transaction) => insertActivity(transaction, activity))
      .then(
        () => refreshActivities(services),
        () =>
          showToast({
            message: 'Couldn’t restore it. Free up some storage.',
            action: { label: 'Retry', onPress: restoreActivity },
          }),
      );
  const { mutate, isIdle, isError } = useMutation({
    mutationFn: () => deleteActivity(services.database, activity.id),
    onSuccess() {
      navigation.goBack();
      showToast({
        message: 'Activity deleted',
        action: { label: 'Undo', onPress: restoreActivity },
      });
      void refreshActivities(services);
    },
    onError: () => showToast({ message: 'Couldn’t delete this activity. Try again.' }),
  });
  return () => {
    if (isIdle || isError) mutate();
  };
}
