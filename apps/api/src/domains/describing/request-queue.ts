import { and, eq, isNull, lt, notExists, or, type SQL, sql } from "drizzle-orm";

import type { Database } from "@/api/db/connection";
import {
  type DescriptionRequest,
  descriptionRequests as requests,
} from "@/api/db/schema/description-requests";
import { photos } from "@/api/db/schema/photos";

/** One of an auction's concurrent model requests. */
export type WorkerSlot = {
  companyId: string;
  auctionId: string;
  slotIndex: number;
};

/** Single requests come before a batch, and each kind is first in, first out. */
const QUEUE_ORDER = [requests.isBatch, requests.queuedVersion];

function buildUnclaimedFilter(auctionId: string): SQL | undefined {
  return and(eq(requests.auctionId, auctionId), isNull(requests.slotIndex));
}

/** Claims the first request whose photos are uploaded, or that has waited a day for them. */
export async function claimNextRequest(
  database: Database,
  { auctionId, slotIndex }: WorkerSlot,
): Promise<DescriptionRequest | undefined> {
  const pendingUploads = database
    .select({ id: photos.id })
    .from(photos)
    .where(
      and(
        eq(photos.lotId, requests.lotId),
        isNull(photos.storageKey),
        isNull(photos.deletedAt),
      ),
    );
  const nextRequestId = database
    .select({ id: requests.id })
    .from(requests)
    .where(
      and(
        buildUnclaimedFilter(auctionId),
        or(
          notExists(pendingUploads),
          lt(requests.createdAt, sql`now() - interval '1 day'`),
        ),
      ),
    )
    .orderBy(...QUEUE_ORDER)
    .limit(1)
    .for("update", { skipLocked: true });

  const [request] = await database
    .update(requests)
    .set({ slotIndex })
    .where(eq(requests.id, nextRequestId))
    .returning();
  return request;
}

/** Returns to the queue whatever an interrupted run of `slot` had claimed. */
export async function releaseClaims(
  database: Database,
  slot: WorkerSlot,
): Promise<void> {
  await database
    .update(requests)
    .set({ slotIndex: null })
    .where(
      and(
        eq(requests.auctionId, slot.auctionId),
        eq(requests.slotIndex, slot.slotIndex),
      ),
    );
}

export function listUnclaimedRequests(
  database: Database,
  auctionId: string,
  limit: number,
): Promise<DescriptionRequest[]> {
  return database
    .select()
    .from(requests)
    .where(buildUnclaimedFilter(auctionId))
    .orderBy(...QUEUE_ORDER)
    .limit(limit);
}

export async function hasRequest(
  database: Database,
  requestId: string,
): Promise<boolean> {
  return (await database.$count(requests, eq(requests.id, requestId))) > 0;
}

/** Resolves to false if the request was already canceled. */
export async function deleteRequest(
  database: Database,
  requestId: string,
): Promise<boolean> {
  const deletedRequests = await database
    .delete(requests)
    .where(eq(requests.id, requestId))
    .returning();
  return deletedRequests.length > 0;
}

export function buildBatchFilter(auctionId: string): SQL | undefined {
  return and(eq(requests.auctionId, auctionId), eq(requests.isBatch, true));
}
