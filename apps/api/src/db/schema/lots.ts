import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import type {
  AiTextField,
  CatalogText,
  Lot,
} from "@lotwright/core/entities/lot";

import { auctionRowColumns } from "./auctions";
import { MONEY } from "./columns";
import { consigners } from "./consigners";

/** The columns that lots and saved lots share. */
export const snapshotColumns = {
  title: text().notNull(),
  description: text().notNull(),
  quantity: integer().notNull(),
  startingBid: numeric(MONEY),
  estimateLow: numeric(MONEY),
  estimateHigh: numeric(MONEY),
  isPricedPerItem: boolean().notNull(),
  barcode: text(),
  barcodeType: text().$type<Lot["barcodeType"]>(),
  condition: text().notNull(),
  dimensions: text().notNull(),
};

export const lots = pgTable(
  "lots",
  {
    ...auctionRowColumns,
    lotNumber: text().notNull(),
    sortKey: bigint({ mode: "number" }).notNull(),
    renumberedFrom: text(),
    origins: jsonb().$type<Lot["origins"]>().notNull().default([]),
    isLibraryCopy: boolean().notNull().default(false),
    ...snapshotColumns,
    reserve: numeric(MONEY),
    consignerId: uuid().references(() => consigners.id, {
      onDelete: "set null",
    }),
    location: text().notNull(),
    privateNotes: text().notNull(),
    saleResult: text().$type<Lot["saleResult"]>(),
    hammerPrice: numeric(MONEY),
    isApproved: boolean().notNull(),
    aiStatus: text().$type<Lot["aiStatus"]>().notNull(),
    aiError: text(),
    aiFields: text().array().$type<AiTextField[]>().notNull(),
    aiSuggestion: jsonb().$type<CatalogText>(),
    aiPreviousText: jsonb().$type<Lot["aiPreviousText"]>(),
    aiHint: text().notNull(),
    aiBatchId: uuid(),
    isAiSample: boolean().notNull(),
  },
  table => [
    index("lots_pull_index").on(table.auctionId, table.version),
    index("lots_consigner_index").on(table.consignerId),
    uniqueIndex("lots_number_unique")
      .on(table.auctionId, table.lotNumber)
      .where(sql`${table.deletedAt} is null`),
    index("lots_sale_order_index")
      .on(table.auctionId, table.sortKey, table.lotNumber)
      .where(sql`${table.deletedAt} is null`),
    check("lots_quantity_check", sql`${table.quantity} >= 1`),
    check(
      "lots_estimate_check",
      sql`${table.estimateLow} <= ${table.estimateHigh}`,
    ),
  ],
);
