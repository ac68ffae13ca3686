import type { Lot } from "@lotwright/core/entities/lot";
import {
  formatPhotoLimitMessage,
  getAppendSortKey,
  getReorderPatches,
  MAX_PHOTOS_PER_LOT,
  type Photo,
} from "@lotwright/core/entities/photo";
import { areEditsEqual, createEdit } from "@lotwright/core/photo-geometry";
import { formatCount } from "@lotwright/core/text";
import type { LocalPhoto } from "@/lib/device/local-photo";
import type { ImageEdit } from "@/lib/photos/editable-image";
import { getEngine } from "@/lib/session/workspace";
import { showToast, showUndoToast } from "@/lib/toast";

type PhotoEntity = "photo" | "savedPhoto";

/**
 * Appends a photo to `lot` and resolves to its id once the file is stored. A
 * photo over the lot's limit is stored as refused, for the user to resolve.
 */
export function addPhoto(
  lot: Pick<Lot, "id" | "auctionId" | "lotNumber">,
  {
    uri,
    width,
    height,
    fingerprint,
    capturedAt = new Date().toISOString(),
  }: LocalPhoto,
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
      fingerprint,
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

function formatPhotoSubject(count: number): string {
  return count === 1 ? "Photo" : formatCount(count, "photo");
}

export function deletePhotos(
  photoIds: readonly string[],
  entity: PhotoEntity = "photo",
): void {
  const { mutations } = getEngine();
  for (const id of photoIds) void mutations.deleteRow(entity, id);
  showUndoToast(`${formatPhotoSubject(photoIds.length)} deleted`, () => {
    for (const id of photoIds) void mutations.restoreRow(entity, id);
  });
}

/** Writes the edits that change their photo, and returns the edits that they replaced. */
export function writePhotoEdits(
  edits: readonly ImageEdit[],
  entity: PhotoEntity = "photo",
): ImageEdit[] {
  const { replica, mutations } = getEngine();
  const previousEdits: ImageEdit[] = [];
  for (const { id, edit } of edits) {
    const photo = replica.findRow(entity, id);
    if (!photo || areEditsEqual(photo, edit)) continue;
    previousEdits.push({ id, edit: photo });
    // A crop is relative to its rotation, so both are always written together.
    void mutations.updateRow(entity, id, createEdit(edit.rotation, edit.crop));
  }
  return previousEdits;
}

export function savePhotoEdits(
  edits: readonly ImageEdit[],
  entity: PhotoEntity = "photo",
): void {
  const previousEdits = writePhotoEdits(edits, entity);
  if (previousEdits.length === 0) return;
  showUndoToast(`${formatPhotoSubject(previousEdits.length)} saved`, () =>
    writePhotoEdits(previousEdits, entity),
  );
}

export function reorderPhoto(
  lotId: string,
  photoId: string,
  targetIndex: number,
): void {
  const { replica, mutations } = getEngine();
  const lotPhotos = replica.listRows("photo", "lotId", lotId);
  for (const { id, sortKey } of getReorderPatches(
    lotPhotos,
    photoId,
    targetIndex,
  ))
    void mutations.updateRow("photo", id, { sortKey });
}

/** Appends `photos` to `lot`, in the given order. */
export function movePhotosToLot(
  photos: readonly Photo[],
  lot: Pick<Lot, "id" | "lotNumber">,
): void {
  const { replica, mutations } = getEngine();
  const firstSortKey = getAppendSortKey(
    replica.listRows("photo", "lotId", lot.id),
  );
  for (const [index, { id }] of photos.entries())
    void mutations.updateRow("photo", id, {
      lotId: lot.id,
      sortKey: firstSortKey + index,
    });

  showUndoToast(
    `${formatPhotoSubject(photos.length)} moved to lot ${lot.lotNumber}`,
    () => {
      for (const { id, lotId, sortKey } of photos)
        void mutations.updateRow("photo", id, { lotId, sortKey });
    },
  );
}
