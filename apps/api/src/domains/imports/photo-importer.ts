import pMap from "p-map";

import { groupItems } from "@lotwright/core/collections";
import type { ImportProblem } from "@lotwright/core/contract/imports";
import { getAppendSortKey } from "@lotwright/core/entities/photo";
import { createApiError, isApiError } from "@lotwright/core/errors";
import type { CompanyWriter, NewRow } from "@/api/db/company-writer";
import { deleteImage, storeImage } from "@/api/images/image-store";
import type { ServerContext } from "@/api/server-context";
import { describeDownloadError } from "@/api/services/feed/download";

import { isImageUrl } from "./catalog/plan-photos";
import { fetchImage } from "./fetch-image";
import { loadTarget, type PlannedPhoto } from "./plan";
import {
  getStagedImageFilename,
  type ImportReference,
  readStagedFile,
} from "./staging";

const IMAGE_CONCURRENCY = 4;

type StoredImage = Awaited<ReturnType<typeof storeImage>>;

function getPhotoKey({ lotNumber, fingerprint }: PlannedPhoto): string {
  return `${lotNumber} ${fingerprint}`;
}

/** Stores an import's images outside the company lock, ahead of the write that references them. */
export class PhotoImporter {
  readonly problems: ImportProblem[] = [];
  private readonly imagesByKey = new Map<string, StoredImage>();

  constructor(
    private readonly context: ServerContext,
    private readonly reference: ImportReference,
  ) {}

  /** Rejects with the first error, including one from `onProgress`, after the active downloads settle. */
  async storeImages(
    photos: PlannedPhoto[],
    onProgress: (processedCount: number) => Promise<void>,
  ): Promise<void> {
    const errors: unknown[] = [];
    await pMap(
      photos,
      async photo => {
        if (errors.length > 0) return;
        try {
          await this.storePhoto(photo);
          await onProgress(this.imagesByKey.size + this.problems.length);
        } catch (error) {
          errors.push(error);
        }
      },
      { concurrency: IMAGE_CONCURRENCY },
    );
    if (errors.length > 0) throw errors[0];
  }

  /** Appends the stored images among `photos` to their lots, and returns their count. */
  async insertRows(
    writer: CompanyWriter,
    auctionId: string,
    photos: PlannedPhoto[],
  ): Promise<number> {
    if (photos.length === 0) return 0;
    const target = await loadTarget(writer, auctionId);
    const existingByLotId = groupItems(target.photos, photo => photo.lotId);
    const plannedByLotNumber = groupItems(photos, photo => photo.lotNumber);

    const newRows = [...target.lotsByNumber.values()].flatMap(lot => {
      const existingPhotos = existingByLotId.get(lot.id) ?? [];
      return (plannedByLotNumber.get(lot.lotNumber) ?? [])
        .filter(photo => this.imagesByKey.has(getPhotoKey(photo)))
        .map(
          (photo, index): NewRow<"photo"> => ({
            ...this.imagesByKey.get(getPhotoKey(photo)),
            auctionId,
            lotId: lot.id,
            fingerprint: photo.fingerprint,
            uploadState: "uploaded",
            capturedAt: writer.timestamp,
            sortKey: getAppendSortKey(existingPhotos) + index,
            position: existingPhotos.length + index + 1,
          }),
        );
    });
    await writer.insertRows("photo", newRows);
    return newRows.length;
  }

  async deleteImages(): Promise<void> {
    for (const { storageKey } of this.imagesByKey.values())
      await deleteImage(
        this.context.media,
        this.reference.companyId,
        storageKey,
      );
  }

  private async storePhoto(photo: PlannedPhoto): Promise<void> {
    try {
      const bytes = await this.readSource(photo.source);
      const image = await storeImage(
        this.context.media,
        this.reference.companyId,
        bytes,
      );
      this.imagesByKey.set(getPhotoKey(photo), image);
    } catch (error) {
      if (!isApiError(error)) throw error;
      this.problems.push({
        rowNumber: photo.rowNumber,
        message: `The photo ${photo.source} was left out: ${error.message}`,
      });
    }
  }

  private async readSource(source: string): Promise<Buffer> {
    if (isImageUrl(source)) {
      const allowedHosts = this.context.settings.IMPORT_ALLOWED_HOSTS;
      return fetchImage(source, { allowedHosts }).catch((error: unknown) => {
        throw createApiError("BAD_REQUEST", describeDownloadError(error));
      });
    }
    const bytes = await readStagedFile(
      this.context,
      this.reference,
      getStagedImageFilename(source),
    );
    if (!bytes) throw createApiError("NOT_FOUND", "it was not uploaded");
    return bytes;
  }
}
