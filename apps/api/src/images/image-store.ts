import { hash, randomUUID } from "node:crypto";
import { posix } from "node:path";

import { createApiError, isApiError } from "@lotwright/core/errors";
import {
  type ImageReference,
  RENDITION_EDGES,
  type RenditionSize,
} from "@lotwright/core/media";
import {
  areEditsEqual,
  IDENTITY_EDIT,
  type PhotoEdit,
  type Size,
} from "@lotwright/core/photo-geometry";
import type { MediaStore } from "@/api/services/media/media-store";

import {
  createUnreadableImageError,
  isExportReadyJpeg,
  prepareMaster,
  readUprightSize,
  renderJpeg,
} from "./render";
import { stripJpegMetadata } from "./strip-metadata";

const MASTER_FILENAME = "master";

/** The company id in the path is what keeps one company from another's media. */
function getImageDirectory(companyId: string, storageKey: string): string {
  return `${companyId}/${storageKey}`;
}

function getRenditionFilename(
  { rotation, crop }: PhotoEdit,
  size: RenditionSize,
): string {
  const cropSuffix = crop
    ? `-${hash("sha256", [crop.x, crop.y, crop.w, crop.h].join()).slice(0, 16)}`
    : "";
  return `${size}-${rotation}${cropSuffix}.jpg`;
}

/** Decodes `upload` into the files that are stored at once, keyed by filename. */
async function renderInitialFiles(
  upload: Buffer,
): Promise<{ files: Record<string, Buffer>; size: Size }> {
  try {
    const master = await prepareMaster(upload);
    const thumbnail = await renderJpeg(
      master,
      IDENTITY_EDIT,
      RENDITION_EDGES.thumbnail,
    );
    const files = {
      [MASTER_FILENAME]: master,
      [getRenditionFilename(IDENTITY_EDIT, "thumbnail")]: thumbnail,
    };
    return { files, size: await readUprightSize(master) };
  } catch (error) {
    throw isApiError(error) ? error : createUnreadableImageError();
  }
}

/** Stores `upload` under a new storage key; throws if it is not a readable photo. */
export async function storeImage(
  media: MediaStore,
  companyId: string,
  upload: Buffer,
): Promise<Size & { storageKey: string }> {
  const { files, size } = await renderInitialFiles(upload);
  const storageKey = randomUUID();
  const directory = getImageDirectory(companyId, storageKey);
  await Promise.all(
    Object.entries(files).map(([filename, bytes]) =>
      media.writeObject(`${directory}/${filename}`, bytes),
    ),
  );
  return { storageKey, ...size };
}

/** Reads a rendition, rendering and caching it on first use. */
export async function readRendition(
  media: MediaStore,
  companyId: string,
  image: ImageReference,
  size: RenditionSize,
): Promise<Buffer> {
  const directory = getImageDirectory(companyId, image.storageKey);
  const renditionPath = `${directory}/${getRenditionFilename(image, size)}`;
  const cachedRendition = await media.readObject(renditionPath);
  if (cachedRendition) return cachedRendition;

  const master = await media.readObject(`${directory}/${MASTER_FILENAME}`);
  if (!master) throw createApiError("NOT_FOUND");
  const rendition = await renderJpeg(master, image, RENDITION_EDGES[size]);
  await media.writeObject(renditionPath, rendition);
  return rendition;
}

/** Reads the chunks of an exported JPEG. An unedited master is not re-encoded if it only needs its metadata removed. */
export async function readExportImage(
  media: MediaStore,
  companyId: string,
  image: ImageReference,
  size: RenditionSize,
): Promise<Buffer[]> {
  if (areEditsEqual(image, IDENTITY_EDIT)) {
    const directory = getImageDirectory(companyId, image.storageKey);
    const master = await media.readObject(`${directory}/${MASTER_FILENAME}`);
    if (master && (await isExportReadyJpeg(master, RENDITION_EDGES[size]))) {
      const chunks = stripJpegMetadata(master);
      if (chunks) return chunks;
    }
  }
  return [await readRendition(media, companyId, image, size)];
}

/** Copies the master and its cached renditions to `targetKey`, byte for byte. */
export async function copyImage(
  media: MediaStore,
  companyId: string,
  sourceKey: string,
  targetKey: string,
): Promise<void> {
  const sourceDirectory = getImageDirectory(companyId, sourceKey);
  const targetDirectory = getImageDirectory(companyId, targetKey);
  const renditionFilenames = (await media.listObjects(sourceDirectory))
    .map(({ path }) => posix.basename(path))
    .filter(filename => filename.endsWith(".jpg"));
  await Promise.all(
    [MASTER_FILENAME, ...renditionFilenames].map(filename =>
      media.copyObject(
        `${sourceDirectory}/${filename}`,
        `${targetDirectory}/${filename}`,
      ),
    ),
  );
}

export function deleteImage(
  media: MediaStore,
  companyId: string,
  storageKey: string,
): Promise<void> {
  return media.deleteDirectory(getImageDirectory(companyId, storageKey));
}
