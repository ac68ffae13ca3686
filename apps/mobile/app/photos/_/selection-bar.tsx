import { type ReactNode, useState } from "react";

import type { Photo } from "@lotwright/core/entities/photo";
import { rotateEdit } from "@lotwright/core/photo-geometry";
import { ActionBar } from "@/components/layout/screen";
import { MovePhotosDialog } from "@/components/photos/move-photos-dialog";
import { Button } from "@/components/ui/button";
import { TileButton } from "@/components/ui/tile-button";
import { runAutoCropBatch } from "@/lib/catalog/auto-crop-batch";
import { deletePhotos, savePhotoEdits } from "@/lib/catalog/photo-actions";
import { useShortcuts } from "@/lib/device/use-shortcuts";
import { useLayout } from "@/lib/theme/use-layout";

type SelectionBarProps = {
  auctionId: string;
  photos: readonly Photo[];
  onClear: () => void;
};

export function SelectionBar({
  auctionId,
  photos,
  onClear,
}: SelectionBarProps): ReactNode {
  const isPhone = useLayout() === "phone";
  const [isMoveDialogOpen, setIsMoveDialogOpen] = useState(false);
  const ActionButton = isPhone ? TileButton : Button;
  const photoIds = photos.map(photo => photo.id);

  function rotateSelection(degrees: number): void {
    savePhotoEdits(
      photos.map(photo => ({ id: photo.id, edit: rotateEdit(photo, degrees) })),
    );
  }

  function deleteSelection(): void {
    deletePhotos(photoIds);
    onClear();
  }

  const rotateLeft = (): void => rotateSelection(-90);
  const rotateRight = (): void => rotateSelection(90);
  const cropSelection = (): void => void runAutoCropBatch(photoIds);
  const openMoveDialog = (): void => setIsMoveDialogOpen(true);

  useShortcuts({
    l: rotateLeft,
    r: rotateRight,
    a: cropSelection,
    m: openMoveDialog,
    Delete: deleteSelection,
  });

  return (
    <ActionBar className="justify-center gap-1.5 tablet:gap-2">
      <ActionButton
        icon="rotate-ccw"
        label={isPhone ? "Left" : "Rotate left"}
        onPress={rotateLeft}
      />
      <ActionButton
        icon="rotate-cw"
        label={isPhone ? "Right" : "Rotate right"}
        onPress={rotateRight}
      />
      <ActionButton
        icon="wand-sparkles"
        label={isPhone ? "Auto" : "Auto crop"}
        onPress={cropSelection}
      />
      <ActionButton icon="folder-input" label="Move" onPress={openMoveDialog} />
      <ActionButton icon="trash-2" label="Delete" onPress={deleteSelection} />
      {isMoveDialogOpen && (
        <MovePhotosDialog
          auctionId={auctionId}
          photos={photos}
          onMoved={onClear}
          onClose={() => setIsMoveDialogOpen(false)}
        />
      )}
    </ActionBar>
  );
}
