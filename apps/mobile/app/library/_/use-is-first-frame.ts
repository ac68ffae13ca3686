import { useEffect, useState } from "react";

/** True from a change of `key` until the next frame is drawn. */
export function useIsFirstFrame(key: string | null): boolean {
  const [drawnKey, setDrawnKey] = useState(key);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setDrawnKey(key));
    return () => cancelAnimationFrame(frameId);
  }, [key]);
  return drawnKey !== key;
}
