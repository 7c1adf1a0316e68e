import { useNavigation } from '@react-navigation/native';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccountAction } from '@/features/auth';
import { FormSheet, Notice, SegmentedControl, Text, useToast } from '@/shared/components';
import { spacing } from '@/shared/design';
import { isOnline } from '@/shared/network/connectionStore';
import { useServices } from '@/shared/services';
import { saveMutations, useSession } from '@/shared/sync';

import { StayFields } from './StayFields';
import { MAX_ACTIVE_WATCH_COUNT, useUnexpiredWatches } from '../hooks/useWatches';
import { formatSiteFilter } from '../services/availabilityText.service';
import type { FilteredCampgroundProps, Stay } from '../types';

interface WatchSheetProps extends FilteredCampgroundProps {
  initialStay: Stay;
  onClose: () => void;
}

/** The form of a new cancellation watch. */
export function WatchSheet({
  place,
  siteFilter,
  initialStay,
  onClose,
}: WatchSheetProps): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const runAction = useAccountAction();
  const email = useSession()?.email ?? 'you';
  const isAtLimit = useUnexpiredWatches().length >= MAX_ACTIVE_WATCH_COUNT;
  const [stay, setStay] = useState(initialStay);
  const [coverage, setCoverage] = useState<'wholeStay' | 'anyNight'>('wholeStay');

  const openAlerts = (): void => {
    onClose();
    navigation.navigate('Alerts');
  };
  const handleSubmit = (): void =>
    runAction(async () => {
      const fields = {
        ...stay,
        campgroundId: place.id,
        campgroundName: place.name,
        siteFilter,
        requiresWholeStay: coverage === 'wholeStay',
        expiresAt: endOfDay(parseISO(stay.dateTo)).toISOString(),
      };
      await saveMutations(services, {
        kind: 'watch',
        id: randomUUID(),
        operation: 'create',
        fields,
      });
      onClose();
      showToast({
        message: isOnline(services) ? 'Alert saved' : 'Alert saved. It starts once you’re online.',
        action: { label: 'View', onPress: openAlerts },
      });
    });

  return (
    <FormSheet
      title="Notify me of cancellations"
      submitButton={{
        label: 'Set alert',
        icon: 'bell-ring-outline',
        isDisabled: isAtLimit,
        onPress: handleSubmit,
      }}
      onClose={onClose}
    >
      {isAtLimit && (
        <Notice
          icon="bell-off-outline"
          title={`You have ${MAX_ACTIVE_WATCH_COUNT} alerts already`}
          message="Delete one to add another."
          onPress={openAlerts}
        />
      )}
      <Notice
        icon="tent"
        tone="campground"
        title={place.name}
        message={
          formatSiteFilter(siteFilter) || 'Any site. Use the site filters to narrow it down.'
        }
      />
      <StayFields stay={stay} onChange={setStay} />
      <View style={styles.field}>
        <Text variant="bodyStrong">Tell me when a site is open for</Text>
        <SegmentedControl
          label="Tell me when a site is open for"
          options={[
            { value: 'wholeStay', label: 'The whole stay' },
            { value: 'anyNight', label: 'Any night' },
          ]}
          value={coverage}
          onChange={setCoverage}
        />
      </View>
      <Text variant="detail" color="textSecondary">
        We check every 15 minutes and email {email}. You book the site yourself; nothing is held for
        you.
      </Text>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
