import type { Size } from "@lotwright/core/photo-geometry";

/** Draws `source` on white, on a new canvas within `maxEdge`. Also runs in workers. */
export function drawScaledSource(
  source: CanvasImageSource,
  size: Size,
  maxEdge: number,
  quality: ImageSmoothingQuality = "high",
): OffscreenCanvasRenderingContext2D {
  const scale = Math.min(1, maxEdge / Math.max(size.width, size.height));
  const width = Math.max(1, Math.round(size.width * scale));
  const height = Math.max(1, Math.round(size.height * scale));
  const context = new OffscreenCanvas(width, height).getContext("2d", {
    willReadFrequently: true,
  });
  if (!context) throw new Error("OffscreenCanvas has no 2d context");

  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = quality;
  context.drawImage(source, 0, 0, width, height);
  return context;
}

/** Draws the image at `uri` upright and on white, on a new canvas within `maxEdge`. */
export async function drawScaledImage(
  uri: string,
  maxEdge: number,
  decodeImage: (file: Blob) => Promise<ImageBitmap> = createImageBitmap,
): Promise<OffscreenCanvasRenderingContext2D> {
  const response = await fetch(uri);
  const bitmap = await decodeImage(await response.blob());
  const context = drawScaledSource(bitmap, bitmap, maxEdge);
  bitmap.close();
  return context;
}
