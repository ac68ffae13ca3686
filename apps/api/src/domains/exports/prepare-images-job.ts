import { and, eq, isNotNull } from "drizzle-orm";

import type { Photo } from "@lotwright/core/entities/photo";
import { imageReferenceSchema } from "@lotwright/core/media";
import { CATALOG_FORMATS, type FormatName } from "@lotwright/core/platforms";
import { CompanyReader } from "@/api/db/company-reader";
import { photos } from "@/api/db/schema/photos";
import { readExportImage } from "@/api/images/image-store";
import { enqueueJob, type Job } from "@/api/jobs/job";

/** Lets consecutive edits of one photo collapse into one render. */
const EDIT_DEBOUNCE_MS = 60_000;

type PrepareImagesPayload = {
  companyId: string;
  auctionId: string;
  /** Defaults to every photo of the auction. */
  photoId?: string;
  /** Defaults to the auction's platform. */
  format?: FormatName;
};

/** Caches the export renditions, so that a ZIP only has to read them. */
export const prepareImagesJob: Job<PrepareImagesPayload> = {
  name: "prepare-export-images",
  async run(
    { database, media },
    { companyId, auctionId, photoId, format },
    signal,
  ) {
    const reader = new CompanyReader(database, companyId);
    const auction = await reader.findRow("auction", auctionId);
    if (!auction) return;

    const { photoSize } =
      CATALOG_FORMATS[format ?? auction.platform ?? "standard"];
    const uploadedPhotos = await reader.listRows(
      "photo",
      and(
        photoId ? eq(photos.id, photoId) : eq(photos.auctionId, auctionId),
        isNotNull(photos.storageKey),
      ),
    );
    for (const photo of uploadedPhotos) {
      if (signal.aborted) return;
      await readExportImage(
        media,
        companyId,
        imageReferenceSchema.parse(photo),
        photoSize,
      );
    }
  },
};

/** All preparation shares one queue, so that it occupies at most one worker. */
export function scheduleImagePreparation(
  { database, companyId }: CompanyReader,
  request: Omit<PrepareImagesPayload, "companyId">,
  delayMs = 0,
): Promise<void> {
  const { name } = prepareImagesJob;
  return enqueueJob(
    database,
    prepareImagesJob,
    { companyId, ...request },
    {
      queueName: name,
      jobKey: `${name}:${request.photoId ?? request.auctionId}`,
      delayMs,
    },
  );
}

export function scheduleEditedPhotoRender(
  reader: CompanyReader,
  { id, auctionId }: Photo,
): Promise<void> {
  return scheduleImagePreparation(
    reader,
    { auctionId, photoId: id },
    EDIT_DEBOUNCE_MS,
  );
}
