import {
  type ImageManipulatorContext,
  type ImageResult,
  SaveFormat,
} from "expo-image-manipulator";

export const JPEG_QUALITY = 0.9;

/** Renders `context` to a temporary JPEG and releases its native memory. */
export async function saveJpeg(
  context: ImageManipulatorContext,
  options?: { base64: boolean },
): Promise<ImageResult> {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      ...options,
    });
  } finally {
    context.release();
    image.release();
  }
}
