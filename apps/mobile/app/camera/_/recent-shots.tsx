import type { ReactNode } from "react";
import { View } from "react-native";

import type { Photo } from "@lotwright/core/entities/photo";
import { PhotoImage } from "@/components/photos/photo-image";
import { Badge } from "@/components/ui/badge";
import { useIsOnline } from "@/lib/sync/hooks";
import { useOutboxSummary } from "@/lib/sync/outbox-summary";

const VISIBLE_SHOT_COUNT = 3;

export function RecentShots({
  photos,
}: {
  photos: readonly Photo[];
}): ReactNode {
  const isOnline = useIsOnline();
  const { uploadCount } = useOutboxSummary();

  return (
    <View className="h-[60px] flex-row items-center gap-2">
      {photos.slice(-VISIBLE_SHOT_COUNT).map(photo => (
        <PhotoImage key={photo.id} photo={photo} className="size-[60px]" />
      ))}
      <View className="flex-1" />
      {isOnline && uploadCount > 0 && (
        <Badge
          tone="info"
          icon="cloud-upload"
          label={`${uploadCount} uploading`}
        />
      )}
      {!isOnline && (
        <Badge
          tone="warning"
          icon="cloud-off"
          label={uploadCount > 0 ? `${uploadCount} waiting` : "Offline"}
        />
      )}
    </View>
  );
}
