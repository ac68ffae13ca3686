import { type RefObject, useEffect } from "react";
import type { SharedValue } from "react-native-reanimated";

/** Keeps the browser from turning a touch on the view into a scroll while `isLocked`. */
export function useTouchScrollLock(
  viewRef: RefObject<HTMLElement | null>,
  isLocked: SharedValue<boolean>,
): void {
  useEffect(() => {
    const controller = new AbortController();
    viewRef.current?.addEventListener(
      "touchmove",
      event => {
        if (isLocked.get()) event.preventDefault();
      },
      { passive: false, signal: controller.signal },
    );
    return () => controller.abort();
  }, [viewRef, isLocked]);
}
