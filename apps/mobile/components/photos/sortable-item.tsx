import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type PanGesture,
} from "react-native-gesture-handler";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { clampValue } from "@lotwright/core/crop/frame";
import { composeDragGesture } from "@/lib/device/drag-gesture";
import { playHapticTick } from "@/lib/device/haptics";
import { useTouchScrollLock } from "@/lib/device/use-touch-scroll-lock";

const SHIFT_DURATION_MS = 150;

export type DragState = {
  sourceIndex: number;
  targetIndex: number;
  offset: number;
};

type SortableItemProps = {
  index: number;
  itemCount: number;
  /** Distance between the left edges of adjacent items. */
  stride: number;
  /** Shared by all items of the row. */
  drag: SharedValue<DragState | null>;
  isEnabled: boolean;
  onDrop: (targetIndex: number) => void;
  /** Browsers end a drag with a click, which `wasDragged` tells from a press. */
  children: (wasDragged: () => boolean) => ReactNode;
};

/** An item of a row that a mouse drags at once, and a finger after a long press. */
export function SortableItem({
  index,
  itemCount,
  stride,
  drag,
  isEnabled,
  onDrop,
  children,
}: SortableItemProps): ReactNode {
  const viewRef = useRef<View>(null);
  const hasDragStarted = useSharedValue(false);
  useTouchScrollLock(viewRef, hasDragStarted);

  function createDragGesture(): PanGesture {
    return Gesture.Pan()
      .enabled(isEnabled)
      .onBegin(() => hasDragStarted.set(false))
      .onStart(() => {
        hasDragStarted.set(true);
        drag.set({ sourceIndex: index, targetIndex: index, offset: 0 });
        scheduleOnRN(playHapticTick);
      })
      .onUpdate(({ translationX }) => {
        const offset = clampValue(
          translationX,
          -index * stride,
          (itemCount - 1 - index) * stride,
        );
        drag.set({
          sourceIndex: index,
          targetIndex: index + Math.round(offset / stride),
          offset,
        });
      })
      .onEnd((_event, isCompleted) => {
        const targetIndex = drag.get()?.targetIndex ?? index;
        if (isCompleted && targetIndex !== index)
          scheduleOnRN(onDrop, targetIndex);
        else drag.set(null);
      });
  }

  const gesture = composeDragGesture(createDragGesture);

  const style = useAnimatedStyle(() => {
    const state = drag.get();
    if (!state)
      return { zIndex: 0, opacity: 1, transform: [{ translateX: 0 }] };
    const { sourceIndex, targetIndex, offset } = state;
    if (sourceIndex === index)
      return { zIndex: 1, opacity: 0.8, transform: [{ translateX: offset }] };

    const isDisplaced =
      index >= Math.min(sourceIndex, targetIndex) &&
      index <= Math.max(sourceIndex, targetIndex);
    const shift = isDisplaced ? Math.sign(sourceIndex - index) * stride : 0;
    return {
      zIndex: 0,
      opacity: 1,
      transform: [
        { translateX: withTiming(shift, { duration: SHIFT_DURATION_MS }) },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <Animated.View style={style}>
        <View ref={viewRef}>
          {children(() => isEnabled && hasDragStarted.get())}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
