import type { PhotoGroup } from "@lotwright/core/bulk-upload/types";
import { formatCount, formatMegabytes } from "@lotwright/core/text";
import { requestChoice } from "@/components/ui/choice-dialog";
import { listIncludedPhotos, saveGroups } from "@/lib/bulk-upload/save-groups";
import {
  type DraftPhoto,
  discardDraft,
  type UploadDraft,
} from "@/lib/bulk-upload/upload-draft";
import { resetUploadTotal } from "@/lib/bulk-upload/upload-progress";
import { showPhotoSaveError } from "@/lib/catalog/photo-actions";
import { getFreeByteCount } from "@/lib/device/free-storage";
import { preventInterruption } from "@/lib/device/prevent-interruption";

async function checkFreeStorage(
  photos: readonly DraftPhoto[],
): Promise<boolean> {
  const requiredByteCount = photos.reduce(
    (sum, photo) => sum + photo.byteCount,
    0,
  );
  const missingByteCount = requiredByteCount - (await getFreeByteCount());
  if (missingByteCount <= 0) return true;
  await requestChoice({
    title: "Not enough room on this device",
    message: `These photos need ${formatMegabytes(requiredByteCount)} until they are uploaded. Free up ${formatMegabytes(missingByteCount)}, or upload fewer at a time.`,
    choices: [{ value: null, label: "OK" }],
  });
  return false;
}

/** Asks before an unfinished scan is cut short, if the shoot is known to use markers. */
async function checkMarkerScan({ scanner }: UploadDraft): Promise<boolean> {
  const { markers, pendingCount } = scanner.store.getState();
  if (pendingCount === 0 || Object.keys(markers).length === 0) return true;
  const choice = await requestChoice({
    title: "Still looking for markers",
    message: `${formatCount(pendingCount, "photo has", "photos have")} not been checked, so some lots may still change.`,
    choices: [
      { value: "wait", label: "Wait" },
      { value: "continue", label: "Use the lots as shown" },
    ],
  });
  return choice === "continue";
}

/** Resolves to true once every photo of `groups` is in the outbox. */
export async function confirmUpload(
  draft: UploadDraft,
  groups: readonly PhotoGroup[],
): Promise<boolean> {
  const photos = listIncludedPhotos(draft, groups);
  const canStart =
    (await checkMarkerScan(draft)) && (await checkFreeStorage(photos));
  if (!canStart || draft.store.getState().saveProgress) return false;

  const savedIds: string[] = [];
  const reportProgress = (): void =>
    draft.store.setState({
      saveProgress: { savedCount: savedIds.length, totalCount: photos.length },
    });
  reportProgress();
  draft.scanner.stopScanning();
  resetUploadTotal(draft.auctionId);
  const allowInterruption = preventInterruption();
  try {
    await saveGroups(draft, groups, photoId => {
      savedIds.push(photoId);
      reportProgress();
    });
    discardDraft(draft.auctionId);
    return true;
  } catch {
    draft.retainUnsavedPhotos(groups, savedIds);
    showPhotoSaveError();
    return false;
  } finally {
    allowInterruption();
  }
}
