import { Image, type ImageContentFit, type ImageSource } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import {
  buildMediaPath,
  type ImageReference,
  type RenditionSize,
} from "@lotwright/core/media";
import { createSignedUrl } from "@/lib/api/signed-url";

export type ImageDisplayProps = {
  size?: RenditionSize;
  contentFit?: ImageContentFit;
};

/** The cache key omits the signature, so a cached image outlives its URL. */
export function getImageSource(
  image: ImageReference,
  size: RenditionSize,
): ImageSource {
  const path = buildMediaPath(image, size);
  return { uri: createSignedUrl(path), cacheKey: path };
}

/** Fills its parent with a rendition from the server. */
export function StoredImage({
  image,
  size = "thumbnail",
  contentFit,
}: ImageDisplayProps & { image: ImageReference }): ReactNode {
  return (
    <Image
      accessibilityLabel=""
      source={getImageSource(image, size)}
      recyclingKey={image.storageKey}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );
}
