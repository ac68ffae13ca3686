import type { Lot } from "@lotwright/core/entities/lot";
import {
  formatPhotoLimitMessage,
  getAppendSortKey,
  MAX_PHOTOS_PER_LOT,
} from "@lotwright/core/entities/photo";
import type { LocalPhoto } from "@/lib/device/local-photo";
import { getEngine } from "@/lib/session/workspace";
import { showToast, showUndoToast } from "@/lib/toast";

/**
 * Appends a photo to `lot` and resolves to its id once the file is stored. A
 * photo over the lot's limit is stored as refused, for the user to resolve.
 */
export function addPhoto(
  lot: Pick<Lot, "id" | "auctionId" | "lotNumber">,
  { uri, width, height, capturedAt = new Date().toISOString() }: LocalPhoto,
): Promise<string> {
  const { replica, mutations } = getEngine();
  const lotPhotos = replica.listRows("photo", "lotId", lot.id);
  const refusalReason =
    lotPhotos.length >= MAX_PHOTOS_PER_LOT
      ? { code: "PHOTO_LIMIT", message: formatPhotoLimitMessage(lot.lotNumber) }
      : undefined;
  return mutations.addPhoto(
    uri,
    {
      lotId: lot.id,
      sortKey: getAppendSortKey(lotPhotos),
      width,
      height,
      capturedAt,
    },
    lot.auctionId,
    refusalReason,
  );
}

export function showPhotoSaveError(): void {
  showToast({
    message:
      "The photo could not be saved. Check that this device has room, then try again.",
    isError: true,
  });
}

export function deletePhoto(photoId: string): void {
  const { mutations } = getEngine();
  void mutations.deleteRow("photo", photoId);
  showUndoToast("Photo deleted", () => mutations.restoreRow("photo", photoId));
}
