import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { areEditsEqual, IDENTITY_EDIT } from "@lotwright/core/photo-geometry";
import { Icon } from "@/components/ui/icon";
import { getRenditionKey } from "@/lib/photos/device-renditions";
import type { EditableImage } from "@/lib/photos/editable-image";
import { useDeviceRendition } from "@/lib/photos/use-device-rendition";
import { useIsOnline, useReplica } from "@/lib/sync/hooks";

import { type ImageDisplayProps, StoredImage } from "./stored-image";

export type EditedImageOptions = ImageDisplayProps & {
  /** An unsaved edit, which the server is not asked to render. */
  isDraft?: boolean;
};

/**
 * Fills its parent with `image`. The device renders it while its file or edit
 * is unsent, or if the server's rendition fails to load.
 */
export function EditedImage({
  image,
  size = "thumbnail",
  contentFit,
  isDraft,
}: EditedImageOptions & { image: EditableImage }): ReactNode {
  const { id, storageKey } = image;
  const isEdited = !areEditsEqual(image, IDENTITY_EDIT);
  const hasUnsentEdit = useReplica(
    ({ changeList }) =>
      isEdited &&
      changeList.listRowChanges(id).some(change => "rotation" in change.patch),
  );
  // A change of connectivity changes the key, which retries a failed request.
  const requestKey = [getRenditionKey(image, size), useIsOnline()].join();
  const [failedRequestKey, setFailedRequestKey] = useState<string>();
  const isOnServer =
    storageKey !== null &&
    failedRequestKey !== requestKey &&
    !(isDraft && isEdited);
  const rendition = useDeviceRendition(
    image,
    size,
    !isOnServer || hasUnsentEdit,
  );
  // Until the device's rendition is ready, the previous image stays on screen.
  const isFromServer = isOnServer && !(hasUnsentEdit && rendition?.uri);

  return (
    <View
      pointerEvents="none"
      className="absolute inset-0 items-center justify-center"
    >
      {storageKey !== null && isEdited && (
        // Caches the unedited thumbnail, so that the crop can be widened offline.
        <View className="absolute size-px opacity-0">
          <StoredImage image={{ storageKey, ...IDENTITY_EDIT }} />
        </View>
      )}
      {rendition?.uri === null && !isFromServer && size === "thumbnail" && (
        <Icon
          name={storageKey ? "cloud-off" : "cloud-upload"}
          className="text-muted"
        />
      )}
      {rendition?.uri ? (
        <Image
          accessibilityLabel=""
          source={{ uri: rendition.uri }}
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {isFromServer && (
        <StoredImage
          image={{ ...image, storageKey }}
          size={size}
          contentFit={contentFit}
          onError={() => setFailedRequestKey(requestKey)}
        />
      )}
    </View>
  );
}
