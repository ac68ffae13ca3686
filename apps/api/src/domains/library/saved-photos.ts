import type { ApiInputs, ApiOutputs } from "@lotwright/core/contract";
import {
  SAVED_PHOTO_LIMIT_MESSAGE,
  type SavedPhoto,
} from "@lotwright/core/entities/library";
import {
  getAppendSortKey,
  MAX_PHOTOS_PER_LOT,
} from "@lotwright/core/entities/photo";
import { createApiError } from "@lotwright/core/errors";
import type { CompanyReader } from "@/api/db/company-reader";
import type { CompanyWriter } from "@/api/db/company-writer";
import { recordConflicts } from "@/api/db/conflicts";
import type { StoredRow } from "@/api/db/entity-tables";
import { commitUpload } from "@/api/images/commit-upload";
import type { MemberContext } from "@/api/procedures";

import { listSavedPhotos } from "./queries";

function getSavedPhoto(
  reader: CompanyReader,
  id: string,
): Promise<StoredRow<"savedPhoto">> {
  return reader.getRow("savedPhoto", id, { includeDeleted: true });
}

function assertBelowPhotoLimit(photos: SavedPhoto[]): void {
  if (photos.length >= MAX_PHOTOS_PER_LOT)
    throw createApiError("CONFLICT", SAVED_PHOTO_LIMIT_MESSAGE);
}

export async function createSavedPhoto(
  writer: CompanyWriter,
  fields: ApiInputs["savedPhoto"]["create"],
): Promise<SavedPhoto> {
  const savedLot = await writer.getRow("savedLot", fields.savedLotId, {
    includeDeleted: true,
  });
  const photos = await listSavedPhotos(writer, [savedLot.id]);
  assertBelowPhotoLimit(photos);
  return writer.insertRow("savedPhoto", {
    sortKey: getAppendSortKey(photos),
    capturedAt: writer.timestamp,
    ...fields,
  });
}

export function uploadSavedPhoto(
  context: MemberContext,
  { id, file }: ApiInputs["savedPhoto"]["upload"],
): Promise<SavedPhoto> {
  return commitUpload(context, file, async (writer, uploadColumns) => {
    const photo = await getSavedPhoto(writer, id);
    return photo.storageKey
      ? photo
      : writer.updateRow("savedPhoto", photo, {
          ...uploadColumns,
          sourcePhotoId: null,
        });
  });
}

export async function updateSavedPhoto(
  writer: CompanyWriter,
  { id, baseVersion, ...patch }: ApiInputs["savedPhoto"]["update"],
): Promise<ApiOutputs["savedPhoto"]["update"]> {
  const photo = await getSavedPhoto(writer, id);
  const conflicts = await recordConflicts(writer, photo, patch, baseVersion);
  return { ...(await writer.updateRow("savedPhoto", photo, patch)), conflicts };
}

export async function deleteSavedPhoto(
  writer: CompanyWriter,
  id: string,
): Promise<SavedPhoto> {
  return writer.deleteRow("savedPhoto", await getSavedPhoto(writer, id));
}

export async function restoreSavedPhoto(
  writer: CompanyWriter,
  id: string,
): Promise<SavedPhoto> {
  const photo = await getSavedPhoto(writer, id);
  if (!photo.deletedAt) return photo;
  assertBelowPhotoLimit(await listSavedPhotos(writer, [photo.savedLotId]));
  return writer.updateRow("savedPhoto", photo, { deletedAt: null });
}
