import { eq, inArray } from "drizzle-orm";

import type { ApiInputs } from "@lotwright/core/contract";
import type { Auction } from "@lotwright/core/entities/auction";
import {
  compareLots,
  isDescriptionPending,
} from "@lotwright/core/entities/lot";
import type { CompanyReader } from "@/api/db/company-reader";
import type {
  CompanyWriter,
  RowPatch,
  RowUpdate,
} from "@/api/db/company-writer";
import type { StoredRow } from "@/api/db/entity-tables";
import { descriptionRequests } from "@/api/db/schema/description-requests";
import { lots } from "@/api/db/schema/lots";
import { photos } from "@/api/db/schema/photos";
import { getIdleStatus } from "@/api/domains/describing/stop-batch";

import { mergeConsigners } from "./merge-consigners";
import { mergePickLists } from "./merge-pick-lists";
import { getWritableAuction } from "./writable-auction";

// Tombstones move too, so that they can still be restored.
const WITH_TOMBSTONES = { includeDeleted: true };

export async function getMergeSources(
  reader: CompanyReader,
  auctionIds: string[],
): Promise<StoredRow<"auction">[]> {
  const sources: StoredRow<"auction">[] = [];
  for (const auctionId of auctionIds)
    sources.push(await getWritableAuction(reader, auctionId));
  return sources;
}

/** Moves the lots and numbers the live ones from 1. Resolves to their count. */
async function moveLots(
  writer: CompanyWriter,
  sourceIds: string[],
  auctionId: string,
  consignerReplacements: Map<string | null, string>,
): Promise<number> {
  const updates: RowUpdate<"lot">[] = [];
  let lotCount = 0;
  for (const sourceId of sourceIds) {
    const sourceLots = await writer.listRows(
      "lot",
      eq(lots.auctionId, sourceId),
      WITH_TOMBSTONES,
    );
    for (const row of sourceLots.sort(compareLots)) {
      const patch: RowPatch<"lot"> = {
        auctionId,
        origins: [
          ...row.origins,
          { auctionId: sourceId, lotNumber: row.lotNumber },
        ],
        consignerId:
          consignerReplacements.get(row.consignerId) ?? row.consignerId,
        aiStatus: isDescriptionPending(row) ? getIdleStatus(row) : row.aiStatus,
      };
      if (!row.deletedAt) {
        lotCount += 1;
        patch.lotNumber = String(lotCount);
        patch.sortKey = lotCount;
      }
      updates.push({ row, patch });
    }
  }
  await writer.updateRows("lot", updates);
  return lotCount;
}

/** Rows keep their ids, so that changes still queued on a device reach them. */
export async function mergeAuctions(
  writer: CompanyWriter,
  {
    auctionIds,
    title,
    consignerResolutions = [],
  }: ApiInputs["auction"]["merge"],
): Promise<Auction> {
  const sources = await getMergeSources(writer, auctionIds);
  const target = await writer.insertRow("auction", {
    title,
    saleDate: sources.find(source => source.saleDate)?.saleDate,
    platform: sources.find(source => source.platform)?.platform,
    aiInstructions: sources.find(source => source.aiInstructions)
      ?.aiInstructions,
    assignedMemberIds: [
      ...new Set(sources.flatMap(source => source.assignedMemberIds)),
    ],
  });

  await writer.database
    .delete(descriptionRequests)
    .where(inArray(descriptionRequests.auctionId, auctionIds));
  const replacements = await mergeConsigners(
    writer,
    auctionIds,
    target.id,
    consignerResolutions,
  );
  const lotCount = await moveLots(writer, auctionIds, target.id, replacements);
  await mergePickLists(writer, auctionIds, target.id);
  const sourcePhotos = await writer.listRows(
    "photo",
    inArray(photos.auctionId, auctionIds),
    WITH_TOMBSTONES,
  );
  await writer.updateRows(
    "photo",
    sourcePhotos.map(row => ({ row, patch: { auctionId: target.id } })),
  );
  for (const source of sources)
    await writer.updateRow("auction", source, {
      status: "merged",
      mergedIntoId: target.id,
      defaultConsignerId: null,
      aiBatch: null,
    });
  return writer.updateRow("auction", target, {
    lotCount,
    nextLotNumber: lotCount + 1,
  });
}
