import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing, useColors } from '../../design';
import { joinDetails } from '../../format';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useUnits } from '../../units';
import { AdjustableView } from '../AdjustableView';
import { HorizontalDragDetector } from '../HorizontalDragDetector';
import { Text } from '../Text';
import { PLOT_INSETS, ProfileChart } from './ProfileChart';
import { computeGrade, computeGradeSpanM, GRADE_CLASSES } from './profileGeometry';
import { interpolateElevation } from '../../track';

const ACCESSIBILITY_STEP_FRACTION = 0.1;
// A mean over a longer span hides steep stretches, so the legend says that it is one.
const MAX_UNLABELED_GRADE_SPAN_M = 1000;

interface ElevationProfileProps {
  /** At least 2 elevations, evenly spaced from the start to the end of the route. */
  elevationsM: number[];
  lengthM: number;
  /** Added to the distances shown, for a section of a longer route. */
  startM?: number;
  markerDistanceM: number | null;
  /** Makes the marker draggable, and adds its readout and the grade legend. */
  onMarkerChange?: (distanceM: number) => void;
  height?: number;
}

/** An elevation chart colored by grade. */
export function ElevationProfile({
  elevationsM,
  lengthM,
  startM = 0,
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
      startM={startM}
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
  const gradeSpanM = computeGradeSpanM(elevationsM, lengthM);
  const readout = joinDetails(
    formatDistance(startM + fraction * lengthM),
    formatHeight(interpolateElevation(elevationsM, fraction)),
    `${Math.round(computeGrade(elevationsM, lengthM, fraction) * 100)}%`,
  );
  const moveMarker = (newFraction: number): void =>
    onMarkerChange(Math.min(Math.max(newFraction, 0), 1) * lengthM);
  const handleDrag = (x: number): void => {
    if (size)
      moveMarker((x - PLOT_INSETS.left) / (size.width - PLOT_INSETS.left - PLOT_INSETS.right));
  };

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
      <HorizontalDragDetector onDrag={handleDrag}>
        <AdjustableView
          label="Elevation profile"
          fraction={fraction}
          valueText={readout}
          onStep={(direction) => moveMarker(fraction + direction * ACCESSIBILITY_STEP_FRACTION)}
          onLayout={handleLayout}
          style={{ height }}
        >
          {chart}
        </AdjustableView>
      </HorizontalDragDetector>
      <GradeLegend />
      {gradeSpanM > MAX_UNLABELED_GRADE_SPAN_M && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          Grades are averages over {formatDistance(gradeSpanM)}. Parts are steeper.
        </Text>
      )}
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
  note: { marginTop: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 5, borderRadius: radius.pill },
}));
