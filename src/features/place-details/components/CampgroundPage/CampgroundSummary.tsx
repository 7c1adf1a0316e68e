import type { ReactNode } from 'react';
import { View } from 'react-native';

import { findFactSource, type Place, SourceCaption } from '@/features/places';
import { Icon, StatRow, Text } from '@/shared/components';
import { createThemedStyles, spacing } from '@/shared/design';
import { formatPrice } from '@/shared/format';
import { useUnits } from '@/shared/units';

import { formatVehicleLength } from '../../services/campsites.service';
import type { Campground } from '../../types';

interface CampgroundSummaryProps {
  place: Place;
  campground: Campground;
}

/** The quick facts, over a closure if the agency reports one. */
export function CampgroundSummary({ place, campground }: CampgroundSummaryProps): ReactNode {
  const styles = useStyles();
  const { unitSystem } = useUnits();
  const { siteCount, maxVehicleFt, checkInTime, priceUsd, closureText } = campground;
  return (
    <>
      <View style={styles.stats}>
        <StatRow
          stats={[
            { label: 'Sites', value: siteCount === null ? null : String(siteCount) },
            {
              label: 'Longest RV',
              value: maxVehicleFt === null ? null : formatVehicleLength(maxVehicleFt, unitSystem),
            },
            checkInTime
              ? { label: 'Check-in', value: checkInTime.replace(':00 ', ' ') }
              : { label: 'Nightly fee', value: priceUsd === null ? null : formatPrice(priceUsd) },
          ]}
        />
      </View>
      {closureText !== '' && (
        <View style={styles.closure}>
          <Icon name="minus-circle" color="danger" />
          <View style={styles.closureText}>
            <Text variant="bodyStrong" color="danger">
              {closureText}
            </Text>
            <SourceCaption source={findFactSource(place, 'closureText')} />
          </View>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stats: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  closure: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.dangerTint,
  },
  closureText: { flex: 1 },
}));
