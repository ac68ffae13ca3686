import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { type CropHandle, findCropHandle } from "@lotwright/core/crop/frame";
import {
  dragViewport,
  getFrameRectangle,
  type Viewport,
  zoomViewport,
} from "@lotwright/core/crop/viewport";
import type { Point } from "@lotwright/core/photo-geometry";

const HANDLE_HIT_SLOP = 22;

type DragStart = {
  viewport: Viewport;
  point: Point;
  handle: CropHandle | null;
};

/** Updates `viewport` on the UI thread, and calls `onEnd` once per gesture. */
export function useCropGesture(
  viewport: SharedValue<Viewport>,
  center: Point,
  ratio: number | null,
  onEnd: (viewport: Viewport) => void,
): ComposedGesture {
  const dragStart = useSharedValue<DragStart | null>(null);

  const pan = Gesture.Pan()
    .minDistance(1)
    .onBegin(({ x, y }) => {
      const frame = getFrameRectangle(viewport.get());
      const handle = findCropHandle(
        frame,
        { x: x - center.x, y: y - center.y },
        HANDLE_HIT_SLOP,
      );
      dragStart.set({ viewport: viewport.get(), point: { x, y }, handle });
    })
    .onUpdate(({ x, y, numberOfPointers }) => {
      // A second finger turns the drag into a pinch.
      if (numberOfPointers > 1) dragStart.set(null);
      const start = dragStart.get();
      if (!start) return;
      const translation = { x: x - start.point.x, y: y - start.point.y };
      viewport.set(
        dragViewport(start.viewport, start.handle, translation, ratio),
      );
    })
    .onEnd(() => scheduleOnRN(onEnd, viewport.get()));

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      dragStart.set(null);
      viewport.set(zoomViewport(viewport.get(), scaleChange));
    })
    .onEnd(() => scheduleOnRN(onEnd, viewport.get()));

  return Gesture.Simultaneous(pan, pinch);
}
