import { type RefObject, useEffect, useEffectEvent } from "react";

const WHEEL_ZOOM_PER_PIXEL = 0.0015;
const TRACKPAD_ZOOM_PER_PIXEL = 0.01;

export function useWheelZoom(
  viewRef: RefObject<HTMLElement | null>,
  onZoom: (factor: number) => void,
): void {
  const handleWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    // Browsers report a trackpad pinch as a wheel event with `ctrlKey`.
    const zoomPerPixel = event.ctrlKey
      ? TRACKPAD_ZOOM_PER_PIXEL
      : WHEEL_ZOOM_PER_PIXEL;
    onZoom(Math.exp(-event.deltaY * zoomPerPixel));
  });

  useEffect(() => {
    const controller = new AbortController();
    viewRef.current?.addEventListener("wheel", handleWheel, {
      passive: false,
      signal: controller.signal,
    });
    return () => controller.abort();
  }, [viewRef]);
}
