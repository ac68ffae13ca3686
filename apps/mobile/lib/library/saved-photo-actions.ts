import { SAVED_PHOTO_LIMIT_MESSAGE } from "@lotwright/core/entities/library";
import {
  getAppendSortKey,
  getReorderPatches,
  MAX_PHOTOS_PER_LOT,
} from "@lotwright/core/entities/photo";
import { pickPhotos } from "@/lib/device/pick-photos";
import { getEngine } from "@/lib/session/workspace";
import { showToast } from "@/lib/toast";

/** Opens the photo picker and appends the chosen photos, up to the limit. */
export async function addPickedPhotos(savedLotId: string): Promise<void> {
  const { replica, mutations } = getEngine();
  for (const { uri, width, height } of await pickPhotos()) {
    const photos = replica.listRows("savedPhoto", "savedLotId", savedLotId);
    if (photos.length >= MAX_PHOTOS_PER_LOT) {
      showToast({ message: SAVED_PHOTO_LIMIT_MESSAGE, isError: true });
      return;
    }
    await mutations.addSavedPhoto(uri, {
      savedLotId,
      sortKey: getAppendSortKey(photos),
      width,
      height,
      capturedAt: new Date().toISOString(),
    });
  }
}

export function reorderSavedPhoto(
  savedLotId: string,
  photoId: string,
  targetIndex: number,
): void {
  const { replica, mutations } = getEngine();
  const photos = replica.listRows("savedPhoto", "savedLotId", savedLotId);
  for (const { id, sortKey } of getReorderPatches(photos, photoId, targetIndex))
    void mutations.updateRow("savedPhoto", id, { sortKey });
}
