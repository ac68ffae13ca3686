import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  uuid,
} from "drizzle-orm/pg-core";

import { auctions } from "./auctions";
import { creationColumns } from "./columns";
import { lots } from "./lots";

/** One row for each lot whose aiStatus is queued or running. Not synced. */
export const descriptionRequests = pgTable(
  "description_requests",
  {
    ...creationColumns,
    id: uuid().primaryKey().defaultRandom(),
    lotId: uuid()
      .notNull()
      .unique("description_requests_lot_unique")
      .references(() => lots.id, { onDelete: "cascade" }),
    auctionId: uuid()
      .notNull()
      .references(() => auctions.id, { onDelete: "cascade" }),
    /** The lot's version when it was queued. Later edits are never overwritten. */
    queuedVersion: bigint({ mode: "number" }).notNull(),
    overwrite: boolean().notNull(),
    isBatch: boolean().notNull(),
    /** The worker slot that claimed the request; null while it waits. */
    slotIndex: integer(),
  },
  table => [
    index("description_requests_order_index").on(
      table.auctionId,
      table.isBatch,
      table.queuedVersion,
    ),
  ],
);

export type DescriptionRequest = typeof descriptionRequests.$inferSelect;
