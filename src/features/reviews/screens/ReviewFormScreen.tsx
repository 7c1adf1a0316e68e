import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  DEFAULT_DISPLAY_NAME,
  DisplayNameSheet,
  useAccountAction,
  useProfile,
} from '@/features/auth';
import {
  Avatar,
  Button,
  ButtonRow,
  Card,
  ErrorState,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  Skeleton,
  Text,
  TextField,
  useConfirm,
} from '@/shared/components';
import { spacing } from '@/shared/design';
import { useLeaveConfirmation } from '@/shared/hooks';
import { PhotoField, usePhotoDraft } from '@/shared/photos';
import { useServices } from '@/shared/services';
import {
  type Mutation,
  pickChangedFields,
  RejectionNotice,
  saveMutations,
  useRecords,
} from '@/shared/sync';
import { formatWholeNumber } from '@/shared/units';

import { StarInput } from '../components/Stars';
import { useOwnReview } from '../hooks/useReviews';
import { MAX_REVIEW_LENGTH } from '../reviews.config';
import type { ReviewedPlace } from '../types';

/** Writes, edits or deletes the user's review of a place. */
export function ReviewFormScreen({ route }: StaticScreenProps<ReviewedPlace>): ReactNode {
  const reviews = useRecords('review');
  // The form stays mounted when the session expires, so that typed text is kept.
  const [hasLoaded, setHasLoaded] = useState(false);
  if (reviews.isSuccess && !hasLoaded) setHasLoaded(true);
  if (hasLoaded) return <ReviewForm place={route.params} />;
  return (
    <Screen title="Your review">
      {reviews.isError ? (
        <ErrorState
          title="Couldn’t open your review"
          error={reviews.error}
          onRetry={reviews.refetch}
        />
      ) : (
        <Skeleton height={140} />
      )}
    </Screen>
  );
}

function ReviewForm({ place }: { place: ReviewedPlace }): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useAccountAction();
  const review = useOwnReview(place.id);
  const authorName = useProfile()?.displayName || DEFAULT_DISPLAY_NAME;
  const [initialFields] = useState({ rating: review?.rating ?? 0, text: review?.text ?? '' });
  const [rating, setRating] = useState(initialFields.rating);
  const [text, setText] = useState(initialFields.text);
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const target = { kind: 'review', id: place.id } as const;
  const photoDraft = usePhotoDraft(target);

  const fields = { rating, text: text.trim() };
  const changedFields = pickChangedFields(initialFields, fields);
  useLeaveConfirmation(
    !isSaved && (Object.keys(changedFields).length > 0 || photoDraft.hasChanges),
  );
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const saveAndClose = (...mutations: Mutation[]): void =>
    runAction(async () => {
      await saveMutations(services, ...mutations);
      setIsSaved(true);
    });
  const handleSave = (): void =>
    saveAndClose(
      review
        ? { ...target, operation: 'update', fields: changedFields }
        : {
            ...target,
            operation: 'create',
            fields: { ...fields, isHidden: false, createdAt: new Date().toISOString() },
          },
      ...photoDraft.listMutations(),
    );
  const handleDelete = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Delete your review?',
      message: 'Its photos are deleted too. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) saveAndClose({ ...target, operation: 'delete' });
  };

  return (
    <Screen
      title="Your review"
      headerActions={
        review && (
          <IconButton
            icon="trash-can-outline"
            label="Delete review"
            color="danger"
            onPress={handleDelete}
          />
        )
      }
      footer={
        <ButtonRow>
          <Button
            label={review ? 'Save changes' : 'Post review'}
            isDisabled={rating === 0}
            onPress={handleSave}
          />
        </ButtonRow>
      }
    >
      {review && <RejectionNotice record={review} />}
      <Card style={styles.rating}>
        <Text variant="heading" style={styles.question}>
          How was {place.name}?
        </Text>
        <StarInput rating={rating} onChange={setRating} />
      </Card>
      <TextField
        label="What should others know? (optional)"
        placeholder="Conditions, crowds, water, the best views…"
        hint={`${formatWholeNumber(text.length)} of ${formatWholeNumber(MAX_REVIEW_LENGTH)} characters`}
        value={text}
        multiline
        maxLength={MAX_REVIEW_LENGTH}
        onChangeText={setText}
      />
      <PhotoField draft={photoDraft} />
      <ListGroup>
        <ListRow
          leading={<Avatar name={authorName} />}
          title={`Posting as ${authorName}`}
          subtitle="Reviews are public. Your email never is."
          onPress={() => setIsNameSheetOpen(true)}
        />
      </ListGroup>
      {isNameSheetOpen && <DisplayNameSheet onClose={() => setIsNameSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rating: { gap: spacing.sm },
  question: { textAlign: 'center' },
});
