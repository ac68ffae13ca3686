import { Image, type ImageContentFit } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ImageReference } from "@lotwright/core/media";
import type { DisplaySize } from "@/lib/photos/device-renditions";
import { getImageSource } from "@/lib/photos/image-source";

export type ImageDisplayProps = {
  size?: DisplaySize;
  contentFit?: ImageContentFit;
};

type StoredImageProps = ImageDisplayProps & {
  image: ImageReference;
  onError?: () => void;
};

/** Fills its parent with a rendition from the server. */
export function StoredImage({
  image,
  size = "thumbnail",
  contentFit,
  onError,
}: StoredImageProps): ReactNode {
  return (
    <Image
      accessibilityLabel=""
      source={getImageSource(image, size)}
      recyclingKey={image.storageKey}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
