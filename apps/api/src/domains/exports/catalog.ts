import { and, eq, isNotNull } from "drizzle-orm";

import type { CatalogEntry } from "@lotwright/core/catalog-export";
import { groupItems } from "@lotwright/core/collections";
import { comparePhotos } from "@lotwright/core/entities/photo";
import type { CompanyReader } from "@/api/db/company-reader";
import { consigners } from "@/api/db/schema/consigners";
import { photos } from "@/api/db/schema/photos";
import { listAuctionLots } from "@/api/domains/lots/queries";

/** Loads an auction's lots in sale order, with consigners and uploaded photos. */
export async function loadCatalog(
  reader: CompanyReader,
  auctionId: string,
): Promise<CatalogEntry[]> {
  const lots = await listAuctionLots(reader, auctionId);
  const auctionConsigners = await reader.listRows(
    "consigner",
    eq(consigners.auctionId, auctionId),
  );
  const uploadedPhotos = await reader.listRows(
    "photo",
    and(eq(photos.auctionId, auctionId), isNotNull(photos.storageKey)),
  );

  const consignersById = new Map(
    auctionConsigners.map(consigner => [consigner.id, consigner]),
  );
  const photosByLotId = groupItems(uploadedPhotos, photo => photo.lotId);

  return lots.map(lot => ({
    lot,
    consigner: (lot.consignerId && consignersById.get(lot.consignerId)) || null,
    photos: photosByLotId.get(lot.id)?.sort(comparePhotos) ?? [],
  }));
}
