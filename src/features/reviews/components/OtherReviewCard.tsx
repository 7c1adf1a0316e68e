import { type ReactNode, useState } from 'react';

import { useAccountAction } from '@/features/auth';
import type { Schemas } from '@/shared/api';
import { IconButton, ListGroup, ListRow, Sheet, Text, useToast } from '@/shared/components';
import { useServices } from '@/shared/services';
import { type RecordData, saveMutations } from '@/shared/sync';

import { ReviewCard } from './ReviewCard';
import { usePublicPhotos } from '../hooks/useReviews';
import { REPORT_REASONS } from '../reviews.config';

/** Another user's review, which can be reported. */
export function OtherReviewCard({ review }: { review: Schemas['PublicReview'] }): ReactNode {
  const services = useServices();
  const showToast = useToast();
  const runAction = useAccountAction('Sign in to report a review');
  const photos = usePublicPhotos(review.photos);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const reportReview = (fields: RecordData<'reviewReport'>): void =>
    runAction(async () => {
      await saveMutations(services, {
        kind: 'reviewReport',
        id: review.id,
        operation: 'create',
        fields,
      });
      setIsSheetOpen(false);
      showToast({ message: 'Thanks for the report. You won’t see that review again.' });
    });

  return (
    <ReviewCard
      review={review}
      photos={photos}
      action={
        <IconButton
          icon="flag-outline"
          label={`Report the review by ${review.authorName}`}
          color="textSecondary"
          onPress={() => runAction(() => setIsSheetOpen(true))}
        />
      }
    >
      {isSheetOpen && (
        <Sheet title="Report this review" onClose={() => setIsSheetOpen(false)}>
          <Text color="textSecondary">
            What’s wrong with it? The author won’t know who reported it.
          </Text>
          <ListGroup>
            {REPORT_REASONS.map(({ reason, label, icon }) => (
              <ListRow
                key={reason}
                title={label}
                icon={icon}
                tone="secondary"
                actionIcon={null}
                onPress={() => reportReview({ reason })}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </ReviewCard>
  );
}
