import { eq } from "drizzle-orm";

import { CompanyReader } from "@/api/db/company-reader";
import type { StoredRow } from "@/api/db/entity-tables";
import { runWrite } from "@/api/db/run-write";
import { savedPhotos } from "@/api/db/schema/library";
import { copyImage } from "@/api/images/image-store";
import { enqueueJob, type Job } from "@/api/jobs/job";

function listWaitingPhotos(
  reader: CompanyReader,
  photoId: string,
): Promise<StoredRow<"savedPhoto">[]> {
  return reader.listRows("savedPhoto", eq(savedPhotos.sourcePhotoId, photoId), {
    includeDeleted: true,
  });
}

/** Copies a lot photo's file to the saved photos that were created before its upload. */
export const attachUploadsJob: Job<{ companyId: string; photoId: string }> = {
  name: "attach_library_uploads",

  async run({ database, media }, { companyId, photoId }) {
    const reader = new CompanyReader(database, companyId);
    const source = await reader.findRow("photo", photoId, {
      includeDeleted: true,
    });
    if (!source?.storageKey) return;

    for (const { id } of await listWaitingPhotos(reader, photoId)) {
      // The row's id is its storage key, so that a repeated run writes the same files.
      await copyImage(media, companyId, source.storageKey, id);
      await runWrite(database, { companyId, memberId: null }, async writer =>
        writer.updateRow(
          "savedPhoto",
          await writer.getRow("savedPhoto", id, { includeDeleted: true }),
          {
            storageKey: id,
            width: source.width,
            height: source.height,
            uploadState: "uploaded",
            sourcePhotoId: null,
          },
        ),
      );
    }
  },
};

/** Enqueues `attachUploadsJob` if a saved photo is waiting for `photoId`. */
export async function scheduleUploadAttachment(
  reader: CompanyReader,
  photoId: string,
): Promise<void> {
  const { database, companyId } = reader;
  if ((await listWaitingPhotos(reader, photoId)).length > 0)
    await enqueueJob(database, attachUploadsJob, { companyId, photoId });
}
