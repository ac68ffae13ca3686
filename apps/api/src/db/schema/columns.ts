import { type SQL, sql } from "drizzle-orm";
import {
  bigint,
  customType,
  jsonb,
  type PgColumn,
  uuid,
} from "drizzle-orm/pg-core";

export const MONEY = { precision: 12, scale: 2 };

/** A timestamptz that is read and written as an ISO 8601 string. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp with time zone",
  fromDriver: value => new Date(value).toISOString(),
});

/** The version and author of each field's last write. */
export type FieldStamps = Record<
  string,
  { version: number; memberId: string | null }
>;

export const syncedColumns = {
  id: uuid().primaryKey().defaultRandom(),
  version: bigint({ mode: "number" }).notNull(),
  fieldStamps: jsonb().$type<FieldStamps>().notNull().default({}),
  updatedAt: isoTimestamp().notNull().default(sql`now()`),
  deletedAt: isoTimestamp(),
};

export const creationColumns = {
  createdAt: isoTimestamp().notNull().default(sql`now()`),
};

/** Builds the CHECK expression that limits `column` to its enum values. */
export function buildEnumCheck(
  column: PgColumn,
  values: readonly string[],
): SQL {
  return sql`${column} in ${values}`.inlineParams();
}
