import {
  type PhotoMetadata,
  readPhotoMetadata,
} from "@lotwright/core/bulk-upload/photo-metadata";
import { chunkItems } from "@lotwright/core/collections";
import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES } from "@lotwright/core/media";
import type { PickedFile } from "@/lib/device/picked-file";

const READ_CONCURRENCY = 32;

export type InspectedPhoto = PickedFile &
  PhotoMetadata & { id: string; fingerprint: string };
export type RejectedFile = { name: string; reason: string };

async function inspectFile(
  file: PickedFile,
): Promise<InspectedPhoto | RejectedFile> {
  const { name, byteCount } = file;
  if (byteCount > MAX_PHOTO_BYTES)
    return { name, reason: `over ${MAX_PHOTO_MEGABYTES} MB` };
  try {
    const metadata = await readPhotoMetadata(file);
    const fingerprint = `${byteCount}:${metadata.captureTime?.wallClockMs ?? name}`;
    return { ...file, ...metadata, fingerprint, id: `${fingerprint}:${name}` };
  } catch {
    return { name, reason: "not a JPEG, PNG, WebP or HEIC photo" };
  }
}

/** Reads the header of each file, and separates photos from unusable files. */
export async function inspectFiles(
  files: readonly PickedFile[],
): Promise<{ photos: InspectedPhoto[]; rejectedFiles: RejectedFile[] }> {
  const photos: InspectedPhoto[] = [];
  const rejectedFiles: RejectedFile[] = [];
  for (const chunk of chunkItems(files, READ_CONCURRENCY)) {
    for (const result of await Promise.all(chunk.map(inspectFile))) {
      if ("reason" in result) rejectedFiles.push(result);
      else photos.push(result);
    }
  }
  return { photos, rejectedFiles };
}
