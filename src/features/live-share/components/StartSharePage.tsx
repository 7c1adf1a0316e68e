import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useAccountAction } from '@/features/auth';
import {
  Button,
  ButtonRow,
  Card,
  ListRow,
  Notice,
  Screen,
  Section,
  SegmentedControl,
  Text,
  TextField,
} from '@/shared/components';
import { spacing } from '@/shared/design';
import { useCurrentTime, useLeaveConfirmation } from '@/shared/hooks';
import { useServices } from '@/shared/services';
import { type RecordData, saveMutations } from '@/shared/sync';

import { ReturnTimeField } from './ReturnTimeField';
import { RoutePickerSheet } from './RoutePickerSheet';
import { RoutePicture } from './RoutePicture';
import { useHasUnsentStop } from '../hooks/useActiveShare';
import { MESSENGERS } from '../liveShare.config';
import {
  buildRouteGeometry,
  findFeedIdProblem,
  findReturnTimeProblem,
  suggestReturnTime,
} from '../services/sharePlan.service';
import { getRouteChoiceStore } from '../store/routeChoiceStore';
import type { LiveShare, MessengerKind, SharedRoute } from '../types';

const MAX_TITLE_LENGTH = 200;

interface StartSharePageProps {
  /** Its messenger is offered again. */
  previousShare: LiveShare | undefined;
  onStart: (shareId: string) => void;
}

/** The form that starts a share: route, return time and satellite messenger. */
export function StartSharePage({ previousShare, onStart }: StartSharePageProps): ReactNode {
  const services = useServices();
  const runAction = useAccountAction('Sign in to share your hike');
  const routeStore = getRouteChoiceStore(services);
  const { route } = useStore(routeStore);
  const hasUnsentStop = useHasUnsentStop();
  const nowMs = useCurrentTime();
  const initialFeedId = previousShare?.messengerFeedId ?? '';
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [chosenReturnTime, setChosenReturnTime] = useState<Date | null>(null);
  const [messengerKind, setMessengerKind] = useState(previousShare?.messengerKind ?? null);
  const [feedId, setFeedId] = useState(initialFeedId);
  const returnTime = chosenReturnTime ?? suggestReturnTime(route, nowMs);
  const feedIdProblem = messengerKind && findFeedIdProblem(feedId.trim());
  useLeaveConfirmation(feedId !== '' && feedId !== initialFeedId);

  const handleRouteChoice = (chosenRoute: SharedRoute | null): void => {
    routeStore.setState({ route: chosenRoute });
    setIsPickerOpen(false);
  };
  const handleStart = (): void =>
    runAction(async () => {
      const id = randomUUID();
      const fields: RecordData<'liveShare'> = {
        url: '',
        title: [...(route?.name ?? 'My hike')].slice(0, MAX_TITLE_LENGTH).join(''),
        placeId: route?.placeId ?? null,
        plannedRoute: buildRouteGeometry(route),
        routeLengthM: route?.lengthM ?? null,
        expectedReturn: returnTime.toISOString(),
        messengerKind,
        messengerFeedId: messengerKind && feedId.trim(),
        messengerStatus: 'unchecked',
        createdAt: new Date().toISOString(),
        stoppedAt: null,
      };
      onStart(id);
      await saveMutations(services, { kind: 'liveShare', id, operation: 'create', fields });
      routeStore.setState({ route: null });
    });

  return (
    <Screen
      title="Follow my hike"
      footer={
        <ButtonRow>
          <Button
            label="Start sharing"
            icon="access-point"
            isDisabled={Boolean(feedIdProblem ?? findReturnTimeProblem(returnTime, nowMs))}
            onPress={handleStart}
          />
        </ButtonRow>
      }
    >
      {hasUnsentStop && (
        <Notice
          icon="cloud-upload-outline"
          tone="caution"
          title="Followers can’t see that you stopped yet"
          message="Your last page stays up, and may mark you overdue, until you open Tarnway with signal."
        />
      )}
      <Text color="textSecondary">
        Send a private link to your route, check-ins and return time. Followers need no app.
      </Text>
      <Card hasPadding={false}>
        <RoutePicture placeId={route?.placeId} />
        <ListRow
          icon="map-marker-path"
          title={route?.name ?? 'Choose a route'}
          subtitle={route ? 'Planned route' : 'It tells people where to look for you'}
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      <Card style={styles.card}>
        <ReturnTimeField value={returnTime} onChange={setChosenReturnTime} />
      </Card>
      <Section title="Satellite messenger">
        <Card style={styles.card}>
          <SegmentedControl<MessengerKind | 'none'>
            label="Satellite messenger"
            options={[
              { value: 'none', label: 'None' },
              { value: 'inreach', label: 'inReach' },
              { value: 'spot', label: 'SPOT' },
            ]}
            value={messengerKind ?? 'none'}
            onChange={(kind) => setMessengerKind(kind === 'none' ? null : kind)}
          />
          {messengerKind && (
            <TextField
              label={MESSENGERS[messengerKind].fieldLabel}
              hint={`${MESSENGERS[messengerKind].hint} The feed must have no password. Followers see its positions and messages from now on.`}
              error={feedId && feedIdProblem}
              value={feedId}
              autoCapitalize="none"
              autoCorrect={false}
              onChangeText={setFeedId}
            />
          )}
        </Card>
      </Section>
      {isPickerOpen && (
        <RoutePickerSheet onChoose={handleRouteChoice} onClose={() => setIsPickerOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
