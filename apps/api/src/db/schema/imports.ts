import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import type { ImportProblem } from "@lotwright/core/contract/imports";
import type { ImportJob } from "@lotwright/core/entities/import-job";

import { companyRowColumns } from "./accounts";
import { auctionRowColumns, auctions } from "./auctions";
import { creationColumns } from "./columns";
import { lots } from "./lots";

export const importJobs = pgTable(
  "import_jobs",
  {
    ...companyRowColumns,
    ...creationColumns,
    auctionId: uuid().references(() => auctions.id, { onDelete: "set null" }),
    title: text().notNull(),
    type: text().$type<ImportJob["type"]>().notNull(),
    platform: text().$type<ImportJob["platform"]>().notNull(),
    status: text().$type<ImportJob["status"]>().notNull(),
    counts: jsonb().$type<ImportJob["counts"]>().notNull(),
    totalPhotoCount: integer().notNull(),
    error: text(),
  },
  table => [index("import_jobs_pull_index").on(table.companyId, table.version)],
);

/** Separate from `importJobs`, so that a long list is not synced to devices. */
export const importReports = pgTable("import_reports", {
  importJobId: uuid()
    .primaryKey()
    .references(() => importJobs.id, { onDelete: "cascade" }),
  problems: jsonb().$type<ImportProblem[]>().notNull(),
});

export const pickListItems = pgTable(
  "pick_list_items",
  {
    ...auctionRowColumns,
    lotId: uuid().references(() => lots.id, { onDelete: "set null" }),
    lotNumber: text().notNull(),
    bidderNumber: text().notNull(),
    bidderName: text().notNull(),
    quantity: integer().notNull(),
    picked: boolean().notNull(),
  },
  table => [
    index("pick_list_items_pull_index").on(table.auctionId, table.version),
    index("pick_list_items_lot_index").on(table.lotId),
  ],
);
