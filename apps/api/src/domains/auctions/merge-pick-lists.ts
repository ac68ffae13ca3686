import { eq } from "drizzle-orm";

import { getFirstItem, groupItems } from "@lotwright/core/collections";
import type { PickListItem } from "@lotwright/core/entities/pick-list-item";
import { getBidderKey } from "@lotwright/core/pick-sheets/sheets";
import type { CompanyWriter, RowUpdate } from "@/api/db/company-writer";
import { pickListItems } from "@/api/db/schema/imports";
import { lots } from "@/api/db/schema/lots";

/**
 * Returns the bidder's number in the merged auction and records it in `namesByKey`.
 * Each sale numbers its own bidders, so a used number gets a suffix unless the names match.
 */
function assignBidderNumber(
  { bidderNumber, bidderName }: PickListItem,
  namesByKey: Map<string, string>,
): string {
  const name = bidderName.toLowerCase();
  for (let counter = 1; ; counter += 1) {
    const candidate =
      counter === 1 ? bidderNumber : `${bidderNumber}-${counter}`;
    const key = getBidderKey({ bidderNumber: candidate });
    const isSameBidder = name !== "" && namesByKey.get(key) === name;
    if (namesByKey.has(key) && !isSameBidder) continue;
    namesByKey.set(key, name);
    return candidate;
  }
}

/** Moves the sources' pick list items to `auctionId`, which must already have their lots. */
export async function mergePickLists(
  writer: CompanyWriter,
  sourceIds: string[],
  auctionId: string,
): Promise<void> {
  const mergedLots = await writer.listRows(
    "lot",
    eq(lots.auctionId, auctionId),
  );
  const lotNumbersById = new Map<string | null, string>(
    mergedLots.map(lot => [lot.id, lot.lotNumber]),
  );
  const namesByKey = new Map<string, string>();
  const updates: RowUpdate<"pickListItem">[] = [];

  for (const sourceId of sourceIds) {
    const rows = await writer.listRows(
      "pickListItem",
      eq(pickListItems.auctionId, sourceId),
    );
    for (const bidderRows of groupItems(rows, getBidderKey).values()) {
      const bidderNumber = assignBidderNumber(
        getFirstItem(bidderRows),
        namesByKey,
      );
      for (const row of bidderRows) {
        const lotNumber = lotNumbersById.get(row.lotId) ?? row.lotNumber;
        updates.push({ row, patch: { auctionId, bidderNumber, lotNumber } });
      }
    }
  }
  await writer.updateRows("pickListItem", updates);
}
