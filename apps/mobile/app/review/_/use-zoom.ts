import type { LayoutChangeEvent, ViewStyle } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

const MAX_SCALE = 8;
const TOGGLE_SCALE = 3;
const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };

type Zoom = {
  gesture: ComposedGesture;
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  measureViewport: (event: LayoutChangeEvent) => void;
  zoomBy: (factor: number) => void;
  panBy: (deltaX: number, deltaY: number) => void;
  toggleZoom: () => void;
  resetZoom: () => void;
};

/** Pinch, drag and double-tap zoom. Points are relative to the viewport's center. */
export function useZoom(): Zoom {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  const setTransform = (scale: number, x: number, y: number): void => {
    "worklet";
    const maxX = (viewport.get().width * (scale - 1)) / 2;
    const maxY = (viewport.get().height * (scale - 1)) / 2;
    transform.set({
      scale,
      x: Math.min(maxX, Math.max(-maxX, x)),
      y: Math.min(maxY, Math.max(-maxY, y)),
    });
  };
  const panBy = (deltaX: number, deltaY: number): void => {
    "worklet";
    const { scale, x, y } = transform.get();
    setTransform(scale, x + deltaX, y + deltaY);
  };
  const zoomBy = (factor: number, focalX = 0, focalY = 0): void => {
    "worklet";
    const { scale, x, y } = transform.get();
    const nextScale = Math.min(MAX_SCALE, Math.max(1, scale * factor));
    const ratio = nextScale / scale;
    setTransform(
      nextScale,
      focalX + (x - focalX) * ratio,
      focalY + (y - focalY) * ratio,
    );
  };
  const toggleZoom = (focalX = 0, focalY = 0): void => {
    "worklet";
    if (transform.get().scale > 1) transform.set(IDENTITY_TRANSFORM);
    else zoomBy(TOGGLE_SCALE, focalX, focalY);
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pan().onChange(event => panBy(event.changeX, event.changeY)),
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      const { width, height } = viewport.get();
      zoomBy(scaleChange, focalX - width / 2, focalY - height / 2);
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onStart(({ x, y }) => {
        const { width, height } = viewport.get();
        toggleZoom(x - width / 2, y - height / 2);
      }),
  );
  const style = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture,
    style,
    zoomBy,
    panBy,
    toggleZoom,
    resetZoom: () => transform.set(IDENTITY_TRANSFORM),
    measureViewport: ({ nativeEvent: { layout } }) =>
      viewport.set({ width: layout.width, height: layout.height }),
  };
}
