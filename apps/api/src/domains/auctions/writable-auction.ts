import { createApiError } from "@lotwright/core/errors";
import type { CompanyReader } from "@/api/db/company-reader";
import type { StoredRow } from "@/api/db/entity-tables";

/** Gets an auction whose rows may be written; a merged one is read-only. */
export async function getWritableAuction(
  reader: CompanyReader,
  auctionId: string,
  options?: { includeDeleted: boolean },
): Promise<StoredRow<"auction">> {
  const auction = await reader.getRow("auction", auctionId, options);
  if (auction.status === "merged") throw createApiError("AUCTION_MERGED");
  return auction;
}
