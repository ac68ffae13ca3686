import { createPersistedStore } from "@/lib/persisted-store";
import { getEngine } from "@/lib/session/workspace";
import type { Replica } from "@/lib/sync/replica";

/** By auction id, the number of photos in the running bulk upload. */
export const useUploadTotals = createPersistedStore<
  Record<string, number | undefined>
>("upload-totals", {});

export function countPendingUploads(
  replica: Replica,
  auctionId: string,
): number {
  return replica.store
    .getState()
    .changes.filter(
      ({ operation, refusal, entityId }) =>
        operation === "upload" &&
        !refusal &&
        replica.findRow("photo", entityId)?.auctionId === auctionId,
    ).length;
}

/** Starts the total from the uploads that are still pending. */
export function resetUploadTotal(auctionId: string): void {
  useUploadTotals.setState({
    [auctionId]: countPendingUploads(getEngine().replica, auctionId),
  });
}

export function countQueuedUpload(auctionId: string): void {
  useUploadTotals.setState(totals => ({
    [auctionId]: (totals[auctionId] ?? 0) + 1,
  }));
}
