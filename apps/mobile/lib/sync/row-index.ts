import type { Row } from "@lotwright/core/entities";

export type RowComparator = (left: Row, right: Row) => number;

type Group = {
  rows: Map<string, Row>;
  /** True while the iteration order of `rows` is the sort order. */
  isSorted: boolean;
  snapshot: readonly Row[] | null;
};

const NO_ROWS: readonly Row[] = [];

/**
 * Groups the live rows of one entity by a field. A group's array keeps its
 * identity until one of its rows changes, so that other groups do not re-render.
 */
export class RowIndex {
  private readonly groups = new Map<unknown, Group>();

  constructor(
    private readonly field: string,
    private readonly compareRows: RowComparator,
  ) {}

  replaceRow(previousRow: Row | undefined, nextRow: Row | undefined): void {
    const previousGroup = this.getGroup(previousRow);
    const nextGroup = this.getGroup(nextRow);

    if (previousRow && previousGroup && previousGroup !== nextGroup) {
      previousGroup.rows.delete(previousRow.id);
      previousGroup.snapshot = null;
    }
    if (nextRow && nextGroup) {
      const replacedRow = nextGroup.rows.get(nextRow.id);
      if (!replacedRow || this.compareRows(replacedRow, nextRow) !== 0)
        nextGroup.isSorted = false;
      nextGroup.rows.set(nextRow.id, nextRow);
      nextGroup.snapshot = null;
    }
  }

  countRows(value: unknown): number {
    return this.groups.get(value)?.rows.size ?? 0;
  }

  listRows(value: unknown): readonly Row[] {
    const group = this.groups.get(value);
    if (!group) return NO_ROWS;

    if (!group.isSorted) {
      const sortedRows = [...group.rows.values()].sort(this.compareRows);
      group.rows = new Map(sortedRows.map(row => [row.id, row]));
      group.isSorted = true;
    }
    group.snapshot ??= [...group.rows.values()];
    return group.snapshot;
  }

  private getGroup(row: Row | undefined): Group | undefined {
    if (!row || row.deletedAt) return undefined;
    const value = row[this.field as keyof Row];
    if (!this.groups.has(value))
      this.groups.set(value, {
        rows: new Map(),
        isSorted: true,
        snapshot: null,
      });
    return this.groups.get(value);
  }
}
