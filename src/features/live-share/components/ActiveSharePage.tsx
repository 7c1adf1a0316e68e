import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccountAction } from '@/features/auth';
import {
  Button,
  ButtonRow,
  Card,
  ListGroup,
  ListRow,
  Screen,
  Text,
  useConfirm,
  useToast,
} from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatDayAndTime } from '@/shared/format';
import { useServices } from '@/shared/services';
import { saveMutations } from '@/shared/sync';

import { CheckInList } from './CheckInList';
import { ReturnTimeSheet } from './ReturnTimeSheet';
import { RoutePicture } from './RoutePicture';
import { ShareStatusNotice } from './ShareStatusNotice';
import { MESSENGER_STATUS_TEXT, MESSENGERS } from '../liveShare.config';
import { formatInvitation } from '../services/sharePlan.service';
import type { LiveShare } from '../types';

/** A running share: its link, return time, messenger and check-ins. */
export function ActiveSharePage({
  share,
  onCheckIn,
}: {
  share: LiveShare;
  onCheckIn: () => void;
}): ReactNode {
  const services = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useAccountAction();
  const [isReturnSheetOpen, setIsReturnSheetOpen] = useState(false);

  const handleCopy = async (): Promise<void> => {
    showToast({
      message: (await setStringAsync(share.url)) ? 'Link copied' : 'Couldn’t copy the link.',
    });
  };
  const handleStop = (): void =>
    runAction(async () => {
      const isConfirmed = await confirm({
        title: 'Stop sharing?',
        message: 'Your link will say “Sharing ended” and hide your route and check-ins.',
        confirmLabel: 'Stop sharing',
        isDestructive: true,
      });
      const fields = { stoppedAt: new Date().toISOString() };
      if (isConfirmed)
        await saveMutations(services, {
          kind: 'liveShare',
          id: share.id,
          operation: 'update',
          fields,
        });
    });

  return (
    <Screen
      title="Follow my hike"
      footer={
        <>
          <Button
            label="Check in"
            icon="map-marker-check-outline"
            onPress={onCheckIn}
            style={styles.mainButton}
          />
          <Button label="Stop" icon="stop" emphasis="danger" onPress={handleStop} />
        </>
      }
    >
      <ShareStatusNotice share={share} />
      <Card hasPadding={false}>
        <RoutePicture placeId={share.placeId} />
        <View style={styles.summary}>
          <View>
            <Text variant="title">{share.title}</Text>
            <Text variant="detail" color="textSecondary">
              Started {formatDayAndTime(share.createdAt)}
            </Text>
          </View>
          {share.url !== '' && (
            <ButtonRow>
              <Button
                label="Send link"
                icon="export-variant"
                emphasis="tonal"
                isCompact
                onPress={() => services.shareSheet.shareText(formatInvitation(share))}
              />
              <Button
                label="Copy link"
                icon="content-copy"
                emphasis="tonal"
                isCompact
                onPress={handleCopy}
              />
            </ButtonRow>
          )}
        </View>
      </Card>
      <ListGroup>
        <ListRow
          icon="clock-outline"
          title={`Back by ${formatDayAndTime(share.expectedReturn)}`}
          subtitle="Change return time"
          onPress={() => setIsReturnSheetOpen(true)}
        />
        {share.messengerKind && (
          <ListRow
            icon="satellite-variant"
            tone={
              ['inaccessible', 'check_failed'].includes(share.messengerStatus)
                ? 'caution'
                : 'primary'
            }
            title={MESSENGERS[share.messengerKind].name}
            subtitle={MESSENGER_STATUS_TEXT[share.messengerStatus]}
          />
        )}
      </ListGroup>
      <CheckInList shareId={share.id} />
      {isReturnSheetOpen && (
        <ReturnTimeSheet share={share} onClose={() => setIsReturnSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mainButton: { flex: 1 },
  summary: { gap: spacing.md, padding: spacing.md },
});
