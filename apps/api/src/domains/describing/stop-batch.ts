import { inArray } from "drizzle-orm";

import type { Lot } from "@lotwright/core/entities/lot";
import type { CompanyWriter } from "@/api/db/company-writer";
import type { StoredRow } from "@/api/db/entity-tables";
import { descriptionRequests } from "@/api/db/schema/description-requests";
import { lots } from "@/api/db/schema/lots";

import { buildBatchFilter } from "./request-queue";

/** Returns the aiStatus of a lot whose request was canceled. */
export function getIdleStatus(lot: Lot): Lot["aiStatus"] {
  return lot.aiFields.length > 0 ? "done" : "none";
}

/** Resolves to the lots of the deleted requests. */
async function deleteBatchRequests(
  writer: CompanyWriter,
  auctionId: string,
): Promise<StoredRow<"lot">[]> {
  const requests = await writer.database
    .delete(descriptionRequests)
    .where(buildBatchFilter(auctionId))
    .returning();
  const lotIds = requests.map(request => request.lotId);
  return writer.listRows("lot", inArray(lots.id, lotIds), {
    includeDeleted: true,
  });
}

export async function stopBatch(
  writer: CompanyWriter,
  auctionId: string,
): Promise<void> {
  const auction = await writer.getRow("auction", auctionId);
  const batchLots = await deleteBatchRequests(writer, auctionId);
  await writer.updateRows(
    "lot",
    batchLots.map(row => ({ row, patch: { aiStatus: getIdleStatus(row) } })),
  );
  await writer.updateRow("auction", auction, { aiBatch: null });
}

/** Ends the batch with one `error`, and leaves its unfinished lots to be retried. */
export async function failBatch(
  writer: CompanyWriter,
  auctionId: string,
  error: string,
): Promise<void> {
  const auction = await writer.getRow("auction", auctionId, {
    includeDeleted: true,
  });
  const batchLots = await deleteBatchRequests(writer, auctionId);
  await writer.updateRows(
    "lot",
    batchLots.map(row => ({ row, patch: { aiStatus: "none" } })),
  );
  await writer.updateRow("auction", auction, {
    aiBatch: auction.aiBatch && { ...auction.aiBatch, error },
  });
}
