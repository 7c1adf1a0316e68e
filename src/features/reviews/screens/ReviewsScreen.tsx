import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CardList, Screen, Skeleton, Text } from '@/shared/components';

import { LoadFailureNotice } from '../components/LoadFailureNotice';
import { OtherReviewCard } from '../components/OtherReviewCard';
import { OwnReviewCard } from '../components/OwnReviewCard';
import { RatingSummary } from '../components/RatingSummary';
import { useOtherReviews, useReviewSummary } from '../hooks/useReviews';
import type { ReviewedPlace } from '../types';

/** Every review of a place. */
export function ReviewsScreen({ route }: StaticScreenProps<ReviewedPlace>): ReactNode {
  const place = route.params;
  const summary = useReviewSummary(place.id).data;
  const reviews = useOtherReviews(place.id);
  const handleEndReached = (): void => {
    if (reviews.hasNextPage && !reviews.isFetching && !reviews.isError)
      void reviews.fetchNextPage();
  };
  return (
    <Screen title="Reviews" isScrollable={false}>
      <CardList
        items={reviews.data ?? []}
        renderCard={(review) => <OtherReviewCard key={review.id} review={review} />}
        header={
          <>
            <Text variant="heading">{place.name}</Text>
            {summary && <RatingSummary summary={summary} />}
            <OwnReviewCard place={place} />
          </>
        }
        footer={
          <>
            {reviews.isFetching && <Skeleton height={120} />}
            {reviews.isError && !reviews.isFetching && (
              <LoadFailureNotice
                onRetry={() =>
                  reviews.isFetchNextPageError ? reviews.fetchNextPage() : reviews.refetch()
                }
              />
            )}
          </>
        }
        onEndReached={handleEndReached}
      />
    </Screen>
  );
}
