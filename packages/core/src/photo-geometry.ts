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
export const FULL_CROP: Crop = { x: 0, y: 0, w: 1, h: 1 };

/** Applied to the master in order: EXIF orientation, `rotation`, `crop`. */
export type PhotoEdit = { rotation: Rotation; crop: Crop | null };
export const IDENTITY_EDIT: PhotoEdit = { rotation: 0, crop: null };

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type PixelRectangle = Size & { left: number; top: number };

export function getRotatedSize(
  { width, height }: Size,
  rotation: Rotation,
): Size {
  "worklet";
  return rotation % 180 === 0
    ? { width, height }
    : { width: height, height: width };
}

function convertSpanToPixels(
  offset: number,
  extent: number,
  pixelCount: number,
): [start: number, length: number] {
  "worklet";
  // The length is rounded on its own, so that a square stays square at any offset.
  const length = Math.min(
    Math.max(Math.round(extent * pixelCount), 1),
    pixelCount,
  );
  return [
    Math.min(Math.round(offset * pixelCount), pixelCount - length),
    length,
  ];
}

/** Returns the non-empty pixel region that `edit` keeps of the rotated image. */
export function getCropRectangle(
  uprightSize: Size,
  { rotation, crop }: PhotoEdit,
): PixelRectangle {
  "worklet";
  const size = getRotatedSize(uprightSize, rotation);
  if (!crop) return { left: 0, top: 0, ...size };
  const [left, width] = convertSpanToPixels(crop.x, crop.w, size.width);
  const [top, height] = convertSpanToPixels(crop.y, crop.h, size.height);
  return { left, top, width, height };
}

export function areEditsEqual(left: PhotoEdit, right: PhotoEdit): boolean {
  const leftCrop = left.crop ?? FULL_CROP;
  const rightCrop = right.crop ?? FULL_CROP;
  return (
    left.rotation === right.rotation &&
    (["x", "y", "w", "h"] as const).every(
      key => Math.abs(leftCrop[key] - rightCrop[key]) < FLOAT_TOLERANCE,
    )
  );
}

/** Builds an edit, in which a crop of the whole image is stored as null. */
export function createEdit(rotation: Rotation, crop: Crop | null): PhotoEdit {
  const uncroppedEdit = { rotation, crop: null };
  return areEditsEqual({ rotation, crop }, uncroppedEdit)
    ? uncroppedEdit
    : { rotation, crop };
}

/** Rotates clockwise by `degrees`, a multiple of 90. The crop keeps its pixels. */
export function rotateEdit(edit: PhotoEdit, degrees: number): PhotoEdit {
  const clockwiseDegrees = ((degrees % 360) + 360) % 360;
  let { crop } = edit;
  for (let angle = 0; crop && angle < clockwiseDegrees; angle += 90)
    crop = {
      x: Math.max(0, 1 - crop.y - crop.h),
      y: crop.x,
      w: crop.h,
      h: crop.w,
    };
  return {
    rotation: rotationSchema.parse((edit.rotation + clockwiseDegrees) % 360),
    crop,
  };
}

/** After the rotation, a renderer resizes to `scaledSize` and extracts `region`. */
type RenderPlan = { scaledSize: Size; region: PixelRectangle };

/** Plans a rendition within `maxEdge`, for the server and the device alike. */
export function getRenderPlan(
  uprightSize: Size,
  edit: PhotoEdit,
  maxEdge = Number.POSITIVE_INFINITY,
): RenderPlan {
  const fullRegion = getCropRectangle(uprightSize, edit);
  const scale = Math.min(
    1,
    maxEdge / Math.max(fullRegion.width, fullRegion.height),
  );
  const scaledSize = {
    width: Math.max(1, Math.round(uprightSize.width * scale)),
    height: Math.max(1, Math.round(uprightSize.height * scale)),
  };
  const region = getCropRectangle(scaledSize, edit);
  return {
    scaledSize: getRotatedSize(scaledSize, edit.rotation),
    region: {
      ...region,
      width: Math.min(region.width, maxEdge),
      height: Math.min(region.height, maxEdge),
    },
  };
}
