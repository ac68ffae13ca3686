import {
  type Crop,
  createEdit,
  FULL_CROP,
  getRotatedSize,
  type PhotoEdit,
  type Rotation,
  type Size,
} from "../photo-geometry";
import { scaleCrop } from "./frame";

export const CROP_SHAPES = [
  "Free",
  "Original",
  "1:1",
  "4:3",
  "3:4",
  "16:9",
] as const;
export type CropShape = (typeof CROP_SHAPES)[number];

const ASPECT_RATIOS = { "1:1": 1, "4:3": 4 / 3, "3:4": 3 / 4, "16:9": 16 / 9 };
const RATIO_TOLERANCE = 0.001;

/** Returns `w / h` of a normalized crop that has `shape`, or null for "Free". */
export function getShapeRatio(
  shape: CropShape,
  uprightSize: Size,
  rotation: Rotation,
): number | null {
  if (shape === "Free") return null;
  if (shape === "Original") return 1;
  const { width, height } = getRotatedSize(uprightSize, rotation);
  return (ASPECT_RATIOS[shape] * height) / width;
}

function reshapeCrop(crop: Crop, w: number, ratio: number): Crop {
  const h = w / ratio;
  return scaleCrop(
    { x: crop.x + (crop.w - w) / 2, y: crop.y + (crop.h - h) / 2, w, h },
    1,
  );
}

/** Grows the crop around its center to `shape`, as far as the image allows. */
export function expandToShape(
  edit: PhotoEdit,
  shape: CropShape,
  uprightSize: Size,
): PhotoEdit {
  const ratio = getShapeRatio(shape, uprightSize, edit.rotation);
  const crop = edit.crop ?? FULL_CROP;
  return createEdit(
    edit.rotation,
    ratio === null
      ? crop
      : reshapeCrop(crop, Math.max(crop.w, crop.h * ratio), ratio),
  );
}

/** Returns `preferredShape`, unless `edit` already has a crop of another shape. */
export function resolveShape(
  { rotation, crop }: PhotoEdit,
  preferredShape: CropShape,
  uprightSize: Size,
): CropShape {
  if (!crop || preferredShape === "Free") return preferredShape;
  const matchingShape = [preferredShape, ...CROP_SHAPES].find(shape => {
    const ratio = getShapeRatio(shape, uprightSize, rotation);
    return (
      ratio !== null && Math.abs(crop.w / crop.h / ratio - 1) < RATIO_TOLERANCE
    );
  });
  return matchingShape ?? "Free";
}

/** Like `expandToShape`, but returns `edit` itself if `shape` would cut into its crop. */
export function encloseInShape(
  edit: PhotoEdit,
  shape: CropShape,
  uprightSize: Size,
): PhotoEdit {
  const shapedEdit = expandToShape(edit, shape, uprightSize);
  const crop = edit.crop ?? FULL_CROP;
  const { w, h } = shapedEdit.crop ?? FULL_CROP;
  return Math.min(w / crop.w, h / crop.h) > 1 - RATIO_TOLERANCE
    ? shapedEdit
    : edit;
}
