import {
  AUTO_CROP_EDGE,
  detectObjectCrop,
  type RgbaPixels,
} from "@lotwright/core/crop/auto-crop";
import { type CropShape, encloseInShape } from "@lotwright/core/crop/shapes";
import {
  getRenderPlan,
  IDENTITY_EDIT,
  type PhotoEdit,
  rotateEdit,
} from "@lotwright/core/photo-geometry";

import { getDeviceRendition } from "./device-renditions";
import type { EditableImage } from "./editable-image";
import { readPixels } from "./read-pixels";

async function readUprightPixels(image: EditableImage): Promise<RgbaPixels> {
  const thumbnail = await getDeviceRendition(
    { ...image, ...IDENTITY_EDIT },
    "thumbnail",
  );
  return readPixels(
    thumbnail.uri,
    getRenderPlan(thumbnail, IDENTITY_EDIT, AUTO_CROP_EDGE).scaledSize,
  );
}

/** Frames the object in `image`, or resolves to null if it has no plain backdrop. */
export async function proposeCrop(
  image: EditableImage,
  shape: CropShape,
): Promise<PhotoEdit | null> {
  const crop = detectObjectCrop(await readUprightPixels(image));
  if (!crop) return null;
  return encloseInShape(
    rotateEdit({ rotation: 0, crop }, image.rotation),
    shape,
    image,
  );
}
