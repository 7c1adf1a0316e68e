import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Place } from '@/features/places';
import { Text } from '@/shared/components';
import { spacing } from '@/shared/design';

/** How to read the timeline, and what it cannot promise. */
export function TimelineNote({ place }: { place: Place }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary">
      Measured from {place.trail?.trailheadName || 'the start of the mapped line'}. Off-trail
      distances are straight lines, and there may be no path. Any water source can be dry; treat
      natural water.
    </Text>
  );
}

/** Shown in place of the timeline when the chosen categories have no points. */
export function NoWaypoints(): ReactNode {
  return (
    <Text color="textSecondary" style={styles.message}>
      Tarnway’s sources list none here. Check a current guidebook.
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { padding: spacing.lg },
});
