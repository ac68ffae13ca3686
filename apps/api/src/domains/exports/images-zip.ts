import { Readable } from "node:stream";

import { pMapIterable } from "p-map";

import {
  buildImageManifest,
  type CatalogEntry,
} from "@lotwright/core/catalog-export";
import { imageReferenceSchema } from "@lotwright/core/media";
import type { CatalogFormat } from "@lotwright/core/platforms";
import { readExportImage } from "@/api/images/image-store";
import type { MediaStore } from "@/api/services/media/media-store";

import { generateZip } from "./zip-writer";

/** Bounds the photos that one download holds in memory. */
const READ_AHEAD_COUNT = 4;

export function streamImagesZip(
  media: MediaStore,
  companyId: string,
  catalog: CatalogEntry[],
  format: CatalogFormat,
): ReadableStream<Uint8Array> {
  const entries = pMapIterable(
    catalog.flatMap(entry => buildImageManifest(entry, format)),
    async ({ filename, photo }) => ({
      filename,
      chunks: await readExportImage(
        media,
        companyId,
        imageReferenceSchema.parse(photo),
        format.photoSize,
      ),
    }),
    { concurrency: READ_AHEAD_COUNT },
  );
  const stream = Readable.from(generateZip(entries), { highWaterMark: 1 });
  return Readable.toWeb(stream) as ReadableStream<Uint8Array>;
}
