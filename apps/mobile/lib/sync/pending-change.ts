import { ENTITIES, type EntityName, type Row } from "@lotwright/core/entities";

export type Operation = "create" | "update" | "delete" | "restore" | "upload";

export type Refusal = {
  /** The refused change. Its dependents carry the same refusal. */
  changeId: string;
  code: string;
  message: string;
};

/** One outbox entry. It stays until the server confirms it or the user discards it. */
export type PendingChange = {
  /** Also sent as the Idempotency-Key. */
  id: string;
  entity: EntityName;
  entityId: string;
  operation: Operation;
  patch: Record<string, unknown>;
  /** Shown but not sent: predicted values of fields that the server derives. */
  localPatch?: Record<string, unknown>;
  baseVersion: number;
  createdAt: string;
  /** Orders the outbox, even when the device clock moves backward. */
  sequence: number;
  /** True once a request may have reached the server. */
  isSent: boolean;
  refusal?: Refusal;
};

function getUploadState(change: PendingChange): Row<"photo">["uploadState"] {
  if (change.refusal) return "failed";
  return change.isSent ? "uploading" : "pending";
}

/** Returns `row` as it appears with `change` laid over it. */
export function applyChange(
  row: Row | undefined,
  change: PendingChange,
): Row | undefined {
  const { entity, entityId, operation, createdAt } = change;
  if (operation === "upload")
    return row && ({ ...row, uploadState: getUploadState(change) } as Row);
  if (change.refusal) return row;

  const values = { ...change.patch, ...change.localPatch };
  switch (operation) {
    case "create": {
      const syncFields = {
        id: entityId,
        version: 0,
        updatedAt: createdAt,
        deletedAt: null,
      };
      return (
        row ??
        ({ ...ENTITIES[entity].defaults, ...syncFields, ...values } as Row)
      );
    }
    case "update":
      return row && { ...row, ...values };
    case "delete":
      return row && { ...row, deletedAt: createdAt };
    case "restore":
      return row && { ...row, ...values, deletedAt: null };
  }
}

/** True if `later` sets the same fields of the same row, and `earlier` was never sent. */
export function isSupersededBy(
  earlier: PendingChange,
  later: PendingChange,
): boolean {
  return (
    earlier.operation === "update" &&
    later.operation === "update" &&
    !earlier.isSent &&
    !earlier.refusal &&
    earlier.entityId === later.entityId &&
    Object.keys(earlier.patch).join() === Object.keys(later.patch).join()
  );
}

/** Lists the changes that need the row which `change` creates, transitively. */
export function listDependentChanges(
  change: PendingChange,
  changes: readonly PendingChange[],
): PendingChange[] {
  if (change.operation !== "create") return [];
  const missingIds = new Set<unknown>([change.entityId]);
  const dependents: PendingChange[] = [];

  for (const candidate of changes) {
    if (candidate.id === change.id || candidate.refusal) continue;
    const referencedValues = [
      candidate.entityId,
      ...Object.values(candidate.patch),
    ];
    if (!referencedValues.some(value => missingIds.has(value))) continue;

    dependents.push(candidate);
    if (candidate.operation === "create") missingIds.add(candidate.entityId);
  }
  return dependents;
}
