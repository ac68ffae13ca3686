import { ImageManipulator } from "expo-image-manipulator";

import { RENDITION_EDGES, type RenditionSize } from "@lotwright/core/media";
import {
  areEditsEqual,
  getCropRectangle,
  IDENTITY_EDIT,
} from "@lotwright/core/photo-geometry";
import type { LocalPhoto } from "@/lib/device/local-photo";
import { createSerialQueue } from "@/lib/serial-queue";
import { getEngine } from "@/lib/session/workspace";

import type { EditableImage } from "./editable-image";
import { getImageSource } from "./image-source";
import { saveJpeg } from "./save-jpeg";
import { createScaledCopy, deleteTemporaryImage } from "./scaled-copy";

export type DisplaySize = Exclude<RenditionSize, "large" | "full">;

const MAX_CACHED_RENDITIONS = 400;

/** Ordered from the least to the most recently used. */
const renditionCache = new Map<string, Promise<LocalPhoto>>();

// A decoded 12 MP original takes 48 MB, so only one is open at a time.
const enqueueDecode = createSerialQueue();

export function getRenditionKey(
  { id, rotation, crop }: EditableImage,
  size: DisplaySize,
): string {
  return [id, size, rotation, crop?.x, crop?.y, crop?.w, crop?.h].join();
}

function renderUnedited(
  { id, storageKey }: EditableImage,
  size: DisplaySize,
): Promise<LocalPhoto> {
  const maxEdge = RENDITION_EDGES[size];
  if (storageKey)
    return createScaledCopy(
      getImageSource({ storageKey, ...IDENTITY_EDIT }, size),
      maxEdge,
    );

  return enqueueDecode(async () => {
    const uri = await getEngine().adapters.fileStorage.getFileUri(id);
    if (!uri) throw new Error(`Image ${id} has no file on this device`);
    return createScaledCopy({ uri }, maxEdge);
  });
}

async function renderEdited(
  image: EditableImage,
  size: DisplaySize,
): Promise<LocalPhoto> {
  const source = await getDeviceRendition({ ...image, ...IDENTITY_EDIT }, size);
  const { left, top, width, height } = getCropRectangle(source, image);
  return saveJpeg(
    ImageManipulator.manipulate(source.uri)
      .rotate(image.rotation)
      .crop({ originX: left, originY: top, width, height }),
  );
}

function evictRenditions(): void {
  for (const [key, rendition] of renditionCache) {
    if (renditionCache.size <= MAX_CACHED_RENDITIONS) return;
    renditionCache.delete(key);
    // The render may have failed, or the system may have deleted its file.
    rendition.then(({ uri }) => deleteTemporaryImage(uri)).catch(() => {});
  }
}

/** Renders `image` on the device, from its local file or the server's cached unedited copy. */
export function getDeviceRendition(
  image: EditableImage,
  size: DisplaySize,
): Promise<LocalPhoto> {
  const key = getRenditionKey(image, size);
  const renderImage = areEditsEqual(image, IDENTITY_EDIT)
    ? renderUnedited
    : renderEdited;
  const rendition = renditionCache.get(key) ?? renderImage(image, size);
  renditionCache.delete(key);
  renditionCache.set(key, rendition);
  rendition.catch(() => renditionCache.delete(key));
  evictRenditions();
  return rendition;
}
