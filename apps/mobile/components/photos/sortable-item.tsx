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

import { composeDragGesture } from "@/lib/device/drag-gesture";
import { playHapticTick } from "@/lib/device/haptics";
import { useTouchScrollLock } from "@/lib/device/use-touch-scroll-lock";

import { type DragState, getDragPosition } from "./strip-drag";

const SHIFT_DURATION_MS = 150;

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
        drag.set({ sourceIndex: index, translation: 0, scrollDistance: 0 });
        scheduleOnRN(playHapticTick);
      })
      .onUpdate(({ translationX }) => {
        const scrollDistance = drag.get()?.scrollDistance ?? 0;
        drag.set({
          sourceIndex: index,
          translation: translationX,
          scrollDistance,
        });
      })
      .onEnd((_event, isCompleted) => {
        const state = drag.get();
        if (!state) return;
        const { targetIndex } = getDragPosition(state, itemCount, stride);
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
    const { sourceIndex } = state;
    const { offset, targetIndex } = getDragPosition(state, itemCount, stride);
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
