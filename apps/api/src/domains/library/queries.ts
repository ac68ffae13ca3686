import { inArray } from "drizzle-orm";

import { groupItems } from "@lotwright/core/collections";
import type { SavedLotDetail } from "@lotwright/core/contract/library";
import {
  getSavedLotTitle,
  type SavedLot,
  type SavedPhoto,
  snapshotSchema,
} from "@lotwright/core/entities/library";
import { comparePhotos } from "@lotwright/core/entities/photo";
import { createApiError } from "@lotwright/core/errors";
import type { CompanyReader } from "@/api/db/company-reader";
import type { StoredRow } from "@/api/db/entity-tables";
import { savedPhotos } from "@/api/db/schema/library";

export async function listSavedPhotos(
  reader: CompanyReader,
  savedLotIds: string[],
): Promise<StoredRow<"savedPhoto">[]> {
  const photos = await reader.listRows(
    "savedPhoto",
    inArray(savedPhotos.savedLotId, savedLotIds),
  );
  return photos.sort(comparePhotos);
}

/** Adds the derived `snapshot` and `photoKeys` to each row. */
export async function getSavedLotDetails(
  reader: CompanyReader,
  savedLots: SavedLot[],
): Promise<SavedLotDetail[]> {
  const photosByLotId = groupItems(
    await listSavedPhotos(
      reader,
      savedLots.map(({ id }) => id),
    ),
    photo => photo.savedLotId,
  );
  return savedLots.map(savedLot => ({
    ...savedLot,
    snapshot: snapshotSchema.parse(savedLot),
    photoKeys: (photosByLotId.get(savedLot.id) ?? []).flatMap(
      photo => photo.storageKey ?? [],
    ),
  }));
}

/** Gets saved lots with their photos; throws if a photo has no file to copy yet. */
export async function getCopySources(
  reader: CompanyReader,
  savedLotIds: string[],
): Promise<{ savedLot: SavedLot; photos: SavedPhoto[] }[]> {
  const savedLots = await reader.getRows("savedLot", savedLotIds);
  const photosByLotId = groupItems(
    await listSavedPhotos(reader, savedLotIds),
    photo => photo.savedLotId,
  );
  return savedLots.map(savedLot => {
    const photos = photosByLotId.get(savedLot.id) ?? [];
    if (photos.some(photo => !photo.storageKey)) {
      throw createApiError(
        "CONFLICT",
        `A photo of “${getSavedLotTitle(savedLot)}” is still uploading. Wait for it, or delete that photo.`,
      );
    }
    return { savedLot, photos };
  });
}

export async function assertFolderExists(
  reader: CompanyReader,
  folderId: string | null | undefined,
): Promise<void> {
  if (folderId && !(await reader.findRow("folder", folderId)))
    throw createApiError("NOT_FOUND", "That folder no longer exists");
}

/** Returns `folderId` if that folder is live, and otherwise null (the top level). */
export async function resolveLiveFolderId(
  reader: CompanyReader,
  folderId: string | null,
): Promise<string | null> {
  return folderId && (await reader.findRow("folder", folderId))
    ? folderId
    : null;
}
