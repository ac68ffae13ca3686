import type { ApiInputs, ApiOutputs } from "@lotwright/core/contract";
import {
  formatPhotoLimitMessage,
  getAppendSortKey,
  MAX_PHOTOS_PER_LOT,
  type Photo,
} from "@lotwright/core/entities/photo";
import { createApiError } from "@lotwright/core/errors";
import type { CompanyWriter, RowPatch } from "@/api/db/company-writer";
import { recordConflicts } from "@/api/db/conflicts";
import type { StoredRow } from "@/api/db/entity-tables";
import { scheduleAutoDescribe } from "@/api/domains/describing/auto-describe-job";
import { scheduleEditedPhotoRender } from "@/api/domains/exports/prepare-images-job";
import { getWritableLot } from "@/api/domains/lots/queries";

import { listLotPhotos } from "./queries";

type StoredPhoto = StoredRow<"photo">;

/** Rewrites the lot's positions as 1..n in `sortKey` order. */
async function renumberPositions(
  writer: CompanyWriter,
  lotId: string,
): Promise<void> {
  for (const [index, photo] of (await listLotPhotos(writer, lotId)).entries()) {
    await writer.updateRow("photo", photo, { position: index + 1 });
  }
}

/** Returns the columns that append a photo to a lot; throws if the lot is full. */
async function getAppendColumns(
  writer: CompanyWriter,
  lotId: string,
): Promise<Pick<Photo, "auctionId" | "sortKey" | "position">> {
  const { lot } = await getWritableLot(writer, lotId);
  const lotPhotos = await listLotPhotos(writer, lotId);
  if (lotPhotos.length >= MAX_PHOTOS_PER_LOT) {
    throw createApiError("PHOTO_LIMIT", formatPhotoLimitMessage(lot.lotNumber));
  }
  return {
    auctionId: lot.auctionId,
    sortKey: getAppendSortKey(lotPhotos),
    position: lotPhotos.length + 1,
  };
}

async function getWritablePhoto(
  writer: CompanyWriter,
  photoId: string,
): Promise<StoredPhoto> {
  const photo = await writer.getRow("photo", photoId, { includeDeleted: true });
  await getWritableLot(writer, photo.lotId);
  return photo;
}

/** Applies `patch`, then renumbers the lot that the photo was in and the one it is in. */
async function patchPhoto(
  writer: CompanyWriter,
  photo: StoredPhoto,
  patch: RowPatch<"photo">,
): Promise<StoredPhoto> {
  const updatedPhoto = await writer.updateRow("photo", photo, patch);
  for (const lotId of new Set([photo.lotId, updatedPhoto.lotId]))
    await renumberPositions(writer, lotId);
  return writer.getRow("photo", photo.id, { includeDeleted: true });
}

export async function createPhoto(
  writer: CompanyWriter,
  values: RowPatch<"photo"> & { lotId: string },
): Promise<StoredPhoto> {
  const appendColumns = await getAppendColumns(writer, values.lotId);
  const photo = await writer.insertRow("photo", {
    ...appendColumns,
    capturedAt: writer.timestamp,
    ...values,
  });
  await renumberPositions(writer, photo.lotId);
  await scheduleAutoDescribe(writer, photo.auctionId);
  return writer.getRow("photo", photo.id);
}

export async function updatePhoto(
  writer: CompanyWriter,
  { id, baseVersion, ...patch }: ApiInputs["photo"]["update"],
): Promise<ApiOutputs["photo"]["update"]> {
  const photo = await getWritablePhoto(writer, id);
  const conflicts = await recordConflicts(writer, photo, patch, baseVersion);
  if (patch.rotation || patch.crop)
    await scheduleEditedPhotoRender(writer, photo);
  const appendColumns =
    patch.lotId && patch.lotId !== photo.lotId
      ? await getAppendColumns(writer, patch.lotId)
      : {};
  return {
    ...(await patchPhoto(writer, photo, { ...appendColumns, ...patch })),
    conflicts,
  };
}

export async function deletePhoto(
  writer: CompanyWriter,
  photoId: string,
): Promise<StoredPhoto> {
  const photo = await writer.deleteRow(
    "photo",
    await getWritablePhoto(writer, photoId),
  );
  await renumberPositions(writer, photo.lotId);
  return photo;
}

export async function restorePhoto(
  writer: CompanyWriter,
  photoId: string,
): Promise<StoredPhoto> {
  const photo = await getWritablePhoto(writer, photoId);
  if (!photo.deletedAt) return photo;
  const { auctionId } = await getAppendColumns(writer, photo.lotId);
  return patchPhoto(writer, photo, { auctionId, deletedAt: null });
}
