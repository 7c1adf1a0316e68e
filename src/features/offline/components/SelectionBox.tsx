import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createThemedStyles, fixedColors, MIN_TOUCH_SIZE, radius, shadows } from '@/shared/design';
import type { Size } from '@/shared/hooks';

/** Distances from the edges of the map to the box. */
export type BoxInsets = Record<'top' | 'right' | 'bottom' | 'left', number>;

const MIN_BOX_SIZE = 72;
const MIN_INSET = 16;
const CORNERS = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
] as const;
const OPPOSITE_SIDES = { top: 'bottom', bottom: 'top', left: 'right', right: 'left' } as const;

interface SelectionBoxProps {
  mapSize: Size;
  insets: BoxInsets;
  onChange: (update: (insets: BoxInsets) => BoxInsets) => void;
}

function moveSide(
  insets: BoxInsets,
  side: keyof BoxInsets,
  screenDelta: number,
  mapLength: number,
): number {
  const inset = insets[side] + (side === 'top' || side === 'left' ? screenDelta : -screenDelta);
  return Math.min(
    Math.max(inset, MIN_INSET),
    mapLength - insets[OPPOSITE_SIDES[side]] - MIN_BOX_SIZE,
  );
}

/** A box over the map with draggable corners. Other touches go through to the map. */
export function SelectionBox({ mapSize, insets, onChange }: SelectionBoxProps): ReactNode {
  const styles = useStyles();
  const shade = {
    borderTopWidth: insets.top,
    borderRightWidth: insets.right,
    borderBottomWidth: insets.bottom,
    borderLeftWidth: insets.left,
  };
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.shade, shade]} />
      <View style={[styles.box, insets]} />
      {CORNERS.map(([verticalSide, horizontalSide]) => {
        const drag = Gesture.Pan()
          .runOnJS(true)
          .minDistance(1)
          .onChange(({ changeX, changeY }) =>
            onChange((current) => ({
              ...current,
              [verticalSide]: moveSide(current, verticalSide, changeY, mapSize.height),
              [horizontalSide]: moveSide(current, horizontalSide, changeX, mapSize.width),
            })),
          );
        return (
          <GestureDetector key={`${verticalSide}-${horizontalSide}`} gesture={drag}>
            <View
              testID={`corner-${verticalSide}-${horizontalSide}`}
              style={[
                styles.corner,
                { [verticalSide]: insets[verticalSide], [horizontalSide]: insets[horizontalSide] },
              ]}
            >
              <View style={styles.handle} />
            </View>
          </GestureDetector>
        );
      })}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shade: { borderColor: fixedColors.ink, opacity: 0.3, pointerEvents: 'none' },
  box: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: colors.secondary,
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: 1 - MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.secondary,
    backgroundColor: fixedColors.white,
    ...shadows.floating,
  },
}));
