import { drawScaledImage } from "@/lib/photos/canvas.web";

import type { Barcode, BarcodeFormat } from "./barcode";

const MAX_IMAGE_EDGE = 2048;

export async function preloadBarcodeReader(): Promise<void> {
  const { loadDecoder } = await import("./zxing-reader.web");
  await loadDecoder();
}

export async function readCanvasBarcodes(
  context: OffscreenCanvasRenderingContext2D,
  formats: readonly BarcodeFormat[],
): Promise<Barcode[]> {
  const { decodePixels } = await import("./zxing-reader.web");
  const { width, height } = context.canvas;
  return decodePixels(context.getImageData(0, 0, width, height), formats);
}

export async function readBarcodes(
  uri: string,
  formats: readonly BarcodeFormat[],
): Promise<Barcode[]> {
  return readCanvasBarcodes(
    await drawScaledImage(uri, MAX_IMAGE_EDGE),
    formats,
  );
}
