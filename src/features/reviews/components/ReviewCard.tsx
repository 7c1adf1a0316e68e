import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/shared/api';
import { Avatar, Card, Text } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatDay } from '@/shared/format';
import { type DisplayedPhoto, PhotoStrip } from '@/shared/photos';

import { Stars } from './Stars';

interface ReviewCardProps {
  review: Pick<Schemas['PublicReview'], 'authorName' | 'rating' | 'text' | 'createdAt'>;
  photos: DisplayedPhoto[];
  badge?: ReactNode;
  /** A round button in the upper right. */
  action: ReactNode;
  children?: ReactNode;
}

/** One review with its author, rating, text and photos. */
export function ReviewCard({
  review,
  photos,
  badge,
  action,
  children,
}: ReviewCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar name={review.authorName} />
        <View style={styles.author}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {review.authorName}
          </Text>
          <View style={styles.details}>
            <Stars rating={review.rating} />
            <Text variant="detail" color="textSecondary">
              {formatDay(review.createdAt)}
            </Text>
            {badge}
          </View>
        </View>
        {action}
      </View>
      {review.text !== '' && <Text>{review.text}</Text>}
      <PhotoStrip photos={photos} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.sm },
  author: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
