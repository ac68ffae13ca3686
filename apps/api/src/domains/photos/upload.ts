import { randomUUID } from "node:crypto";

import type { ApiInputs } from "@lotwright/core/contract";
import type { Photo } from "@lotwright/core/entities/photo";
import { scheduleUploadAttachment } from "@/api/domains/library/attach-uploads-job";
import { commitUpload } from "@/api/images/commit-upload";
import type { MemberContext } from "@/api/procedures";

import { createPhoto } from "./commands";

/** Stores a photo's file once, however often the same photo id is sent. */
export async function uploadPhoto(
  context: MemberContext,
  { id = randomUUID(), file, ...fields }: ApiInputs["photo"]["upload"],
): Promise<Photo> {
  const knownPhoto = await context.reader.findRow("photo", id, {
    includeDeleted: true,
  });
  if (knownPhoto?.storageKey) return knownPhoto;

  return commitUpload(context, file, async (writer, uploadColumns) => {
    const currentPhoto = await writer.findRow("photo", id, {
      includeDeleted: true,
    });
    if (!currentPhoto)
      return createPhoto(writer, { id, ...fields, ...uploadColumns });
    if (currentPhoto.storageKey) return currentPhoto;
    await scheduleUploadAttachment(writer, id);
    return writer.updateRow("photo", currentPhoto, uploadColumns);
  });
}
