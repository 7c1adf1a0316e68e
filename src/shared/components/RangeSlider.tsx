import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { createThemedStyles, fixedColors, MIN_TOUCH_SIZE, radius, shadows } from '../design';
import { AdjustableView } from './AdjustableView';
import { HorizontalDragDetector } from './HorizontalDragDetector';
import { useLayoutSize } from '../hooks/useLayoutSize';

const THUMB_SIZE = 28;
const THUMB_LABELS = { min: 'Minimum', max: 'Maximum' };

type Thumb = keyof typeof THUMB_LABELS;

interface RangeSliderProps {
  /** Follows "Minimum" and "Maximum" in the names that screen readers give the thumbs. */
  quantityName: string;
  range: [min: number, max: number];
  limit: number;
  step: number;
  /** Returns a thumb's value as screen readers say it. */
  describeValue: (value: number) => string;
  onChange: (range: [min: number, max: number]) => void;
}

/** A two-thumb slider from 0 to `limit`. The thumbs stay at least `step` apart. */
export function RangeSlider({
  quantityName,
  range: [min, max],
  limit,
  step,
  describeValue,
  onChange,
}: RangeSliderProps): ReactNode {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const draggedThumbRef = useRef<Thumb>('min');

  const convertToValue = (x: number): number =>
    size ? (limit * (x - THUMB_SIZE / 2)) / (size.width - THUMB_SIZE) : 0;
  const moveThumb = (thumb: Thumb, value: number): void => {
    const snappedValue = Math.round(value / step) * step;
    const newMin = thumb === 'min' ? Math.max(Math.min(snappedValue, max - step), 0) : min;
    const newMax = thumb === 'max' ? Math.min(Math.max(snappedValue, min + step), limit) : max;
    if (newMin !== min || newMax !== max) onChange([newMin, newMax]);
  };
  const selectNearestThumb = (x: number): void => {
    draggedThumbRef.current = convertToValue(x) < (min + max) / 2 ? 'min' : 'max';
  };
  const renderThumb = (thumb: Thumb, value: number): ReactNode => (
    <AdjustableView
      label={`${THUMB_LABELS[thumb]} ${quantityName}`}
      fraction={value / limit}
      valueText={describeValue(value)}
      onStep={(direction) => moveThumb(thumb, value + direction * step)}
      style={styles.thumb}
    />
  );

  return (
    <HorizontalDragDetector
      onTouchStart={selectNearestThumb}
      onDrag={(x) => moveThumb(draggedThumbRef.current, convertToValue(x))}
    >
      <View onLayout={handleLayout} style={styles.slider}>
        <View style={[styles.track, { flex: min }]} />
        {renderThumb('min', min)}
        <View style={[styles.track, styles.selectedTrack, { flex: max - min }]} />
        {renderThumb('max', max)}
        <View style={[styles.track, { flex: limit - max }]} />
      </View>
    </HorizontalDragDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.hairline },
  selectedTrack: { backgroundColor: colors.secondary },
  // The negative margin leaves the row's whole width to the tracks.
  thumb: {
    zIndex: 1,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.secondary,
    backgroundColor: fixedColors.white,
    ...shadows.card,
  },
}));
