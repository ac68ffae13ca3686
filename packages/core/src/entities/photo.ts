import { z } from "zod";

import { cropSchema, rotationSchema } from "../photo-geometry";
import { idSchema, syncedRowSchema } from "./base";

export const MAX_PHOTOS_PER_LOT = 24;

export const photoFieldsSchema = z.object({
  lotId: idSchema,
  /** Fractional order within the lot, so that a move writes one row. */
  sortKey: z.number(),
  rotation: rotationSchema,
  crop: cropSchema.nullable(),
});

export const photoSchema = syncedRowSchema.extend({
  ...photoFieldsSchema.shape,
  auctionId: z.string(),
  /** One-based index in the lot, which the server derives from `sortKey`. */
  position: z.int(),
  storageKey: z.string().nullable(),
  /** Upright size of the master; 0 until some decoder has read the file. */
  width: z.int(),
  height: z.int(),
  uploadState: z.enum(["pending", "uploading", "uploaded", "failed"]),
  capturedAt: z.string(),
  /** Identifies the source file of a bulk upload, so that a repeat is detected. */
  fingerprint: z.string().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

export const PHOTO_DEFAULTS = {
  position: 0,
  rotation: 0,
  crop: null,
  storageKey: null,
  fingerprint: null,
  width: 0,
  height: 0,
  uploadState: "pending",
} satisfies Partial<Photo>;

type OrderedPhoto = Pick<Photo, "id" | "sortKey" | "capturedAt">;

export function comparePhotos(left: OrderedPhoto, right: OrderedPhoto): number {
  return (
    left.sortKey - right.sortKey ||
    Date.parse(left.capturedAt) - Date.parse(right.capturedAt) ||
    left.id.localeCompare(right.id)
  );
}

/** Returns the `sortKey` that appends a photo to `lotPhotos`. */
export function getAppendSortKey(lotPhotos: readonly OrderedPhoto[]): number {
  return Math.max(0, ...lotPhotos.map(photo => photo.sortKey)) + 1;
}

type SortedItem = Pick<Photo, "id" | "sortKey">;

/** Returns the `sortKey` writes that move the item with `id` to `targetIndex`. */
export function getReorderPatches(
  sortedItems: readonly SortedItem[],
  id: string,
  targetIndex: number,
): SortedItem[] {
  const otherItems = sortedItems.filter(item => item.id !== id);
  const nextKey = otherItems[targetIndex]?.sortKey;
  const lowerBound = otherItems[targetIndex - 1]?.sortKey ?? (nextKey ?? 2) - 2;
  const upperBound = nextKey ?? lowerBound + 2;
  const sortKey = (lowerBound + upperBound) / 2;
  if (lowerBound < sortKey && sortKey < upperBound) return [{ id, sortKey }];

  // Concurrent moves can leave equal keys, which have no value between them.
  const ids = otherItems.map(item => item.id);
  ids.splice(targetIndex, 0, id);
  return ids.map((itemId, index) => ({ id: itemId, sortKey: index + 1 }));
}

export function formatPhotoLimitMessage(lotNumber: string): string {
  return `Lot ${lotNumber} already has ${MAX_PHOTOS_PER_LOT} photos`;
}
