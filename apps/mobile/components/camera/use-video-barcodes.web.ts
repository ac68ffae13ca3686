import { type RefObject, useEffect, useEffectEvent } from "react";

import type { Barcode, BarcodeFormat } from "@/lib/barcodes/barcode";
import {
  preloadBarcodeReader,
  readCanvasBarcodes,
} from "@/lib/barcodes/read-barcodes.web";
import { drawScaledSource } from "@/lib/photos/canvas.web";

import type { BarcodeScanning } from "./viewfinder-props";

const MIN_SCAN_DELAY_MS = 250;
/** Limits scanning to a tenth of the main thread, so that the shutter stays fast. */
const IDLE_TO_SCAN_RATIO = 9;
const MAX_FRAME_EDGE = 1280;

async function readFrameBarcodes(
  video: HTMLVideoElement,
  formats: readonly BarcodeFormat[],
): Promise<Barcode[]> {
  const size = { width: video.videoWidth, height: video.videoHeight };
  return readCanvasBarcodes(
    drawScaledSource(video, size, MAX_FRAME_EDGE, "low"),
    formats,
  );
}

/** Scans the video's frames for as long as `scanning` is set. */
export function useVideoBarcodes(
  videoRef: RefObject<HTMLVideoElement | null>,
  scanning: BarcodeScanning | undefined,
): void {
  const isEnabled = scanning !== undefined;

  /** Resolves to the scan's duration in milliseconds. */
  const scanFrame = useEffectEvent(async () => {
    const video = videoRef.current;
    if (!scanning || !video?.videoWidth) return 0;
    const startTime = performance.now();
    const barcodes = await readFrameBarcodes(video, scanning.formats);
    if (barcodes.length > 0) scanning.onBarcodes(barcodes);
    return performance.now() - startTime;
  });

  useEffect(() => {
    if (!isEnabled) return;
    let isCanceled = false;

    async function runScanLoop(): Promise<void> {
      if (isCanceled) return;
      // The decoder cannot load while offline. The next scan tries again.
      const durationMs = await preloadBarcodeReader().then(
        () => scanFrame(),
        () => 0,
      );
      setTimeout(
        runScanLoop,
        Math.max(MIN_SCAN_DELAY_MS, durationMs * IDLE_TO_SCAN_RATIO),
      );
    }

    void runScanLoop();
    return () => {
      isCanceled = true;
    };
  }, [isEnabled]);
}
