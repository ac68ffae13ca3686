import { sql } from "drizzle-orm";
import {
  check,
  index,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { auctionRowColumns } from "./auctions";

export const consigners = pgTable(
  "consigners",
  {
    ...auctionRowColumns,
    name: text().notNull(),
    code: text().notNull(),
    note: text().notNull(),
    commissionPct: numeric({ precision: 5, scale: 2 }),
    /** The consigner that replaced this duplicate in a merge. Not synced. */
    mergedIntoId: uuid(),
  },
  table => [
    index("consigners_pull_index").on(table.auctionId, table.version),
    uniqueIndex("consigners_code_unique")
      .on(table.auctionId, table.code)
      .where(sql`${table.deletedAt} is null`),
    check(
      "consigners_commission_check",
      sql`${table.commissionPct} between 0 and 100`,
    ),
  ],
);
