import { Slider } from '@miblanchard/react-native-slider';
import type { ReactNode } from 'react';

import {
  createThemedStyles,
  fixedColors,
  MIN_TOUCH_SIZE,
  radius,
  shadows,
  spacing,
  useColors,
} from '../design';
import { AdjustableView } from './AdjustableView';

const THUMB_SIZE = 28;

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
  const colors = useColors();

  const changeRange = ([newMin = min, newMax = max]: number[]): void => {
    if (newMin >= 0 && newMin < newMax && newMax <= limit) onChange([newMin, newMax]);
  };
  const renderThumb = (thumbIndex: number): ReactNode => {
    const isMin = thumbIndex === 0;
    const value = isMin ? min : max;
    return (
      <AdjustableView
        label={`${isMin ? 'Minimum' : 'Maximum'} ${quantityName}`}
        fraction={value / limit}
        valueText={describeValue(value)}
        onStep={(direction) =>
          changeRange(isMin ? [min + direction * step, max] : [min, max + direction * step])
        }
        style={styles.thumb}
      />
    );
  };

  return (
    <Slider
      value={[min, max]}
      maximumValue={limit}
      step={step}
      onValueChange={changeRange}
      renderThumbComponent={renderThumb}
      // A clickable track would take the touches that scroll the sheet.
      trackClickable={false}
      thumbTouchSize={{ width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE }}
      minimumTrackTintColor={colors.secondary}
      maximumTrackTintColor={colors.hairline}
      containerStyle={styles.slider}
      trackStyle={styles.track}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: { height: THUMB_SIZE, marginVertical: spacing.sm },
  track: { height: 6, borderRadius: radius.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.secondary,
    backgroundColor: fixedColors.white,
    ...shadows.card,
  },
}));
