import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildRouteOverlay, MapCanvas } from '@/features/map';
import { Card, Notice, Text } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatCount, joinDetails } from '@/shared/format';
import { computeBounds } from '@/shared/geo/measurement';
import type { PlannedRoute } from '@/shared/track';
import { useUnits } from '@/shared/units';

import { countRouteGaps, MAX_WAYPOINT_COUNT } from '../services/course.service';

/** The route to be sent, and the ways in which its course will differ from it. */
export function CoursePreview({ route }: { route: PlannedRoute }): ReactNode {
  const { formatDistance, formatHeight } = useUnits();
  const { name, lines, lengthM, gainM, waypoints } = route;
  const mapProps = useMemo(
    () => ({
      initialView: { bounds: computeBounds({ type: 'MultiLineString', coordinates: lines }) },
      overlays: [buildRouteOverlay(lines)],
    }),
    [lines],
  );
  const gapCount = countRouteGaps(route);
  return (
    <>
      <Card hasPadding={false}>
        <View style={styles.map}>
          <MapCanvas {...mapProps} gestures="none" hasUserPosition={false} />
        </View>
        <View style={styles.text}>
          <Text variant="heading">{name}</Text>
          <Text variant="detail" color="textSecondary">
            {joinDetails(
              formatDistance(lengthM),
              gainM !== null && `${formatHeight(gainM)} gain`,
              waypoints.length > 0 && formatCount(waypoints.length, 'waypoint'),
            )}
          </Text>
        </View>
      </Card>
      {gapCount > 0 && (
        <Notice
          icon="alert"
          tone="caution"
          title={`This route has ${formatCount(gapCount, 'gap')}`}
          message="Your device will show a straight line there. It isn’t a trail."
        />
      )}
      {waypoints.length > MAX_WAYPOINT_COUNT && (
        <Notice
          icon="alert"
          tone="caution"
          title={`Only the first ${MAX_WAYPOINT_COUNT} waypoints fit`}
          message="Send a shorter section to get all of its water sources and bailouts."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 180, pointerEvents: 'none' },
  text: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
