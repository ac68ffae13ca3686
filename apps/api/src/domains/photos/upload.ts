import { randomUUID } from "node:crypto";

import type { ApiInputs } from "@lotwright/core/contract";
import type { Photo } from "@lotwright/core/entities/photo";
import { isApiError } from "@lotwright/core/errors";
import { deleteImage, storeImage } from "@/api/images/image-store";
import type { MemberContext } from "@/api/procedures";

import { createPhoto } from "./commands";

/** Stores a photo's file once, however often the same photo id is sent. */
export async function uploadPhoto(
  { media, actor, reader, runWrite }: MemberContext,
  { id = randomUUID(), file, ...fields }: ApiInputs["photo"]["upload"],
): Promise<Photo> {
  const knownPhoto = await reader.findRow("photo", id, {
    includeDeleted: true,
  });
  if (knownPhoto?.storageKey) return knownPhoto;

  const image = await storeImage(
    media,
    actor.companyId,
    Buffer.from(await file.arrayBuffer()),
  );
  const uploadColumns = { ...image, uploadState: "uploaded" } as const;

  try {
    const photo = await runWrite(async writer => {
      const currentPhoto = await writer.findRow("photo", id, {
        includeDeleted: true,
      });
      if (!currentPhoto)
        return createPhoto(writer, { id, ...fields, ...uploadColumns });
      return currentPhoto.storageKey
        ? currentPhoto
        : writer.updateRow("photo", currentPhoto, uploadColumns);
    });
    // A concurrent upload of the same id committed first.
    if (photo.storageKey !== image.storageKey)
      await deleteImage(media, actor.companyId, image.storageKey);
    return photo;
  } catch (error) {
    // After any other error the commit may have succeeded, so the files stay.
    if (isApiError(error))
      await deleteImage(media, actor.companyId, image.storageKey);
    throw error;
  }
}
