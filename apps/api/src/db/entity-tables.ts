import type { PgTable } from "drizzle-orm/pg-core";

import type { EntityName, Row } from "@lotwright/core/entities";

import { companies, members } from "./schema/accounts";
import { auctions } from "./schema/auctions";
import { consigners } from "./schema/consigners";
import { importJobs, pickListItems } from "./schema/imports";
import { folders, savedLots, savedPhotos } from "./schema/library";
import { lots } from "./schema/lots";
import { photos } from "./schema/photos";

/** The table of each synced entity; its rows must satisfy the entity's schema. */
export const ENTITY_TABLES = {
  auction: auctions,
  company: companies,
  consigner: consigners,
  folder: folders,
  importJob: importJobs,
  lot: lots,
  member: members,
  photo: photos,
  pickListItem: pickListItems,
  savedLot: savedLots,
  savedPhoto: savedPhotos,
} satisfies { [Name in EntityName]: PgTable & { $inferSelect: Row<Name> } };

export type EntityTable<Name extends EntityName = EntityName> =
  (typeof ENTITY_TABLES)[Name];

export type StoredRow<Name extends EntityName = EntityName> =
  EntityTable<Name>["$inferSelect"];

/** Widens to the union of tables, since Drizzle's builders reject a generic table. */
export function getEntityTable(entity: EntityName): EntityTable {
  return ENTITY_TABLES[entity];
}
