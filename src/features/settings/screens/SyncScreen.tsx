import type { ReactNode } from 'react';

import { Button, ButtonRow, EmptyState, Notice, Screen, Text } from '@/shared/components';
import { formatCount } from '@/shared/format';
import { useCanTransferLargeData, useIsOnline } from '@/shared/network/connectionStore';
import { useServices } from '@/shared/services';
import {
  listBlockedEntries,
  requestSync,
  useOutboxSummary,
  useSession,
  useSyncStatus,
} from '@/shared/sync';

import { OutboxEntryCard } from '../components/OutboxEntryCard';
import { SignedOutPage } from '../components/SignedOutPage';

/** The changes that have not reached the server. */
export function SyncScreen(): ReactNode {
  const services = useServices();
  const isOnline = useIsOnline();
  const arePhotosHeld = !useCanTransferLargeData() && isOnline;
  const { label, icon, tone } = useSyncStatus();
  const { entries = [], entryCount = 0 } = useOutboxSummary().data ?? {};
  const blockedEntries = listBlockedEntries(entries);
  if (!useSession()) return <SignedOutPage title="Sync" />;
  return (
    <Screen
      title="Sync"
      footer={
        <ButtonRow>
          <Button
            label={isOnline ? 'Sync now' : 'Waiting for a connection'}
            icon="sync"
            isDisabled={!isOnline}
            onPress={() => requestSync(services)}
          />
        </ButtonRow>
      }
    >
      {entryCount === 0 ? (
        <EmptyState
          title={label}
          message="No changes are waiting on this phone."
          subject="forest"
          icon={icon}
        />
      ) : (
        <Notice
          icon={icon}
          tone={tone}
          title={label}
          message={`Everything here is saved on this phone.${arePhotosHeld ? ' Photos wait while your connection is limited.' : ''}`}
        />
      )}
      {entries.map((entry) => (
        <OutboxEntryCard
          key={entry.sequence}
          entry={entry}
          isBlocked={blockedEntries.includes(entry)}
        />
      ))}
      {entryCount > entries.length && (
        <Text color="textSecondary">
          And {formatCount(entryCount - entries.length, 'more change')}.
        </Text>
      )}
    </Screen>
  );
}
