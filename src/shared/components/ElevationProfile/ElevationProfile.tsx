import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createThemedStyles, radius, spacing, useColors } from '../../design';
import { joinDetails } from '../../format';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useUnits } from '../../units';
import { Text } from '../Text';
import { PLOT_INSETS, ProfileChart } from './ProfileChart';
import { computeGrade, GRADE_CLASSES, interpolateElevation } from './profileGeometry';

const ACCESSIBILITY_STEP_FRACTION = 0.1;

interface ElevationProfileProps {
  /** At least 2 elevations, evenly spaced from the start to the end of the route. */
  elevationsM: number[];
  lengthM: number;
  markerDistanceM: number | null;
  /** Makes the marker draggable, and adds its readout and the grade legend. */
  onMarkerChange?: (distanceM: number) => void;
  height?: number;
}

/** An elevation chart colored by grade. */
export function ElevationProfile({
  elevationsM,
  lengthM,
  markerDistanceM,
  onMarkerChange,
  height = 132,
}: ElevationProfileProps): ReactNode {
  const styles = useStyles();
  const { formatDistance, formatHeight } = useUnits();
  const [size, handleLayout] = useLayoutSize();
  const markerFraction = markerDistanceM === null ? null : Math.min(markerDistanceM / lengthM, 1);
  const chart = size && (
    <ProfileChart
      size={size}
      elevationsM={elevationsM}
      lengthM={lengthM}
      markerFraction={markerFraction}
    />
  );
  if (!onMarkerChange)
    return (
      <View role="img" aria-label="Elevation profile" onLayout={handleLayout} style={{ height }}>
        {chart}
      </View>
    );

  const fraction = markerFraction ?? 0;
  const readout = joinDetails(
    formatDistance(fraction * lengthM),
    formatHeight(interpolateElevation(elevationsM, fraction)),
    `${Math.round(computeGrade(elevationsM, lengthM, fraction) * 100)}%`,
  );
  const moveMarker = (newFraction: number): void =>
    onMarkerChange(Math.min(Math.max(newFraction, 0), 1) * lengthM);
  const handleTouch = ({ x }: { x: number }): void => {
    if (size)
      moveMarker((x - PLOT_INSETS.left) / (size.width - PLOT_INSETS.left - PLOT_INSETS.right));
  };
  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void =>
    moveMarker(
      fraction + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_FRACTION,
    );
  // A vertical drag is left to the page's scroll view.
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).failOffsetY([-12, 12]).onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onEnd(handleTouch),
  );

  return (
    <View>
      <View style={styles.readoutRow}>
        {markerFraction === null ? (
          <Text variant="caption" color="textSecondary">
            Drag along the chart to explore the route
          </Text>
        ) : (
          <>
            <View style={{ flex: fraction }} />
            <Text
              variant="captionStrong"
              color="surface"
              isTabular
              maxFontSizeMultiplier={1.4}
              style={styles.readout}
            >
              {readout}
            </Text>
            <View style={{ flex: 1 - fraction }} />
          </>
        )}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label="Elevation profile"
          aria-valuenow={Math.round(fraction * 100)}
          aria-valuetext={readout}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={handleLayout}
          style={{ height }}
        >
          {chart}
        </View>
      </GestureDetector>
      <GradeLegend />
    </View>
  );
}

function GradeLegend(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.legend}>
      <Text variant="caption" color="textSecondary">
        Grade
      </Text>
      {GRADE_CLASSES.map(({ label, color }) => (
        <View key={label} style={styles.legendItem}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  readoutRow: { minHeight: 24, flexDirection: 'row', alignItems: 'flex-start' },
  readout: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colors.text,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    marginTop: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 5, borderRadius: radius.pill },
}));
