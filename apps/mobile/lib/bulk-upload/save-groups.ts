import type { PhotoGroup } from "@lotwright/core/bulk-upload/types";
import { createLot, findLotByNumber } from "@/lib/catalog/lot-actions";
import { addPhoto } from "@/lib/catalog/photo-actions";

import type { DraftPhoto, UploadDraft } from "./upload-draft";
import { countQueuedUpload } from "./upload-progress";

export function listIncludedPhotos(
  draft: UploadDraft,
  groups: readonly PhotoGroup[],
): DraftPhoto[] {
  return groups
    .flatMap(group => group.photos)
    .filter(photo => photo.isIncluded)
    .map(photo => draft.getPhoto(photo.id));
}

/** A lot that a colleague created after the preview is never added to unasked. */
async function resolveLotId(
  auctionId: string,
  group: PhotoGroup,
): Promise<string> {
  const existingLot = group.isAddition
    ? findLotByNumber(auctionId, group.lotNumber)
    : undefined;
  return existingLot?.id ?? createLot(auctionId, group);
}

/** Queues the lots, then copies each photo into the outbox, which uploads it. */
export async function saveGroups(
  draft: UploadDraft,
  groups: readonly PhotoGroup[],
  onPhotoSaved: (photoId: string) => void,
): Promise<void> {
  const { auctionId } = draft;
  // Queued together, so that a renumbered lot moves above all the others.
  const targets = await Promise.all(
    groups
      .filter(group => group.includedCount > 0)
      .map(async group => ({
        group,
        lotId: await resolveLotId(auctionId, group),
      })),
  );

  for (const { group, lotId } of targets) {
    const lot = { id: lotId, auctionId, lotNumber: group.lotNumber };
    for (const photo of listIncludedPhotos(draft, [group])) {
      const { width, height, fingerprint, capturedAtMs } = photo;
      const capturedAt =
        capturedAtMs === null
          ? undefined
          : new Date(capturedAtMs).toISOString();
      await addPhoto(lot, {
        uri: photo.getUri(),
        width,
        height,
        fingerprint,
        capturedAt,
      });
      countQueuedUpload(auctionId);
      onPhotoSaved(photo.id);
    }
  }
}
