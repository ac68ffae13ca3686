import { type RefObject, useEffect, useEffectEvent } from "react";

import { readCanvasBarcodes } from "@/lib/barcodes/read-barcodes.web";
import { drawScaledSource } from "@/lib/photos/canvas.web";

import type { BarcodeScanning } from "./viewfinder-props";

const SCAN_INTERVAL_MS = 250;
const MAX_FRAME_EDGE = 1280;

/** Scans the video's frames for as long as `scanning` is set. */
export function useVideoBarcodes(
  videoRef: RefObject<HTMLVideoElement | null>,
  scanning: BarcodeScanning | undefined,
): void {
  const isEnabled = scanning !== undefined;

  const scanFrame = useEffectEvent(async () => {
    const video = videoRef.current;
    if (!scanning || !video?.videoWidth) return;
    const frame = drawScaledSource(
      video,
      { width: video.videoWidth, height: video.videoHeight },
      MAX_FRAME_EDGE,
    );
    // The decoder cannot load while offline. The next frame tries again.
    const barcodes = await readCanvasBarcodes(frame, scanning.formats).catch(
      () => [],
    );
    if (barcodes.length > 0) scanning.onBarcodes(barcodes);
  });

  useEffect(() => {
    if (!isEnabled) return;
    let isScanning = false;
    const timer = setInterval(() => {
      if (isScanning) return;
      isScanning = true;
      void scanFrame().finally(() => {
        isScanning = false;
      });
    }, SCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled]);
}
