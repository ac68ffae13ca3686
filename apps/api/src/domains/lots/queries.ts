import { eq } from "drizzle-orm";

import { compareLots } from "@lotwright/core/entities/lot";
import type { CompanyReader } from "@/api/db/company-reader";
import type { StoredRow } from "@/api/db/entity-tables";
import { lots } from "@/api/db/schema/lots";
import { getWritableAuction } from "@/api/domains/auctions/writable-auction";

/** Lists an auction's lots in sale order; throws if the auction is not found. */
export async function listAuctionLots(
  reader: CompanyReader,
  auctionId: string,
): Promise<StoredRow<"lot">[]> {
  await reader.getRow("auction", auctionId);
  const auctionLots = await reader.listRows(
    "lot",
    eq(lots.auctionId, auctionId),
  );
  return auctionLots.sort(compareLots);
}

/**
 * Gets a lot that may be written. Deleted lots are included, so that an edit
 * or a photo that arrives late is there when the lot is restored.
 */
export async function getWritableLot(
  reader: CompanyReader,
  lotId: string,
): Promise<{ lot: StoredRow<"lot">; auction: StoredRow<"auction"> }> {
  const lot = await reader.getRow("lot", lotId, { includeDeleted: true });
  const auction = await getWritableAuction(reader, lot.auctionId, {
    includeDeleted: true,
  });
  return { lot, auction };
}
