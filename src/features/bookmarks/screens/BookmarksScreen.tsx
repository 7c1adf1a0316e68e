import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RecordListScreen } from '@/features/auth';
import { CompactPlaceCard } from '@/features/places';
import { Button } from '@/shared/components';
import { compareByCreationTime, SyncBadge, useRecords } from '@/shared/sync';

import { BookmarkButton } from '../components/BookmarkButton';

/** Every bookmark, newest first. */
export function BookmarksScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <RecordListScreen
      title="Bookmarks"
      query={useRecords('bookmark')}
      compareItems={(first, second) => compareByCreationTime(second, first)}
      renderCard={(bookmark) => (
        <CompactPlaceCard
          place={bookmark.place}
          badges={<SyncBadge record={bookmark} />}
          action={<BookmarkButton place={bookmark.place} />}
          onPress={() => navigation.navigate('Place', { placeId: bookmark.id })}
        />
      )}
      signedOutTitle="Sign in to bookmark places"
      emptyState={{
        title: 'No bookmarks yet',
        message: 'Tap the bookmark on any trail, campground or park to keep it here.',
        icon: 'bookmark-outline',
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
