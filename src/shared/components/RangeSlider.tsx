import { RangeSlider as TwoThumbSlider } from '@react-native-assets/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, fixedColors, MIN_TOUCH_SIZE, shadows, useColors } from '../design';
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
  const changeRange = (newMin: number, newMax: number): void => {
    if (newMin >= 0 && newMin < newMax && newMax <= limit) onChange([newMin, newMax]);
  };
  return (
    <View>
      {/* The library names its thumbs only "min" and "max", so screen readers get these instead. */}
      <View style={[StyleSheet.absoluteFill, styles.controls]}>
        <AdjustableView
          label={`Minimum ${quantityName}`}
          fraction={min / limit}
          valueText={describeValue(min)}
          onStep={(direction) => changeRange(min + direction * step, max)}
          style={styles.control}
        />
        <AdjustableView
          label={`Maximum ${quantityName}`}
          fraction={max / limit}
          valueText={describeValue(max)}
          onStep={(direction) => changeRange(min, max + direction * step)}
          style={styles.control}
        />
      </View>
      <View aria-hidden testID={`${quantityName} slider`}>
        <TwoThumbSlider
          range={[min, max]}
          minimumValue={0}
          maximumValue={limit}
          step={step}
          minimumRange={step}
          trackHeight={6}
          thumbSize={THUMB_SIZE}
          inboundColor={colors.secondary}
          outboundColor={colors.hairline}
          thumbStyle={styles.thumb}
          hitSlop={THUMB_SIZE / 2}
          onValueChange={onChange}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { flexDirection: 'row' },
  control: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE, marginHorizontal: THUMB_SIZE / 2 },
  thumb: {
    borderWidth: 2,
    borderColor: colors.secondary,
    backgroundColor: fixedColors.white,
    ...shadows.card,
  },
}));
