import type { Row } from "@lotwright/core/entities";

import { applyChange, type PendingChange } from "./pending-change";
import { type RowComparator, RowIndex } from "./row-index";

/** One entity's confirmed rows, and the same rows with the outbox applied. */
export class RowTable {
  readonly confirmedRows = new Map<string, Row>();
  readonly visibleRows = new Map<string, Row>();
  private readonly indexes = new Map<string, RowIndex>();

  constructor(private readonly compareRows: RowComparator) {}

  /** Recomputes the visible row from the confirmed one and its `changes`. */
  refreshRow(id: string, changes: readonly PendingChange[]): void {
    const previousRow = this.visibleRows.get(id);
    const nextRow = changes.reduce(applyChange, this.confirmedRows.get(id));
    if (nextRow === previousRow) return;

    if (nextRow) this.visibleRows.set(id, nextRow);
    else this.visibleRows.delete(id);
    for (const index of this.indexes.values())
      index.replaceRow(previousRow, nextRow);
  }

  listRows(field: string, value: unknown): readonly Row[] {
    let index = this.indexes.get(field);
    if (!index) {
      index = new RowIndex(field, this.compareRows);
      for (const row of this.visibleRows.values())
        index.replaceRow(undefined, row);
      this.indexes.set(field, index);
    }
    return index.listRows(value);
  }
}
