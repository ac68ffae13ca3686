import { z } from "zod";

export const rotationSchema = z.literal(
  [0, 90, 180, 270],
  "Rotation must be 0, 90, 180 or 270",
);
export type Rotation = z.infer<typeof rotationSchema>;

const FLOAT_TOLERANCE = 1e-6;
const CROP_MESSAGE = "The crop must lie inside the photo";
const offsetSchema = z.number().min(0, CROP_MESSAGE);
const extentSchema = z.number().positive(CROP_MESSAGE);

/** A rectangle normalized to the upright, rotated image. */
export const cropSchema = z
  .object({
    x: offsetSchema,
    y: offsetSchema,
    w: extentSchema,
    h: extentSchema,
  })
  .refine(
    ({ x, y, w, h }) => Math.max(x + w, y + h) <= 1 + FLOAT_TOLERANCE,
    CROP_MESSAGE,
  );
export type Crop = z.infer<typeof cropSchema>;

/** Applied to the master in order: EXIF orientation, `rotation`, `crop`. */
export type PhotoEdit = { rotation: Rotation; crop: Crop | null };
export const IDENTITY_EDIT: PhotoEdit = { rotation: 0, crop: null };

export type Size = { width: number; height: number };
export type PixelRectangle = Size & { left: number; top: number };

export function getRotatedSize(
  { width, height }: Size,
  rotation: Rotation,
): Size {
  return rotation % 180 === 0
    ? { width, height }
    : { width: height, height: width };
}

function convertSpanToPixels(
  offset: number,
  extent: number,
  pixelCount: number,
): [start: number, length: number] {
  const start = Math.min(Math.round(offset * pixelCount), pixelCount - 1);
  const end = Math.min(Math.round((offset + extent) * pixelCount), pixelCount);
  return [start, Math.max(end - start, 1)];
}

/** Returns the non-empty pixel region that `edit` keeps of the rotated image. */
export function getCropRectangle(
  uprightSize: Size,
  { rotation, crop }: PhotoEdit,
): PixelRectangle {
  const size = getRotatedSize(uprightSize, rotation);
  if (!crop) return { left: 0, top: 0, ...size };
  const [left, width] = convertSpanToPixels(crop.x, crop.w, size.width);
  const [top, height] = convertSpanToPixels(crop.y, crop.h, size.height);
  return { left, top, width, height };
}
