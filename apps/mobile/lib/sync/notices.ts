import { getFirstItem, groupItems } from "@lotwright/core/collections";
import type { Conflict } from "@lotwright/core/contract/base";
import { getEngine } from "@/lib/session/workspace";
import { showToast } from "@/lib/toast";

import type { PendingChange } from "./pending-change";
import type { UpdatableEntity } from "./row-mutations";
import type { SyncNotice } from "./sync-adapters";

const IRREGULAR_FIELD_LABELS: Record<string, string> = {
  aiInstructions: "AI instructions",
  aiSuggestion: "AI suggestion",
  assignedMemberIds: "assigned team",
  commissionPct: "commission",
  consignerId: "consigner",
  folderId: "folder",
  isApproved: "approval",
  isPricedPerItem: "per-item pricing",
  lotId: "photo's lot",
  parentId: "folder move",
  sortKey: "photo order",
};

/** Converts a field name to the user's words: "startingBid" to "starting bid". */
export function getFieldLabel(field: string): string {
  return (
    IRREGULAR_FIELD_LABELS[field] ??
    field.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`)
  );
}

/** A crop is relative to its rotation, so the two are restored together. */
function getConflictSubject({ field }: Conflict): string {
  return field === "rotation" ? "crop" : field;
}

function showConflict(
  { entity, entityId }: PendingChange,
  conflicts: Conflict[],
): void {
  const { field, editor } = getFirstItem(conflicts);
  const replacedValues = Object.fromEntries(
    conflicts.map(conflict => [conflict.field, conflict.replacedValue]),
  );
  showToast({
    message: `Your edit replaced ${editor}'s ${getFieldLabel(field)}`,
    action: {
      label: "Restore theirs",
      onPress: () =>
        getEngine().mutations.updateRow(
          entity as UpdatableEntity,
          entityId,
          replacedValues,
        ),
    },
  });
}

export function showSyncNotice(notice: SyncNotice): void {
  switch (notice.type) {
    case "conflict":
      for (const conflicts of groupItems(
        notice.conflicts,
        getConflictSubject,
      ).values())
        showConflict(notice.change, conflicts);
      break;
    case "refusal":
      showToast({
        message: `Not saved: ${notice.refusal.message}`,
        isError: true,
      });
      break;
    case "storageFailure":
      showToast({
        message:
          "This device could not store your change. Keep Lotwright open until it is sent.",
        isError: true,
      });
      break;
    case "unauthorized":
      showToast({
        message: "You were signed out. Any unsent work stays on this device.",
      });
      break;
  }
}
