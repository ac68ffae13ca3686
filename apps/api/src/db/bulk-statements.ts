// Rows travel as one JSON parameter, which PostgreSQL casts to the column types.
// Drizzle takes several times longer to build a statement with a parameter per value.
import { getTableColumns, is, SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn } from "drizzle-orm/pg-core";

import type { Database } from "./connection";
import type { EntityTable, StoredRow } from "./entity-tables";

type FieldValues = Record<string, unknown>;

/** Builds the FROM item `source`, which has `fields` of each row. Other columns are null. */
function buildSource(
  table: EntityTable,
  rows: FieldValues[],
  fields: string[],
): SQL {
  const columns = fields.map(field => ({ field, name: toSnakeCase(field) }));
  const records = rows.map(row =>
    Object.fromEntries(columns.map(({ field, name }) => [name, row[field]])),
  );
  return sql`json_populate_recordset(null::${table}, ${JSON.stringify(records)}) as source`;
}

function buildInsertValue(field: string, column: PgColumn): SQL {
  const value = sql`source.${sql.identifier(toSnakeCase(field))}`;
  if (!column.hasDefault || !column.notNull) return value;
  const defaultValue = is(column.default, SQL)
    ? column.default
    : sql.param(column.default, column);
  return sql`coalesce(${value}, ${defaultValue})`;
}

export function insertTableRows(
  database: Database,
  table: EntityTable,
  rows: FieldValues[],
): Promise<StoredRow[]> {
  const columns: Record<string, PgColumn> = getTableColumns(table);
  const values = Object.entries(columns).map(([field, column]) =>
    buildInsertValue(field, column),
  );
  const source = buildSource(table, rows, Object.keys(columns));
  return database
    .insert(table)
    .select(sql`select ${sql.join(values, sql`, `)} from ${source}`)
    .returning();
}

/** Writes `fields` of each row to the stored row with its id. */
export async function updateTableRows(
  database: Database,
  table: EntityTable,
  rows: FieldValues[],
  fields: string[],
): Promise<void> {
  const assignments = fields
    .map(field => sql.identifier(toSnakeCase(field)))
    .map(column => sql`${column} = source.${column}`);
  await database.execute(sql`
    update ${table} set ${sql.join(assignments, sql`, `)}
    from ${buildSource(table, rows, ["id", ...fields])}
    where ${table.id} = source.id`);
}
