import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DEFAULT_DISPLAY_NAME, useProfile } from '@/features/auth';
import { IconButton, Notice } from '@/shared/components';
import { useOwnPhotos } from '@/shared/photos';
import { RejectionNotice, SyncBadge } from '@/shared/sync';

import { ReviewCard } from './ReviewCard';
import { useOwnReview } from '../hooks/useReviews';
import type { ReviewedPlace } from '../types';

/** The user's review of a place, from the phone. Absent if there is none. */
export function OwnReviewCard({ place }: { place: ReviewedPlace }): ReactNode {
  const navigation = useNavigation();
  const review = useOwnReview(place.id);
  const photos = useOwnPhotos({ kind: 'review', id: place.id });
  const authorName = `${useProfile()?.displayName || DEFAULT_DISPLAY_NAME} (you)`;
  if (!review) return null;
  return (
    <ReviewCard
      review={{ ...review, authorName }}
      photos={photos}
      badge={<SyncBadge record={review} />}
      action={
        <IconButton
          icon="pencil-outline"
          label="Edit your review"
          color="primary"
          onPress={() => navigation.navigate('ReviewForm', { id: place.id, name: place.name })}
        />
      }
    >
      <RejectionNotice record={review} />
      {review.isHidden && (
        <Notice
          icon="eye-off-outline"
          tone="caution"
          title="Hidden by a moderator"
          message="Only you can see this review."
        />
      )}
    </ReviewCard>
  );
}
