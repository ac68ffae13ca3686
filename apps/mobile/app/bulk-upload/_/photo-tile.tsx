import { Image } from "expo-image";
import { type ReactNode, useEffect, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import type {
  GroupedPhoto,
  PhotoAdjustment,
} from "@lotwright/core/bulk-upload/types";
import { Badge } from "@/components/ui/badge";
import { Menu } from "@/components/ui/menu";
import { Text } from "@/components/ui/text";
import type { UploadDraft } from "@/lib/bulk-upload/upload-draft";

import type { NumberRequest } from "./number-dialog";

type PhotoTileProps = {
  draft: UploadDraft;
  photo: GroupedPhoto;
  isDuplicate: boolean;
  onRequestNumber: (request: NumberRequest) => void;
};

/** Returns null while the preview renders, and if it cannot be rendered. */
function usePreviewUri(draft: UploadDraft, photoId: string): string | null {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    draft.previews
      .getPreviewUri(draft.getPhoto(photoId))
      .then(setUri, () => setUri(null));
  }, [draft, photoId]);
  return uri;
}

export function PhotoTile({
  draft,
  photo,
  isDuplicate,
  onRequestNumber,
}: PhotoTileProps): ReactNode {
  const { id: photoId, name, isMarkerKept } = photo;
  const uri = usePreviewUri(draft, photoId);
  const isMarker = photo.marker !== null;
  const adjustPhoto = (adjustment: PhotoAdjustment): void =>
    draft.adjustPhotos([photoId], adjustment);

  return (
    <Menu
      label={name}
      actions={
        isMarker
          ? [
              {
                icon: isMarkerKept ? "image-minus" : "image-plus",
                label: isMarkerKept
                  ? "Leave out of the lot"
                  : "Keep in the lot",
                onPress: () => adjustPhoto({ isMarkerKept: !isMarkerKept }),
              },
              {
                icon: "x",
                label: "Not a marker",
                onPress: () => adjustPhoto({ marker: null }),
              },
            ]
          : [
              {
                icon: "move",
                label: "Move to lot…",
                onPress: () => onRequestNumber({ purpose: "move", photoId }),
              },
              {
                icon: "qr-code",
                label: "Use as a marker…",
                onPress: () => onRequestNumber({ purpose: "mark", photoId }),
              },
              {
                icon: "trash-2",
                label: "Remove",
                isDestructive: true,
                onPress: () => adjustPhoto({ isRemoved: true }),
              },
            ]
      }
      renderTrigger={props => (
        <Pressable
          role="button"
          aria-label={
            isMarker ? `${name}, marker for lot ${photo.marker}` : name
          }
          className="aspect-square justify-center overflow-hidden rounded-xl bg-tint hover:opacity-90 active:opacity-70"
          {...props}
        >
          {uri ? (
            <Image
              accessibilityLabel=""
              source={{ uri }}
              cachePolicy="none"
              style={[
                StyleSheet.absoluteFill,
                { opacity: photo.isIncluded ? 1 : 0.5 },
              ]}
            />
          ) : (
            <Text
              variant="caption"
              numberOfLines={2}
              className="px-1 text-center text-xs"
            >
              {name}
            </Text>
          )}
          <View className="absolute inset-x-1 bottom-1 items-start gap-1">
            {isMarker && (
              <Badge
                tone="overlay"
                label={isMarkerKept ? "Marker, kept" : "Marker"}
                className="max-w-full"
              />
            )}
            {isDuplicate && <Badge tone="warning" label="Duplicate" />}
          </View>
        </Pressable>
      )}
    />
  );
}
