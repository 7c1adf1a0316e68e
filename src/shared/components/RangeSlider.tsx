import { RangeSlider as TwoThumbSlider } from '@react-native-assets/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, fixedColors, MIN_TOUCH_SIZE, shadows, useColors } from '../design';
import { Text } from './Text';

const THUMB_SIZE = 28;

interface RangeSliderProps {
  /** Names the pair for screen readers, which call the thumbs only "min" and "max". */
  label: string;
  range: [number, number];
  max: number;
  step: number;
  minLabel: string;
  maxLabel: string;
  onChange: (range: [number, number]) => void;
}

/** A two-thumb slider from 0 to `max`. */
export function RangeSlider({
  label,
  range,
  max,
  step,
  minLabel,
  maxLabel,
  onChange,
}: RangeSliderProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="group" aria-label={label} style={styles.container}>
      <TwoThumbSlider
        range={range}
        minimumValue={0}
        maximumValue={max}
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
      <View style={styles.labels}>
        <Text variant="caption" color="textSecondary">
          {minLabel}
        </Text>
        <Text variant="caption" color="textSecondary">
          {maxLabel}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { width: '100%' },
  slider: { height: MIN_TOUCH_SIZE, marginHorizontal: THUMB_SIZE / 2 },
  thumb: {
    borderWidth: 2,
    borderColor: colors.secondary,
    backgroundColor: fixedColors.white,
    ...shadows.card,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
}));
