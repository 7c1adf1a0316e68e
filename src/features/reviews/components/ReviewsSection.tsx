import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListGroup, ListRow, Section, Skeleton, TextLink } from '@/shared/components';

import { AddReviewButton } from './AddReviewButton';
import { LoadFailureNotice } from './LoadFailureNotice';
import { OtherReviewCard } from './OtherReviewCard';
import { OwnReviewCard } from './OwnReviewCard';
import { RatingSummary } from './RatingSummary';
import { useOtherReviews, useOwnReview, useReviewSummary } from '../hooks/useReviews';
import type { ReviewedPlace } from '../types';

const PREVIEW_COUNT = 3;

/** The rating, gallery and newest reviews of a place, for its page. */
export function ReviewsSection({ place }: { place: ReviewedPlace }): ReactNode {
  const navigation = useNavigation();
  const summary = useReviewSummary(place.id);
  const reviews = useOtherReviews(place.id);
  const hasOwnReview = useOwnReview(place.id) !== undefined;
  return (
    <Section
      title="Reviews and photos"
      accessory={
        (reviews.data?.length ?? 0) > PREVIEW_COUNT && (
          <TextLink
            label="See all reviews"
            onPress={() => navigation.navigate('Reviews', { id: place.id, name: place.name })}
          />
        )
      }
    >
      {summary.data && <RatingSummary summary={summary.data} />}
      <OwnReviewCard place={place} />
      {reviews.data?.slice(0, PREVIEW_COUNT).map((review) => (
        <OtherReviewCard key={review.id} review={review} />
      ))}
      {reviews.isPending && <Skeleton height={72} />}
      {reviews.isLoadingError && (
        <LoadFailureNotice onRetry={() => Promise.all([summary.refetch(), reviews.refetch()])} />
      )}
      {!hasOwnReview && summary.data?.countsByRating.every((count) => count === 0) && (
        <ListGroup>
          <ListRow
            icon="message-text-outline"
            title="No reviews yet"
            subtitle="Been here? Tell others what to expect."
          />
        </ListGroup>
      )}
      {!hasOwnReview && <AddReviewButton place={place} />}
    </Section>
  );
}
