import { LOT_DEFAULTS, type Lot } from "@lotwright/core/entities/lot";
import { getAppendSortKey, type Photo } from "@lotwright/core/entities/photo";
import { getEngine } from "@/lib/session/workspace";
import { isRefusedChange, type RefusedChange } from "@/lib/sync/outbox-summary";
import type { PendingChange } from "@/lib/sync/pending-change";

/** Lists the new photos that were refused because the lot is full. */
export function listOverflowChanges(
  changes: readonly PendingChange[],
  lotId: string,
): RefusedChange[] {
  return changes
    .filter(isRefusedChange)
    .filter(
      change =>
        change.refusal.code === "PHOTO_LIMIT" && change.patch.lotId === lotId,
    );
}

/** Points a photo change at `lotId`, after the photos that the lot has. */
function redirectPhotoChange(
  change: PendingChange,
  lotId: string,
): PendingChange {
  if (change.patch.lotId === undefined) return change;
  const sortKeyOffset = getAppendSortKey(
    getEngine().replica.listRows("photo", "lotId", lotId),
  );
  return {
    ...change,
    patch: {
      ...change.patch,
      lotId,
      sortKey: sortKeyOffset + Number(change.patch.sortKey ?? 0),
    },
  };
}

export async function moveOverflowToLot(
  overflowChanges: RefusedChange[],
  lotId: string,
): Promise<void> {
  for (const { refusal } of overflowChanges) {
    await getEngine().mutations.resubmitRefusal(refusal, change =>
      redirectPhotoChange(change, lotId),
    );
  }
}

/** Queues `refusedChange` again with `values` merged into its patch. */
export function resubmitWithValues(
  refusedChange: RefusedChange,
  values: object,
): Promise<void> {
  return getEngine().mutations.resubmitRefusal(refusedChange.refusal, change =>
    change.id === refusedChange.id
      ? { ...change, patch: { ...change.patch, ...values } }
      : change,
  );
}

export async function replacePhotoWithOverflow(
  photo: Photo,
  overflowChange: RefusedChange,
): Promise<void> {
  await getEngine().mutations.deleteRow("photo", photo.id);
  await resubmitWithValues(overflowChange, { sortKey: photo.sortKey });
}

/** Adds a refused new lot's photos to `lot`, and its values to the fields that `lot` has empty. */
export function mergeRefusedLot(
  { refusal, entityId }: RefusedChange,
  lot: Lot,
): Promise<void> {
  const emptyFields = Object.entries(LOT_DEFAULTS)
    .filter(([field, defaultValue]) => lot[field as keyof Lot] === defaultValue)
    .map(([field]) => field);

  return getEngine().mutations.resubmitRefusal(refusal, change => {
    if (change.entityId !== entityId)
      return redirectPhotoChange(change, lot.id);
    const entries = Object.entries(change.patch).filter(([field]) =>
      emptyFields.includes(field),
    );
    if (entries.length === 0) return null;
    return {
      ...change,
      operation: "update",
      entityId: lot.id,
      baseVersion: lot.version,
      patch: Object.fromEntries(entries),
      localPatch: undefined,
    };
  });
}

export async function discardRefusal({
  refusal,
  operation,
  entity,
  entityId,
}: RefusedChange): Promise<void> {
  const { mutations } = getEngine();
  await mutations.resubmitRefusal(refusal, () => null);
  // The row of a discarded upload would show as "uploading" forever.
  if (operation === "upload" && (entity === "photo" || entity === "savedPhoto"))
    await mutations.deleteRow(entity, entityId);
}
