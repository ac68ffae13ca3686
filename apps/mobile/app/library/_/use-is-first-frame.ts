import { useEffect, useState } from "react";

/** True from a change of `key` until the next frame is drawn. */
export function useIsFirstFrame(key: string | null): boolean {
  const [drawnKey, setDrawnKey] = useState(key);
  useEffect(() => {
    // A frame callback runs before its frame is drawn, so the second one is awaited.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => setDrawnKey(key));
    });
    return () => cancelAnimationFrame(frameId);
  }, [key]);
  return drawnKey !== key;
}
