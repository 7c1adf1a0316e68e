import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components';
import { createThemedStyles } from '@/shared/design';
import type { MapCamera } from '@/shared/services';
import { DISTANCE_UNITS, formatWholeNumber, HEIGHT_UNITS, useUnits } from '@/shared/units';

import { computeMetersPerPixel } from '../services/camera.service';

const MAX_WIDTH_PX = 96;

/** A bar of a round length on the ground. A tilted map has no single scale, so it gets none. */
export function ScaleBar({ camera }: { camera: MapCamera }): ReactNode {
  const styles = useStyles();
  const { unitSystem } = useUnits();
  if (camera.pitch > 1) return null;

  const maxLengthM = computeMetersPerPixel(camera) * MAX_WIDTH_PX;
  const unit = (maxLengthM >= DISTANCE_UNITS[unitSystem].meters ? DISTANCE_UNITS : HEIGHT_UNITS)[
    unitSystem
  ];
  const maxLength = maxLengthM / unit.meters;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 3, 2].find((factor) => factor * magnitude <= maxLength) ?? 1);
  return (
    <View aria-hidden>
      <Text variant="captionStrong" maxFontSizeMultiplier={1}>
        {formatWholeNumber(length)} {unit.symbol}
      </Text>
      <View style={[styles.bar, { width: (MAX_WIDTH_PX * length) / maxLength }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
}));
