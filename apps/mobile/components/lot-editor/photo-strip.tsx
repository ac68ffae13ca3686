import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { Pressable, ScrollView } from "react-native";

import type { Lot } from "@lotwright/core/entities/lot";
import type { Photo } from "@lotwright/core/entities/photo";
import { PhotoImage } from "@/components/photos/photo-image";
import { PhotoOverflowDialog } from "@/components/photos/photo-overflow-dialog";
import { Badge, type BadgeProps } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Menu } from "@/components/ui/menu";
import { Text } from "@/components/ui/text";
import {
  addPhoto,
  deletePhoto,
  showPhotoSaveError,
} from "@/lib/catalog/photo-actions";
import { pickPhotos } from "@/lib/device/pick-photos";
import { useWritePermission } from "@/lib/session/hooks";
import { useRows } from "@/lib/sync/hooks";

const TILE_CLASSES = "size-[88px] tablet:size-40";

const UPLOAD_BADGES: Record<Photo["uploadState"], BadgeProps | null> = {
  pending: { label: "Waiting", tone: "overlay" },
  uploading: { label: "Uploading", tone: "overlay" },
  failed: { label: "Failed", tone: "danger" },
  uploaded: null,
};

function PhotoTile({
  photo,
  index,
  canEdit,
}: {
  photo: Photo;
  index: number;
  canEdit: boolean;
}): ReactNode {
  const label = `Photo ${index + 1}`;
  const uploadBadge = UPLOAD_BADGES[photo.uploadState];

  return (
    <Menu
      label={label}
      actions={[
        {
          icon: "trash-2",
          label: "Delete photo",
          isDestructive: true,
          onPress: () => deletePhoto(photo.id),
        },
      ]}
      renderTrigger={triggerProps => (
        <Pressable
          role="button"
          aria-label={label}
          disabled={!canEdit}
          className="rounded-xl active:opacity-70"
          {...triggerProps}
        >
          <PhotoImage photo={photo} className={TILE_CLASSES}>
            {uploadBadge && (
              <Badge {...uploadBadge} className="absolute top-1.5 right-1.5" />
            )}
            {index === 0 && (
              <Badge
                tone="overlay"
                label="Cover"
                className="absolute bottom-1.5 left-1.5"
              />
            )}
          </PhotoImage>
        </Pressable>
      )}
    />
  );
}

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
          <Pressable
            role="button"
            aria-label="Add photos"
            className="h-[88px] w-[70px] items-center justify-center gap-0.5 rounded-xl border border-primary border-dashed hover:bg-tint active:bg-tint tablet:size-40 web:-outline-offset-2"
            {...triggerProps}
          >
            <Icon name="camera" size={22} className="text-primary" />
            <Text className="font-semibold text-primary text-xs">Add</Text>
          </Pressable>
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
  const photos = useRows("photo", "lotId", lot.id);
  const canEdit = useWritePermission("photo.edit", lot.auctionId);

  return (
    <ScrollView
      horizontal
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2"
    >
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          index={index}
          canEdit={canEdit}
        />
      ))}
      {canEdit && <AddPhotosTile lot={lot} />}
    </ScrollView>
  );
}
