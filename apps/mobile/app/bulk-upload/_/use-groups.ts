import { useMemo } from "react";
import { useStore } from "zustand";

import {
  groupPhotos,
  suggestGroupingMode,
} from "@lotwright/core/bulk-upload/grouping";
import type {
  GroupingMode,
  PhotoGroup,
} from "@lotwright/core/bulk-upload/types";
import { groupItems } from "@lotwright/core/collections";
import type { UploadDraft } from "@/lib/bulk-upload/upload-draft";
import { getNextLotNumber } from "@/lib/catalog/lot-actions";
import { useReplica, useRows } from "@/lib/sync/hooks";

type GroupsView = {
  mode: GroupingMode;
  groups: PhotoGroup[];
  /** The ids of the draft's photos that the auction already has. */
  duplicateIds: ReadonlySet<string>;
};

export function useGroups({
  auctionId,
  store,
  scanner,
}: UploadDraft): GroupsView {
  const { photos, selectedMode, gapSeconds, untimedGroupSize, adjustments } =
    useStore(store);
  const detectedMarkers = useStore(scanner.store, state => state.markers);
  const lots = useRows("lot", "auctionId", auctionId);
  const auctionPhotos = useRows("photo", "auctionId", auctionId);
  const nextLotNumber = useReplica(() => Number(getNextLotNumber(auctionId)));

  return useMemo(() => {
    const sortedPhotos = [...photos.values()];
    const hasMarkers = Object.keys(detectedMarkers).length > 0;
    const mode = selectedMode ?? suggestGroupingMode(sortedPhotos, hasMarkers);
    const photosByLotId = groupItems(auctionPhotos, photo => photo.lotId);
    const existingPhotoCounts = new Map(
      lots.map(lot => [lot.lotNumber, photosByLotId.get(lot.id)?.length ?? 0]),
    );
    const fingerprints = new Set(
      lots
        .flatMap(lot => photosByLotId.get(lot.id) ?? [])
        .map(photo => photo.fingerprint),
    );
    return {
      mode,
      groups: groupPhotos(sortedPhotos, {
        mode,
        gapSeconds,
        untimedGroupSize,
        detectedMarkers,
        adjustments,
        nextLotNumber,
        existingPhotoCounts,
      }),
      duplicateIds: new Set(
        sortedPhotos
          .filter(photo => fingerprints.has(photo.fingerprint))
          .map(photo => photo.id),
      ),
    };
  }, [
    photos,
    selectedMode,
    gapSeconds,
    untimedGroupSize,
    adjustments,
    detectedMarkers,
    lots,
    auctionPhotos,
    nextLotNumber,
  ]);
}
