import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface HorizontalDragDetectorProps {
  /** Called for a tap, and for each move of a horizontal drag. */
  onDrag: (x: number) => void;
  children: ReactNode;
}

/** Reports the finger's `x` in its child view. A vertical drag is left to the scroll view. */
export function HorizontalDragDetector({
  onDrag,
  children,
}: HorizontalDragDetectorProps): ReactNode {
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .failOffsetY([-12, 12])
      .onUpdate(({ x }) => onDrag(x)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(12)
      .onEnd(({ x }) => onDrag(x)),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      {children}
    </GestureDetector>
  );
}
