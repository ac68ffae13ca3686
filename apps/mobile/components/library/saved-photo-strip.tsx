import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { AddPhotosButton } from "@/components/photos/add-photos-button";
import { SortableStrip } from "@/components/photos/sortable-strip";
import { UPLOAD_BADGES } from "@/components/photos/upload-badges";
import { deletePhotos, showPhotoSaveError } from "@/lib/catalog/photo-actions";
import {
  addPickedPhotos,
  reorderSavedPhoto,
} from "@/lib/library/saved-photo-actions";
import { useRows } from "@/lib/sync/hooks";

export function SavedPhotoStrip({
  savedLotId,
}: {
  savedLotId: string;
}): ReactNode {
  const navigation = useNavigation();
  const photos = useRows("savedPhoto", "savedLotId", savedLotId);

  return (
    <SortableStrip
      images={photos}
      getBadge={photo => UPLOAD_BADGES[photo.uploadState]}
      onOpen={photoId =>
        navigation.navigate("SavedPhotoEditor", { savedLotId, photoId })
      }
      onReorder={(photoId, targetIndex) =>
        reorderSavedPhoto(savedLotId, photoId, targetIndex)
      }
      onDelete={photoId => deletePhotos([photoId], "savedPhoto")}
    >
      <AddPhotosButton
        icon="image-plus"
        onPress={() => addPickedPhotos(savedLotId).catch(showPhotoSaveError)}
      />
    </SortableStrip>
  );
}
