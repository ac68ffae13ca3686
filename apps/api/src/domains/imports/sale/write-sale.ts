import { addAmounts } from "@lotwright/core/amount-arithmetic";
import { getFirstItem, groupItems } from "@lotwright/core/collections";
import { getBidderKey } from "@lotwright/core/pick-sheets/sheets";
import type { CompanyWriter, NewRow, RowUpdate } from "@/api/db/company-writer";
import type { StoredRow } from "@/api/db/entity-tables";

import type { SaleRecord } from "./sale-records";

export async function writeResults(
  writer: CompanyWriter,
  records: SaleRecord[],
): Promise<void> {
  const updates: RowUpdate<"lot">[] = [];
  for (const [lot, lotRecords] of groupItems(records, record => record.lot)) {
    if (!lot) continue;
    const { saleResult } = getFirstItem(lotRecords);
    const prices = lotRecords.flatMap(record => record.hammerPrice ?? []);
    const total =
      prices.length > 0 ? prices.reduce(addAmounts) : lot.hammerPrice;
    updates.push({
      row: lot,
      patch: { saleResult, hammerPrice: saleResult === "sold" ? total : null },
    });
  }
  await writer.updateRows("lot", updates);
}

function getItemKey(item: { lotNumber: string; bidderNumber: string }): string {
  return `${item.lotNumber} ${getBidderKey(item)}`;
}

/** Upserts an item per lot and bidder, keeping `picked`, and deletes the items that the file supersedes. */
export async function writePickList(
  writer: CompanyWriter,
  auctionId: string,
  records: SaleRecord[],
  existingItems: StoredRow<"pickListItem">[],
): Promise<void> {
  const unmatchedItems = new Map(
    existingItems.map(item => [getItemKey(item), item]),
  );
  const newItems: NewRow<"pickListItem">[] = [];
  const updates: RowUpdate<"pickListItem">[] = [];

  for (const record of records.filter(({ bidderNumber }) => bidderNumber)) {
    const { lot, lotNumber, bidderNumber, bidderName, quantity } = record;
    const lotId = lot?.id ?? null;
    const row = unmatchedItems.get(getItemKey(record));
    unmatchedItems.delete(getItemKey(record));
    if (row)
      updates.push({
        row,
        patch: { lotId, quantity, bidderName: bidderName || row.bidderName },
      });
    else
      newItems.push({
        auctionId,
        lotId,
        lotNumber,
        bidderNumber,
        bidderName,
        quantity,
      });
  }

  const settledLotNumbers = new Set(
    records
      .filter(record => record.bidderNumber || record.saleResult === "unsold")
      .map(record => record.lotNumber),
  );
  for (const row of unmatchedItems.values())
    if (settledLotNumbers.has(row.lotNumber))
      updates.push({ row, patch: { deletedAt: writer.timestamp } });

  await writer.insertRows("pickListItem", newItems);
  await writer.updateRows("pickListItem", updates);
}
