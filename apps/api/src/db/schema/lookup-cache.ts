import { jsonb, pgTable, text } from "drizzle-orm/pg-core";

import type { CatalogText } from "@lotwright/core/entities/lot";

import { isoTimestamp } from "./columns";

/** Responses of the public barcode sources, shared by all companies. */
export const lookupCache = pgTable("lookup_cache", {
  gtin: text().primaryKey(),
  /** Null if the source does not know the code. */
  item: jsonb().$type<CatalogText>(),
  expiresAt: isoTimestamp().notNull(),
});
