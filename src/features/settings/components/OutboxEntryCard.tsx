import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccountAction } from '@/features/auth';
import { Badge, Button, ButtonRow, Card, Text, useConfirm } from '@/shared/components';
import { spacing } from '@/shared/design';
import { useServices } from '@/shared/services';
import {
  discardRejectedEntry,
  type OutboxEntry,
  RESOURCES,
  retryRejectedEntry,
  SyncBadge,
} from '@/shared/sync';

const OPERATION_LABELS = { create: 'added', update: 'changed', delete: 'deleted' };
const TEXT_FIELD_NAMES = ['name', 'title', 'campgroundName', 'text', 'note', 'message'];

/** Returns the words in `entry` that the user would recognize it by. */
function extractText({ fields }: OutboxEntry): string {
  const flatFields: Record<string, unknown> = { ...(fields.place as object), ...fields };
  return TEXT_FIELD_NAMES.map((name) => flatFields[name])
    .filter(Boolean)
    .join('\n');
}

interface OutboxEntryCardProps {
  entry: OutboxEntry;
  /** Whether it waits for a rejected change. */
  isBlocked: boolean;
}

/** An unsent change. A rejected one shows the server's message, and can be retried or discarded. */
export function OutboxEntryCard({ entry, isBlocked }: OutboxEntryCardProps): ReactNode {
  const services = useServices();
  const confirm = useConfirm();
  const runAction = useAccountAction();
  const { kind, operation, rejection } = entry;
  const text = extractText(entry);

  const handleDiscard = (): void =>
    runAction(async () => {
      const isConfirmed = await confirm({
        title: 'Discard this change?',
        message: 'It exists only on this phone. Changes on hold for it are discarded too.',
        confirmLabel: 'Discard change',
        isDestructive: true,
      });
      if (isConfirmed) await discardRejectedEntry(services, entry);
    });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="bodyStrong">
          {RESOURCES[kind].label} {OPERATION_LABELS[operation]}
        </Text>
        {isBlocked ? (
          <Badge label="On hold" icon="pause" />
        ) : (
          <SyncBadge record={{ isPending: true, rejection }} />
        )}
      </View>
      {text !== '' && (
        <Text
          variant="detail"
          color="textSecondary"
          selectable
          numberOfLines={rejection ? undefined : 2}
        >
          {text}
        </Text>
      )}
      {rejection !== null && (
        <>
          <Text color="caution">{rejection}</Text>
          <ButtonRow>
            <Button
              label="Try again"
              emphasis="tonal"
              isCompact
              onPress={() => runAction(() => retryRejectedEntry(services, entry))}
            />
            {operation !== 'delete' && (
              <Button label="Discard" emphasis="danger" isCompact onPress={handleDiscard} />
            )}
          </ButtonRow>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
