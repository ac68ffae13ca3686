// Functions marked "worklet" also run on the UI thread during a gesture.
import type { Crop, PixelRectangle, Point, Size } from "../photo-geometry";

/** The smallest frame, as a fraction of each edge of the image. */
export const MIN_CROP_EXTENT = 0.05;
const MIN_LISTING_EDGE_PIXELS = 800;

/** Per axis: -1 is the left or top edge, 1 the opposite edge, and 0 neither. */
type HandleSide = -1 | 0 | 1;
export type CropHandle = { x: HandleSide; y: HandleSide };

export function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function isTooSmallToList({ width, height }: Size): boolean {
  "worklet";
  return Math.max(width, height) < MIN_LISTING_EDGE_PIXELS;
}

/** Translates `crop` by the normalized `delta`, stopping at the image's edges. */
export function moveCrop(crop: Crop, delta: Point): Crop {
  "worklet";
  return {
    x: clampValue(crop.x + delta.x, 0, 1 - crop.w),
    y: clampValue(crop.y + delta.y, 0, 1 - crop.h),
    w: crop.w,
    h: crop.h,
  };
}

/** Resizes `crop`, anchored opposite `handle`, or at its center on an axis with side 0. */
function setCropExtents(
  crop: Crop,
  handle: CropHandle,
  width: number,
  height: number,
): Crop {
  "worklet";
  const w = Math.min(width, 1);
  const h = Math.min(height, 1);
  return moveCrop(
    { x: crop.x, y: crop.y, w, h },
    {
      x: ((crop.w - w) * (1 - handle.x)) / 2,
      y: ((crop.h - h) * (1 - handle.y)) / 2,
    },
  );
}

function getMaxExtent(
  offset: number,
  extent: number,
  side: HandleSide,
): number {
  "worklet";
  if (side === 0) return 1;
  return side === 1 ? 1 - offset : offset + extent;
}

/** Drags `handle` by the normalized `delta`. A non-null `ratio` locks `w / h`. */
export function resizeCrop(
  crop: Crop,
  handle: CropHandle,
  delta: Point,
  ratio: number | null,
): Crop {
  "worklet";
  const maxWidth = getMaxExtent(crop.x, crop.w, handle.x);
  const maxHeight = getMaxExtent(crop.y, crop.h, handle.y);
  const width = crop.w + delta.x * handle.x;
  const height = crop.h + delta.y * handle.y;
  if (ratio === null) {
    return setCropExtents(
      crop,
      handle,
      clampValue(width, MIN_CROP_EXTENT, maxWidth),
      clampValue(height, MIN_CROP_EXTENT, maxHeight),
    );
  }

  // An edge follows its own axis, and a corner the mean of both.
  const xWeight = Math.abs(handle.x);
  const yWeight = Math.abs(handle.y);
  const minWidth = MIN_CROP_EXTENT * Math.max(1, ratio);
  const lockedWidth = clampValue(
    (width * xWeight + height * ratio * yWeight) / (xWeight + yWeight),
    minWidth,
    Math.max(minWidth, Math.min(maxWidth, maxHeight * ratio)),
  );
  return setCropExtents(crop, handle, lockedWidth, lockedWidth / ratio);
}

/** Scales `crop` around its center, as far as its shape fits in the image. */
export function scaleCrop(crop: Crop, factor: number): Crop {
  "worklet";
  const scale = clampValue(
    factor,
    MIN_CROP_EXTENT / Math.min(crop.w, crop.h),
    1 / Math.max(crop.w, crop.h),
  );
  return setCropExtents(crop, { x: 0, y: 0 }, crop.w * scale, crop.h * scale);
}

function findHandleSide(
  offset: number,
  length: number,
  hitSlop: number,
): HandleSide {
  "worklet";
  // The middle third of a small frame stays available for moving it.
  const innerSlop = Math.min(hitSlop, length / 3);
  if (offset < innerSlop) return -1;
  return offset > length - innerSlop ? 1 : 0;
}

/** Returns the corner or edge of `frame` within `hitSlop` of `point`, if any. */
export function findCropHandle(
  frame: PixelRectangle,
  point: Point,
  hitSlop: number,
): CropHandle | null {
  "worklet";
  const x = point.x - frame.left;
  const y = point.y - frame.top;
  if (Math.max(-x, -y, x - frame.width, y - frame.height) > hitSlop)
    return null;
  const handle = {
    x: findHandleSide(x, frame.width, hitSlop),
    y: findHandleSide(y, frame.height, hitSlop),
  };
  return handle.x === 0 && handle.y === 0 ? null : handle;
}
