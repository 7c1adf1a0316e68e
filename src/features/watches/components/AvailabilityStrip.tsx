import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormSheet, Icon, Notice, Skeleton, Text, Touchable } from '@/shared/components';
import { spacing, useColors } from '@/shared/design';
import { formatAge, formatCount, joinDetails } from '@/shared/format';
import { useCurrentTime } from '@/shared/hooks';

import { StayFields } from './StayFields';
import { isReservable, useAvailability } from '../hooks/useAvailability';
import { describeAvailability } from '../services/availabilityText.service';
import { countNights, formatStay } from '../services/stay.service';
import { useStay } from '../store/stayStore';
import type { FilteredCampgroundProps } from '../types';

/** The last row of a campground's summary card: its status for the chosen nights, and the age. */
export function AvailabilityStrip({ place, siteFilter }: FilteredCampgroundProps): ReactNode {
  const colors = useColors();
  const nowMs = useCurrentTime();
  const [stay, setStay] = useStay();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: availability, isPending, refetch } = useAvailability(place, siteFilter);
  if (!isReservable(place)) return null;

  const { label, explanation, icon, tone } = describeAvailability(availability, siteFilter);
  if (availability?.status === 'not_connected')
    return (
      <View style={[styles.strip, { backgroundColor: colors.page }]}>
        <Icon name={icon} color="textSecondary" />
        <Text variant="detail" color="textSecondary">
          {label}. {explanation}
        </Text>
      </View>
    );

  const hasFailed = !availability || availability.status === 'check_failed';
  return (
    <>
      <Touchable
        accessibilityHint="Changes the dates"
        onPress={() => setIsSheetOpen(true)}
        style={[styles.strip, { backgroundColor: colors[`${tone}Tint`] }]}
      >
        <Icon name={icon} color={tone} />
        <View style={styles.text}>
          <Text variant="bodyStrong" color={tone}>
            {isPending ? 'Checking' : label} {formatStay(stay)}
          </Text>
          {availability?.checkedAt && (
            <Text variant="caption" color="textSecondary">
              {joinDetails(
                availability.sourceName,
                `Checked ${formatAge(availability.checkedAt, nowMs)}`,
              )}
            </Text>
          )}
        </View>
        <Icon name="chevron-down" color={tone} />
      </Touchable>
      {isSheetOpen && (
        <FormSheet
          title="Choose your nights"
          submitButton={{
            label: `Show sites for ${formatCount(countNights(stay), 'night')}`,
            onPress: () => setIsSheetOpen(false),
          }}
          onClose={() => setIsSheetOpen(false)}
        >
          <StayFields stay={stay} onChange={setStay} />
          {isPending ? (
            <Skeleton height={63} />
          ) : (
            <Notice
              icon={icon}
              tone={tone}
              title={label}
              message={explanation}
              onPress={hasFailed ? () => refetch() : undefined}
            />
          )}
        </FormSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
