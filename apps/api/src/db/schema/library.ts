import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { companyRowColumns } from "./accounts";
import { creationColumns } from "./columns";
import { snapshotColumns } from "./lots";
import { photoContentColumns } from "./photos";

export const folders = pgTable(
  "folders",
  {
    ...companyRowColumns,
    name: text().notNull(),
    parentId: uuid().references((): AnyPgColumn => folders.id, {
      onDelete: "set null",
    }),
  },
  table => [
    index("folders_pull_index").on(table.companyId, table.version),
    uniqueIndex("folders_name_unique")
      .on(
        sql`coalesce(${table.parentId}, ${table.companyId})`,
        sql`lower(${table.name})`,
      )
      .where(sql`${table.deletedAt} is null`),
    check("folders_parent_check", sql`${table.parentId} <> ${table.id}`),
  ],
);

// The source ids are not foreign keys: a snapshot outlives its auction.
export const savedLots = pgTable(
  "saved_lots",
  {
    ...companyRowColumns,
    ...creationColumns,
    ...snapshotColumns,
    folderId: uuid().references(() => folders.id, { onDelete: "set null" }),
    sourceLotId: uuid(),
    createdBy: text().notNull(),
    useCount: integer().notNull(),
  },
  table => [
    index("saved_lots_pull_index").on(table.companyId, table.version),
    index("saved_lots_folder_index").on(table.folderId),
    index("saved_lots_source_index").on(table.sourceLotId),
    check(
      "saved_lots_estimate_check",
      sql`${table.estimateLow} <= ${table.estimateHigh}`,
    ),
  ],
);

export const savedPhotos = pgTable(
  "saved_photos",
  {
    ...companyRowColumns,
    ...photoContentColumns,
    savedLotId: uuid()
      .notNull()
      .references(() => savedLots.id, { onDelete: "cascade" }),
    /** The lot photo whose upload this row is waiting for. */
    sourcePhotoId: uuid(),
  },
  table => [
    index("saved_photos_pull_index").on(table.companyId, table.version),
    index("saved_photos_lot_index").on(table.savedLotId),
    index("saved_photos_source_index").on(table.sourcePhotoId),
  ],
);
