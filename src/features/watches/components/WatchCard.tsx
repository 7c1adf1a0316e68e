import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useAccountAction } from '@/features/auth';
import { PlacePicture } from '@/features/places';
import { Badge, Card, IconButton, Notice, Text, Touchable, useConfirm } from '@/shared/components';
import { radius, spacing } from '@/shared/design';
import { formatAge, formatCount, joinDetails } from '@/shared/format';
import { useCurrentTime } from '@/shared/hooks';
import { useServices } from '@/shared/services';
import { RejectionNotice, saveMutations, SyncBadge } from '@/shared/sync';

import { formatSiteFilter } from '../services/availabilityText.service';
import { countNights, formatStay } from '../services/stay.service';
import type { Watch, WatchState } from '../types';

interface WatchCardProps {
  watch: Watch;
  /** Undefined until the server has been asked. */
  state: WatchState | undefined;
}

function describeLastCheck({ watch, state }: WatchCardProps, nowMs: number): string {
  if (watch.isPending) return 'Not watching yet';
  if (!state) return 'Last check unknown';
  return joinDetails(
    state.checkedAt ? `Checked ${formatAge(state.checkedAt, nowMs)}` : 'Not checked yet',
    state.lastNotifiedAt && `Emailed ${formatAge(state.lastNotifiedAt, nowMs)}`,
  );
}

/** A cancellation watch with its status and last check. */
export function WatchCard({ watch, state }: WatchCardProps): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useAccountAction();
  const nowMs = useCurrentTime();
  const isExpired = Date.parse(watch.expiresAt) <= nowMs;

  const handleDelete = (): void =>
    runAction(async () => {
      const message = `You’ll get no more emails about ${watch.campgroundName} for ${formatStay(watch)}.`;
      if (
        isExpired ||
        (await confirm({
          title: 'Delete this alert?',
          message,
          confirmLabel: 'Delete',
          isDestructive: true,
        }))
      )
        await saveMutations(services, { kind: 'watch', id: watch.id, operation: 'delete' });
    });

  function renderBadge(): ReactNode {
    if (watch.isPending) return <SyncBadge record={watch} />;
    if (isExpired) return <Badge label="Expired" />;
    return (
      <Badge
        label={state?.status === 'notified' ? 'Notified, still active' : 'Active'}
        icon="bell-ring-outline"
        tone="primary"
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Place', { placeId: watch.campgroundId })}
        style={styles.row}
      >
        <PlacePicture
          place={{ id: watch.campgroundId, kind: 'campground', photoUrl: '', photoCredit: '' }}
          layout="square"
          style={styles.picture}
        />
        <View style={styles.text}>
          <Text variant="heading" maxFontSizeMultiplier={1.5}>
            {watch.campgroundName}
          </Text>
          <Text variant="detail">
            {joinDetails(formatStay(watch), formatCount(countNights(watch), 'night'))}
          </Text>
          <Text variant="detail" color="textSecondary">
            {joinDetails(
              watch.requiresWholeStay ? 'Whole stay' : 'Any night',
              formatSiteFilter(watch.siteFilter) || 'Any site',
            )}
          </Text>
        </View>
      </Touchable>
      <RejectionNotice record={watch} />
      {!isExpired && state?.hasCheckFailed && (
        <Notice
          icon="cloud-alert"
          tone="caution"
          title="Couldn’t check availability"
          message="We’ll keep trying."
        />
      )}
      {!isExpired && state?.hasEmailFailed && (
        <Notice
          icon="email-alert-outline"
          tone="caution"
          title="A site opened, but our email failed"
          message="We’ll keep trying. Check the campground now."
        />
      )}
      <Divider />
      <View style={styles.row}>
        <View style={styles.status}>
          {renderBadge()}
          {!isExpired && (
            <Text variant="caption" color="textSecondary">
              {describeLastCheck({ watch, state }, nowMs)}
            </Text>
          )}
        </View>
        <IconButton
          icon="trash-can-outline"
          label={`Delete alert for ${watch.campgroundName}`}
          color="textSecondary"
          onPress={handleDelete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { width: 68, height: 68, borderRadius: radius.md },
  text: { flex: 1, gap: 2 },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
