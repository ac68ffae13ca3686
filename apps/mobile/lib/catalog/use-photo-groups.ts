import { useMemo } from "react";

import { groupItems } from "@lotwright/core/collections";
import type { Lot } from "@lotwright/core/entities/lot";
import { comparePhotos, type Photo } from "@lotwright/core/entities/photo";
import { useRows } from "@/lib/sync/hooks";

export type PhotoGroup = { lot: Lot; photos: Photo[] };

/** The auction's lots that have photos, in catalog order. */
export function usePhotoGroups(auctionId: string): PhotoGroup[] {
  const lots = useRows("lot", "auctionId", auctionId);
  const auctionPhotos = useRows("photo", "auctionId", auctionId);

  return useMemo(() => {
    const photosByLotId = groupItems(auctionPhotos, photo => photo.lotId);
    return lots.flatMap(lot => {
      const photos = photosByLotId.get(lot.id)?.sort(comparePhotos);
      return photos ? [{ lot, photos }] : [];
    });
  }, [lots, auctionPhotos]);
}
