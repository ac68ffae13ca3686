import { groupItems } from "@lotwright/core/collections";

import type { PendingChange } from "./pending-change";

const NO_CHANGES: readonly PendingChange[] = [];

function compareChanges(left: PendingChange, right: PendingChange): number {
  return left.sequence - right.sequence;
}

/** Returns `changes` in send order, with those in `replacedIds` replaced by `savedChanges`. */
function mergeChanges(
  changes: readonly PendingChange[],
  replacedIds: ReadonlySet<string>,
  savedChanges: readonly PendingChange[],
): readonly PendingChange[] {
  const keptChanges =
    replacedIds.size > 0
      ? changes.filter(change => !replacedIds.has(change.id))
      : changes;
  const tailSequence = keptChanges.at(-1)?.sequence ?? 0;
  const mergedChanges = keptChanges.concat(
    [...savedChanges].sort(compareChanges),
  );
  const isAppend = savedChanges.every(change => change.sequence > tailSequence);
  return isAppend ? mergedChanges : mergedChanges.sort(compareChanges);
}

/** The pending changes in send order, indexed by row. Its arrays are immutable. */
export class ChangeList {
  changes = NO_CHANGES;
  private readonly changesByRowId = new Map<string, readonly PendingChange[]>();

  listRowChanges(rowId: string): readonly PendingChange[] {
    return this.changesByRowId.get(rowId) ?? NO_CHANGES;
  }

  findChange({ id, entityId }: PendingChange): PendingChange | undefined {
    return this.listRowChanges(entityId).find(change => change.id === id);
  }

  updateChanges(
    savedChanges: PendingChange[],
    removedChanges: PendingChange[],
  ): void {
    const touchedChanges = [...savedChanges, ...removedChanges];
    if (touchedChanges.length === 0) return;
    const replacedIds = new Set(
      touchedChanges
        .filter(change => this.findChange(change))
        .map(change => change.id),
    );
    this.changes = mergeChanges(this.changes, replacedIds, savedChanges);

    const savedChangesByRowId = groupItems(
      savedChanges,
      change => change.entityId,
    );
    for (const rowId of new Set(
      touchedChanges.map(change => change.entityId),
    )) {
      const rowChanges = mergeChanges(
        this.listRowChanges(rowId),
        replacedIds,
        savedChangesByRowId.get(rowId) ?? [],
      );
      if (rowChanges.length > 0) this.changesByRowId.set(rowId, rowChanges);
      else this.changesByRowId.delete(rowId);
    }
  }
}
