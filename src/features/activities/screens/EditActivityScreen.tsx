import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Screen, useToast } from '@/shared/components';
import { useLeaveConfirmation } from '@/shared/hooks';
import { useServices } from '@/shared/services';

import { ActivityLoader } from '../components/ActivityLoader';
import { ActivityTextFields } from '../components/ActivityTextFields';
import { refreshActivities } from '../hooks/useActivities';
import { updateActivityText } from '../services/activity.repository';
import { SAVE_FAILURE_MESSAGE, validateActivityName } from '../services/activityText.service';
import type { Activity } from '../types';

/** Renames an activity and edits its notes. */
export function EditActivityScreen({
  route,
}: StaticScreenProps<{ activityId: string }>): ReactNode {
  return (
    <ActivityLoader activityId={route.params.activityId}>
      {(activity) => <ActivityForm activity={activity} />}
    </ActivityLoader>
  );
}

function ActivityForm({ activity: { id, name, notes } }: { activity: Activity }): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const [text, setText] = useState({ name, notes });
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: () => updateActivityText(services.database, id, text),
    onSuccess: () => refreshActivities(services),
    onError: () => showToast({ message: SAVE_FAILURE_MESSAGE }),
  });
  useLeaveConfirmation(!isSuccess && (text.name !== name || text.notes !== notes));
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <Screen
      title="Edit activity"
      footer={
        <Button
          label="Save"
          isDisabled={validateActivityName(text.name) !== null}
          isLoading={isPending}
          onPress={() => mutate()}
          style={styles.action}
        />
      }
    >
      <ActivityTextFields text={text} onChange={setText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
