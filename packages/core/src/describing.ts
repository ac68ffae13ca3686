import type { Auction } from "./entities/auction";
import { isDescriptionPending, type Lot } from "./entities/lot";
import { findLotClaims } from "./wording";

export type ReviewStatus =
  | "approved"
  | "checkWording"
  | "suggestion"
  | "aiDraft"
  | "libraryCopy"
  | "none";

// Rows are immutable, so a row's status can be cached by identity.
const reviewStatusCache = new WeakMap<Lot, ReviewStatus>();

function computeReviewStatus(lot: Lot): ReviewStatus {
  if (lot.isApproved) return "approved";
  if (findLotClaims(lot).length > 0) return "checkWording";
  if (lot.aiSuggestion) return "suggestion";
  if (lot.aiFields.length > 0) return "aiDraft";
  return lot.isLibraryCopy ? "libraryCopy" : "none";
}

export function getReviewStatus(lot: Lot): ReviewStatus {
  const status = reviewStatusCache.get(lot) ?? computeReviewStatus(lot);
  reviewStatusCache.set(lot, status);
  return status;
}

/** True if Describe all queues the lot, provided that it has photos. */
export function needsDescription(lot: Lot): boolean {
  return lot.aiStatus === "none" || lot.aiStatus === "failed";
}

type BatchProgress = {
  totalCount: number;
  pendingLots: Lot[];
  /** The lots that failed, or that an outage left undescribed. */
  retryableLots: Lot[];
  /** Null until the first lot has finished. */
  remainingMs: number | null;
};

/** Derives progress from server timestamps, so the device's clock does not matter. */
export function getBatchProgress(
  batch: NonNullable<Auction["aiBatch"]>,
  auctionLots: readonly Lot[],
): BatchProgress {
  const lots = auctionLots.filter(lot => lot.aiBatchId === batch.id);
  const pendingLots = lots.filter(isDescriptionPending);
  const finishedCount = lots.length - pendingLots.length;
  const startTime = Date.parse(batch.startedAt);
  const lastUpdateTime = lots.reduce(
    (latest, lot) => Math.max(latest, Date.parse(lot.updatedAt)),
    startTime,
  );
  const msPerLot = (lastUpdateTime - startTime) / finishedCount;

  return {
    totalCount: lots.length,
    pendingLots,
    retryableLots: lots.filter(needsDescription),
    remainingMs: finishedCount > 0 ? msPerLot * pendingLots.length : null,
  };
}
