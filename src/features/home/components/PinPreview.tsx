import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookmarkButton } from '@/features/bookmarks';
import { PlaceHazardBadge } from '@/features/hazards';
import { CompactPlaceCard, summarizePlace, usePlace } from '@/features/places';
import { describeError } from '@/shared/api';
import { Card, ListRow, Skeleton } from '@/shared/components';
import { radius, shadows, spacing } from '@/shared/design';

const PICTURE_SIZE = 104;
export const PIN_PREVIEW_HEIGHT = PICTURE_SIZE + 2 * spacing.sm;

/** The card of the selected pin. */
export function PinPreview({ placeId }: { placeId: string }): ReactNode {
  const navigation = useNavigation();
  const { data: place, error, refetch } = usePlace(placeId);

  if (place) {
    const summary = summarizePlace(place);
    return (
      <CompactPlaceCard
        place={summary}
        action={<BookmarkButton place={summary} />}
        badges={<PlaceHazardBadge placeId={placeId} />}
        pictureSize={PICTURE_SIZE}
        onPress={() => navigation.navigate('Place', { placeId })}
        style={shadows.floating}
      />
    );
  }
  return (
    <Card hasPadding={false} style={shadows.floating}>
      {error ? (
        <ListRow
          icon="cloud-alert"
          tone="secondary"
          title="Couldn’t load this place"
          subtitle={describeError(error)}
          actionIcon="refresh"
          onPress={refetch}
        />
      ) : (
        <View style={styles.skeleton}>
          <Skeleton width={PICTURE_SIZE} height={PICTURE_SIZE} borderRadius={radius.md} />
          <View style={styles.skeletonText}>
            <Skeleton width="60%" height={18} />
            <Skeleton width="80%" height={12} />
            <Skeleton width="70%" height={12} />
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  skeletonText: { flex: 1, gap: spacing.md },
});
