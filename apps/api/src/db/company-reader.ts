import { and, eq, inArray, isNull, type SQL } from "drizzle-orm";

import type { EntityName } from "@lotwright/core/entities";
import { createApiError } from "@lotwright/core/errors";

import type { Database } from "./connection";
import { getEntityTable, type StoredRow } from "./entity-tables";

type ReadOptions = { includeDeleted?: boolean };

/** Reads synced rows of one company. Another company's id is not found. */
export class CompanyReader {
  constructor(
    readonly database: Database,
    readonly companyId: string,
  ) {}

  async listRows<Name extends EntityName>(
    entity: Name,
    filter?: SQL,
    { includeDeleted = false }: ReadOptions = {},
  ): Promise<StoredRow<Name>[]> {
    const table = getEntityTable(entity);
    const rows = await this.database
      .select()
      .from(table)
      .where(
        and(
          eq(table.companyId, this.companyId),
          includeDeleted ? undefined : isNull(table.deletedAt),
          filter,
        ),
      );
    return rows as StoredRow<Name>[];
  }

  async findRow<Name extends EntityName>(
    entity: Name,
    id: string,
    options?: ReadOptions,
  ): Promise<StoredRow<Name> | undefined> {
    const [row] = await this.listRows(
      entity,
      eq(getEntityTable(entity).id, id),
      options,
    );
    return row;
  }

  /** Gets the live rows in the order of `ids`; throws NOT_FOUND if one is missing. */
  async getRows<Name extends EntityName>(
    entity: Name,
    ids: string[],
  ): Promise<StoredRow<Name>[]> {
    const rows = await this.listRows(
      entity,
      inArray(getEntityTable(entity).id, ids),
    );
    const rowsById = new Map(rows.map(row => [row.id, row]));
    return ids.map(id => {
      const row = rowsById.get(id);
      if (!row) throw createApiError("NOT_FOUND");
      return row;
    });
  }

  /** Like `findRow`, but throws NOT_FOUND. */
  async getRow<Name extends EntityName>(
    entity: Name,
    id: string,
    options?: ReadOptions,
  ): Promise<StoredRow<Name>> {
    const row = await this.findRow(entity, id, options);
    if (!row) throw createApiError("NOT_FOUND");
    return row;
  }
}
