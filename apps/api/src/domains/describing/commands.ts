import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";

import { chunkItems, getFirstItem } from "@lotwright/core/collections";
import { needsDescription } from "@lotwright/core/describing";
import { isDescriptionPending, type Lot } from "@lotwright/core/entities/lot";
import { createApiError } from "@lotwright/core/errors";
import type { CompanyWriter } from "@/api/db/company-writer";
import type { StoredRow } from "@/api/db/entity-tables";
import { descriptionRequests } from "@/api/db/schema/description-requests";
import { photos } from "@/api/db/schema/photos";
import { getWritableAuction } from "@/api/domains/auctions/writable-auction";
import { getWritableLot, listAuctionLots } from "@/api/domains/lots/queries";
import { listLotPhotos } from "@/api/domains/photos/queries";

import { getTextSnapshot } from "./answer";
import { enqueueAuctionSlots } from "./describe-lots-job";
import { buildBatchFilter } from "./request-queue";

type RequestOptions = {
  overwrite: boolean;
  aiBatchId: string | null;
  aiHint?: string;
};

const INSERT_CHUNK_SIZE = 1000;

/** Marks `lots` as queued and inserts their requests. Resolves to the updated lots. */
async function insertRequests(
  writer: CompanyWriter,
  lots: StoredRow<"lot">[],
  { overwrite, aiBatchId, aiHint }: RequestOptions,
): Promise<Lot[]> {
  const patch = {
    aiStatus: "queued",
    aiError: null,
    aiBatchId,
    aiHint,
  } as const;
  const queuedLots = await writer.updateRows(
    "lot",
    lots.map(row => ({ row, patch })),
  );

  const requests = queuedLots.map(lot => ({
    lotId: lot.id,
    auctionId: lot.auctionId,
    queuedVersion: lot.version,
    overwrite,
    isBatch: aiBatchId !== null,
  }));
  for (const chunk of chunkItems(requests, INSERT_CHUNK_SIZE))
    await writer.database.insert(descriptionRequests).values(chunk);
  return queuedLots;
}

/** Queues one lot ahead of any batch, replacing a request that it already has. */
export async function queueLot(
  writer: CompanyWriter,
  { id, overwrite, hint }: { id: string; overwrite: boolean; hint?: string },
): Promise<Lot> {
  const { lot } = await getWritableLot(writer, id);
  if (lot.aiStatus === "running" && hint === undefined) return lot;
  if ((await listLotPhotos(writer, id)).length === 0)
    throw createApiError(
      "BAD_REQUEST",
      "Add a photo first, so that there is something to describe",
    );

  await writer.database
    .delete(descriptionRequests)
    .where(eq(descriptionRequests.lotId, id));
  await enqueueAuctionSlots(writer, lot.auctionId);
  return getFirstItem(
    await insertRequests(writer, [lot], {
      overwrite,
      aiBatchId: null,
      aiHint: hint,
    }),
  );
}

/** Adds `lots` to the auction's running batch, or else starts a new one. */
export async function addLotsToBatch(
  writer: CompanyWriter,
  auction: StoredRow<"auction">,
  lots: StoredRow<"lot">[],
  overwrite: boolean,
): Promise<void> {
  if (lots.length === 0) return;
  const pendingCount = await writer.database.$count(
    descriptionRequests,
    buildBatchFilter(auction.id),
  );
  const aiBatch =
    auction.aiBatch && pendingCount > 0
      ? auction.aiBatch
      : { id: randomUUID(), startedAt: writer.timestamp, error: null };

  await writer.updateRow("auction", auction, { aiBatch });
  await insertRequests(writer, lots, { overwrite, aiBatchId: aiBatch.id });
  await enqueueAuctionSlots(writer, auction.id);
}

export async function queueAuctionLots(
  writer: CompanyWriter,
  {
    id,
    overwrite,
    lotIds,
  }: { id: string; overwrite: boolean; lotIds?: string[] },
): Promise<{ queuedCount: number; baseVersion: number }> {
  const auction = await getWritableAuction(writer, id);
  const auctionPhotos = await writer.listRows(
    "photo",
    eq(photos.auctionId, id),
  );
  const photographedLotIds = new Set(auctionPhotos.map(photo => photo.lotId));
  const selectedLotIds = lotIds && new Set(lotIds);

  const lots = (await listAuctionLots(writer, id))
    .filter(lot => photographedLotIds.has(lot.id) && !isDescriptionPending(lot))
    .filter(lot =>
      selectedLotIds ? selectedLotIds.has(lot.id) : needsDescription(lot),
    );
  await addLotsToBatch(writer, auction, lots, overwrite);
  return { queuedCount: lots.length, baseVersion: writer.versionCounter };
}

/** Swaps the lot's text with `aiPreviousText`, so that a second call undoes the first. */
export async function restoreLotText(
  writer: CompanyWriter,
  lotId: string,
): Promise<Lot> {
  const { lot } = await getWritableLot(writer, lotId);
  if (!lot.aiPreviousText)
    throw createApiError("BAD_REQUEST", "This lot has no earlier text");
  const { title, description, aiFields } = lot.aiPreviousText;
  return writer.updateRow("lot", lot, {
    title,
    description,
    aiFields,
    aiPreviousText: getTextSnapshot(lot),
    isApproved: false,
  });
}
