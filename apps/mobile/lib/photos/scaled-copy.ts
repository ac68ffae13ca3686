import { File } from "expo-file-system";
import { Image, type ImageSource } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";

import type { LocalPhoto } from "@/lib/device/local-photo";

import { saveJpeg } from "./save-jpeg";

/** Writes an upright temporary copy of `source` within `maxEdge`. */
export async function createScaledCopy(
  source: ImageSource,
  maxEdge: number,
): Promise<LocalPhoto> {
  const image = await Image.loadAsync(source, {
    maxWidth: maxEdge,
    maxHeight: maxEdge,
  });
  try {
    return await saveJpeg(ImageManipulator.manipulate(image));
  } finally {
    image.release();
  }
}

export function deleteTemporaryImage(uri: string): void {
  new File(uri).delete();
}
