import { z } from "zod";

import { createTextSchema, formatCount } from "../text";
import { idSchema, syncedRowSchema } from "./base";
import { LOT_DEFAULTS, lotFieldsSchema } from "./lot";
import { MAX_PHOTOS_PER_LOT, PHOTO_DEFAULTS, photoSchema } from "./photo";

export const MAX_FOLDER_NAME_LENGTH = 60;
/** The most lots that one request saves, duplicates or creates. */
export const MAX_LIBRARY_BATCH_SIZE = 500;
export const BATCH_SIZE_MESSAGE = `That is more than ${MAX_LIBRARY_BATCH_SIZE} lots at once`;

export const folderFieldsSchema = z.object({
  name: createTextSchema("A folder name", MAX_FOLDER_NAME_LENGTH)
    .trim()
    .min(1, "Enter a name"),
  parentId: idSchema.nullable(),
});

export const folderSchema = syncedRowSchema.extend(folderFieldsSchema.shape);
export type Folder = z.infer<typeof folderSchema>;

export const FOLDER_DEFAULTS = { parentId: null } satisfies Partial<Folder>;

/** The lot fields that the library keeps. Parsing strips all other fields. */
export const snapshotSchema = lotFieldsSchema.pick({
  title: true,
  description: true,
  quantity: true,
  startingBid: true,
  estimateLow: true,
  estimateHigh: true,
  isPricedPerItem: true,
  condition: true,
  dimensions: true,
  barcode: true,
  barcodeType: true,
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** The snapshot's fields are top-level, so that edits merge per field. */
export const savedLotSchema = syncedRowSchema.extend({
  ...snapshotSchema.shape,
  companyId: z.string(),
  folderId: z.string().nullable(),
  /** The lot that was saved. It may no longer exist. */
  sourceLotId: z.string().nullable(),
  /** The member's name at the time of saving. */
  createdBy: z.string(),
  createdAt: z.string(),
  /** The number of lots that were copied from this one. */
  useCount: z.int(),
});
export type SavedLot = z.infer<typeof savedLotSchema>;

export const SAVED_LOT_DEFAULTS = {
  ...snapshotSchema.parse(LOT_DEFAULTS),
  folderId: null,
  sourceLotId: null,
  useCount: 0,
} satisfies Partial<SavedLot>;

export function getSavedLotTitle({ title }: SavedLot): string {
  return title.trim() || "Untitled lot";
}

export function formatUseCount({ useCount }: SavedLot): string {
  return useCount === 0
    ? "Not used yet"
    : `Used ${formatCount(useCount, "time")}`;
}

/** The fields that a lot's photo and a saved lot's photo have in common. */
export const photoContentSchema = photoSchema.pick({
  sortKey: true,
  rotation: true,
  crop: true,
  storageKey: true,
  width: true,
  height: true,
  uploadState: true,
  capturedAt: true,
});
export type PhotoContent = z.infer<typeof photoContentSchema>;

export const savedPhotoSchema = syncedRowSchema.extend({
  ...photoContentSchema.shape,
  savedLotId: z.string(),
});
export type SavedPhoto = z.infer<typeof savedPhotoSchema>;

export const SAVED_PHOTO_DEFAULTS = photoContentSchema
  .omit({ sortKey: true, capturedAt: true })
  .parse(PHOTO_DEFAULTS);

export const SAVED_PHOTO_LIMIT_MESSAGE = `A saved lot can have up to ${MAX_PHOTOS_PER_LOT} photos`;
