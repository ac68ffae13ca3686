import { createStore, type StoreApi } from "zustand/vanilla";

import {
  ENTITY_NAMES,
  type EntityName,
  type EntityRecord,
  getRecordScope,
  type Row,
} from "@lotwright/core/entities";
import { compareLots } from "@lotwright/core/entities/lot";
import { comparePhotos } from "@lotwright/core/entities/photo";
import { SAVED_LOT_COMPARATORS } from "@lotwright/core/library/tree";

import { ChangeList } from "./change-list";
import { createCoalescedStore, type ReadonlyStore } from "./coalesced-store";
import type { PendingChange } from "./pending-change";
import type { RowComparator } from "./row-index";
import { RowTable } from "./row-table";

const ROW_COMPARATORS: {
  [Name in EntityName]?: (left: Row<Name>, right: Row<Name>) => number;
} = {
  consigner: (left, right) => left.code.localeCompare(right.code),
  lot: compareLots,
  photo: comparePhotos,
  savedLot: SAVED_LOT_COMPARATORS.newest,
  savedPhoto: comparePhotos,
};

export type SyncState = {
  /** The outbox in send order, refused changes included. */
  changes: readonly PendingChange[];
  /** True if the last request reached our server. */
  isOnline: boolean;
  lastSyncedAt: string | null;
  /** The scopes whose stored rows are in memory. */
  loadedScopes: readonly string[];
  /** The pull cursor of each scope that this device keeps. */
  cursors: Readonly<Record<string, string>>;
  /** True for a scope whose last pull left pages to fetch. */
  hasMoreByScope: Readonly<Record<string, boolean>>;
};

export type ReplicaUpdate = {
  /** A scope whose confirmed rows are dropped before `records` are applied. */
  resetScope?: string;
  records?: EntityRecord[];
  savedChanges?: PendingChange[];
  removedChanges?: PendingChange[];
};

/** The in-memory rows and outbox. `store` notifies after every update of either. */
export class Replica {
  readonly store: StoreApi<SyncState> = createStore<SyncState>(() => ({
    changes: [],
    isOnline: true,
    lastSyncedAt: null,
    loadedScopes: [],
    cursors: {},
    hasMoreByScope: {},
  }));

  /** What components subscribe to, so that a bulk edit does not run their selectors per row. */
  readonly viewStore: ReadonlyStore<SyncState> = createCoalescedStore(
    this.store,
  );
  readonly changeList = new ChangeList();

  /** Increases with every update. */
  revision = 0;

  private readonly revisionsByRow = new WeakMap<Row, number>();
  private readonly tables = Object.fromEntries(
    ENTITY_NAMES.map(entity => [
      entity,
      new RowTable((ROW_COMPARATORS[entity] ?? (() => 0)) as RowComparator),
    ]),
  ) as Record<EntityName, RowTable>;

  /** Finds a row, which may be a tombstone. */
  findRow<Name extends EntityName>(
    entity: Name,
    id: string,
  ): Row<Name> | undefined {
    return this.tables[entity].visibleRows.get(id) as Row<Name> | undefined;
  }

  findLiveRow<Name extends EntityName>(
    entity: Name,
    id: string | null | undefined,
  ): Row<Name> | undefined {
    const row = id ? this.findRow(entity, id) : undefined;
    return row?.deletedAt ? undefined : row;
  }

  /** Lists the live rows whose `field` equals `value`. The array is memoized. */
  listRows<Name extends EntityName, Field extends keyof Row<Name> & string>(
    entity: Name,
    field: Field,
    value: Row<Name>[Field],
  ): readonly Row<Name>[] {
    return this.tables[entity]
      .getIndex(field)
      .listRows(value) as readonly Row<Name>[];
  }

  /** Like `listRows(...).length`, without sorting. */
  countRows<Name extends EntityName, Field extends keyof Row<Name> & string>(
    entity: Name,
    field: Field,
    value: Row<Name>[Field],
  ): number {
    return this.tables[entity].getIndex(field).countRows(value);
  }

  /** Returns a number that increases whenever a row of `entity` changes. */
  getEntityRevision(entity: EntityName): number {
    return this.tables[entity].revision;
  }

  listAllRows<Name extends EntityName>(entity: Name): readonly Row<Name>[] {
    return this.tables[entity]
      .getIndex("deletedAt")
      .listRows(null) as readonly Row<Name>[];
  }

  /** Lists the entity's tombstones. The array is not memoized. */
  listDeletedRows<Name extends EntityName>(entity: Name): Row<Name>[] {
    const rows = [...this.tables[entity].visibleRows.values()];
    return rows.filter(row => row.deletedAt) as Row<Name>[];
  }

  /** Lists the records of `scope` that were confirmed after `revision`. */
  listRecordsSince(scope: string, revision: number): EntityRecord[] {
    return ENTITY_NAMES.flatMap(entity =>
      [...this.tables[entity].confirmedRows.values()].map(row => ({
        entity,
        row,
      })),
    ).filter(
      record =>
        getRecordScope(record) === scope &&
        (this.revisionsByRow.get(record.row) ?? 0) > revision,
    );
  }

  applyUpdate({
    resetScope,
    records = [],
    savedChanges = [],
    removedChanges = [],
  }: ReplicaUpdate): void {
    this.revision += 1;
    const droppedRecords = resetScope
      ? this.listRecordsSince(resetScope, 0)
      : [];
    for (const { entity, row } of droppedRecords)
      this.tables[entity].confirmedRows.delete(row.id);
    for (const { entity, row } of records) {
      const { confirmedRows } = this.tables[entity];
      if (row.version <= (confirmedRows.get(row.id)?.version ?? 0)) continue;
      confirmedRows.set(row.id, row);
      this.revisionsByRow.set(row, this.revision);
    }

    this.changeList.updateChanges(savedChanges, removedChanges);
    const refreshRow = (entity: EntityName, id: string): void =>
      this.tables[entity].refreshRow(id, this.changeList.listRowChanges(id));

    for (const { entity, row } of [...droppedRecords, ...records])
      refreshRow(entity, row.id);
    for (const { entity, entityId } of [...savedChanges, ...removedChanges])
      refreshRow(entity, entityId);
    this.store.setState({ changes: this.changeList.changes });
  }
}
