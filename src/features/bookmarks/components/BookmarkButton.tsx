import type { ReactNode } from 'react';

import { useAccountAction } from '@/features/auth';
import type { PlaceSummary } from '@/features/places';
import { IconButton, type IconButtonProps, useToast } from '@/shared/components';
import { playImpactHaptic } from '@/shared/haptics';
import { isOnline } from '@/shared/network/connectionStore';
import { useServices } from '@/shared/services';
import { saveMutations, useRecords } from '@/shared/sync';

interface BookmarkButtonProps {
  place: PlaceSummary;
  appearance?: IconButtonProps['appearance'];
}

/** Adds or removes the bookmark of a place. */
export function BookmarkButton({ place, appearance }: BookmarkButtonProps): ReactNode {
  const services = useServices();
  const showToast = useToast();
  const runAction = useAccountAction('Sign in to bookmark');
  const bookmark = useRecords('bookmark').data?.find(({ id }) => id === place.id);

  const addBookmark = (createdAt: string): void =>
    runAction(async () => {
      const fields = { place, createdAt, updatedAt: createdAt };
      await saveMutations(services, {
        kind: 'bookmark',
        id: place.id,
        operation: 'create',
        fields,
      });
      if (!isOnline(services)) showToast({ message: 'Bookmarked. Will sync when you’re online.' });
    });
  const removeBookmark = (createdAt: string): void =>
    runAction(async () => {
      await saveMutations(services, { kind: 'bookmark', id: place.id, operation: 'delete' });
      showToast({
        message: 'Bookmark removed',
        action: { label: 'Undo', onPress: () => addBookmark(createdAt) },
      });
    });
  const handlePress = (): void => {
    playImpactHaptic();
    if (bookmark) removeBookmark(bookmark.createdAt);
    else addBookmark(new Date().toISOString());
  };

  return (
    <IconButton
      icon={bookmark ? 'bookmark' : 'bookmark-outline'}
      color={bookmark ? 'primary' : 'text'}
      label={bookmark ? `Remove bookmark for ${place.name}` : `Bookmark ${place.name}`}
      appearance={appearance}
      onPress={handlePress}
    />
  );
}
