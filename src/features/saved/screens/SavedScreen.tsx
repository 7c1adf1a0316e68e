import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LastHikeCard, useActivityTotals } from '@/features/activities';
import { BookmarksSection } from '@/features/bookmarks';
import { useOfflineSummary } from '@/features/offline';
import { useUserMapsSummary } from '@/features/user-maps';
import { useWatchesSummary } from '@/features/watches';
import { Badge, ListGroup, ListRow, Screen, Section } from '@/shared/components';
import { formatCount, joinDetails } from '@/shared/format';
import { useSession } from '@/shared/sync';
import { useUnits } from '@/shared/units';

import { SyncStatusButton } from '../components/SyncStatusButton';

/** The Saved tab. */
export function SavedScreen(): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const { description: offlineDescription, progressPercent } = useOfflineSummary();
  const { formatDistance } = useUnits();
  const totals = useActivityTotals().data;
  const userMapsSummary = useUserMapsSummary();
  const { nextWatchText, activeCount } = useWatchesSummary();
  return (
    <Screen title="Saved" isTab headerActions={session && <SyncStatusButton />}>
      <BookmarksSection />
      <Section title="Your library">
        <ListGroup>
          <ListRow
            icon="tray-arrow-down"
            title="Offline"
            subtitle={offlineDescription}
            trailing={
              progressPercent !== null && (
                <Badge label={`${progressPercent}%`} icon="arrow-down" tone="secondary" />
              )
            }
            onPress={() => navigation.navigate('Offline')}
          />
          <ListRow
            icon="chart-timeline-variant"
            tone="secondary"
            title="Activities"
            subtitle={
              totals?.count
                ? joinDetails(formatCount(totals.count, 'hike'), formatDistance(totals.distanceM))
                : 'Hikes you record or import'
            }
            onPress={() => navigation.navigate('Activities')}
          />
          <ListRow
            icon="map-marker-multiple-outline"
            tone="park"
            title="My maps"
            subtitle={userMapsSummary ?? 'Your markers, areas and photos'}
            onPress={() => navigation.navigate('UserMaps')}
          />
          <ListRow
            icon="bell-outline"
            tone="campground"
            title="Alerts"
            subtitle={nextWatchText ?? 'Emails when a campsite opens'}
            trailing={activeCount > 0 && <Badge label={`${activeCount} active`} tone="primary" />}
            onPress={() => navigation.navigate('Alerts')}
          />
        </ListGroup>
        <LastHikeCard />
      </Section>
    </Screen>
  );
}
