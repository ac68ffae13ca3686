import { useShallow } from "zustand/react/shallow";

import { formatCount } from "@lotwright/core/text";

import { useSyncState } from "./hooks";
import type { PendingChange, Refusal } from "./pending-change";

export type RefusedChange = PendingChange & { refusal: Refusal };

type OutboxSummary = {
  editCount: number;
  uploadCount: number;
  refusalCount: number;
};

/** True for a change that was itself refused, and false for its dependents. */
export function isRefusedChange(
  change: PendingChange,
): change is RefusedChange {
  return change.refusal?.changeId === change.id;
}

function summarizeOutbox(changes: readonly PendingChange[]): OutboxSummary {
  const queuedChanges = changes.filter(change => !change.refusal);
  const uploadCount = queuedChanges.filter(
    change => change.operation === "upload",
  ).length;
  // A new photo counts as its upload, and repeated edits to a field count once.
  const editKeys = queuedChanges
    .filter(
      ({ entity, operation }) =>
        (entity !== "photo" && entity !== "savedPhoto") ||
        (operation !== "create" && operation !== "upload"),
    )
    .map(({ entityId, operation, patch }) =>
      [entityId, operation, ...Object.keys(patch)].join(),
    );
  return {
    editCount: new Set(editKeys).size,
    uploadCount,
    refusalCount: changes.filter(isRefusedChange).length,
  };
}

// The outbox array is immutable, so its summary can be cached by identity.
const summaryCache = new WeakMap<readonly PendingChange[], OutboxSummary>();

function getOutboxSummary(changes: readonly PendingChange[]): OutboxSummary {
  const summary = summaryCache.get(changes) ?? summarizeOutbox(changes);
  summaryCache.set(changes, summary);
  return summary;
}

export function useOutboxSummary(): OutboxSummary {
  return useSyncState(useShallow(state => getOutboxSummary(state.changes)));
}

/** Formats "1 pending change · 3 photos to upload"; empty if nothing is queued. */
export function formatQueuedWork({
  editCount,
  uploadCount,
}: OutboxSummary): string {
  return [
    editCount > 0 && formatCount(editCount, "pending change"),
    uploadCount > 0 && `${formatCount(uploadCount, "photo")} to upload`,
  ]
    .filter(Boolean)
    .join(" · ");
}
