import { isDeepStrictEqual } from "node:util";

import { eq } from "drizzle-orm";

import { chunkItems, getFirstItem } from "@lotwright/core/collections";
import {
  ENTITIES,
  type EntityName,
  getRecordScope,
} from "@lotwright/core/entities";

import { insertTableRows, updateTableRows } from "./bulk-statements";
import { CompanyReader } from "./company-reader";
import type { Database } from "./connection";
import {
  type EntityTable,
  getEntityTable,
  type StoredRow,
} from "./entity-tables";
import type { FieldStamps } from "./schema/columns";

/** Who writes: a member, or the server itself when `memberId` is null. */
export type Author = { companyId: string; memberId: string | null };

type ManagedField = "companyId" | "version" | "fieldStamps" | "updatedAt";
type DefaultedField<Name extends EntityName> =
  keyof (typeof ENTITIES)[Name]["defaults"];

export type RowPatch<Name extends EntityName> = Partial<
  Omit<StoredRow<Name>, ManagedField>
>;

export type NewRow<Name extends EntityName> = RowPatch<Name> &
  Omit<EntityTable<Name>["$inferInsert"], ManagedField | DefaultedField<Name>>;

export type RowUpdate<Name extends EntityName> = {
  row: StoredRow<Name>;
  patch: RowPatch<Name>;
};

/** A record of one written row. `fields` is null for an insert. */
export type RowWrite = {
  entity: EntityName;
  row: StoredRow;
  scopes: string[];
  fields: string[] | null;
};

/** Other requests are served between the statements of a large write. */
const CHUNK_SIZE = 500;

/** Writes synced rows inside `runWrite`, giving each write the next version. */
export class CompanyWriter extends CompanyReader {
  readonly memberId: string | null;
  readonly timestamp: string = new Date().toISOString();
  readonly writes: RowWrite[] = [];

  constructor(
    transaction: Database,
    author: Author,
    public versionCounter: number,
  ) {
    super(transaction, author.companyId);
    this.memberId = author.memberId;
  }

  async insertRows<Name extends EntityName>(
    entity: Name,
    newRows: NewRow<Name>[],
  ): Promise<StoredRow<Name>[]> {
    const insertedRows: StoredRow[] = [];
    for (const chunk of chunkItems(newRows, CHUNK_SIZE)) {
      const values = chunk.map(newRow => {
        const definedValues = omitUndefinedValues(newRow);
        return {
          ...ENTITIES[entity].defaults,
          ...definedValues,
          ...this.stampFields(Object.keys(definedValues), {}),
          companyId: this.companyId,
        };
      });
      insertedRows.push(
        ...(await insertTableRows(
          this.database,
          getEntityTable(entity),
          values,
        )),
      );
    }
    for (const row of insertedRows) {
      this.writes.push({
        entity,
        row,
        scopes: [getRecordScope({ entity, row })],
        fields: null,
      });
    }
    return insertedRows;
  }

  async insertRow<Name extends EntityName>(
    entity: Name,
    newRow: NewRow<Name>,
  ): Promise<StoredRow<Name>> {
    return getFirstItem(await this.insertRows(entity, [newRow]));
  }

  /** Writes the fields of `patch` that differ from `row`, which must be current. */
  async updateRow<Name extends EntityName>(
    entity: Name,
    row: StoredRow<Name>,
    patch: RowPatch<Name>,
  ): Promise<StoredRow<Name>> {
    const changedValues = pickChangedValues(row, patch);
    const fields = Object.keys(changedValues);
    if (fields.length === 0) return row;

    const table = getEntityTable(entity);
    const updatedRow = getFirstItem<StoredRow>(
      await this.database
        .update(table)
        .set({ ...changedValues, ...this.stampFields(fields, row.fieldStamps) })
        .where(eq(table.id, row.id))
        .returning(),
    );
    const scopes = [
      getRecordScope({ entity, row }),
      getRecordScope({ entity, row: updatedRow }),
    ];
    this.writes.push({ entity, row: updatedRow, scopes, fields });
    return updatedRow;
  }

  /** Like `updateRow` for distinct rows, with one statement per chunk. Resolves to the rows in order. */
  async updateRows<Name extends EntityName>(
    entity: Name,
    updates: RowUpdate<Name>[],
  ): Promise<StoredRow<Name>[]> {
    const updatedRowsById = new Map<string, StoredRow>();
    for (const chunk of chunkItems(updates, CHUNK_SIZE)) {
      const writtenFields = new Set(["version", "updatedAt", "fieldStamps"]);
      const updatedRows: StoredRow[] = [];
      for (const { row, patch } of chunk) {
        const changedValues = pickChangedValues(row, patch);
        const fields = Object.keys(changedValues);
        if (fields.length === 0) continue;

        const stamps = this.stampFields(fields, row.fieldStamps);
        const updatedRow = { ...row, ...changedValues, ...stamps };
        const scopes = [
          getRecordScope({ entity, row }),
          getRecordScope({ entity, row: updatedRow }),
        ];
        this.writes.push({ entity, row: updatedRow, scopes, fields });
        updatedRows.push(updatedRow);
        updatedRowsById.set(row.id, updatedRow);
        for (const field of fields) writtenFields.add(field);
      }
      if (updatedRows.length > 0)
        await updateTableRows(
          this.database,
          getEntityTable(entity),
          updatedRows,
          [...writtenFields],
        );
    }
    return updates.map(({ row }) => updatedRowsById.get(row.id) ?? row);
  }

  /** Turns `row` into a tombstone. Deleting a tombstone changes nothing. */
  deleteRow<Name extends EntityName>(
    entity: Name,
    row: StoredRow<Name>,
  ): Promise<StoredRow<Name>> {
    return this.updateRow<EntityName>(entity, row, {
      deletedAt: row.deletedAt ?? this.timestamp,
    });
  }

  private stampFields(
    fields: string[],
    previousStamps: FieldStamps,
  ): Pick<StoredRow, "version" | "updatedAt" | "fieldStamps"> {
    this.versionCounter += 1;
    const stamp = { version: this.versionCounter, memberId: this.memberId };
    return {
      version: this.versionCounter,
      updatedAt: this.timestamp,
      fieldStamps: {
        ...previousStamps,
        ...Object.fromEntries(fields.map(field => [field, stamp])),
      },
    };
  }
}

function omitUndefinedValues(values: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== undefined),
  );
}

/** Returns the defined entries of `patch` that differ from those of `row`. */
export function pickChangedValues(
  row: Record<string, unknown>,
  patch: object,
): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(omitUndefinedValues(patch)).filter(
      ([field, value]) => !isDeepStrictEqual(row[field], value),
    ),
  );
}
