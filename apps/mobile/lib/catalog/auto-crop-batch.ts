import { create } from "zustand";

import { formatCount } from "@lotwright/core/text";
import { useCropPreferences } from "@/lib/photos/crop-preferences";
import type { ImageEdit } from "@/lib/photos/editable-image";
import { proposeCrop } from "@/lib/photos/propose-crop";
import { getEngine } from "@/lib/session/workspace";
import { showToast, showUndoToast } from "@/lib/toast";

import { writePhotoEdits } from "./photo-actions";

type AutoCropProgress = {
  doneCount: number;
  totalCount: number;
  startTime: number;
  stopBatch: () => void;
};

/** Outside React, so that the batch continues when the user leaves the screen. */
export const useAutoCropBatch = create<{ progress: AutoCropProgress | null }>(
  () => ({ progress: null }),
);

export async function runAutoCropBatch(
  photoIds: readonly string[],
): Promise<void> {
  const { shape } = useCropPreferences.getState();
  const controller = new AbortController();
  const batch = {
    totalCount: photoIds.length,
    startTime: Date.now(),
    stopBatch: () => controller.abort(),
  };
  const previousEdits: ImageEdit[] = [];
  let doneCount = 0;
  let unavailableCount = 0;

  for (const id of photoIds) {
    if (controller.signal.aborted) break;
    useAutoCropBatch.setState({ progress: { ...batch, doneCount } });
    try {
      const photo = getEngine().replica.findLiveRow("photo", id);
      const edit = photo && (await proposeCrop(photo, shape));
      if (edit) previousEdits.push(...writePhotoEdits([{ id, edit }]));
    } catch {
      unavailableCount += 1;
    }
    doneCount += 1;
  }
  useAutoCropBatch.setState({ progress: null });

  const unchangedCount = doneCount - previousEdits.length - unavailableCount;
  const message = [
    `${formatCount(previousEdits.length, "photo")} cropped`,
    unchangedCount > 0 && `${unchangedCount} left alone`,
    unavailableCount > 0 && `${unavailableCount} not on this device yet`,
  ]
    .filter(Boolean)
    .join(", ");
  if (previousEdits.length === 0) showToast({ message });
  else showUndoToast(message, () => writePhotoEdits(previousEdits));
}
