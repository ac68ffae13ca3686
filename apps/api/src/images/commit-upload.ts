import type { Photo } from "@lotwright/core/entities/photo";
import { isApiError } from "@lotwright/core/errors";
import type { CompanyWriter } from "@/api/db/company-writer";
import type { MemberContext } from "@/api/procedures";

import { deleteImage, storeImage } from "./image-store";

type UploadColumns = Pick<
  Photo,
  "storageKey" | "width" | "height" | "uploadState"
>;

/** Stores `file` and runs `writeRow`. The file is deleted unless the returned row references it. */
export async function commitUpload<Row extends UploadColumns>(
  { media, actor, runWrite }: MemberContext,
  file: Blob,
  writeRow: (
    writer: CompanyWriter,
    uploadColumns: UploadColumns,
  ) => Promise<Row>,
): Promise<Row> {
  const image = await storeImage(
    media,
    actor.companyId,
    Buffer.from(await file.arrayBuffer()),
  );

  try {
    const row = await runWrite(writer =>
      writeRow(writer, { ...image, uploadState: "uploaded" }),
    );
    // A concurrent upload of the same id committed first.
    if (row.storageKey !== image.storageKey)
      await deleteImage(media, actor.companyId, image.storageKey);
    return row;
  } catch (error) {
    // After any other error the commit may have succeeded, so the files stay.
    if (isApiError(error))
      await deleteImage(media, actor.companyId, image.storageKey);
    throw error;
  }
}
