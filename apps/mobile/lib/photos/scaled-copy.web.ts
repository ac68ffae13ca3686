import type { ImageSource } from "expo-image";

import type { LocalPhoto } from "@/lib/device/local-photo";

import { drawScaledImage } from "./canvas.web";
import { JPEG_QUALITY } from "./save-jpeg";

/** Uses a canvas, because expo-image-manipulator resamples in JavaScript on the web. */
export async function createScaledCopy(
  { uri = "" }: ImageSource,
  maxEdge: number,
): Promise<LocalPhoto> {
  const { canvas } = await drawScaledImage(uri, maxEdge);
  const jpeg = await canvas.convertToBlob({
    type: "image/jpeg",
    quality: JPEG_QUALITY,
  });
  return {
    uri: URL.createObjectURL(jpeg),
    width: canvas.width,
    height: canvas.height,
  };
}

export function deleteTemporaryImage(uri: string): void {
  URL.revokeObjectURL(uri);
}
