import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/shared/api';
import { Card, Text } from '@/shared/components';
import { createThemedStyles, radius, spacing } from '@/shared/design';
import { formatCount } from '@/shared/format';
import { PhotoStrip } from '@/shared/photos';

import { Stars } from './Stars';
import { usePublicPhotos } from '../hooks/useReviews';

/** The average and distribution of a place's ratings, over its gallery. Absent without reviews. */
export function RatingSummary({ summary }: { summary: Schemas['ReviewSummary'] }): ReactNode {
  const styles = useStyles();
  const photos = usePublicPhotos(summary.photos);
  const ratings = summary.countsByRating
    .map((count, index) => ({ stars: index + 1, count }))
    .reverse();
  const reviewCount = ratings.reduce((sum, { count }) => sum + count, 0);
  if (reviewCount === 0) return null;
  const average = (
    ratings.reduce((sum, { stars, count }) => sum + stars * count, 0) / reviewCount
  ).toFixed(1);
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.average}>
          <Text variant="timer" maxFontSizeMultiplier={1.3}>
            {average}
          </Text>
          <Stars rating={Number(average)} />
          <Text variant="caption" color="textSecondary">
            {formatCount(reviewCount, 'review')}
          </Text>
        </View>
        <View style={styles.distribution}>
          {ratings.map(({ stars, count }) => (
            <View
              key={stars}
              accessible
              role="img"
              aria-label={`${formatCount(stars, 'star')}: ${formatCount(count, 'review')}`}
              style={styles.row}
            >
              <Text variant="caption" color="textSecondary" isTabular>
                {stars}
              </Text>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * count) / reviewCount}%` }]} />
              </View>
            </View>
          ))}
        </View>
      </Card>
      <PhotoStrip photos={photos} thumbnailSize={132} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  average: { alignItems: 'center', gap: 2 },
  distribution: { flex: 1, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.hairline },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
