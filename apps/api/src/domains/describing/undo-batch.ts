import { randomUUID } from "node:crypto";

import { and, eq, inArray } from "drizzle-orm";

import type { ApiInputs } from "@lotwright/core/contract";
import { AI_TEXT_FIELDS } from "@lotwright/core/entities/lot";
import type { CompanyWriter, RowPatch } from "@/api/db/company-writer";
import type { StoredRow } from "@/api/db/entity-tables";
import { descriptionRequests } from "@/api/db/schema/description-requests";
import { lots } from "@/api/db/schema/lots";
import { getWritableAuction } from "@/api/domains/auctions/writable-auction";

import { getIdleStatus } from "./stop-batch";

/** True if `fields` were written after `version`, and only by the server. */
function isWrittenByModel(
  lot: StoredRow<"lot">,
  fields: string[],
  version: number,
): boolean {
  const stamps = fields
    .flatMap(field => lot.fieldStamps[field] ?? [])
    .filter(stamp => stamp.version > version);
  return stamps.length > 0 && stamps.every(stamp => stamp.memberId === null);
}

function buildUndoPatch(
  lot: StoredRow<"lot">,
  baseVersion: number,
  wasApproved: boolean,
): RowPatch<"lot"> {
  // An unused aiBatchId takes the lot out of the batch, and keeps it from being auto-described.
  const patch: RowPatch<"lot"> = { aiError: null, aiBatchId: randomUUID() };
  if (isWrittenByModel(lot, ["aiSuggestion"], baseVersion))
    patch.aiSuggestion = null;
  if (
    lot.aiPreviousText &&
    isWrittenByModel(lot, [...AI_TEXT_FIELDS, "isApproved"], baseVersion)
  ) {
    patch.title = lot.aiPreviousText.title;
    patch.description = lot.aiPreviousText.description;
    patch.aiFields = lot.aiPreviousText.aiFields;
    patch.isApproved = wasApproved;
  }
  return { ...patch, aiStatus: getIdleStatus({ ...lot, ...patch }) };
}

/** Cancels the lots' requests and reverts their answers. Text that a person has since edited or approved stays. */
export async function undoBatch(
  writer: CompanyWriter,
  input: ApiInputs["describing"]["undoBatch"],
): Promise<void> {
  await getWritableAuction(writer, input.id);
  const auctionLots = await writer.listRows(
    "lot",
    and(eq(lots.auctionId, input.id), inArray(lots.id, input.lotIds)),
  );
  await writer.database.delete(descriptionRequests).where(
    inArray(
      descriptionRequests.lotId,
      auctionLots.map(lot => lot.id),
    ),
  );

  const approvedLotIds = new Set(input.approvedLotIds);
  await writer.updateRows(
    "lot",
    auctionLots.map(row => ({
      row,
      patch: buildUndoPatch(row, input.baseVersion, approvedLotIds.has(row.id)),
    })),
  );
}
