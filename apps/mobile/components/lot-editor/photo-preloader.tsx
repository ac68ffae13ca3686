import type { ReactNode } from "react";
import { View } from "react-native";

import { PhotoImage } from "@/components/photos/photo-image";
import { useRows } from "@/lib/sync/hooks";

const PRELOAD_COUNT = 4;

/** Mounts a lot's first photos invisibly, so that they are cached when it opens. */
export function PhotoPreloader({
  lotId = "",
  size,
}: {
  lotId?: string;
  size: "thumbnail" | "screen";
}): ReactNode {
  const photos = useRows("photo", "lotId", lotId);
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute size-px overflow-hidden opacity-0"
    >
      {photos.slice(0, PRELOAD_COUNT).map(photo => (
        <PhotoImage
          key={photo.id}
          photo={photo}
          size={size}
          className="absolute size-14"
        />
      ))}
    </View>
  );
}
