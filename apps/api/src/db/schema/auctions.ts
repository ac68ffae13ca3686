import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import {
  AUCTION_STATUSES,
  type Auction,
} from "@lotwright/core/entities/auction";

import { companyRowColumns } from "./accounts";
import { buildEnumCheck, creationColumns, MONEY } from "./columns";

export const auctions = pgTable(
  "auctions",
  {
    ...companyRowColumns,
    ...creationColumns,
    title: text().notNull(),
    description: text().notNull(),
    saleDate: date(),
    status: text().$type<Auction["status"]>().notNull(),
    platform: text().$type<Auction["platform"]>(),
    aiInstructions: text().notNull(),
    isAutoDescribeEnabled: boolean().notNull(),
    aiBatch: jsonb().$type<Auction["aiBatch"]>(),
    assignedMemberIds: uuid().array().notNull(),
    source: text().$type<Auction["source"]>().notNull(),
    externalId: text(),
    mergedIntoId: uuid(),
    defaultConsignerId: uuid(),
    defaultStartingBid: numeric(MONEY),
    nextLotNumber: integer().notNull(),
    lotCount: integer().notNull(),
    coverPhotos: jsonb().$type<Auction["coverPhotos"]>().notNull(),
  },
  table => [
    index("auctions_pull_index").on(table.companyId, table.version),
    check(
      "auctions_status_check",
      buildEnumCheck(table.status, AUCTION_STATUSES),
    ),
  ],
);

/** Columns of every synced table that is pulled with an auction. */
export const auctionRowColumns = {
  ...companyRowColumns,
  auctionId: uuid()
    .notNull()
    .references(() => auctions.id, { onDelete: "cascade" }),
};
