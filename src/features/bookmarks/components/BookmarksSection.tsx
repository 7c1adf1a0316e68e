import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignInButton } from '@/features/auth';
import {
  Button,
  Card,
  CardRow,
  Landscape,
  Section,
  Skeleton,
  Text,
  TextLink,
} from '@/shared/components';
import { spacing } from '@/shared/design';
import { compareByCreationTime, useRecords, useSession } from '@/shared/sync';

import { BookmarkTile } from './BookmarkTile';

const MAX_TILE_COUNT = 10;

/** The newest bookmarks as a scrolling row, for the Saved tab. */
export function BookmarksSection(): ReactNode {
  const navigation = useNavigation();
  const { data: bookmarks = [], isPending } = useRecords('bookmark');
  if (bookmarks.length === 0)
    return (
      <Section title="Bookmarks">{isPending ? <Skeleton height={200} /> : <NoBookmarks />}</Section>
    );
  return (
    <Section
      title="Bookmarks"
      accessory={
        <TextLink
          label={`See all ${bookmarks.length}`}
          onPress={() => navigation.navigate('Bookmarks')}
        />
      }
    >
      <CardRow>
        {[...bookmarks]
          .sort(compareByCreationTime)
          .reverse()
          .slice(0, MAX_TILE_COUNT)
          .map((bookmark) => (
            <BookmarkTile key={bookmark.id} bookmark={bookmark} />
          ))}
      </CardRow>
    </Section>
  );
}

function NoBookmarks(): ReactNode {
  const navigation = useNavigation();
  const isSignedIn = useSession() !== null;
  return (
    <Card hasPadding={false}>
      <View style={styles.picture}>
        <Landscape subject="trail" />
      </View>
      <View style={styles.invitation}>
        <Text variant="heading">Keep places for your next trip</Text>
        <Text variant="detail" color="textSecondary" style={styles.explanation}>
          {isSignedIn ? 'Tap the bookmark on any' : 'Sign in to bookmark any'} trail, campground or
          park. Its page then opens without signal.
        </Text>
        {isSignedIn ? (
          <Button
            label="Find a place"
            icon="magnify"
            emphasis="tonal"
            isCompact
            onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
          />
        ) : (
          <SignInButton isCompact />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { height: 156, overflow: 'hidden' },
  invitation: { gap: spacing.xs, padding: spacing.lg },
  explanation: { marginBottom: spacing.sm },
});
