import type { RgbaPixels } from "@lotwright/core/crop/auto-crop";
import type { Size } from "@lotwright/core/photo-geometry";

import { drawScaledImage } from "./canvas.web";

export async function readPixels(
  uri: string,
  { width, height }: Size,
): Promise<RgbaPixels> {
  const context = await drawScaledImage(uri, Math.max(width, height));
  return context.getImageData(0, 0, width, height);
}
