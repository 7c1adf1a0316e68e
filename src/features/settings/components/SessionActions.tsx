import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { deleteAccount, signOut } from '@/features/auth';
import { useActiveShare, useHasUnsentStop } from '@/features/live-share';
import { describeError } from '@/shared/api';
import { ListGroup, ListRow, useConfirm, useToast } from '@/shared/components';
import { formatCount } from '@/shared/format';
import { useServices } from '@/shared/services';
import { type Session, useOutboxSummary } from '@/shared/sync';

import { EXPORT_DIRECTORY } from '../services/accountExport.service';

/** Sign out and Delete account. */
export function SessionActions({ session }: { session: Session }): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const unsentCount = useOutboxSummary().data?.entryCount ?? 0;
  const isSharing = useActiveShare() !== undefined;
  const hasUnsentStop = useHasUnsentStop();

  const sessionEnd = useMutation({
    async mutationFn(endSession: typeof signOut) {
      await services.files.deleteDirectory(EXPORT_DIRECTORY);
      await endSession(services, session);
    },
    onSuccess(_result, endSession) {
      showToast({ message: endSession === signOut ? 'Signed out' : 'Your account was deleted.' });
      if (navigation.isFocused()) navigation.goBack();
    },
    onError: (error) => showToast({ message: describeError(error) }),
  });

  const handleSignOut = async (): Promise<void> => {
    const warnings = [
      unsentCount > 0 &&
        `You have ${formatCount(unsentCount, 'unsent change')}. Unsent changes stay on this phone, and sync only if you sign in here again as ${session.email}.`,
      isSharing && 'Your hike stays shared, and you can’t check in or stop it while signed out.',
      hasUnsentStop &&
        'Followers can’t see that you stopped sharing. Your page stays up, and may mark you overdue.',
    ].filter(Boolean);
    const confirmation = {
      title: 'Sign out now?',
      message: warnings.join('\n\n'),
      confirmLabel: 'Sign out anyway',
      isDestructive: true,
    };
    if (warnings.length === 0 || (await confirm(confirmation))) sessionEnd.mutate(signOut);
  };
  const handleDelete = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message:
        'Your bookmarks, maps, reviews, photos, alerts and shared hikes are deleted for good. Activities and downloads stay on this phone.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) sessionEnd.mutate(deleteAccount);
  };

  if (sessionEnd.isPending) return <ActivityIndicator aria-label="Working" />;
  return (
    <ListGroup>
      <ListRow
        icon="logout"
        tone="secondary"
        title="Sign out"
        actionIcon={null}
        onPress={handleSignOut}
      />
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        title="Delete account"
        actionIcon={null}
        onPress={handleDelete}
      />
    </ListGroup>
  );
}
