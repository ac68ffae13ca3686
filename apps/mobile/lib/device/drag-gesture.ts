import {
  type ComposedGesture,
  Gesture,
  type PanGesture,
  PointerType,
} from "react-native-gesture-handler";

const LONG_PRESS_MS = 300;
const MOUSE_DRAG_DISTANCE = 6;

/** Builds a drag that a mouse starts at once, and a finger after a long press. */
export function composeDragGesture(
  createPan: () => PanGesture,
): ComposedGesture {
  return Gesture.Race(
    createPan().activateAfterLongPress(LONG_PRESS_MS),
    createPan()
      .minDistance(MOUSE_DRAG_DISTANCE)
      .onTouchesDown(({ pointerType }, stateManager) => {
        "worklet";
        if (pointerType !== PointerType.MOUSE) stateManager.fail();
      }),
  );
}
