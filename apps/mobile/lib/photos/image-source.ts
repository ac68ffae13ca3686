import type { ImageSource } from "expo-image";

import {
  buildMediaPath,
  type ImageReference,
  type RenditionSize,
} from "@lotwright/core/media";
import { createSignedUrl } from "@/lib/api/signed-url";

/** The cache key omits the signature, so a cached image outlives its URL. */
export function getImageSource(
  image: ImageReference,
  size: RenditionSize,
): ImageSource {
  const path = buildMediaPath(image, size);
  return { uri: createSignedUrl(path), cacheKey: path };
}
