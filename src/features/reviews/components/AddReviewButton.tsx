import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAccountAction } from '@/features/auth';
import { Button } from '@/shared/components';

import { useOwnReview } from '../hooks/useReviews';
import type { ReviewedPlace } from '../types';

/** Opens the form for the user's one review of a place. */
export function AddReviewButton({ place: { id, name } }: { place: ReviewedPlace }): ReactNode {
  const navigation = useNavigation();
  const runAction = useAccountAction('Sign in to write a review');
  return (
    <Button
      label={useOwnReview(id) ? 'Edit review' : 'Add review'}
      icon="star-outline"
      emphasis="outlined"
      isCompact
      onPress={() => runAction(() => navigation.navigate('ReviewForm', { id, name }))}
    />
  );
}
