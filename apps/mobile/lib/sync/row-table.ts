import type { Row } from "@lotwright/core/entities";

import { applyChange, type PendingChange } from "./pending-change";
import { type RowComparator, RowIndex } from "./row-index";

/** One entity's confirmed rows, and the same rows with the outbox applied. */
export class RowTable {
  readonly confirmedRows = new Map<string, Row>();
  readonly visibleRows = new Map<string, Row>();
  /** Increases whenever a visible row changes. */
  revision = 0;
  private readonly indexes = new Map<string, RowIndex>();

  constructor(private readonly compareRows: RowComparator) {}

  /** Recomputes the visible row from the confirmed one and its `changes`. */
  refreshRow(id: string, changes: readonly PendingChange[]): void {
    const previousRow = this.visibleRows.get(id);
    const nextRow = changes.reduce(applyChange, this.confirmedRows.get(id));
    if (nextRow === previousRow) return;

    this.revision += 1;
    if (nextRow) this.visibleRows.set(id, nextRow);
    else this.visibleRows.delete(id);
    for (const index of this.indexes.values())
      index.replaceRow(previousRow, nextRow);
  }

  getIndex(field: string): RowIndex {
    let index = this.indexes.get(field);
    if (!index) {
      index = new RowIndex(field, this.compareRows);
      for (const row of this.visibleRows.values())
        index.replaceRow(undefined, row);
      this.indexes.set(field, index);
    }
    return index;
  }
}
