import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import type { Lot } from "@lotwright/core/entities/lot";
import type { Photo } from "@lotwright/core/entities/photo";
import { AddPhotosButton } from "@/components/photos/add-photos-button";
import { MovePhotosDialog } from "@/components/photos/move-photos-dialog";
import { PhotoOverflowDialog } from "@/components/photos/photo-overflow-dialog";
import { SortableStrip } from "@/components/photos/sortable-strip";
import { UPLOAD_BADGES } from "@/components/photos/upload-badges";
import { Menu } from "@/components/ui/menu";
import {
  addPhoto,
  deletePhotos,
  reorderPhoto,
  showPhotoSaveError,
} from "@/lib/catalog/photo-actions";
import { pickPhotos } from "@/lib/device/pick-photos";
import { useWritePermission } from "@/lib/session/hooks";
import { useRows } from "@/lib/sync/hooks";

function AddPhotosTile({ lot }: { lot: Lot }): ReactNode {
  const navigation = useNavigation();
  const [shouldShowOverflow, setShouldShowOverflow] = useState(false);

  async function addPickedPhotos(): Promise<void> {
    for (const localPhoto of await pickPhotos())
      await addPhoto(lot, localPhoto);
    setShouldShowOverflow(true);
  }

  return (
    <>
      <Menu
        label="Add photos"
        actions={[
          {
            icon: "camera",
            label: "Take photos",
            onPress: () =>
              navigation.navigate("Camera", {
                auctionId: lot.auctionId,
                lotId: lot.id,
              }),
          },
          {
            icon: "images",
            label: "Choose photos",
            onPress: () => addPickedPhotos().catch(showPhotoSaveError),
          },
        ]}
        renderTrigger={triggerProps => (
          <AddPhotosButton icon="camera" {...triggerProps} />
        )}
      />
      {shouldShowOverflow && (
        <PhotoOverflowDialog
          lot={lot}
          onClose={() => setShouldShowOverflow(false)}
        />
      )}
    </>
  );
}

export function PhotoStrip({ lot }: { lot: Lot }): ReactNode {
  const navigation = useNavigation();
  const photos = useRows("photo", "lotId", lot.id);
  const canEdit = useWritePermission("photo.edit", lot.auctionId);
  const [movingPhoto, setMovingPhoto] = useState<Photo>();

  return (
    <>
      <SortableStrip
        images={photos}
        isReadOnly={!canEdit}
        getBadge={photo => UPLOAD_BADGES[photo.uploadState]}
        getExtraActions={photo => [
          {
            icon: "folder-input",
            label: "Move to another lot…",
            onPress: () => setMovingPhoto(photo),
          },
        ]}
        onOpen={photoId =>
          navigation.navigate("PhotoEditor", {
            auctionId: lot.auctionId,
            photoId,
          })
        }
        onReorder={(photoId, targetIndex) =>
          reorderPhoto(lot.id, photoId, targetIndex)
        }
        onDelete={photoId => deletePhotos([photoId])}
      >
        {canEdit && <AddPhotosTile lot={lot} />}
      </SortableStrip>
      {movingPhoto && (
        <MovePhotosDialog
          auctionId={lot.auctionId}
          photos={[movingPhoto]}
          onClose={() => setMovingPhoto(undefined)}
        />
      )}
    </>
  );
}
