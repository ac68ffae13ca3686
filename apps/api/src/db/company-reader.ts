import { and, eq, inArray, isNull, type SQL, sql } from "drizzle-orm";

import { ENTITY_NAMES, type EntityName } from "@lotwright/core/entities";
import { createApiError } from "@lotwright/core/errors";

import type { Database } from "./connection";
import { getEntityTable, type StoredRow } from "./entity-tables";
import { definePreparedQuery } from "./prepared-query";

type ReadOptions = { includeDeleted?: boolean };

type RowQuery = {
  execute(values: { id: string; companyId: string }): Promise<StoredRow[]>;
};

function prepareRowQuery(database: Database, entity: EntityName): RowQuery {
  const table = getEntityTable(entity);
  return database
    .select()
    .from(table)
    .where(
      and(
        eq(table.id, sql.placeholder("id")),
        eq(table.companyId, sql.placeholder("companyId")),
      ),
    )
    .prepare(`find_${entity}`);
}

const getRowQueries = definePreparedQuery(
  database =>
    Object.fromEntries(
      ENTITY_NAMES.map(entity => [entity, prepareRowQuery(database, entity)]),
    ) as Record<EntityName, RowQuery>,
);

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
    { includeDeleted = false }: ReadOptions = {},
  ): Promise<StoredRow<Name> | undefined> {
    const [row] = await getRowQueries(this.database)[entity].execute({
      id,
      companyId: this.companyId,
    });
    return row?.deletedAt && !includeDeleted ? undefined : row;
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
