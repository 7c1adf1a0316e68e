import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RecordListScreen } from '@/features/auth';
import { Button, Text } from '@/shared/components';
import { useRecords, useSession } from '@/shared/sync';

import { WatchCard } from '../components/WatchCard';
import { MAX_ACTIVE_WATCH_COUNT, useUnexpiredWatches, useWatchStates } from '../hooks/useWatches';
import type { Watch } from '../types';

/** The user's cancellation watches, soonest stay first and expired ones last. */
export function AlertsScreen(): ReactNode {
  const navigation = useNavigation();
  const email = useSession()?.email;
  const watches = useRecords('watch');
  const unexpiredWatches = useUnexpiredWatches();
  const states = useWatchStates(watches.data ?? []).data;
  const getRank = (watch: Watch): number =>
    unexpiredWatches.includes(watch) ? unexpiredWatches.indexOf(watch) : unexpiredWatches.length;
  return (
    <RecordListScreen
      title="Alerts"
      query={watches}
      compareItems={(first, second) => getRank(first) - getRank(second)}
      renderCard={(watch) => (
        <WatchCard watch={watch} state={states?.find(({ watchId }) => watchId === watch.id)} />
      )}
      listFooter={
        <Text variant="detail" color="textSecondary">
          {unexpiredWatches.length} of {MAX_ACTIVE_WATCH_COUNT} alerts in use. We check every 15
          minutes, and email {email} at most once every 6 hours for each.
        </Text>
      }
      signedOutTitle="Sign in to get cancellation alerts"
      emptyState={{
        title: 'No alerts yet',
        message:
          'When a campground is full, tap Notify me on its page. We’ll email you if a site opens.',
        subject: 'tent',
        icon: 'bell-outline',
        children: (
          <Button
            label="Find a place"
            icon="magnify"
            onPress={() => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true })}
          />
        ),
      }}
    />
  );
}
