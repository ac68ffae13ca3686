import { Image } from "expo-image";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Photo } from "@lotwright/core/entities/photo";
import { Icon } from "@/components/ui/icon";
import { mergeClasses } from "@/lib/class-names";
import { getEngine } from "@/lib/session/workspace";

import { type ImageDisplayProps, StoredImage } from "./stored-image";

/** Shows the original of a photo that awaits upload from this device. */
function LocalImage({
  photoId,
  contentFit,
}: ImageDisplayProps & { photoId: string }): ReactNode {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    void getEngine().adapters.fileStorage.getFileUri(photoId).then(setUri);
  }, [photoId]);

  if (!uri) return <Icon name="cloud-upload" className="text-muted" />;
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      contentFit={contentFit}
      onError={() => setUri(null)}
      style={StyleSheet.absoluteFill}
    />
  );
}

type PhotoImageProps = ImageDisplayProps & {
  photo: Photo | undefined;
  className?: string;
  children?: ReactNode;
};

/** A rounded frame with the photo, uploaded or not. `children` are laid over it. */
export function PhotoImage({
  photo,
  className,
  children,
  ...displayProps
}: PhotoImageProps): ReactNode {
  return (
    <View
      className={mergeClasses(
        "items-center justify-center overflow-hidden rounded-xl bg-neutral",
        className,
      )}
    >
      {!photo && <Icon name="image" className="text-muted" />}
      {photo?.storageKey ? (
        <StoredImage
          image={{ ...photo, storageKey: photo.storageKey }}
          {...displayProps}
        />
      ) : null}
      {photo && !photo.storageKey && (
        <LocalImage key={photo.id} photoId={photo.id} {...displayProps} />
      )}
      {children}
    </View>
  );
}
