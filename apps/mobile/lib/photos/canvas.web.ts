import { getRenderPlan, IDENTITY_EDIT } from "@lotwright/core/photo-geometry";

/** Draws the image at `uri` upright and on white, on a new canvas within `maxEdge`. */
export async function drawScaledImage(
  uri: string,
  maxEdge: number,
): Promise<OffscreenCanvasRenderingContext2D> {
  const response = await fetch(uri);
  const bitmap = await createImageBitmap(await response.blob());
  const { width, height } = getRenderPlan(
    bitmap,
    IDENTITY_EDIT,
    maxEdge,
  ).scaledSize;
  const context = new OffscreenCanvas(width, height).getContext("2d");
  if (!context) throw new Error("OffscreenCanvas has no 2d context");

  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context;
}
