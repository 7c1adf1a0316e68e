import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  ErrorState,
  Screen,
  Skeleton,
  Text,
  useToast,
} from '@/shared/components';
import { useServices } from '@/shared/services';

import { ActivityList } from '../components/ActivityList';
import { useActivityList } from '../hooks/useActivities';
import { EXPORT_FAILURE_MESSAGE } from '../services/activityText.service';
import { exportAllActivities } from '../services/export.service';
import { pickTrackFiles } from '../services/import.service';

/** Recorded and imported tracks. */
export function ActivitiesScreen(): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const list = useActivityList();
  const picker = useMutation({
    mutationFn: () => pickTrackFiles(services),
    onSuccess(selection) {
      if (selection.files.length > 0) navigation.navigate('Import', selection);
    },
    onError: () =>
      showToast({
        message:
          'Couldn’t open those files. Check that they’re on this phone and that it has free storage.',
      }),
  });
  const exporter = useMutation({
    mutationFn: () => exportAllActivities(services),
    onError: () => showToast({ message: EXPORT_FAILURE_MESSAGE }),
  });
  const importButtonProps = {
    label: 'Import files',
    icon: 'tray-arrow-down',
    isLoading: picker.isPending,
    onPress: () => picker.mutate(),
  } as const;

  if (list.data?.length) {
    const handleEndReached = (): void => {
      if (list.hasNextPage && !list.isFetching) void list.fetchNextPage();
    };
    const footer = (
      <>
        <Button
          label="Export all"
          emphasis="outlined"
          isLoading={exporter.isPending}
          onPress={() => exporter.mutate()}
          style={styles.action}
        />
        <Button {...importButtonProps} style={styles.action} />
      </>
    );
    return (
      <Screen title="Activities" isScrollable={false} footer={footer}>
        <ActivityList activities={list.data} onEndReached={handleEndReached} />
      </Screen>
    );
  }

  return (
    <Screen title="Activities">
      {list.isPending && [0, 1, 2, 3].map((index) => <Skeleton key={index} height={88} />)}
      {list.isError && (
        <ErrorState
          title="Couldn’t load your activities"
          error={list.error}
          onRetry={list.refetch}
        />
      )}
      {list.isSuccess && (
        <EmptyState
          title="No hikes yet"
          message="Record one with your phone in your pocket, or bring in tracks from your watch."
        >
          <Button
            label="Record a hike"
            icon="record-circle-outline"
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Record' }))}
          />
          <Button {...importButtonProps} emphasis="outlined" />
          <Text variant="detail" color="textSecondary" style={styles.hint}>
            GPX, TCX, FIT or a zip of them
          </Text>
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  hint: { textAlign: 'center' },
});
