import { sql } from "drizzle-orm";
import {
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import type { Photo } from "@lotwright/core/entities/photo";
import type { Crop, Rotation } from "@lotwright/core/photo-geometry";

import { auctionRowColumns } from "./auctions";
import { isoTimestamp } from "./columns";
import { lots } from "./lots";

/** The columns that photos and saved photos share. */
export const photoContentColumns = {
  sortKey: doublePrecision().notNull(),
  storageKey: uuid(),
  width: integer().notNull(),
  height: integer().notNull(),
  rotation: integer().$type<Rotation>().notNull(),
  crop: jsonb().$type<Crop>(),
  uploadState: text().$type<Photo["uploadState"]>().notNull(),
  capturedAt: isoTimestamp().notNull(),
};

export const photos = pgTable(
  "photos",
  {
    ...auctionRowColumns,
    lotId: uuid()
      .notNull()
      .references(() => lots.id, { onDelete: "cascade" }),
    ...photoContentColumns,
    position: integer().notNull(),
    fingerprint: text(),
  },
  table => [
    index("photos_pull_index").on(table.auctionId, table.version),
    index("photos_lot_index").on(table.lotId),
    check("photos_rotation_check", sql`${table.rotation} in (0, 90, 180, 270)`),
  ],
);
