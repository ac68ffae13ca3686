import type { ScrollViewProps } from "react-native";
import type Animated from "react-native-reanimated";
import {
  type AnimatedRef,
  type SharedValue,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useFrameCallback,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { clampValue } from "@lotwright/core/crop/frame";

import { type DragState, getScrollVelocity } from "./strip-drag";

type AutoScrollProps = Pick<
  ScrollViewProps,
  "onLayout" | "onContentSizeChange" | "onScroll"
> & {
  ref: AnimatedRef<Animated.ScrollView>;
};

/** Returns props for a horizontal scroll view that scrolls while `drag` is near an edge. */
export function useDragAutoScroll(
  drag: SharedValue<DragState | null>,
  stride: number,
): AutoScrollProps {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const dragStartOffset = useSharedValue(0);
  const viewportWidth = useSharedValue(0);
  const contentWidth = useSharedValue(0);

  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const state = drag.get();
    if (!state || timeSincePreviousFrame === null) return;
    const startOffset = dragStartOffset.get();
    const width = viewportWidth.get();
    const velocity = getScrollVelocity(state, stride, { startOffset, width });
    if (velocity === 0) return;

    const nextOffset = clampValue(
      startOffset + state.scrollDistance + velocity * timeSincePreviousFrame,
      0,
      Math.max(0, contentWidth.get() - width),
    );
    scrollTo(scrollRef, nextOffset, 0, false);
    drag.set({ ...state, scrollDistance: nextOffset - startOffset });
  }, false);

  useAnimatedReaction(
    () => drag.get() !== null,
    (isDragging, wasDragging) => {
      if (isDragging === Boolean(wasDragging)) return;
      dragStartOffset.set(scrollOffset.get());
      scheduleOnRN(setActive, isDragging);
    },
  );

  return {
    ref: scrollRef,
    onLayout: event => viewportWidth.set(event.nativeEvent.layout.width),
    onContentSizeChange: width => contentWidth.set(width),
    onScroll: event => scrollOffset.set(event.nativeEvent.contentOffset.x),
  };
}
