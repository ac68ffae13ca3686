import { z } from "zod";

import { hasPermission, type Permission, type Role } from "../permissions";
import { AUCTION_DEFAULTS, auctionSchema } from "./auction";
import { companySchema } from "./company";
import { CONSIGNER_DEFAULTS, consignerSchema } from "./consigner";
import { IMPORT_JOB_DEFAULTS, importJobSchema } from "./import-job";
import {
  FOLDER_DEFAULTS,
  folderSchema,
  SAVED_LOT_DEFAULTS,
  SAVED_PHOTO_DEFAULTS,
  savedLotSchema,
  savedPhotoSchema,
} from "./library";
import { LOT_DEFAULTS, lotSchema } from "./lot";
import { memberSchema } from "./member";
import { PHOTO_DEFAULTS, photoSchema } from "./photo";
import { PICK_LIST_ITEM_DEFAULTS, pickListItemSchema } from "./pick-list-item";

type EntityDefinition = {
  schema: z.ZodObject;
  /** Whether rows are pulled with the company's headers or with an auction. */
  scope: "company" | "auction";
  /** Values of the fields that a create omits, on the server and the device. */
  defaults: object;
  /** The permission that a pull requires. Defaults to "company.read". */
  readPermission?: Permission;
};

/** Every entity that syncs to devices. */
export const ENTITIES = {
  company: { schema: companySchema, scope: "company", defaults: {} },
  member: { schema: memberSchema, scope: "company", defaults: {} },
  auction: {
    schema: auctionSchema,
    scope: "company",
    defaults: AUCTION_DEFAULTS,
  },
  consigner: {
    schema: consignerSchema,
    scope: "auction",
    defaults: CONSIGNER_DEFAULTS,
  },
  lot: { schema: lotSchema, scope: "auction", defaults: LOT_DEFAULTS },
  photo: { schema: photoSchema, scope: "auction", defaults: PHOTO_DEFAULTS },
  pickListItem: {
    schema: pickListItemSchema,
    scope: "auction",
    defaults: PICK_LIST_ITEM_DEFAULTS,
  },
  importJob: {
    schema: importJobSchema,
    scope: "company",
    defaults: IMPORT_JOB_DEFAULTS,
    readPermission: "auction.manage",
  },
  folder: {
    schema: folderSchema,
    scope: "company",
    defaults: FOLDER_DEFAULTS,
    readPermission: "library.manage",
  },
  savedLot: {
    schema: savedLotSchema,
    scope: "company",
    defaults: SAVED_LOT_DEFAULTS,
    readPermission: "library.manage",
  },
  savedPhoto: {
    schema: savedPhotoSchema,
    scope: "company",
    defaults: SAVED_PHOTO_DEFAULTS,
    readPermission: "library.manage",
  },
} satisfies Record<string, EntityDefinition>;

export type EntityName = keyof typeof ENTITIES;
export type Row<Name extends EntityName = EntityName> = {
  [Key in EntityName]: z.infer<(typeof ENTITIES)[Key]["schema"]>;
}[Name];

export const ENTITY_NAMES = Object.keys(ENTITIES) as EntityName[];

export function canReadEntity(role: Role, entity: EntityName): boolean {
  const { readPermission = "company.read" }: EntityDefinition =
    ENTITIES[entity];
  return hasPermission(role, readPermission);
}

/** A row tagged with its entity, as pulled and as stored on a device. */
export type EntityRecord = { entity: EntityName; row: Row };

const recordSchemas = ENTITY_NAMES.map(entity =>
  z.object({ entity: z.literal(entity), row: ENTITIES[entity].schema }),
);
type RecordSchema = (typeof recordSchemas)[number];

export const entityRecordSchema = z.discriminatedUnion(
  "entity",
  recordSchemas as [RecordSchema, ...RecordSchema[]],
);

/** The scope of the company's headers. Every other scope is an auction id. */
export const COMPANY_SCOPE = "company";

export function getRecordScope({ entity, row }: EntityRecord): string {
  const auctionId = "auctionId" in row ? row.auctionId : null;
  return ENTITIES[entity].scope === "auction" && auctionId
    ? auctionId
    : COMPANY_SCOPE;
}
